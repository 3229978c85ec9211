"""Which city a position belongs to."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from sqlalchemy import func, select

from spokeway.database import db
from spokeway.places.models import City
from spokeway.region.bounding_box import METERS_PER_DEGREE
from spokeway.region.service import get_current_region


@dataclass(frozen=True)
class IndexedCity:
    name: str
    lat: float
    lon: float
    radius_m: int
    boundary: shapely.Geometry | None


@dataclass(frozen=True)
class CityIndex:
    cities: list[IndexedCity]

    def get_names(self, lats: ArrayLike, lons: ArrayLike) -> list[str]:
        """Return each position's municipality, else its nearest town, else ""."""
        lats, lons = np.asarray(lats, dtype=float), np.asarray(lons, dtype=float)
        names = np.full(len(lats), "", dtype=object)
        best_scores = np.full(len(lats), np.inf)
        meters_per_degree_lon = METERS_PER_DEGREE * np.cos(np.radians(lats))
        for city in self.cities:
            distances_m = np.hypot(
                (lats - city.lat) * METERS_PER_DEGREE, (lons - city.lon) * meters_per_degree_lon
            )
            # A city's outskirts are often nearer to a village's centre than to its own.
            scores: NDArray[np.float64] = distances_m / city.radius_m
            if city.boundary:
                scores = np.where(shapely.contains_xy(city.boundary, lons, lats), -1, np.inf)
            is_better = scores < best_scores
            names[is_better], best_scores[is_better] = city.name, scores[is_better]
        return list(names)


def load_city_index() -> CityIndex:
    """Read the cities as the current transaction sees them, which suits an import step."""
    rows = db.session.execute(
        select(
            City.name, City.lat, City.lon, City.radius_m, func.ST_AsBinary(City.boundary)
        ).order_by(City.id)
    )
    cities = [
        IndexedCity(name, lat, lon, radius_m, shapely.from_wkb(boundary))
        for name, lat, lon, radius_m, boundary in rows
    ]
    return CityIndex(cities)


def get_city_name(*, lat: float, lon: float) -> str:
    """Return the city of one position; "" if the region has no cities."""
    return load_cached_city_index(get_current_region().import_id).get_names([lat], [lon])[0]


@lru_cache(maxsize=1)
def load_cached_city_index(import_id: str) -> CityIndex:
    return load_city_index()
