"""The route request that a tour was planned with."""

import dataclasses
import math

from spokeway.routing.request import RequestedWaypoint, RouteRequest
from spokeway.routing.route import Route
from spokeway.tours.models import Tour

# About 1 m, which absorbs a client's rounding of coordinates.
POSITION_TOLERANCE_DEGREES = 1e-5


def set_modes(tour: Tour, request: RouteRequest) -> None:
    tour.plan_mode = request.plan_mode
    tour.routing_mode = request.routing_mode
    tour.is_round_trip = request.round_trip


def build_request(tour: Tour, route: Route) -> RouteRequest:
    """Return the request that a planner holds after opening the tour."""
    waypoints = [
        RequestedWaypoint(waypoint["lat"], waypoint["lon"], waypoint["nodeId"], waypoint["placeId"])
        for waypoint in route["waypoints"]
    ]
    return RouteRequest(waypoints, tour.plan_mode, tour.routing_mode, tour.is_round_trip)


def is_same_request(first: RouteRequest, second: RouteRequest) -> bool:
    return (
        dataclasses.replace(first, waypoints=second.waypoints) == second
        and len(first.waypoints) == len(second.waypoints)
        and all(map(is_same_waypoint, first.waypoints, second.waypoints))
    )


def is_same_waypoint(first: RequestedWaypoint, second: RequestedWaypoint) -> bool:
    if (first.node_id, first.place_id) != (second.node_id, second.place_id):
        return False
    offset_degrees = math.dist((first.lat, first.lon), (second.lat, second.lon))
    return bool(first.node_id or first.place_id) or offset_degrees <= POSITION_TOLERANCE_DEGREES
