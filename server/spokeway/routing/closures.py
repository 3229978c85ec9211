"""The parts of the graph's edges that closures cover."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

import numpy as np
from sqlalchemy import select

from spokeway.closures.models import Closure
from spokeway.database import db
from spokeway.routing.arrays import Floats, find_group_minima
from spokeway.routing.geometry import (
    interpolate_points,
    measure_point_distances_m,
    project_coordinates,
)
from spokeway.routing.graph import Graph
from spokeway.routing.projections import Projections, project_points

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
    """A `Closure` row, detached from the session, with its stretches on one import's graph."""

    id: str
    note: str
    starts_at: datetime
    ends_at: datetime
    coordinates: list[list[float]]
    edge_stretches: list[EdgeStretch]
    # Half the distance to the parallel open way, by which clients distinguish the two ways.
    tolerance_m: float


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
    directions = interpolate_points(xy, point_distances_m, distances_m + 0.1) - sample_xy
    projections = project_onto_parallel_edges(graph, sample_xy, directions)
    stretches = list_covered_stretches(graph, projections, point_distances_m[-1])

    is_open = ~np.isin(projections.edges, [stretch.edge for stretch in stretches])
    clearances_m = np.full(len(distances_m), np.inf)
    np.minimum.at(clearances_m, projections.indices[is_open], projections.offsets_m[is_open])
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


def project_onto_parallel_edges(graph: Graph, xy: Floats, directions: Floats) -> Projections:
    """`directions` holds a vector along the closure for each row of `xy`."""
    projections = project_points(graph, xy, 2 * MAX_TOLERANCE_M)
    point_xy = graph.streets.point_xy
    way_x, way_y = (point_xy[projections.segments + 1] - point_xy[projections.segments]).T
    x, y = directions[projections.indices].T
    angles = np.degrees(np.arctan2(abs(x * way_y - y * way_x), abs(x * way_x + y * way_y)))
    return projections.select_rows(angles <= MAX_WAY_ANGLE_DEGREES)


def list_covered_stretches(
    graph: Graph, projections: Projections, closure_length_m: float
) -> list[EdgeStretch]:
    if len(projections.indices) == 0:
        return []
    nearest = find_group_minima(projections.indices, projections.offsets_m)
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
