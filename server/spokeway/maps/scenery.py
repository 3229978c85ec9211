"""Woods and water, for the cost of the "beautiful" routing mode."""

import numpy as np
import shapely
from numpy.typing import NDArray
from sqlalchemy import func, select

from spokeway.database import db
from spokeway.maps.models import MapFeature

# This zoom is accurate to a few meters and omits ditches, garden ponds and groups of trees.
SCENERY_ZOOM = 12
SCENERY_KINDS = ("wood", "water", "river")


def load_scenery_geometries() -> NDArray[np.object_]:
    """Return shapely polygons (wood, water) and lines (rivers, canals) as WGS 84 lon/lat.

    Requires `import_map_features` to have run. Large polygons arrive subdivided.
    """
    statement = select(func.ST_AsBinary(func.ST_Transform(MapFeature.geometry, 4326))).where(
        MapFeature.zoom == SCENERY_ZOOM, MapFeature.kind.in_(SCENERY_KINDS)
    )
    return shapely.from_wkb(np.array(db.session.scalars(statement).all(), dtype=object))
