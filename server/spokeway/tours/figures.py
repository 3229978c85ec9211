"""A route's figures."""

import numpy as np
from numpy.typing import NDArray

ELEVATION_STEP_M = 50


def measure_distances_m(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    lons, lats = np.radians(coordinates).T
    haversines = (
        np.sin(np.diff(lats) / 2) ** 2
        + np.cos(lats[:-1]) * np.cos(lats[1:]) * np.sin(np.diff(lons) / 2) ** 2
    )
    return np.concatenate([[0], np.cumsum(2 * 6_371_000 * np.arcsin(np.sqrt(haversines)))])


def compute_duration_s(distance_m: float) -> int:
    return round(distance_m * 3.6 / 15)


def compute_climb_m(elevations_m: list[float]) -> tuple[int, int]:
    ascent_m = descent_m = 0.0
    counted_m = elevations_m[0]
    for elevation_m in elevations_m:
        if abs(delta_m := elevation_m - counted_m) > 1:
            ascent_m += max(delta_m, 0)
            descent_m += max(-delta_m, 0)
            counted_m = elevation_m
    return round(ascent_m), round(descent_m)
