"""A fake of the API with canned responses, for trying the clients' failure states."""
