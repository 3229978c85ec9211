"""Official routes and tips, which have no owner."""
