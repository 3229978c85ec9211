"""The line along the ways between the points that an editor chose."""

from itertools import pairwise

import numpy as np

from spokeway.closures.errors import ClosureLengthError
from spokeway.routing.arrays import Floats
from spokeway.routing.errors import NoRouteError, NoWayNearbyError
from spokeway.routing.geometry import project_coordinates
from spokeway.routing.graph import Graph
from spokeway.routing.line import trace_line
from spokeway.routing.path import EdgePosition, Path, create_traversal, join_paths
from spokeway.routing.projections import project_point
from spokeway.routing.request import RoutingMode
from spokeway.routing.router import get_router
from spokeway.routing.search import Search
from spokeway.routing.snapping import create_position

MAX_POINT_OFFSET_M = 100
MIN_CLOSURE_LENGTH_M = 5
MAX_CLOSURE_LENGTH_M = 20_000


def trace_closure(points: list[dict[str, float]]) -> Floats:
    """Return rows of (lon, lat). Other closures and the direction of travel have no effect."""
    router = get_router()
    positions = [snap_to_nearest_way(router.graph, point, i) for i, point in enumerate(points)]
    with router.searches.open_search(RoutingMode.SHORTEST, avoid_closures=False) as search:
        path = join_paths([connect_positions(search, *pair) for pair in pairwise(positions)])
    length_m = measure_length_m(path)
    if not MIN_CLOSURE_LENGTH_M <= length_m <= MAX_CLOSURE_LENGTH_M:
        raise ClosureLengthError(
            f"The stretch is {length_m:.0f} m long; "
            f"expected {MIN_CLOSURE_LENGTH_M} to {MAX_CLOSURE_LENGTH_M} m"
        )
    return trace_line(router.graph, path).coordinates


def snap_to_nearest_way(graph: Graph, point: dict[str, float], index: int) -> EdgePosition:
    """Unlike a waypoint, a point on a bridge, on steps or on a ferry means that very way."""
    xy = project_coordinates(np.array([point["lon"], point["lat"]]), graph.box)
    candidates = project_point(graph, xy, MAX_POINT_OFFSET_M)
    if len(candidates.edges) == 0:
        raise NoWayNearbyError(
            f"points[{index}] has no way within {MAX_POINT_OFFSET_M} m", waypoint_index=index
        )
    nearest = candidates.offsets_m.argmin()
    return create_position(graph.streets, candidates.edges[nearest], candidates.measures_m[nearest])


def connect_positions(search: Search, start: EdgePosition, end: EdgePosition) -> Path:
    if start.edge == end.edge:
        arc = search.streets.edge_arcs[start.edge].max()
        return create_traversal(arc, start.measure_m, end.measure_m)
    paths = []
    if forward := search.find_leg([start], [end]):
        paths.append(forward.path)
    if backward := search.find_leg([end], [start]):
        path = backward.path[::-1]
        paths.append(Path(path.arcs, path.end_measures_m, path.start_measures_m))
    if not paths:
        raise NoRouteError("No way connects two consecutive points")
    return min(paths, key=measure_length_m)


def measure_length_m(path: Path) -> float:
    return float(path.lengths_m.sum())
