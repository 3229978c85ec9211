"""Geometry utilities. Coordinates are meters east and north of the region's center."""

from typing import Any

import numpy as np
import shapely
from numpy.random import Generator
from numpy.typing import NDArray
from scipy.spatial import KDTree
from shapely.geometry.base import BaseGeometry

Floats = NDArray[np.floating[Any]]
Indices = NDArray[np.integer[Any]]
Mask = NDArray[np.bool_]
Geometries = NDArray[Any]
Tags = dict[str, str]


def to_unit_vectors(angles: Floats) -> Floats:
    return np.column_stack([np.cos(angles), np.sin(angles)])


def normalize_vectors(vectors: Floats) -> Floats:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=-1, keepdims=True))


def rotate_left(vectors: Floats) -> Floats:
    return np.stack([-vectors[..., 1], vectors[..., 0]], axis=-1)


def sample_points(rng: Generator, frame: BaseGeometry, count_per_km2: float) -> Floats:
    count = round(frame.area / 1e6 * count_per_km2)
    return rng.uniform(frame.bounds[:2], frame.bounds[2:], (count, 2))


def select_spaced_points(points: Floats, spacing_m: float | Floats) -> Indices:
    """Select points in order; each one excludes the later points within its `spacing_m`."""
    tree = KDTree(points)
    is_excluded = np.zeros(len(points), dtype=bool)
    selected = []
    for index, radius_m in enumerate(np.broadcast_to(spacing_m, len(points))):
        if not is_excluded[index]:
            selected.append(index)
            is_excluded[tree.query_ball_point(points[index], radius_m)] = True
    return np.array(selected, dtype=int)


def is_near(geometries: Geometries, obstacles: Geometries, distance_m: float) -> Mask:
    """Return whether each of `geometries` is within `distance_m` of any of `obstacles`."""
    matches = shapely.STRtree(geometries).query(obstacles, "dwithin", distance_m)
    return np.isin(np.arange(len(geometries)), matches[1])


def is_inside(points: Floats, areas: Geometries) -> Mask:
    matches = shapely.STRtree(to_points(points)).query(areas, "contains")
    return np.isin(np.arange(len(points)), matches[1])


def split_into_segments(lines: Geometries) -> Geometries:
    """Return two-point lines, which a spatial index handles far better than long ones."""
    points, line_indices = shapely.get_coordinates(lines, return_index=True)
    pairs = np.stack([points[:-1], points[1:]], axis=1)
    return np.asarray(shapely.linestrings(pairs[line_indices[:-1] == line_indices[1:]]))


def extract_lines(geometries: Geometries) -> tuple[Geometries, Indices]:
    """Return the line strings in `geometries`, and the index that each came from."""
    parts, indices = shapely.get_parts(geometries, return_index=True)
    is_line = shapely.length(parts) > 0
    return parts[is_line], indices[is_line]


def interpolate_points(lines: Geometries, fractions: float | Floats) -> Floats:
    return shapely.get_coordinates(
        shapely.line_interpolate_point(lines, fractions, normalized=True)
    )


def to_points(coordinates: Floats) -> Geometries:
    return np.asarray(shapely.points(coordinates))


def to_array(geometries: list[Any]) -> Geometries:
    return np.array(geometries, dtype=object)
