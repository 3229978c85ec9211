from spokeway.region.context import ImportContext


def import_routing_graph(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
