"""Matching of a recorded or drawn line to the graph."""
