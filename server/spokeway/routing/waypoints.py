"""Resolution of requested waypoints to nodes, places and positions on the graph."""

from dataclasses import dataclass

import numpy as np
from sqlalchemy import select

from spokeway.database import db
from spokeway.errors import OutsidePlanningAreaError
from spokeway.places.models import Place
from spokeway.routing.attributes import Network
from spokeway.routing.content import Node
from spokeway.routing.errors import (
    NoNodeNearbyError,
    NoWayNearbyError,
    PlaceRequiredError,
    TooFewWaypointsError,
)
from spokeway.routing.path import EdgePosition
from spokeway.routing.request import PlanMode, RequestedWaypoint, RouteRequest
from spokeway.routing.router import Router
from spokeway.routing.snapping import MAX_SNAP_DISTANCE_M, snap_coordinate

MIN_WAYPOINT_COUNT = 2
MIN_ROUND_TRIP_POINT_COUNT = 3
NODE_SNAP_DISTANCE_M = 300


@dataclass(frozen=True)
class ResolvedWaypoint:
    # The route visits any one of these; a node has one per signpost.
    positions: tuple[EdgePosition, ...]
    node: Node | None = None
    place: Place | None = None


def resolve_waypoints(router: Router, request: RouteRequest) -> list[ResolvedWaypoint]:
    places = load_places(request.waypoints)
    waypoints = [
        resolve_waypoint(router, requested, index, request.plan_mode, places)
        for index, requested in enumerate(request.waypoints)
    ]
    if request.round_trip:
        distinct_count = len({waypoint.positions for waypoint in waypoints})
        if distinct_count < MIN_ROUND_TRIP_POINT_COUNT:
            raise TooFewWaypointsError(
                f"roundTrip needs {MIN_ROUND_TRIP_POINT_COUNT} distinct waypoints, "
                f"got {distinct_count}"
            )
    elif len(waypoints) < MIN_WAYPOINT_COUNT:
        raise TooFewWaypointsError(
            f"A route needs {MIN_WAYPOINT_COUNT} waypoints, got {len(waypoints)}"
        )
    return waypoints


def load_places(waypoints: list[RequestedWaypoint]) -> dict[str, Place]:
    place_ids = {waypoint.place_id for waypoint in waypoints if waypoint.place_id}
    if not place_ids:
        return {}
    query = select(Place).where(Place.id.in_(place_ids), ~Place.is_hidden)
    return {place.id: place for place in db.session.scalars(query)}


def resolve_waypoint(
    router: Router,
    requested: RequestedWaypoint,
    index: int,
    plan_mode: PlanMode,
    places: dict[str, Place],
) -> ResolvedWaypoint:
    """A known id overrides lat and lon. One that no longer exists is ignored."""
    place = places.get(requested.place_id or "")
    node = None if place else router.content.nodes_by_id.get(requested.node_id or "")
    point = place or node or requested
    description = f"waypoints[{index}] (lat={point.lat}, lon={point.lon})"
    if not router.planning_area.contains(lat=point.lat, lon=point.lon):
        raise OutsidePlanningAreaError(
            f"{description} is outside bounding_box={router.planning_area}", waypoint_index=index
        )
    if plan_mode is PlanMode.SIGHT and place is None:
        raise PlaceRequiredError(
            f"{description} has no known placeId, which planMode=sight requires",
            waypoint_index=index,
        )
    coordinate = np.array([point.lon, point.lat])
    if plan_mode is PlanMode.NODE and node is None:
        place, node = None, router.content.find_nearest_node(coordinate, NODE_SNAP_DISTANCE_M)
        if node is None:
            raise NoNodeNearbyError(
                f"{description} has no node within {NODE_SNAP_DISTANCE_M} m", waypoint_index=index
            )
    snapped = snap_node(router, node) if node else [snap_coordinate(router.graph, coordinate)]
    if not any(snapped):
        raise NoWayNearbyError(
            f"{description} has no way within {MAX_SNAP_DISTANCE_M} m", waypoint_index=index
        )
    return ResolvedWaypoint(tuple(filter(None, snapped)), node, place)


def snap_node(router: Router, node: Node) -> list[EdgePosition | None]:
    network = Network.TOURIST if node.network == "tourist" else Network.NONE
    return [snap_coordinate(router.graph, np.array(point), network) for point in node.points]
