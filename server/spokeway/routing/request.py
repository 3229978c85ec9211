"""What a client asks the router for."""

from dataclasses import dataclass
from enum import StrEnum

MAX_WAYPOINT_COUNT = 25


class PlanMode(StrEnum):
    SIGHT = "sight"
    DOOR = "door"
    NODE = "node"


class RoutingMode(StrEnum):
    BEAUTIFUL = "beautiful"
    CONVENIENT = "convenient"
    SHORTEST = "shortest"


@dataclass(frozen=True)
class RequestedWaypoint:
    lat: float
    lon: float
    node_id: str | None = None
    place_id: str | None = None


@dataclass(frozen=True)
class RouteRequest:
    waypoints: list[RequestedWaypoint]
    plan_mode: PlanMode
    routing_mode: RoutingMode
    round_trip: bool = False
