"""The parts of the graph's edges that closures cover."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

import numpy as np
from scipy.spatial import cKDTree
from sqlalchemy import select

from spokeway.closures.models import Closure
from spokeway.database import db
from spokeway.routing.arrays import Floats, Integers, find_group_minima
from spokeway.routing.geometry import (
    SAMPLE_RADIUS_M,
    interpolate_points,
    measure_bearings,
    measure_point_distances_m,
    measure_turn_angles,
    project_coordinates,
    project_onto_segments,
)
from spokeway.routing.graph import Graph

SAMPLE_INTERVAL_M = 2
# A later import may have moved a way by this much. A wider radius would close the road beside a
# closed cycleway once the map no longer has that cycleway.
MAX_WAY_OFFSET_M = 6
# A way at a wider angle crosses the closure.
MAX_WAY_ANGLE_DEGREES = 30
# A closure that reaches less far past a junction does not close the next edge.
MIN_COVERED_LENGTH_M = 10
# The range of `MatchedClosure.tolerance_m`. The upper bound allows for the noise of a GPX track.
MIN_TOLERANCE_M = 2
MAX_TOLERANCE_M = 15


class EdgeStretch(NamedTuple):
    edge: int
    start_measure_m: float
    end_measure_m: float


@dataclass(frozen=True)
class MatchedClosure:
    """A `Closure` row, detached from the session, with its place on one import's graph."""

    id: str
    note: str
    starts_at: datetime
    ends_at: datetime
    coordinates: list[list[float]]
    edge_stretches: list[EdgeStretch]
    # Half the distance to the parallel open way, which clients must tell from the closed one.
    tolerance_m: float


class Projections(NamedTuple):
    """Projections of a line's samples onto the nearby edges that run parallel to it."""

    samples: Integers
    edges: Integers
    measures_m: Floats
    offsets_m: Floats


def load_closures(graph: Graph) -> list[MatchedClosure]:
    """Return the closures that have not ended."""
    query = select(Closure).where(Closure.ends_at > datetime.now(UTC))
    rows = db.session.scalars(query.order_by(Closure.starts_at, Closure.id))
    return [match_closure(graph, row) for row in rows]


def group_closed_stretches(
    closures: list[MatchedClosure], instant: datetime
) -> dict[int, list[EdgeStretch]]:
    """Return, by edge, the stretches that are closed at `instant`."""
    stretches = defaultdict(list)
    for closure in closures:
        if closure.starts_at <= instant < closure.ends_at:
            for stretch in closure.edge_stretches:
                stretches[stretch.edge].append(stretch)
    return dict(stretches)


def match_closure(graph: Graph, row: Closure) -> MatchedClosure:
    coordinates = np.array(row.coordinates)
    point_distances_m = measure_point_distances_m(coordinates)
    distances_m = np.arange(SAMPLE_INTERVAL_M / 2, point_distances_m[-1], SAMPLE_INTERVAL_M)
    xy = project_coordinates(coordinates, graph.box)
    sample_xy = interpolate_points(xy, point_distances_m, distances_m)
    bearings = measure_bearings(
        sample_xy, interpolate_points(xy, point_distances_m, distances_m + 0.1)
    )
    projections = project_samples(graph, sample_xy, bearings)
    stretches = list_covered_stretches(graph, projections, point_distances_m[-1])

    is_open = ~np.isin(projections.edges, [stretch.edge for stretch in stretches])
    clearances_m = np.full(len(distances_m), np.inf)
    np.minimum.at(clearances_m, projections.samples[is_open], projections.offsets_m[is_open])
    tolerance_m = float(np.clip(np.median(clearances_m) / 2, MIN_TOLERANCE_M, MAX_TOLERANCE_M))
    return MatchedClosure(
        row.id,
        row.note,
        row.starts_at,
        row.ends_at,
        row.coordinates,
        stretches,
        round(tolerance_m, 1),
    )


def project_samples(graph: Graph, sample_xy: Floats, bearings: Floats) -> Projections:
    streets = graph.streets
    pairs = cKDTree(sample_xy).sparse_distance_matrix(
        graph.sample_tree, 2 * MAX_TOLERANCE_M + SAMPLE_RADIUS_M, output_type="ndarray"
    )
    samples, points = pairs["i"], graph.samples.sample_point[pairs["j"]]
    start_xy = project_coordinates(streets.point_coordinates[points], graph.box)
    end_xy = project_coordinates(streets.point_coordinates[points + 1], graph.box)
    fractions, offsets_m = project_onto_segments(sample_xy[samples], start_xy, end_xy)
    start_m, end_m = streets.point_measure_m[points], streets.point_measure_m[points + 1]
    angles = abs(measure_turn_angles(bearings[samples], measure_bearings(start_xy, end_xy)))
    is_parallel = np.minimum(angles, 180 - angles) <= MAX_WAY_ANGLE_DEGREES
    return Projections(
        samples[is_parallel],
        graph.samples.sample_edge[pairs["j"]][is_parallel],
        (start_m + fractions * (end_m - start_m))[is_parallel],
        offsets_m[is_parallel],
    )


def list_covered_stretches(
    graph: Graph, projections: Projections, closure_length_m: float
) -> list[EdgeStretch]:
    if len(projections.samples) == 0:
        return []
    nearest = find_group_minima(projections.samples, projections.offsets_m)
    nearest = nearest[projections.offsets_m[nearest] <= MAX_WAY_OFFSET_M]
    edges, measures_m = projections.edges[nearest], projections.measures_m[nearest]
    stretches = []
    for edge in np.unique(edges).tolist():
        edge_measures_m = measures_m[edges == edge]
        shorter_length_m = min(graph.streets.edge_length_m[edge], closure_length_m)
        covered_m = len(edge_measures_m) * SAMPLE_INTERVAL_M
        if covered_m >= min(MIN_COVERED_LENGTH_M, shorter_length_m / 3):
            stretches.append(EdgeStretch(edge, edge_measures_m.min(), edge_measures_m.max()))
    return stretches
