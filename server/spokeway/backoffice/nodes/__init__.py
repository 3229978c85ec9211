"""Edits of the numbered nodes."""
