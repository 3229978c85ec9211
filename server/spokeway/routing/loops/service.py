from itertools import islice
from typing import NamedTuple

import numpy as np

from spokeway.routing.geometry import measure_point_distances_m, project_coordinates
from spokeway.routing.line import RouteLine
from spokeway.routing.loops.candidates import CandidateGenerator
from spokeway.routing.loops.quality import LoopShape, compute_penalty
from spokeway.routing.passes import PassFinder
from spokeway.routing.request import PlanMode, RequestedWaypoint, RouteRequest, RoutingMode
from spokeway.routing.route import Route
from spokeway.routing.router import Router, get_router
from spokeway.routing.search import Search
from spokeway.routing.service import compute_route
from spokeway.routing.shaping import WaypointFitter, sample_line
from spokeway.routing.waypoints import load_places, resolve_waypoint

PLAN_MODE = PlanMode.DOOR
ROUTING_MODE = RoutingMode.BEAUTIFUL
MAX_LOOP_COUNT = 3
# Another round of candidates is routed only while too few loops are found.
CANDIDATES_PER_ROUND = 20
MAX_ROUND_COUNT = 3
# The waypoints need not reproduce a candidate's deviations that are smaller than this.
WAYPOINT_TOLERANCE_M = 150


class Candidate(NamedTuple):
    line: RouteLine
    shape: LoopShape


class Loop(NamedTuple):
    route: Route
    shape: LoopShape


def suggest_loops(start: RequestedWaypoint, distance_m: int) -> list[Route]:
    """Each route is the result of `compute_route` for its own waypoints."""
    router = get_router()
    position = resolve_waypoint(router, start, 0, PLAN_MODE, load_places([start])).positions[0]
    loops: list[Loop] = []
    with router.searches.open_search(ROUTING_MODE) as search:
        lines = CandidateGenerator(router, search, position, distance_m).generate_lines()
        for _ in range(MAX_ROUND_COUNT):
            batch = list(islice(lines, CANDIDATES_PER_ROUND))
            for candidate in rank_candidates(router, batch, distance_m):
                if not is_new(candidate.shape, loops):
                    continue
                waypoints = fit_waypoints(router, search, candidate.line)
                loop = compute_loop(router, [start, *waypoints])
                if loop.shape.meets_limits(distance_m) and is_new(loop.shape, loops):
                    loops.append(loop)
                if len(loops) == MAX_LOOP_COUNT:
                    return [loop.route for loop in loops]
    return [loop.route for loop in loops]


def rank_candidates(router: Router, lines: list[RouteLine], distance_m: int) -> list[Candidate]:
    """Return those that meet the limits, best first."""
    candidates = [Candidate(line, LoopShape(line.xy, line.point_distances_m)) for line in lines]
    return sorted(
        (candidate for candidate in candidates if candidate.shape.meets_limits(distance_m)),
        key=lambda candidate: compute_penalty(router, candidate.line, candidate.shape, distance_m),
    )


def is_new(shape: LoopShape, loops: list[Loop]) -> bool:
    return all(shape.differs_from(loop.shape) for loop in loops)


def fit_waypoints(router: Router, search: Search, line: RouteLine) -> list[RequestedWaypoint]:
    """Return the waypoints after the start."""
    nodes = PassFinder(router.content, line).list_nodes()
    samples = sample_line(router, line, nodes)
    fitter = WaypointFitter(router, search, samples, WAYPOINT_TOLERANCE_M)
    indices = fitter.fit_waypoints(round_trip=True).sample_indices
    return [samples.create_waypoint(index) for index in indices[1:]]


def compute_loop(router: Router, waypoints: list[RequestedWaypoint]) -> Loop:
    route = compute_route(RouteRequest(waypoints, PLAN_MODE, ROUTING_MODE, round_trip=True))
    coordinates = np.array(route["geometry"]["coordinates"])
    xy = project_coordinates(coordinates, router.graph.box)
    return Loop(route, LoopShape(xy, measure_point_distances_m(coordinates)))
