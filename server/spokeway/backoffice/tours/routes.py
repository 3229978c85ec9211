"""The sources of an operator tour's route."""

from contextlib import suppress
from typing import NamedTuple

import numpy as np

from spokeway.errors import ApiError
from spokeway.routing.arrays import Floats
from spokeway.routing.matching.service import match_line
from spokeway.routing.request import PlanMode, RouteRequest
from spokeway.routing.route import Route
from spokeway.routing.service import compute_route
from spokeway.tours.models import Tour
from spokeway.tours.plans import build_request


class RouteSource(NamedTuple):
    """A route, and a request that holds its modes."""

    request: RouteRequest
    route: Route


def follow_plan(request: RouteRequest) -> RouteSource:
    return RouteSource(request, compute_route(request))


def follow_line(coordinates: Floats) -> RouteSource:
    match = match_line(coordinates)
    request = RouteRequest([], PlanMode.DOOR, match["routingMode"], match["roundTrip"])
    return RouteSource(request, match["route"])


def refresh_route(tour: Tour, route: Route) -> RouteSource:
    """Keep the line. Keep the waypoints too, as long as they still yield that line."""
    # The plan fails if, for example, one of its nodes or sights has been hidden.
    with suppress(ApiError):
        source = follow_plan(build_request(tour, route))
        if source.route["geometry"] == route["geometry"]:
            return source
    return follow_line(np.array(route["geometry"]["coordinates"]))
