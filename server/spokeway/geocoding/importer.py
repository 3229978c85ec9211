from spokeway.region.context import ImportContext


def import_addresses(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
