"""Reports of content, and blocks of its authors."""
