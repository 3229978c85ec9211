"""A computed route as JSON-ready data. `schemas.RouteSchema` documents the same shape.

Every `distM` is the haversine distance along the route's geometry.
"""

from typing import Literal, TypedDict

ManeuverType = Literal[
    "depart",
    "straight",
    "slightLeft",
    "left",
    "sharpLeft",
    "slightRight",
    "right",
    "sharpRight",
    "keepLeft",
    "keepRight",
    "uTurn",
    "roundabout",
    "ferry",
    "steps",
    "push",
    "stopover",
    "arrive",
]
WaypointRole = Literal["start", "stop", "destination"]
WayTypeName = Literal["bikePath", "quietRoad", "busyRoad", "pushing", "steps", "ferry"]
SurfaceName = Literal["paved", "cobbles", "unpaved", "unknown"]
NetworkName = Literal["none", "signposted", "tourist"]


class LineString(TypedDict):
    type: Literal["LineString"]
    coordinates: list[list[float]]


class ElevationSample(TypedDict):
    distM: int
    eleM: float


class RouteWaypoint(TypedDict):
    role: WaypointRole
    lat: float
    lon: float
    label: str
    distM: int
    nodeId: str | None
    nodeNumber: int | None
    placeId: str | None


class RouteNode(TypedDict):
    id: str
    number: int
    distM: int
    lat: float
    lon: float


class Maneuver(TypedDict):
    type: ManeuverType
    distM: int
    streetName: str | None
    exitNumber: int | None
    nodeNumber: int | None
    waypointIndex: int | None
    thenType: ManeuverType | None


class RouteSection(TypedDict):
    startM: int
    endM: int
    wayType: WayTypeName
    surface: SurfaceName
    network: NetworkName


class RouteSight(TypedDict):
    id: str
    name: str
    subcategory: str
    lat: float
    lon: float
    distM: int


class Route(TypedDict):
    geometry: LineString
    distanceM: int
    durationS: int
    ascentM: int | None
    descentM: int | None
    elevation: list[ElevationSample]
    waypoints: list[RouteWaypoint]
    nodes: list[RouteNode]
    maneuvers: list[Maneuver]
    sections: list[RouteSection]
    sights: list[RouteSight]
