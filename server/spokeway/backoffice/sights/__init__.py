"""Edits of sights."""
