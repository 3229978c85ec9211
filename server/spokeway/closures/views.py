from http import HTTPStatus
from typing import Any

from flask import Response, jsonify

from spokeway.api import Blueprint
from spokeway.backoffice.blueprint import EditorBlueprint
from spokeway.closures import schemas, service, tracing
from spokeway.closures.models import Closure
from spokeway.pagination import Page
from spokeway.responses import require_revalidation
from spokeway.schemas import PageQuerySchema

blueprint = Blueprint("closures", __name__)
editor_blueprint = EditorBlueprint("editor_closures", __name__, cache_tags=["closures", "routing"])


@blueprint.get("/closures")
@blueprint.response(HTTPStatus.OK, schemas.ClosureListSchema)
def list_closures() -> Response:
    """Every closure that has not ended, in one page that clients revalidate by its ETag."""
    page = Page(service.list_current_closures())
    return require_revalidation(jsonify(schemas.ClosureListSchema().dump(page)))


@editor_blueprint.get("/closures")
@editor_blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@editor_blueprint.response(HTTPStatus.OK, schemas.EditorClosurePageSchema)
def list_editor_closures(cursor: str | None, limit: int) -> Page[dict[str, Any]]:
    """Closures by their end, latest first."""
    return service.list_all_closures(cursor, limit)


@editor_blueprint.post("/closures/trace")
@editor_blueprint.arguments(schemas.ClosurePointsSchema, as_kwargs=True)
@editor_blueprint.response(HTTPStatus.OK, schemas.ClosureLineSchema)
def trace_closure(points: list[dict[str, float]]) -> dict[str, Any]:
    """The stretch that a closure with these points would close.

    Errors: 404 `no_route`; 422 `no_way_nearby` or `invalid_closure_length`.
    """
    return service.describe_line(tracing.trace_closure(points).tolist())


@editor_blueprint.post("/closures")
@editor_blueprint.arguments(schemas.ClosureContentSchema)
@editor_blueprint.response(HTTPStatus.CREATED, schemas.EditorClosureSchema)
def create_closure(values: dict[str, Any]) -> dict[str, Any]:
    """Close a stretch. Errors: those of the trace."""
    return service.describe_closures([service.save_closure(Closure(), values)])[0]


@editor_blueprint.get("/closures/<closure_id>")
@editor_blueprint.response(HTTPStatus.OK, schemas.EditorClosureSchema)
def get_editor_closure(closure_id: str) -> dict[str, Any]:
    """One closure. Errors: 404 `closure_not_found`."""
    return service.describe_closures([service.get_closure(closure_id)])[0]


@editor_blueprint.put("/closures/<closure_id>")
@editor_blueprint.arguments(schemas.ClosureContentSchema)
@editor_blueprint.response(HTTPStatus.OK, schemas.EditorClosureSchema)
def update_closure(values: dict[str, Any], closure_id: str) -> dict[str, Any]:
    """Replace a closure. Errors: those of the trace; 404 `closure_not_found`."""
    closure = service.save_closure(service.get_closure(closure_id, lock=True), values)
    return service.describe_closures([closure])[0]


@editor_blueprint.delete("/closures/<closure_id>")
@editor_blueprint.response(HTTPStatus.NO_CONTENT)
def delete_closure(closure_id: str) -> None:
    """Delete a closure, which opens its stretch at once."""
    service.delete_closure(closure_id)
