"""A fake of the API with canned replies, for trying the clients' failure states."""
