"""The geometry of a path, and distances along it."""

from dataclasses import dataclass

import numpy as np

from spokeway.routing.arrays import Floats, Integers, expand_ranges
from spokeway.routing.geometry import (
    COORDINATE_DECIMALS,
    interpolate_points,
    measure_point_distances_m,
    project_coordinates,
)
from spokeway.routing.graph import Graph, Streets
from spokeway.routing.path import Path


@dataclass(frozen=True)
class RouteLine:
    path: Path
    # The edge of each traversal.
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
    measures_m, traversals = list_point_measures(graph.streets, path)
    coordinates = graph.streets.get_coordinates(measures_m).round(COORDINATE_DECIMALS)
    distances_m = measure_point_distances_m(coordinates)
    boundaries_m = distances_m[np.searchsorted(traversals, np.arange(len(path) + 1))]

    is_distinct = np.append(True, np.diff(distances_m) > 0)
    # A LineString needs two points even when its length is zero.
    is_distinct[-1] |= distances_m[-1] == 0
    coordinates = coordinates[is_distinct]
    return RouteLine(
        path=path,
        edges=graph.streets.arc_edge[path.arcs],
        boundaries_m=boundaries_m,
        coordinates=coordinates,
        xy=project_coordinates(coordinates, graph.box),
        point_distances_m=distances_m[is_distinct],
    )


def list_point_measures(streets: Streets, path: Path) -> tuple[Floats, Integers]:
    """Return each point's measure, and the traversal that continues from it."""
    starts_m, ends_m = path.start_measures_m, path.end_measures_m
    first_inner = np.searchsorted(streets.point_measure_m, np.minimum(starts_m, ends_m), "right")
    stop_inner = np.searchsorted(streets.point_measure_m, np.maximum(starts_m, ends_m), "left")
    # Each traversal contributes its start, with ordinal -1, and then its inner points.
    inner_counts = np.maximum(stop_inner - first_inner, 0)
    ordinals, traversals = expand_ranges(np.full(len(path), -1), inner_counts)
    points = np.where(
        (starts_m < ends_m)[traversals],
        first_inner[traversals] + ordinals,
        stop_inner[traversals] - 1 - ordinals,
    )
    measures_m = streets.point_measure_m[points]
    measures_m[ordinals == -1] = starts_m
    return np.append(measures_m, ends_m[-1]), np.append(traversals, len(path))
