from http import HTTPStatus
from typing import Any

from flask import Response, jsonify

from spokeway.api import Blueprint
from spokeway.rate_limits import limit_rate
from spokeway.routing.loops import service
from spokeway.routing.loops.schemas import LoopRequestSchema, LoopSuggestionsSchema

RATE_LIMIT = "60 per minute"

blueprint = Blueprint("loops", __name__)


@blueprint.post("/route/loops")
@limit_rate(RATE_LIMIT)
@blueprint.arguments(LoopRequestSchema)
@blueprint.response(HTTPStatus.OK, LoopSuggestionsSchema)
def suggest_loops(arguments: dict[str, Any]) -> Response:
    """Up to 3 different round trips from `start`, best first; none if the ways permit none.

    Errors: 422 `outside_planning_area` or `no_way_nearby`.
    """
    return jsonify(
        items=service.suggest_loops(**arguments),
        planMode=service.PLAN_MODE,
        routingMode=service.ROUTING_MODE,
    )
