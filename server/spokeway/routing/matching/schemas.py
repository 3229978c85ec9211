from typing import Any

import numpy as np
from marshmallow import ValidationError, fields, validate

from spokeway.routing.arrays import Floats
from spokeway.routing.request import RoutingMode
from spokeway.routing.schemas import RouteSchema
from spokeway.schemas import RequestSchema, ResponseSchema

MAX_LINE_POINT_COUNT = 20_000


class CoordinateArray(fields.List[Any]):
    """Loads [lon, lat] pairs into an array at once, since a field per number is slow."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            fields.List(fields.Float()),
            validate=validate.Length(min=2, max=MAX_LINE_POINT_COUNT),
            metadata={"description": "[lon, lat]"},
            **kwargs,
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        if not isinstance(value, list):
            raise self.make_error("invalid")
        self._validate(value)
        try:
            coordinates: Floats = np.array(value, dtype=float)
        except (TypeError, ValueError) as error:
            raise ValidationError("Each item must be a [lon, lat] pair of numbers.") from error
        if coordinates.shape[1:] != (2,) or not (abs(coordinates) <= (180, 90)).all():
            raise ValidationError("Each item must be [lon, lat], within ±180 and ±90.")
        return coordinates


class LineMatchRequestSchema(RequestSchema):
    coordinates = CoordinateArray(required=True)


class LineStretchSchema(ResponseSchema):
    start_m = fields.Integer()
    end_m = fields.Integer()


class LineMatchSchema(ResponseSchema):
    """Documents `service.LineMatch`."""

    route = fields.Nested(RouteSchema)
    unmatched_stretches = fields.List(fields.Nested(LineStretchSchema))
    routing_mode = fields.Enum(RoutingMode, by_value=True)
    round_trip = fields.Boolean()
