import math
from dataclasses import dataclass
from typing import Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

from spokeway.region.bounding_box import METERS_PER_DEGREE


class Positioned(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


@dataclass(frozen=True)
class Position:
    lat: float
    lon: float


def measure_distance_m(first: Positioned, second: Positioned) -> float:
    """The equirectangular distance, which is accurate to 0.1 % within a region."""
    lon_scale = math.cos(math.radians((first.lat + second.lat) / 2))
    degrees = math.hypot(first.lat - second.lat, (first.lon - second.lon) * lon_scale)
    return degrees * METERS_PER_DEGREE


def build_sql_distance_m(
    lat: SQLColumnExpression[float], lon: SQLColumnExpression[float], origin: Positioned
) -> ColumnElement[float]:
    """The equirectangular distance from `origin` to a row's coordinate columns."""
    north = lat - origin.lat
    east = (lon - origin.lon) * math.cos(math.radians(origin.lat))
    return func.sqrt(north * north + east * east, type_=Double) * METERS_PER_DEGREE
