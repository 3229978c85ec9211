from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import Computed, Index, Text, false, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model, generate_id


class Place(Model):
    """A sight, a transit stop or an amenity, from the import or from an editor.

    An import leaves a row alone unless `is_imported`, and keeps the columns that
    `edited_fields` names. It never writes the editorial columns.
    """

    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_listing", text("(NOT is_featured)"), text("(-rank)"), "name", "id"),
        Index(
            "ix_places_name_trigrams",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            # Every search would scan the pending list that an import leaves.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    # Empty for an unnamed amenity, which clients label by its subcategory.
    name: Mapped[str]
    category: Mapped[str]
    subcategory: Mapped[str] = mapped_column(index=True)
    # From 0 to 100; higher is more worth a visit.
    rank: Mapped[int] = mapped_column(server_default="50")
    lat: Mapped[float]
    lon: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lon, lat)::geography", persisted=True),
        deferred=True,
    )
    city: Mapped[str] = mapped_column(server_default="")
    description: Mapped[str] = mapped_column(server_default="")
    opening_notes: Mapped[str | None]
    stop_id: Mapped[str | None] = mapped_column(index=True)
    vehicle_types: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    search_name: Mapped[str] = mapped_column(
        Computed("to_search_key(name)", persisted=True), deferred=True
    )

    # Editorial columns.
    image_url: Mapped[str | None]
    image_credit: Mapped[str | None]
    is_featured: Mapped[bool] = mapped_column(server_default=false())
    is_hidden: Mapped[bool] = mapped_column(server_default=false())

    is_imported: Mapped[bool] = mapped_column(server_default=false())
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")


class City(Model):
    """A city, town or village."""

    __tablename__ = "cities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    # The typical extent of a settlement of this class.
    radius_m: Mapped[int]
    # Null for a part of a municipality, and where the extract cuts the boundary.
    boundary: Mapped[WKBElement | None] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False)
    )
