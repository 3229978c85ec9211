"""The geometry of a path, and distances along it."""

from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.compilation import compile_function
from spokeway.routing.geometry import (
    COORDINATE_DECIMALS,
    get_point,
    interpolate_point,
    interpolate_points,
    measure_point_distances_m,
    project_coordinates,
)
from spokeway.routing.graph import Graph, Streets
from spokeway.routing.path import Path


class RouteLine(NamedTuple):
    # Per traversal: the fields of `Path`, and the edge.
    arcs: Integers
    start_measures_m: Floats
    end_measures_m: Floats
    edges: Integers
    # Traversal i runs from boundaries_m[i] to boundaries_m[i + 1].
    boundaries_m: Floats

    coordinates: Floats
    xy: Floats
    point_distances_m: Floats

    @property
    def length_m(self) -> float:
        return float(self.boundaries_m[-1])

    def get_xy(self, distances_m: Floats) -> Floats:
        return interpolate_points(self.xy, self.point_distances_m, distances_m)


def trace_line(graph: Graph, path: Path) -> RouteLine:
    """`path` must have at least one traversal."""
    edges = graph.streets.arc_edge[path.arcs]
    starts_m, ends_m = path.start_measures_m, path.end_measures_m
    coordinates, boundary_points = list_points(graph.streets, edges, starts_m, ends_m)
    coordinates = coordinates.round(COORDINATE_DECIMALS)
    distances_m = measure_point_distances_m(coordinates)

    is_distinct = np.append(True, distances_m[1:] > distances_m[:-1])
    # A LineString needs two points even when its length is zero.
    is_distinct[-1] |= distances_m[-1] == 0
    coordinates = coordinates.compress(is_distinct, axis=0)
    return RouteLine(
        arcs=path.arcs.astype(np.int64),
        start_measures_m=starts_m,
        end_measures_m=ends_m,
        edges=edges,
        boundaries_m=distances_m[boundary_points],
        coordinates=coordinates,
        xy=project_coordinates(coordinates, graph.box),
        point_distances_m=distances_m[is_distinct],
    )


@compile_function
def list_points(
    streets: Streets, edges: Integers, starts_m: Floats, ends_m: Floats
) -> tuple[Floats, Integers]:
    """Return the coordinates, and the index of each traversal's first point and of the last."""
    points = []
    boundary_points = [0]
    for traversal, edge in enumerate(edges):
        rows = slice(streets.edge_first_point[edge], streets.edge_first_point[edge + 1])
        coordinates, measures_m = streets.point_coordinates[rows], streets.point_measure_m[rows]
        start_m, end_m = starts_m[traversal], ends_m[traversal]
        points.append(interpolate_point(coordinates, measures_m, start_m))
        for ordinal in range(len(measures_m)):
            point = ordinal if start_m < end_m else len(measures_m) - 1 - ordinal
            if min(start_m, end_m) < measures_m[point] < max(start_m, end_m):
                points.append(get_point(coordinates, point))
        boundary_points.append(len(points))
        if traversal == len(edges) - 1:
            points.append(interpolate_point(coordinates, measures_m, end_m))
    return np.array(points), np.array(boundary_points)
