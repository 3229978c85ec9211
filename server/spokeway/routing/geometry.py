"""Vectorized geometry. `coordinates` are rows of (lon, lat); `xy` are projected meters."""

import numpy as np

from spokeway.region.bounding_box import METERS_PER_DEGREE, BoundingBox
from spokeway.routing.arrays import Floats, Integers, expand_ranges

EARTH_RADIUS_M = 6_371_008.8
COORDINATE_DECIMALS = 6
# Every point of a segment is within this distance of one of its `sample_segments` samples.
SAMPLE_RADIUS_M = 25.0


def project_coordinates(coordinates: Floats, box: BoundingBox) -> Floats:
    """Equirectangular projection, accurate to about 1 % over a region."""
    return (coordinates - (box.west, box.south)) * (box.meters_per_degree_lon, METERS_PER_DEGREE)


def measure_distances_m(starts: Floats, ends: Floats) -> Floats:
    """Haversine distances between corresponding coordinates."""
    lon_1, lat_1 = np.radians(starts).T
    lon_2, lat_2 = np.radians(ends).T
    haversine = (
        np.sin((lat_2 - lat_1) / 2) ** 2
        + np.cos(lat_1) * np.cos(lat_2) * np.sin((lon_2 - lon_1) / 2) ** 2
    )
    distances_m: Floats = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversine))
    return distances_m


def measure_point_distances_m(coordinates: Floats) -> Floats:
    """The haversine distance of each point along the line through `coordinates`."""
    return np.append(0.0, np.cumsum(measure_distances_m(coordinates[:-1], coordinates[1:])))


def measure_bearings(start_xy: Floats, end_xy: Floats) -> Floats:
    """Degrees clockwise from north."""
    east, north = (end_xy - start_xy).T
    bearings: Floats = np.degrees(np.arctan2(east, north))
    return bearings


def measure_turn_angles(bearings_before: Floats, bearings_after: Floats) -> Floats:
    """Degrees in [-180, 180); positive is to the right."""
    return (bearings_after - bearings_before + 180) % 360 - 180


def interpolate_points(points: Floats, point_distances_m: Floats, distances_m: Floats) -> Floats:
    """Return the points at `distances_m` along a line. Unlike np.interp, never copies the line."""
    ends = np.searchsorted(point_distances_m[1:-1], distances_m, side="right") + 1
    start_m = point_distances_m[ends - 1]
    fractions = (distances_m - start_m) / np.maximum(point_distances_m[ends] - start_m, 1e-9)
    start_points = points.take(ends - 1, axis=0)
    offsets = points.take(ends, axis=0) - start_points
    result: Floats = start_points + offsets * fractions[:, np.newaxis]
    return result


def sample_segments(start_xy: Floats, end_xy: Floats) -> tuple[Floats, Integers]:
    """Return points that cover the segments, for a k-d tree, and the segment index of each."""
    offsets = end_xy - start_xy
    counts = (np.hypot(*offsets.T) / (2 * SAMPLE_RADIUS_M)).astype(np.int64) + 1
    ordinals, segments = expand_ranges(np.zeros_like(counts), counts)
    fractions = (ordinals + 0.5) / counts[segments]
    return start_xy[segments] + offsets[segments] * fractions[:, np.newaxis], segments


def project_onto_segments(xy: Floats, start_xy: Floats, end_xy: Floats) -> tuple[Floats, Floats]:
    """Return the fraction along each segment that is nearest to `xy`, and the distance to it."""
    segment_x, segment_y = (end_xy - start_xy).T
    point_x, point_y = (xy - start_xy).T
    squared_lengths = np.maximum(segment_x**2 + segment_y**2, 1e-9)
    fractions = ((point_x * segment_x + point_y * segment_y) / squared_lengths).clip(0, 1)
    return fractions, np.hypot(point_x - fractions * segment_x, point_y - fractions * segment_y)
