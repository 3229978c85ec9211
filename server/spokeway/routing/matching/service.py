from typing import TypedDict

from spokeway.routing.arrays import Floats
from spokeway.routing.geometry import measure_point_distances_m, project_coordinates
from spokeway.routing.matching.assembly import assemble_matched_route
from spokeway.routing.matching.errors import LineNotMatchedError, LineTooLongError
from spokeway.routing.matching.stretches import MatchedStretch, match_stretches
from spokeway.routing.matching.waypoints import fit_plan
from spokeway.routing.request import RoutingMode
from spokeway.routing.route import Route
from spokeway.routing.router import get_router

MAX_LINE_LENGTH_M = 500_000


class LineStretch(TypedDict):
    startM: int
    endM: int


class LineMatch(TypedDict):
    route: Route
    unmatchedStretches: list[LineStretch]
    routingMode: RoutingMode
    roundTrip: bool


def match_line(coordinates: Floats) -> LineMatch:
    """Return a route whose geometry is `coordinates`, which has two or more rows of (lon, lat)."""
    point_distances_m = measure_point_distances_m(coordinates)
    length_m = round(point_distances_m[-1].item())
    if length_m > MAX_LINE_LENGTH_M:
        raise LineTooLongError(f"The line is {length_m} m long; the limit is {MAX_LINE_LENGTH_M} m")
    router = get_router()
    xy = project_coordinates(coordinates, router.graph.box)
    stretches = match_stretches(router, xy, point_distances_m) if length_m else []
    if not stretches:
        raise LineNotMatchedError("No part of the line follows a way of the region")
    plan = fit_plan(router, stretches)
    return LineMatch(
        route=assemble_matched_route(router, coordinates, stretches, plan.waypoints),
        unmatchedStretches=list_unmatched_stretches(stretches, length_m),
        routingMode=plan.routing_mode,
        roundTrip=plan.round_trip,
    )


def list_unmatched_stretches(stretches: list[MatchedStretch], length_m: int) -> list[LineStretch]:
    starts_m = [0, *(stretch.end_m for stretch in stretches)]
    ends_m = [*(stretch.start_m for stretch in stretches), length_m]
    return [
        LineStretch(startM=start_m, endM=end_m)
        for start_m, end_m in zip(starts_m, ends_m, strict=True)
        if end_m > start_m
    ]
