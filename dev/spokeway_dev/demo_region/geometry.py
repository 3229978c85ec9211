"""Geometry utilities. Coordinates are meters east and north of the region's center."""

from typing import Any

import numpy as np
import shapely
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import ndimage
from scipy.spatial import KDTree
from shapely.geometry.base import BaseGeometry

Floats = NDArray[np.floating[Any]]
Indices = NDArray[np.integer[Any]]
Mask = NDArray[np.bool_]
Geometries = NDArray[Any]
Tags = dict[str, str]

LATTICE_SIZE = 128
OCTAVE_FREQUENCY_RATIO = 2.3
OCTAVE_AMPLITUDE_RATIO = 0.45


class Noise:
    """Smooth two-dimensional noise with a standard deviation of about 1."""

    def __init__(self, rng: Generator, feature_size_m: float, octave_count: int = 1) -> None:
        self.feature_size_m = feature_size_m
        self.lattices = rng.normal(0, 2, (octave_count, LATTICE_SIZE, LATTICE_SIZE))

    def sample(self, points: Floats) -> Floats:
        values = np.zeros(len(points))
        for octave, lattice in enumerate(self.lattices):
            coordinates = points.T * OCTAVE_FREQUENCY_RATIO**octave / self.feature_size_m
            values += OCTAVE_AMPLITUDE_RATIO**octave * ndimage.map_coordinates(
                lattice, coordinates, mode="grid-wrap", prefilter=False
            )
        return values


def warp_geometries(
    rng: Generator, geometries: Geometries, feature_size_m: float, amplitude_m: float
) -> Geometries:
    """Bend `geometries` by one displacement field, so that shared points stay shared."""
    noises = [Noise(rng, feature_size_m, octave_count=2) for _ in "xy"]
    return shapely.transform(
        shapely.segmentize(geometries, feature_size_m / 8),
        lambda points: points + amplitude_m * np.column_stack([n.sample(points) for n in noises]),
    )


def create_blob(
    rng: Generator, center: Floats, radius_m: float, roughness: float
) -> shapely.Polygon:
    """Return a star-shaped polygon whose radius varies by about the fraction `roughness`."""
    angles = np.linspace(0, 2 * np.pi, 72, endpoint=False)
    harmonics = sum(np.sin(n * angles + rng.uniform(0, 7)) * (2 / n) ** 1.5 for n in range(2, 8))
    radii_m = radius_m * np.exp(roughness * harmonics)
    return shapely.Polygon(center + radii_m[:, None] * to_unit_vectors(angles))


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


class Zone:
    """An area made of many small polygons, so that clipping costs only the local ones."""

    def __init__(self, polygons: Geometries) -> None:
        self.polygons = polygons
        self.tree = shapely.STRtree(polygons)

    def get_local_areas(self, geometries: Geometries) -> Geometries:
        """Return, for each of `geometries`, the union of the polygons that it intersects."""
        areas = np.full(len(geometries), shapely.Polygon(), dtype=object)
        indices, polygon_indices = self.tree.query(geometries, "intersects")
        unique_indices, starts = np.unique(indices, return_index=True)
        for index, group in zip(unique_indices, np.split(polygon_indices, starts)[1:], strict=True):
            areas[index] = shapely.union_all(self.polygons[group])
        return areas

    def subtract_from(self, geometries: Geometries) -> Geometries:
        areas = self.get_local_areas(geometries)
        is_affected = ~shapely.is_empty(areas)
        remainders = geometries.copy()
        remainders[is_affected] = shapely.difference(geometries[is_affected], areas[is_affected])
        return remainders

    def intersect_with(self, geometries: Geometries) -> Geometries:
        return np.asarray(shapely.intersection(geometries, self.get_local_areas(geometries)))


def buffer_lines(lines: Geometries, radius_m: float) -> Geometries:
    """Return the polygons of a `Zone` that reaches `radius_m` from `lines`."""
    segments = split_into_segments(shapely.simplify(lines, 3))
    return np.asarray(shapely.buffer(segments, radius_m, quad_segs=2))
