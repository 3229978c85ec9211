from marshmallow import fields

from spokeway.places.categories import VehicleType
from spokeway.places.schemas import PlaceSchema
from spokeway.schemas import PageSchema, ResponseSchema, build_enum_field


class DepartureSchema(ResponseSchema):
    stop_id = fields.String()
    line = fields.String()
    direction = fields.String()
    planned_at = fields.DateTime()
    delay_min = fields.Integer(allow_none=True, metadata={"description": "Null: no live data."})
    platform = fields.String(allow_none=True)
    cancelled = fields.Boolean()
    vehicle_type = build_enum_field(VehicleType)


class DepartureBoardSchema(PageSchema):
    items = fields.List(fields.Nested(DepartureSchema))
    stop = fields.Nested(PlaceSchema)
    timezone = fields.String(metadata={"description": "The IANA zone in which to show times."})
    updated_at = fields.DateTime()


class ReachableStationSchema(ResponseSchema):
    stop = fields.Nested(PlaceSchema)
    distance_m = fields.Integer(metadata={"description": "By bike."})
    duration_s = fields.Integer()
    departures = fields.List(
        fields.Nested(DepartureSchema),
        allow_none=True,
        metadata={"description": "The first trains after arrival. Null: live data unavailable."},
    )


class ReachableStationListSchema(PageSchema):
    items = fields.List(fields.Nested(ReachableStationSchema))
    timezone = fields.String()
    updated_at = fields.DateTime()
