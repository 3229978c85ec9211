from http import HTTPStatus
from typing import Any

from flask import Response, jsonify

from spokeway.api import Blueprint
from spokeway.responses import require_revalidation
from spokeway.routing import service
from spokeway.routing.request import RouteRequest
from spokeway.routing.schemas import NetworkNodePageSchema, RouteRequestSchema, RouteSchema

blueprint = Blueprint("routing", __name__)
node_blueprint = Blueprint("nodes", __name__)


@blueprint.post("/route")
@blueprint.arguments(RouteRequestSchema)
@blueprint.response(HTTPStatus.OK, RouteSchema)
def compute_route(arguments: dict[str, Any]) -> Response:
    """The cheapest route through the waypoints, in their order.

    Errors: 404 `no_route`; 422 `too_few_waypoints`; and, with `waypointIndex`, 422
    `outside_planning_area`, `no_way_nearby`, `no_node_nearby` or `place_required`.
    """
    return jsonify(service.compute_route(RouteRequest(**arguments)))


@node_blueprint.get("/nodes")
@node_blueprint.response(HTTPStatus.OK, NetworkNodePageSchema)
def list_nodes() -> Response:
    """Every network node, in one page that clients revalidate by its ETag."""
    return require_revalidation(jsonify(items=service.list_nodes(), nextCursor=None))
