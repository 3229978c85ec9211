"""Round trips of a requested distance."""
