"""Development tooling. A release works with this package deleted."""
