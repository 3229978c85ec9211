from sqlalchemy import delete

from spokeway.database import db
from spokeway.maps.models import MapFeature
from spokeway.region.context import ImportContext


def import_map_features(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
    db.session.execute(delete(MapFeature))


def import_network_features(context: ImportContext) -> None:
    """Replace the imported rows of this package."""
