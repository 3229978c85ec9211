from spokeway.region.context import ImportContext


def import_map_features(context: ImportContext) -> None:
    """Replace the imported rows of this package."""


def import_network_features(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
