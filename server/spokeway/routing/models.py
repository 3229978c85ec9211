from geoalchemy2 import Geometry, WKBElement
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model


class NetworkNode(Model):
    """A numbered, signposted junction. Numbers repeat within a region."""

    __tablename__ = "network_nodes"

    # Survives a new import.
    id: Mapped[str] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(index=True)
    # "tourist" or "signposted"
    network: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    city: Mapped[str | None]
    # [lon, lat] of each signpost. A large junction has several, of which lat and lon is one.
    points: Mapped[list[list[float]]] = mapped_column(JSONB)


class NetworkLine(Model):
    """A stretch of the cycle network, from which the map's network layer is built."""

    __tablename__ = "network_lines"

    id: Mapped[int] = mapped_column(primary_key=True)
    # "tourist" or "signposted"
    network: Mapped[str]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("LINESTRING", srid=4326, spatial_index=False, nullable=False)
    )
