from http import HTTPStatus
from typing import Any

from spokeway.backoffice.blueprint import EditorBlueprint
from spokeway.backoffice.sights import schemas, service
from spokeway.pagination import Page
from spokeway.places.models import Place

blueprint = EditorBlueprint(
    "editor_sights", __name__, cache_tags=["places", "geocoding", "routing", "tours"]
)


@blueprint.get("/sights")
@blueprint.arguments(schemas.SightQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.EditorSightPageSchema)
def list_editor_sights(**query: Any) -> Page[Place]:
    """Sights, hidden ones included: featured first, then the editors' own, then best first."""
    return service.list_sights(**query)


@blueprint.post("/sights")
@blueprint.arguments(schemas.NewSightSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.EditorSightSchema)
def create_sight(values: dict[str, Any]) -> Place:
    """Add a sight. Errors: 422 `outside_planning_area` or `photo_not_found`."""
    return service.create_sight(values)


@blueprint.get("/sights/<place_id>")
@blueprint.response(HTTPStatus.OK, schemas.EditorSightSchema)
def get_editor_sight(place_id: str) -> Place:
    """One sight. Errors: 404 `place_not_found`."""
    return service.get_sight(place_id)


@blueprint.patch("/sights/<place_id>")
@blueprint.arguments(schemas.SightEditSchema)
@blueprint.response(HTTPStatus.OK, schemas.EditorSightSchema)
def update_sight(changes: dict[str, Any], place_id: str) -> Place:
    """Edit, hide or feature a sight. Later imports keep the changed fields.

    Errors: 404 `place_not_found`; 422 `outside_planning_area` or `photo_not_found`.
    """
    return service.save_sight(service.get_sight(place_id, lock=True), changes)
