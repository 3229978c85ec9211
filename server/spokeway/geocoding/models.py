from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model


class Street(Model):
    """The ways and the addresses that share a name and a city."""

    __tablename__ = "streets"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(Computed("to_search_key(name)", persisted=True))
    city: Mapped[str]
    postcodes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A point on the street, near its middle.
    lat: Mapped[float]
    lon: Mapped[float]
    # Null if only addresses carry the name.
    lines: Mapped[WKBElement | None] = mapped_column(
        Geometry("MULTILINESTRING", srid=4326, spatial_index=False)
    )
    # Covers the lines and the addresses, so that addresses need no spatial index.
    extent: Mapped[WKBElement] = mapped_column(Geometry("POLYGON", srid=4326, nullable=False))


class Address(Model):
    __tablename__ = "addresses"

    # Not a foreign key: both tables are replaced together, and the check would double the time.
    street_id: Mapped[int] = mapped_column(primary_key=True)
    # The leading digits of `house_number`.
    base_number: Mapped[int] = mapped_column(primary_key=True)
    house_number: Mapped[str] = mapped_column(primary_key=True)
    # Empty if unknown. A city's villages can repeat a street name and its numbers.
    postcode: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
