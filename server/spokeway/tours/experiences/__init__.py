"""Riders' ratings and texts about a tour."""
