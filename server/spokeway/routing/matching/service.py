from typing import TypedDict

from spokeway.routing.arrays import Floats
from spokeway.routing.request import RoutingMode
from spokeway.routing.route import Route


class LineStretch(TypedDict):
    startM: int
    endM: int


class LineMatch(TypedDict):
    route: Route
    unmatchedStretches: list[LineStretch]
    routingMode: RoutingMode
    roundTrip: bool


def match_line(coordinates: Floats) -> LineMatch:
    raise NotImplementedError
