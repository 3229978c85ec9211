"""Which city a position belongs to."""

import math
from functools import lru_cache

import numpy as np
import shapely
from geoalchemy2.shape import to_shape
from numpy.typing import ArrayLike
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.models import City
from spokeway.region.service import get_current_region


class CityIndex:
    def __init__(self, cities: list[City]) -> None:
        municipalities = [city for city in cities if city.boundary is not None]
        self.municipality_names = np.array([city.name for city in municipalities], dtype=object)
        self.boundaries = np.array([to_shape(city.boundary) for city in cities if city.boundary])
        shapely.prepare(self.boundaries)
        self.boundary_tree = shapely.STRtree(self.boundaries)

        towns = [city for city in cities if city.boundary is None]
        self.town_names = [town.name for town in towns]
        self.town_lats, self.town_lons, self.town_radii_m = (
            np.array([(town.lat, town.lon, town.radius_m) for town in towns]).reshape(-1, 3).T
        )

    def get_names(self, lats: ArrayLike, lons: ArrayLike) -> list[str]:
        """Return each position's municipality, else its nearest town, else ""."""
        lats, lons = np.asarray(lats, dtype=float), np.asarray(lons, dtype=float)
        points = np.asarray(shapely.points(lons, lats))
        point_indexes, boundary_indexes = self.boundary_tree.query(points)
        is_inside = shapely.contains(self.boundaries[boundary_indexes], points[point_indexes])
        names = np.full(len(points), "", dtype=object)
        names[point_indexes[is_inside]] = self.municipality_names[boundary_indexes[is_inside]]
        return [
            name or self.find_nearest_town(lat, lon)
            for name, lat, lon in zip(names, lats, lons, strict=True)
        ]

    def find_nearest_town(self, lat: float, lon: float) -> str:
        if not self.town_names:
            return ""
        lon_scale = math.cos(math.radians(lat))
        distances = np.hypot(self.town_lats - lat, (self.town_lons - lon) * lon_scale)
        # A city's outskirts are often nearer to a village's centre than to its own.
        return self.town_names[np.argmin(distances / self.town_radii_m)]


def load_city_index() -> CityIndex:
    """Read the cities as the current transaction sees them, which suits an import step."""
    return CityIndex(list(db.session.scalars(select(City).order_by(City.id))))


def get_city_name(*, lat: float, lon: float) -> str:
    """Return the city of one position; "" if the region has no cities."""
    return load_cached_city_index(get_current_region().import_id).get_names([lat], [lon])[0]


@lru_cache(maxsize=1)
def load_cached_city_index(import_id: str) -> CityIndex:
    return load_city_index()
