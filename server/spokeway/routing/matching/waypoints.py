"""The waypoints and the routing mode with which the router best follows a matched line."""

from typing import NamedTuple

import numpy as np

from spokeway.routing.assembly import get_role
from spokeway.routing.geometry import measure_distances_m
from spokeway.routing.matching.errors import LineNotMatchedError
from spokeway.routing.matching.stretches import MatchedStretch
from spokeway.routing.request import PlanMode, RoutingMode
from spokeway.routing.route import RouteWaypoint, WaypointRole
from spokeway.routing.router import Router
from spokeway.routing.shaping import LineSamples, WaypointFit, WaypointFitter, sample_line
from spokeway.routing.snapping import find_street_name
from spokeway.routing.waypoints import MIN_ROUND_TRIP_POINT_COUNT, resolve_waypoint

TOLERANCE_M = 50
MAX_ROUND_TRIP_GAP_M = 100
MIN_ROUND_TRIP_LENGTH_M = 500


class Plan(NamedTuple):
    waypoints: list[RouteWaypoint]
    routing_mode: RoutingMode
    round_trip: bool


def fit_plan(router: Router, stretches: list[MatchedStretch]) -> Plan:
    samples = sample_stretches(router, stretches)
    sample_count = len(samples.distances_m)
    if sample_count < 2:
        raise LineNotMatchedError(
            f"No part of the line follows a way inside bounding_box={router.planning_area}"
        )
    round_trip = bool(
        measure_distances_m(samples.coordinates[0], samples.coordinates[-1]) <= MAX_ROUND_TRIP_GAP_M
        and samples.distances_m[-1] - samples.distances_m[0] >= MIN_ROUND_TRIP_LENGTH_M
        and sample_count > MIN_ROUND_TRIP_POINT_COUNT
    )
    fits: dict[RoutingMode, WaypointFit] = {}
    for mode in RoutingMode:
        # The waypoints are stored, and must still fit after a closure has ended.
        with router.searches.open_search(mode, avoid_closures=False) as search:
            fitter = WaypointFitter(router, search, samples, TOLERANCE_M)
            fits[mode] = fitter.fit_waypoints(round_trip=round_trip)
    mode = min(fits, key=lambda mode: (fits[mode].missed_m, len(fits[mode].sample_indices)))
    indices = fits[mode].sample_indices
    leg_count = len(indices) if round_trip else len(indices) - 1
    waypoints = [
        describe_waypoint(router, samples, sample, get_role(index, leg_count))
        for index, sample in enumerate(indices)
    ]
    return Plan(waypoints, mode, round_trip)


def sample_stretches(router: Router, stretches: list[MatchedStretch]) -> LineSamples:
    """The distances are along the input line."""
    parts = [sample_line(router, stretch.line, stretch.nodes) for stretch in stretches]
    distances_m = [
        np.interp(part.distances_m, stretch.line.boundaries_m, stretch.input_boundaries_m)
        for part, stretch in zip(parts, stretches, strict=True)
    ]
    return LineSamples(
        np.concatenate(distances_m),
        np.concatenate([part.coordinates for part in parts]),
        np.concatenate([part.is_eligible for part in parts]),
        [node_id for part in parts for node_id in part.node_ids],
    )


def describe_waypoint(
    router: Router, samples: LineSamples, index: int, role: WaypointRole
) -> RouteWaypoint:
    requested = samples.create_waypoint(index)
    resolved = resolve_waypoint(router, requested, index, PlanMode.DOOR, {})
    node = resolved.node
    return RouteWaypoint(
        role=role,
        lat=(node or requested).lat,
        lon=(node or requested).lon,
        label=find_street_name(router.graph, resolved.positions[0]),
        distM=round(samples.distances_m[index].item()),
        nodeId=node.id if node else None,
        nodeNumber=node.number if node else None,
        placeId=None,
    )
