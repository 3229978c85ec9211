from http import HTTPStatus
from typing import Any

from flask import Response

from spokeway.api import Blueprint
from spokeway.pagination import Page
from spokeway.places import markers, schemas, service
from spokeway.places.categories import Category
from spokeway.responses import build_precompressed_response, require_revalidation

blueprint = Blueprint("places", __name__)


@blueprint.get("/places")
@blueprint.arguments(schemas.PlaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.PlacePageSchema)
def list_places(cursor: str | None, limit: int, **filters: Any) -> Page[Any]:
    """Places, nearest first if `lat` and `lon` are given, otherwise best first."""
    return service.list_places(service.PlaceFilter(**filters), cursor, limit)


@blueprint.get("/places/markers")
@blueprint.arguments(schemas.PlaceMarkerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.PlaceMarkerListSchema)
def list_place_markers(category: Category | None = None) -> Response:
    """Every place in one list, for the map. Revalidate it with its ETag."""
    gzip_body = markers.load_compressed_markers(category)
    return require_revalidation(build_precompressed_response(gzip_body, "application/json"))


@blueprint.get("/places/<place_id>")
@blueprint.response(HTTPStatus.OK, schemas.PlaceDetailSchema)
def get_place(place_id: str) -> dict[str, object]:
    """One place with its nearest network node."""
    return service.get_place_detail(place_id)
