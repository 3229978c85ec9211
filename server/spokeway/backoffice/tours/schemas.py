from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from spokeway.photos.schemas import PhotoChoiceSchema
from spokeway.routing.matching.schemas import LineMatchRequestSchema
from spokeway.routing.schemas import RouteRequestSchema
from spokeway.schemas import MAX_SEARCH_LENGTH, PageQuerySchema, RequestSchema, Text
from spokeway.tours.models import TourKind
from spokeway.tours.schemas import (
    MAX_DESCRIPTION_LENGTH,
    MAX_TITLE_LENGTH,
    PUBLIC_KINDS,
    TourSchema,
)

OPERATOR_KINDS = validate.OneOf([TourKind.OFFICIAL.value, TourKind.TIP.value])
TITLE_LENGTH = validate.Length(1, MAX_TITLE_LENGTH)
MAX_CITY_LENGTH = 80


class OperatorTourFieldsSchema(PhotoChoiceSchema):
    kind = Text(validate=OPERATOR_KINDS)
    title = Text(validate=TITLE_LENGTH)
    description = Text(validate=validate.Length(max=MAX_DESCRIPTION_LENGTH))
    city_override = Text(
        validate=validate.Length(max=MAX_CITY_LENGTH),
        metadata={"description": "Empty for the city of the start."},
    )
    is_published = fields.Boolean()
    is_featured = fields.Boolean()
    plan = fields.Nested(RouteRequestSchema)
    line = fields.Nested(LineMatchRequestSchema)

    @validates_schema
    def refuse_two_sources(self, values: dict[str, Any], **_: object) -> None:
        if "plan" in values and "line" in values:
            raise ValidationError("plan and line exclude each other.", "plan")


class NewOperatorTourSchema(OperatorTourFieldsSchema):
    """The route is computed from `plan`, or keeps `line` as its geometry."""

    kind = Text(required=True, validate=OPERATOR_KINDS)
    title = Text(required=True, validate=TITLE_LENGTH)

    @validates_schema
    def require_source(self, values: dict[str, Any], **_: object) -> None:
        if "plan" not in values and "line" not in values:
            raise ValidationError("Either plan or line is required.", "plan")


class TourVersionSchema(RequestSchema):
    version = fields.Integer(required=True, strict=True)


class OperatorTourEditSchema(OperatorTourFieldsSchema, TourVersionSchema):
    """An omitted field keeps its stored value."""


class FeaturedChoiceSchema(TourVersionSchema):
    is_featured = fields.Boolean(required=True)


class EditorTourQuerySchema(PageQuerySchema):
    kind = Text(required=True, validate=validate.OneOf([kind.value for kind in PUBLIC_KINDS]))
    q = Text(load_default="", validate=validate.Length(max=MAX_SEARCH_LENGTH))


class OperatorTourSchema(TourSchema):
    city_override = fields.String(allow_none=True)
