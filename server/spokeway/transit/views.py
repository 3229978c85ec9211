from http import HTTPStatus

from flask import abort

from spokeway.api import Blueprint
from spokeway.schemas import PositionSchema
from spokeway.transit import schemas

blueprint = Blueprint("transit", __name__)


@blueprint.get("/stops/<stop_id>/departures")
@blueprint.response(HTTPStatus.OK, schemas.DepartureBoardSchema)
def list_departures(stop_id: str) -> None:
    """The next 10 departures. 503 `departures_unavailable` or `departures_not_configured`."""
    abort(HTTPStatus.NOT_IMPLEMENTED)


@blueprint.get("/stations/reachable")
@blueprint.arguments(PositionSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReachableStationListSchema)
def list_reachable_stations(lat: float, lon: float) -> None:
    """The three nearest rail stations by riding time, with the first trains a rider can reach."""
    abort(HTTPStatus.NOT_IMPLEMENTED)
