"""Projections of points onto the graph's nearby segments."""

from typing import NamedTuple

import numpy as np
from scipy.spatial import cKDTree

from spokeway.routing.arrays import Booleans, Floats, Integers
from spokeway.routing.compilation import compile_function
from spokeway.routing.geometry import SAMPLE_RADIUS_M, get_point, project_onto_segment
from spokeway.routing.graph import Graph, SegmentSamples, Streets


class Projections(NamedTuple):
    """One row per pair of a point and a segment. A point can have several rows for one edge."""

    # The index of the projected point.
    indices: Integers
    # The segment runs from this point of `Streets` to the next.
    segments: Integers
    edges: Integers
    measures_m: Floats
    offsets_m: Floats

    def select_rows(self, rows: Integers | Booleans) -> "Projections":
        return Projections._make(column[rows] for column in self)


def project_point(graph: Graph, xy: Floats, radius_m: float) -> Projections:
    """Project one point onto the segments within `radius_m`."""
    samples = np.array(graph.sample_tree.query_ball_point(xy, radius_m + SAMPLE_RADIUS_M), np.intp)
    indices = np.zeros(len(samples), np.intp)
    return project_pairs(
        graph.streets, graph.samples, xy[np.newaxis], indices, samples, float(radius_m)
    )


def project_points(graph: Graph, xy: Floats, radius_m: float) -> Projections:
    """Project each row of `xy` onto the segments within `radius_m`."""
    pairs = cKDTree(xy).sparse_distance_matrix(
        graph.sample_tree, radius_m + SAMPLE_RADIUS_M, output_type="ndarray"
    )
    indices, samples = pairs["i"].copy(), pairs["j"].copy()
    return project_pairs(graph.streets, graph.samples, xy, indices, samples, float(radius_m))


@compile_function
def project_pairs(
    streets: Streets,
    samples: SegmentSamples,
    xy: Floats,
    point_indices: Integers,
    sample_indices: Integers,
    radius_m: float,
) -> Projections:
    segments = samples.sample_point[sample_indices]
    measures_m, offsets_m = np.empty(len(segments)), np.empty(len(segments))
    for row, segment in enumerate(segments):
        fraction, offsets_m[row] = project_onto_segment(
            get_point(xy, point_indices[row]),
            get_point(streets.point_xy, segment),
            get_point(streets.point_xy, segment + 1),
        )
        start_m, end_m = streets.point_measure_m[segment], streets.point_measure_m[segment + 1]
        measures_m[row] = start_m + fraction * (end_m - start_m)
    rows = np.flatnonzero(offsets_m <= radius_m)
    edges = samples.sample_edge[sample_indices[rows]]
    return Projections(
        point_indices[rows], segments[rows], edges, measures_m[rows], offsets_m[rows]
    )
