"""The label of a position."""

from dataclasses import dataclass

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, func, select

from spokeway.database import db
from spokeway.geocoding.models import Address, Street
from spokeway.places.cities import get_city_name
from spokeway.places.distance import Position, build_sql_distance_m
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.service import check_inside_planning_area

MAX_ADDRESS_DISTANCE_M = 30
MAX_STREET_DISTANCE_M = 150


@dataclass(frozen=True)
class PositionLabel:
    label: str
    city: str


def find_label(position: Position) -> PositionLabel:
    """Return the nearest address, else the nearest street, else only the city."""
    check_inside_planning_area(lat=position.lat, lon=position.lon)
    return (
        find_address_label(position)
        or find_street_label(position)
        or PositionLabel("", get_city_name(lat=position.lat, lon=position.lon))
    )


def find_address_label(position: Position) -> PositionLabel | None:
    distance_m = build_sql_distance_m(Address.lat, Address.lon, position)
    row = db.session.execute(
        select(Street.name, Street.city, Address.house_number)
        .join(Address, Address.street_id == Street.id)
        .where(is_street_near(position, MAX_ADDRESS_DISTANCE_M))
        .where(distance_m <= MAX_ADDRESS_DISTANCE_M)
        .order_by(distance_m, Address.house_number)
        .limit(1)
    ).first()
    return PositionLabel(f"{row.name} {row.house_number}", row.city) if row else None


def find_street_label(position: Position) -> PositionLabel | None:
    geography = Geography(geometry_type=None)
    point = func.ST_Point(position.lon, position.lat).cast(geography)
    distance_m = func.ST_Distance(Street.lines.cast(geography), point, False)
    row = db.session.execute(
        select(Street.name, Street.city)
        .where(is_street_near(position, MAX_STREET_DISTANCE_M))
        .where(distance_m <= MAX_STREET_DISTANCE_M)
        .order_by(distance_m, Street.id)
        .limit(1)
    ).first()
    return PositionLabel(row.name, row.city) if row else None


def is_street_near(position: Position, distance_m: float) -> ColumnElement[bool]:
    box = BoundingBox(position.lon, position.lat, position.lon, position.lat).add_margin(distance_m)
    envelope = func.ST_MakeEnvelope(box.west, box.south, box.east, box.north, 4326)
    return Street.extent.bool_op("&&")(envelope)
