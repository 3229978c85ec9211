"""The queue of reported content, and suspended authors."""
