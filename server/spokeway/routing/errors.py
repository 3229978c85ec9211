from http import HTTPStatus

from spokeway.errors import ApiError


class NoRouteError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "no_route"


class TooFewWaypointsError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "too_few_waypoints"


class NoWayNearbyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_way_nearby"


class NoNodeNearbyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_node_nearby"


class PlaceRequiredError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "place_required"
