"""The tours and sights that Discover shows."""
