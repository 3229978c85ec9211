from marshmallow import fields, validate

from spokeway.schemas import PageSchema, RequestSchema, ResponseSchema, Text
from spokeway.tours.experiences.models import MAX_RATING, MIN_RATING

MAX_TEXT_LENGTH = 1_000


class ExperienceContentSchema(RequestSchema):
    rating = fields.Integer(
        required=True, strict=True, validate=validate.Range(MIN_RATING, MAX_RATING)
    )
    text = Text(load_default="", validate=validate.Length(max=MAX_TEXT_LENGTH))


class ExperienceSchema(ResponseSchema):
    id = fields.String()
    tour_id = fields.String()
    author_id = fields.String()
    author_name = fields.String(attribute="display_name")
    is_own = fields.Boolean()
    rating = fields.Integer()
    text = fields.String()
    created_at = fields.DateTime()


class ExperiencePageSchema(PageSchema):
    items = fields.List(fields.Nested(ExperienceSchema))
    own_experience = fields.Nested(
        ExperienceSchema,
        allow_none=True,
        metadata={"description": "The user's experience, whichever page lists it."},
    )
