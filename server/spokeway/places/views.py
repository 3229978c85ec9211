from http import HTTPStatus
from typing import Any

from flask import Response, request

from spokeway.api import Blueprint
from spokeway.pagination import Page
from spokeway.places import schemas, service
from spokeway.places.categories import Category
from spokeway.region.service import get_current_region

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
    region = get_current_region()
    content_key = f"{region.import_id}-{region.content_version}"
    response = Response(service.encode_markers(content_key, category), mimetype="application/json")
    response.set_etag(content_key, weak=True)
    response.cache_control.no_cache = True
    response.make_conditional(request)
    return response


@blueprint.get("/places/<place_id>")
@blueprint.response(HTTPStatus.OK, schemas.PlaceDetailSchema)
def get_place(place_id: str) -> dict[str, object]:
    """One place with its nearest network node."""
    return service.get_place_detail(place_id)
