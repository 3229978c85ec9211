"""Geometry. `coordinates` are rows of (lon, lat); `xy` are projected meters."""

import math

import numpy as np

from spokeway.region.bounding_box import METERS_PER_DEGREE, BoundingBox
from spokeway.routing.arrays import Booleans, Floats, Integers, expand_ranges
from spokeway.routing.compilation import compile_function

EARTH_RADIUS_M = 6_371_008.8
COORDINATE_DECIMALS = 6
# Every point of a segment is within this distance of one of its `sample_segments` samples.
SAMPLE_RADIUS_M = 25.0

Point = tuple[float, float]


def project_coordinates(coordinates: Floats, box: BoundingBox) -> Floats:
    """Equirectangular projection, accurate to about 1 % over a region."""
    return (coordinates - (box.west, box.south)) * (box.meters_per_degree_lon, METERS_PER_DEGREE)


def are_inside_box(coordinates: Floats, box: BoundingBox) -> Booleans:
    lons, lats = coordinates.T
    is_inside: Booleans = (
        (box.west <= lons) & (lons <= box.east) & (box.south <= lats) & (lats <= box.north)
    )
    return is_inside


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


def space_distances_m(length_m: float, interval_m: float) -> Floats:
    """Return the multiples of `interval_m` below `length_m`, and `length_m` itself."""
    return np.append(np.arange(0, length_m, interval_m), length_m)


@compile_function
def get_point(points: Floats, index: int) -> Point:
    return np.float64(points[index, 0]), np.float64(points[index, 1])


@compile_function
def measure_bearing(start_xy: Point, end_xy: Point) -> float:
    """Degrees clockwise from north."""
    return math.degrees(math.atan2(end_xy[0] - start_xy[0], end_xy[1] - start_xy[1]))


@compile_function
def measure_turn_angle(bearing_before: float, bearing_after: float) -> float:
    """Degrees in [-180, 180); positive is to the right."""
    return (bearing_after - bearing_before + 180) % 360 - 180


@compile_function
def interpolate_point(points: Floats, point_distances_m: Floats, distance_m: float) -> Point:
    """Return the point at `distance_m` along a line of two or more points."""
    start = int(np.searchsorted(point_distances_m[1:-1], distance_m, side="right"))
    start_m, end_m = point_distances_m[start], point_distances_m[start + 1]
    fraction = (distance_m - start_m) / max(end_m - start_m, 1e-9)
    (start_x, start_y), (end_x, end_y) = get_point(points, start), get_point(points, start + 1)
    return start_x + (end_x - start_x) * fraction, start_y + (end_y - start_y) * fraction


def interpolate_points(points: Floats, point_distances_m: Floats, distances_m: Floats) -> Floats:
    """Return the points at `distances_m` along a line. Unlike np.interp, never copies the line."""
    if not 2 <= len(points) == len(point_distances_m):
        raise ValueError(
            "Expected 2 or more points with one distance each, "
            f"got {len(points)} points and {len(point_distances_m)} distances"
        )
    return interpolate_each_point(points, point_distances_m, np.asarray(distances_m, float))


@compile_function
def interpolate_each_point(
    points: Floats, point_distances_m: Floats, distances_m: Floats
) -> Floats:
    result = np.empty((len(distances_m), 2))
    for index, distance_m in enumerate(distances_m):
        result[index, 0], result[index, 1] = interpolate_point(
            points, point_distances_m, distance_m
        )
    return result


def sample_segments(start_xy: Floats, end_xy: Floats) -> tuple[Floats, Integers]:
    """Return points that cover the segments, for a k-d tree, and the segment index of each."""
    offsets = end_xy - start_xy
    counts = (np.hypot(*offsets.T) / (2 * SAMPLE_RADIUS_M)).astype(np.int64) + 1
    ordinals, segments = expand_ranges(np.zeros_like(counts), counts)
    fractions = (ordinals + 0.5) / counts[segments]
    return start_xy[segments] + offsets[segments] * fractions[:, np.newaxis], segments


@compile_function
def project_onto_segment(xy: Point, start_xy: Point, end_xy: Point) -> tuple[float, float]:
    """Return the fraction along the segment that is nearest to `xy`, and the distance to it."""
    segment_x, segment_y = end_xy[0] - start_xy[0], end_xy[1] - start_xy[1]
    x, y = xy[0] - start_xy[0], xy[1] - start_xy[1]
    squared_length = max(segment_x**2 + segment_y**2, 1e-9)
    fraction = min(max((x * segment_x + y * segment_y) / squared_length, 0.0), 1.0)
    return fraction, math.sqrt((x - fraction * segment_x) ** 2 + (y - fraction * segment_y) ** 2)
