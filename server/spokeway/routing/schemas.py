from typing import Any, get_args

from marshmallow import fields, post_load, validate

from spokeway.routing.request import (
    MAX_WAYPOINT_COUNT,
    PlanMode,
    RequestedWaypoint,
    RouteRequest,
    RoutingMode,
)
from spokeway.routing.route import (
    ManeuverType,
    NetworkName,
    SurfaceName,
    WaypointRole,
    WayTypeName,
)
from spokeway.schemas import PageSchema, PositionSchema, RequestSchema, ResponseSchema, Text

MAX_ID_LENGTH = 100


def create_choice_field(literal_type: object, *, allow_none: bool = False) -> fields.String:
    return fields.String(validate=validate.OneOf(get_args(literal_type)), allow_none=allow_none)


class WaypointList(fields.List[RequestedWaypoint]):
    """Checks the length first, so that an oversized list is refused without loading its items."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate(value)
        return super()._deserialize(value, attr, data, **kwargs)


class RequestedWaypointSchema(PositionSchema):
    node_id = Text(load_default=None, validate=validate.Length(max=MAX_ID_LENGTH))
    place_id = Text(load_default=None, validate=validate.Length(max=MAX_ID_LENGTH))

    @post_load
    def build_waypoint(self, values: dict[str, Any], **_: object) -> RequestedWaypoint:
        return RequestedWaypoint(**values)


class RouteRequestSchema(RequestSchema):
    """Loads the keyword arguments of `RouteRequest`. Schemas that embed a request extend it."""

    waypoints = WaypointList(
        fields.Nested(RequestedWaypointSchema),
        required=True,
        validate=validate.Length(min=1, max=MAX_WAYPOINT_COUNT),
    )
    plan_mode = fields.Enum(PlanMode, by_value=True, required=True)
    routing_mode = fields.Enum(RoutingMode, by_value=True, required=True)
    round_trip = fields.Boolean(load_default=RouteRequest.round_trip)


class LineStringSchema(ResponseSchema):
    type = fields.String(validate=validate.OneOf(["LineString"]))
    coordinates = fields.List(fields.List(fields.Float()), metadata={"description": "[lon, lat]"})


class ElevationSampleSchema(ResponseSchema):
    dist_m = fields.Integer()
    ele_m = fields.Float()


class RouteWaypointSchema(ResponseSchema):
    role = create_choice_field(WaypointRole)
    lat = fields.Float()
    lon = fields.Float()
    label = fields.String(metadata={"description": "A street or place name, or empty."})
    dist_m = fields.Integer()
    node_id = fields.String(allow_none=True)
    node_number = fields.Integer(allow_none=True)
    place_id = fields.String(allow_none=True)


class RouteNodeSchema(ResponseSchema):
    id = fields.String()
    number = fields.Integer()
    dist_m = fields.Integer()
    lat = fields.Float()
    lon = fields.Float()


class ManeuverSchema(ResponseSchema):
    type = create_choice_field(ManeuverType)
    dist_m = fields.Integer()
    street_name = fields.String(allow_none=True)
    exit_number = fields.Integer(allow_none=True)
    node_number = fields.Integer(allow_none=True)
    waypoint_index = fields.Integer(allow_none=True)
    then_type = create_choice_field(ManeuverType, allow_none=True)


class RouteSectionSchema(ResponseSchema):
    start_m = fields.Integer()
    end_m = fields.Integer()
    way_type = create_choice_field(WayTypeName)
    surface = create_choice_field(SurfaceName)
    network = create_choice_field(NetworkName)


class RouteSightSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    subcategory = fields.String()
    lat = fields.Float()
    lon = fields.Float()
    dist_m = fields.Integer()


class RouteSchema(ResponseSchema):
    """Documents `route.Route`, which is JSON-ready and is never dumped through this schema."""

    geometry = fields.Nested(LineStringSchema)
    distance_m = fields.Integer()
    duration_s = fields.Integer()
    ascent_m = fields.Integer(allow_none=True)
    descent_m = fields.Integer(allow_none=True)
    elevation = fields.List(fields.Nested(ElevationSampleSchema))
    waypoints = fields.List(fields.Nested(RouteWaypointSchema))
    nodes = fields.List(fields.Nested(RouteNodeSchema))
    maneuvers = fields.List(fields.Nested(ManeuverSchema))
    sections = fields.List(fields.Nested(RouteSectionSchema))
    sights = fields.List(fields.Nested(RouteSightSchema))


class NetworkNodeSchema(ResponseSchema):
    id = fields.String()
    number = fields.Integer()
    network = fields.String(validate=validate.OneOf(["tourist", "signposted"]))
    lat = fields.Float()
    lon = fields.Float()
    city = fields.String(allow_none=True)


class NetworkNodePageSchema(PageSchema):
    items = fields.List(fields.Nested(NetworkNodeSchema))
