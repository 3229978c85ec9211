from datetime import UTC, datetime
from http import HTTPStatus

from spokeway.api import Blueprint
from spokeway.places.distance import Position
from spokeway.schemas import PositionSchema
from spokeway.transit import schemas, service

blueprint = Blueprint("transit", __name__)


@blueprint.get("/stops/<stop_id>/departures")
@blueprint.response(HTTPStatus.OK, schemas.DepartureBoardSchema)
def list_departures(stop_id: str) -> service.DepartureBoard:
    """The next 10 departures. 503 `departures_unavailable` or `departures_not_configured`."""
    return service.get_departure_board(stop_id)


@blueprint.get("/stations/reachable")
@blueprint.arguments(PositionSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReachableStationListSchema)
def list_reachable_stations(lat: float, lon: float) -> service.ReachableStations:
    """The three nearest rail stations by riding time, with the first trains a rider can reach."""
    return service.find_reachable_stations(Position(lat, lon), datetime.now(UTC))
