from spokeway.region.context import ImportContext


def import_places(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
