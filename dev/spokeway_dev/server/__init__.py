"""The development entry of the server: `python -m spokeway_dev.server`."""
