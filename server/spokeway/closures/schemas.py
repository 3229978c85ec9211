from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from spokeway.routing.request import MAX_WAYPOINT_COUNT
from spokeway.routing.schemas import WaypointList
from spokeway.schemas import PageSchema, PositionSchema, RequestSchema, ResponseSchema, Text

MAX_NOTE_LENGTH = 300
# Far inside the years that both PostgreSQL and Python can represent in any time zone.
SUPPORTED_TIMES = validate.Range(datetime(2000, 1, 1, tzinfo=UTC), datetime(2200, 1, 1, tzinfo=UTC))


def create_coordinates_field() -> fields.List[Any]:
    return fields.List(fields.List(fields.Float()), metadata={"description": "[lon, lat]"})


class ClosurePointsSchema(RequestSchema):
    points = WaypointList(
        fields.Nested(PositionSchema),
        required=True,
        validate=validate.Length(min=2, max=MAX_WAYPOINT_COUNT),
    )


class ClosureContentSchema(ClosurePointsSchema):
    note = Text(required=True, validate=validate.Length(1, MAX_NOTE_LENGTH))
    starts_at = fields.AwareDateTime(required=True)
    ends_at = fields.AwareDateTime(required=True)

    @validates_schema
    def check_period(self, values: dict[str, Any], **_: object) -> None:
        SUPPORTED_TIMES(values["starts_at"])
        SUPPORTED_TIMES(values["ends_at"])
        if values["ends_at"] <= values["starts_at"]:
            raise ValidationError("Must be later than startsAt.", "endsAt")


class ClosureLineSchema(ResponseSchema):
    coordinates = create_coordinates_field()
    length_m = fields.Integer()


class ClosureSchema(ResponseSchema):
    id = fields.String()
    note = fields.String()
    starts_at = fields.DateTime()
    ends_at = fields.DateTime()
    coordinates = create_coordinates_field()
    tolerance_m = fields.Float(
        metadata={"description": "A parallel line within this distance is on the closed way."}
    )


class ClosureListSchema(PageSchema):
    items = fields.List(fields.Nested(ClosureSchema))


class EditorClosureSchema(ClosureLineSchema):
    id = fields.String(attribute="closure.id")
    note = fields.String(attribute="closure.note")
    starts_at = fields.DateTime(attribute="closure.starts_at")
    ends_at = fields.DateTime(attribute="closure.ends_at")
    points = fields.List(fields.Nested(PositionSchema), attribute="closure.points")
    is_unmatched = fields.Boolean(
        metadata={"description": "Whether the current import has no way along the line."}
    )


class EditorClosurePageSchema(PageSchema):
    items = fields.List(fields.Nested(EditorClosureSchema))
