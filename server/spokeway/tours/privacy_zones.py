"""The areas around a tour's private ends, which only its owner sees."""

import hmac
import math
from dataclasses import dataclass

import numpy as np
from flask import current_app
from numpy.typing import ArrayLike, NDArray

from spokeway.region.bounding_box import METERS_PER_DEGREE
from spokeway.routing.route import Route
from spokeway.tours.models import Tour

ZONE_RADIUS_M = 330
MAX_CENTER_OFFSET_M = 80


@dataclass(frozen=True)
class PrivacyZone:
    lat: float
    lon: float

    def contains(self, lats: ArrayLike, lons: ArrayLike) -> NDArray[np.bool_]:
        north_m = np.subtract(lats, self.lat) * METERS_PER_DEGREE
        east_m = np.subtract(lons, self.lon) * get_meters_per_degree_lon(self.lat)
        return np.less(np.hypot(north_m, east_m), ZONE_RADIUS_M)


def list_privacy_zones(tour: Tour, route: Route) -> list[PrivacyZone]:
    """Return a zone for each end that is neither a node nor a place. Operator content has none."""
    if tour.owner_id is None:
        return []
    waypoints, coordinates = route["waypoints"], route["geometry"]["coordinates"]
    ends = [(waypoints[0], coordinates[0])]
    if not tour.is_round_trip:
        ends.append((waypoints[-1], coordinates[-1]))
    north_m, east_m = derive_center_offset_m(tour.owner_id)
    return [
        PrivacyZone(
            lat=lat + north_m / METERS_PER_DEGREE, lon=lon + east_m / get_meters_per_degree_lon(lat)
        )
        for waypoint, (lon, lat) in ends
        if not (waypoint["nodeId"] or waypoint["placeId"])
    ]


def derive_center_offset_m(owner_id: str) -> tuple[float, float]:
    """Return a secret `(north_m, east_m)`, uniformly distributed on a disc.

    The ends of trimmed lines lie on the zone's circle and so reveal its centre, which therefore
    must not be the address. The offset is constant per owner: varying ones could be averaged.
    """
    secret_key = current_app.config["SECRET_KEY"].encode()
    digest = hmac.digest(secret_key, f"privacy-zone:{owner_id}".encode(), "sha256")
    area_fraction, turn_fraction = np.frombuffer(digest, "<u4", count=2) / 2**32
    distance_m, angle = MAX_CENTER_OFFSET_M * math.sqrt(area_fraction), math.tau * turn_fraction
    return distance_m * math.cos(angle), distance_m * math.sin(angle)


def get_meters_per_degree_lon(lat: float) -> float:
    return METERS_PER_DEGREE * math.cos(math.radians(lat))
