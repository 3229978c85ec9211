from http import HTTPStatus

from spokeway.api import Blueprint
from spokeway.geocoding import reverse, schemas, service
from spokeway.geocoding.results import GeocodeResult
from spokeway.pagination import Page
from spokeway.places.distance import Position
from spokeway.schemas import PositionSchema

blueprint = Blueprint("geocoding", __name__)


@blueprint.get("/geocode")
@blueprint.arguments(schemas.GeocodeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.GeocodeResultListSchema)
def geocode(q: str, lat: float | None = None, lon: float | None = None) -> Page[GeocodeResult]:
    """Addresses, streets, places, towns and nodes that match `q`, nearest first among equals."""
    origin = None if lat is None or lon is None else Position(lat, lon)
    return Page(service.search(q, origin))


@blueprint.get("/geocode/reverse")
@blueprint.arguments(PositionSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.PositionLabelSchema)
def reverse_geocode(lat: float, lon: float) -> reverse.PositionLabel:
    """The address or street at a position."""
    return reverse.find_label(Position(lat, lon))
