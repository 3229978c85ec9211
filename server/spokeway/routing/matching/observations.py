"""Evenly spaced points of a line, and the positions on edges that each may stand for."""

import math
from dataclasses import dataclass

import numpy as np

from spokeway.routing.arrays import Floats, Integers, find_group_minima
from spokeway.routing.geometry import interpolate_points
from spokeway.routing.graph import Graph
from spokeway.routing.projections import project_points

OBSERVATION_SPACING_M = 25
RESAMPLING_INTERVAL_M = 5
CANDIDATE_RADIUS_M = 40


@dataclass(frozen=True)
class Observations:
    distances_m: Floats
    # One candidate per observation and nearby edge, sorted by both.
    candidate_observation: Integers
    candidate_edge: Integers
    candidate_measure_m: Floats
    candidate_offset_m: Floats


def observe_line(graph: Graph, xy: Floats, point_distances_m: Floats) -> Observations:
    distances_m = space_observations_m(xy, point_distances_m)
    observation_xy = interpolate_points(xy, point_distances_m, distances_m)
    projections = project_points(graph, observation_xy, CANDIDATE_RADIUS_M)
    groups = projections.indices * len(graph.streets.edge_arcs) + projections.edges
    best = projections.select_rows(find_group_minima(groups, projections.offsets_m))
    return Observations(distances_m, best.indices, best.edges, best.measures_m, best.offsets_m)


def space_observations_m(xy: Floats, point_distances_m: Floats) -> Floats:
    """Space by straight-line distance, since noise and standstills inflate that along the line."""
    length_m = point_distances_m[-1]
    distances_m = np.arange(0, length_m, RESAMPLING_INTERVAL_M)
    points = interpolate_points(xy, point_distances_m, distances_m).tolist()
    kept = [0]
    for index, point in enumerate(points):
        if math.dist(point, points[kept[-1]]) >= OBSERVATION_SPACING_M:
            kept.append(index)
    return np.append(distances_m[kept], length_m)
