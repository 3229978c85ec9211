"""The parts of the places import step."""
