from http import HTTPStatus

from flask import abort

from spokeway.api import Blueprint
from spokeway.geocoding import schemas
from spokeway.schemas import PositionSchema

blueprint = Blueprint("geocoding", __name__)


@blueprint.get("/geocode")
@blueprint.arguments(schemas.GeocodeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.GeocodeResultListSchema)
def geocode(q: str, lat: float | None = None, lon: float | None = None) -> None:
    """Addresses, streets, places, towns and nodes that match `q`, nearest first among equals."""
    abort(HTTPStatus.NOT_IMPLEMENTED)


@blueprint.get("/geocode/reverse")
@blueprint.arguments(PositionSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.PositionLabelSchema)
def reverse_geocode(lat: float, lon: float) -> None:
    """The address or street at a position."""
    abort(HTTPStatus.NOT_IMPLEMENTED)
