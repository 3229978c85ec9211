"""Edits of the numbered nodes, and the connections between them."""
