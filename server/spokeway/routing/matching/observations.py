"""Evenly spaced points of a line, and the positions on edges that each may stand for."""

import math
from dataclasses import dataclass

import numpy as np
from scipy.spatial import cKDTree

from spokeway.routing.arrays import Floats, Integers, find_group_minima
from spokeway.routing.geometry import (
    SAMPLE_RADIUS_M,
    interpolate_points,
    project_coordinates,
    project_onto_segments,
)
from spokeway.routing.graph import Graph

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
    pairs = cKDTree(observation_xy).sparse_distance_matrix(
        graph.sample_tree, CANDIDATE_RADIUS_M + SAMPLE_RADIUS_M, output_type="ndarray"
    )
    observations, samples = pairs["i"], pairs["j"]
    streets, points = graph.streets, graph.samples.sample_point[samples]
    fractions, offsets_m = project_onto_segments(
        observation_xy[observations],
        project_coordinates(streets.point_coordinates[points], graph.box),
        project_coordinates(streets.point_coordinates[points + 1], graph.box),
    )
    start_m, end_m = streets.point_measure_m[points], streets.point_measure_m[points + 1]
    measures_m = start_m + fractions * (end_m - start_m)
    edges = graph.samples.sample_edge[samples]

    near = np.flatnonzero(offsets_m <= CANDIDATE_RADIUS_M)
    groups = observations[near] * len(streets.edge_arcs) + edges[near]
    best = near[find_group_minima(groups, offsets_m[near])]
    return Observations(
        distances_m, observations[best], edges[best], measures_m[best], offsets_m[best]
    )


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
