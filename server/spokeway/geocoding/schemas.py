from marshmallow import fields, validate

from spokeway.geocoding.results import ResultKind
from spokeway.places.categories import Subcategory
from spokeway.schemas import (
    MAX_SEARCH_LENGTH,
    OptionalPositionSchema,
    PageSchema,
    ResponseSchema,
    Text,
    build_enum_field,
)


class GeocodeQuerySchema(OptionalPositionSchema):
    q = Text(required=True, validate=validate.Length(max=MAX_SEARCH_LENGTH))


class GeocodeResultSchema(ResponseSchema):
    kind = build_enum_field(ResultKind)
    label = fields.String(metadata={"description": "Language-neutral; a node's is its number."})
    detail = fields.String(metadata={"description": "Postcode and city, as far as known."})
    lat = fields.Float()
    lon = fields.Float()
    place_id = fields.String(allow_none=True)
    subcategory = build_enum_field(Subcategory, allow_none=True)
    node_id = fields.String(allow_none=True)
    node_number = fields.Integer(allow_none=True)


class GeocodeResultListSchema(PageSchema):
    items = fields.List(fields.Nested(GeocodeResultSchema))


class PositionLabelSchema(ResponseSchema):
    label = fields.String(
        metadata={"description": "An address or a street; empty if none is near."}
    )
    city = fields.String()
