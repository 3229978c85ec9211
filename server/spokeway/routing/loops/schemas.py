from marshmallow import fields, validate

from spokeway.routing.request import PlanMode, RoutingMode
from spokeway.routing.schemas import RequestedWaypointSchema, RouteSchema
from spokeway.schemas import RequestSchema, ResponseSchema

MIN_LOOP_DISTANCE_M = 5_000
MAX_LOOP_DISTANCE_M = 100_000


class LoopRequestSchema(RequestSchema):
    start = fields.Nested(RequestedWaypointSchema, required=True)
    distance_m = fields.Integer(
        required=True, validate=validate.Range(MIN_LOOP_DISTANCE_M, MAX_LOOP_DISTANCE_M)
    )


class LoopSuggestionsSchema(ResponseSchema):
    """An item's waypoints, sent to POST /route with these modes and `roundTrip`, reproduce it."""

    items = fields.List(fields.Nested(RouteSchema))
    plan_mode = fields.Enum(PlanMode, by_value=True)
    routing_mode = fields.Enum(RoutingMode, by_value=True)
