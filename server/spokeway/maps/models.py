from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model

WEB_MERCATOR_SRID = 3857
MIN_TILE_ZOOM = 6
# Clients scale tiles of this zoom up for closer views.
MAX_TILE_ZOOM = 14
# Each holds its own generalized copy of the features. A lower zoom is cut from the first one.
STORED_ZOOMS = range(8, MAX_TILE_ZOOM + 1)


class MapFeature(Model):
    """One geometry of a vector tile layer, generalized for one zoom."""

    __tablename__ = "map_features"
    __table_args__ = tuple(
        Index(
            f"ix_map_features_zoom_{zoom}",
            "geometry",
            postgresql_using="gist",
            postgresql_where=text(f"zoom = {zoom}"),
        )
        for zoom in STORED_ZOOMS
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    zoom: Mapped[int] = mapped_column(SmallInteger)
    layer: Mapped[str]
    kind: Mapped[str]
    name: Mapped[str | None]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry(srid=WEB_MERCATOR_SRID, spatial_index=False, nullable=False)
    )
