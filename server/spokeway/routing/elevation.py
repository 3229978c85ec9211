"""A route's elevation profile, ascent and descent."""

from typing import NamedTuple

import numpy as np
from scipy import ndimage

from spokeway.routing.arrays import Booleans, Floats, find_true_runs
from spokeway.routing.geometry import space_distances_m
from spokeway.routing.graph import Graph
from spokeway.routing.line import RouteLine
from spokeway.routing.route import ElevationSample

TERRAIN_CELL_M = 30
TERRAIN_SIGMA_M = 150
SAMPLE_INTERVAL_M = 50
MIN_COUNTED_DELTA_M = 1.0
# A route that the rasters cover less than this has no profile. Shorter gaps are interpolated.
MIN_KNOWN_SHARE = 0.9


class ElevationProfile(NamedTuple):
    samples: list[ElevationSample]
    ascent_m: int | None
    descent_m: int | None


def compute_elevation_profile(graph: Graph, line: RouteLine) -> ElevationProfile:
    distances_m = space_distances_m(round(line.length_m), SAMPLE_INTERVAL_M)
    cells = line.get_xy(distances_m).T[::-1] / TERRAIN_CELL_M
    terrain_m = ndimage.map_coordinates(graph.terrain, cells, float, order=1, cval=np.nan)
    is_known = np.isfinite(terrain_m)
    if is_known.mean() < MIN_KNOWN_SHARE:
        return ElevationProfile([], None, None)

    is_on_ground = is_known & ~find_structure_samples(graph, line, distances_m)
    if not is_on_ground.any():
        is_on_ground[np.nanargmin(terrain_m)] = True
    elevations_m = np.interp(distances_m, distances_m[is_on_ground], terrain_m[is_on_ground])
    rounded_m = elevations_m.round(1).tolist()
    samples: list[ElevationSample] = [
        {"distM": distance_m, "eleM": elevation_m}
        for distance_m, elevation_m in zip(distances_m.astype(int).tolist(), rounded_m, strict=True)
    ]
    return ElevationProfile(samples, *sum_ascent_and_descent_m(rounded_m))


def find_structure_samples(graph: Graph, line: RouteLine, distances_m: Floats) -> Booleans:
    """Return a mask of the samples whose terrain is that above a tunnel or below a bridge.

    Smoothing spreads such a hill or valley past the structure's ends, so the mask extends there.
    """
    starts, stops = find_true_runs(graph.streets.edge_is_structure[line.edges])
    starts_m, ends_m = line.boundaries_m[starts], line.boundaries_m[stops]
    margins_m = np.minimum(ends_m - starts_m, 3 * TERRAIN_SIGMA_M)
    entered_counts = np.searchsorted(np.sort(starts_m - margins_m), distances_m)
    return entered_counts > np.searchsorted(np.sort(ends_m + margins_m), distances_m)


def sum_ascent_and_descent_m(elevations_m: list[float]) -> tuple[int, int]:
    """Each delta is measured from the last counted sample, and counted once it exceeds 1 m."""
    ascent_m = descent_m = 0.0
    counted_m = elevations_m[0]
    for elevation_m in elevations_m:
        delta_m = elevation_m - counted_m
        if abs(delta_m) > MIN_COUNTED_DELTA_M:
            ascent_m += max(delta_m, 0)
            descent_m += max(-delta_m, 0)
            counted_m = elevation_m
    return round(ascent_m), round(descent_m)
