from typing import Any

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import Computed, Text, false, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from spokeway.database import Model


class NetworkNode(Model):
    """A numbered, signposted junction. Numbers repeat within a region.

    An import keeps the columns that `edited_fields` names, and never deletes an edited node.
    """

    __tablename__ = "network_nodes"

    # Survives a new import.
    id: Mapped[str] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(index=True)
    # "tourist" or "signposted"
    network: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326),
        Computed("ST_Point(lon, lat)::geography", persisted=True),
        deferred=True,
    )
    city: Mapped[str | None]
    # [lon, lat] of each signpost. A large junction has several, of which lat and lon is one.
    points: Mapped[list[list[float]]] = mapped_column(JSONB)

    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # The number, lat and lon in the map, by which the next import recognizes an edited node.
    imported_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

    is_edited: Mapped[bool] = column_property(func.cardinality(edited_fields) > 0)


class NetworkLine(Model):
    """A stretch of the cycle network, from which the map's network layer is built."""

    __tablename__ = "network_lines"

    id: Mapped[int] = mapped_column(primary_key=True)
    # "tourist" or "signposted"
    network: Mapped[str]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("LINESTRING", srid=4326, spatial_index=False, nullable=False)
    )
