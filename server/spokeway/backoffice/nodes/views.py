from http import HTTPStatus
from typing import Any

from spokeway.backoffice.blueprint import EditorBlueprint
from spokeway.backoffice.nodes import schemas, service
from spokeway.pagination import Page
from spokeway.routing.models import NetworkNode

blueprint = EditorBlueprint(
    "editor_nodes", __name__, cache_tags=["nodes", "geocoding", "places", "routing"]
)


@blueprint.get("/nodes")
@blueprint.response(HTTPStatus.OK, schemas.EditorNodeListSchema)
def list_editor_nodes() -> Page[dict[str, Any]]:
    """Every node, hidden ones included, in one page."""
    return Page(service.list_nodes())


@blueprint.post("/nodes")
@blueprint.arguments(schemas.NewNodeSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.EditorNodeSchema)
def create_node(number: int, lat: float, lon: float) -> NetworkNode:
    """Add a node. Errors: 422 `outside_planning_area`."""
    return service.create_node(number, lat=lat, lon=lon)


@blueprint.patch("/nodes/<node_id>")
@blueprint.arguments(schemas.NodeEditSchema)
@blueprint.response(HTTPStatus.OK, schemas.EditorNodeSchema)
def update_node(changes: dict[str, Any], node_id: str) -> NetworkNode:
    """Renumber, move, hide or show a node.

    Errors: 404 `node_not_found`; 422 `outside_planning_area`.
    """
    return service.update_node(node_id, changes)
