from http import HTTPStatus

from spokeway.errors import ApiError, RegionNotImportedError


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


class GraphUnavailableError(RegionNotImportedError):
    def __init__(self, cause: str) -> None:
        ApiError.__init__(self, f"{cause}. Run: flask --app spokeway region import PATH")
