from http import HTTPStatus
from typing import Any

from flask import Response, jsonify

from spokeway.api import Blueprint
from spokeway.rate_limits import limit_rate
from spokeway.routing.matching import service
from spokeway.routing.matching.schemas import LineMatchRequestSchema, LineMatchSchema

RATE_LIMIT = "30 per minute"

blueprint = Blueprint("matching", __name__)


@blueprint.post("/route/match")
@limit_rate(RATE_LIMIT)
@blueprint.arguments(LineMatchRequestSchema)
@blueprint.response(HTTPStatus.OK, LineMatchSchema)
def match_line(arguments: dict[str, Any]) -> Response:
    """A route whose geometry is `coordinates`, with the instructions of the ways that it follows.

    `unmatchedStretches` follow no way, and have neither sections nor turns. The route's waypoints,
    sent to POST /route in door mode with `routingMode` and `roundTrip`, approximate the line.

    Errors: 422 `line_too_long`; 422 `line_not_matched` if no part of the line follows a way.
    """
    return jsonify(service.match_line(arguments["coordinates"]))
