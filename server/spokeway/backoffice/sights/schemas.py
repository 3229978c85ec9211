from marshmallow import fields, validate

from spokeway.backoffice.sights.service import SightSelection
from spokeway.photos.schemas import PhotoChoiceSchema
from spokeway.places.categories import SIGHT_SUBCATEGORIES
from spokeway.places.schemas import PlaceSchema
from spokeway.schemas import (
    MAX_SEARCH_LENGTH,
    Latitude,
    Longitude,
    OptionalPositionSchema,
    PageQuerySchema,
    PageSchema,
    Text,
)

NAME_LENGTH = validate.Length(1, 120)
SUBCATEGORY_CHOICES = validate.OneOf([subcategory.value for subcategory in SIGHT_SUBCATEGORIES])
MAX_DESCRIPTION_LENGTH = 2_000
MAX_OPENING_NOTES_LENGTH = 500


class SightEditSchema(OptionalPositionSchema, PhotoChoiceSchema):
    """An omitted field keeps its stored value."""

    name = Text(validate=NAME_LENGTH)
    subcategory = Text(validate=SUBCATEGORY_CHOICES)
    description = Text(validate=validate.Length(max=MAX_DESCRIPTION_LENGTH))
    opening_notes = Text(validate=validate.Length(max=MAX_OPENING_NOTES_LENGTH))
    is_featured = fields.Boolean()
    is_hidden = fields.Boolean()


class NewSightSchema(SightEditSchema):
    name = Text(required=True, validate=NAME_LENGTH)
    subcategory = Text(required=True, validate=SUBCATEGORY_CHOICES)
    lat = Latitude(required=True)
    lon = Longitude(required=True)


class SightQuerySchema(PageQuerySchema):
    q = Text(load_default="", validate=validate.Length(max=MAX_SEARCH_LENGTH))
    selection = fields.Enum(SightSelection, by_value=True, load_default=SightSelection.ALL)


class EditorSightSchema(PlaceSchema):
    is_hidden = fields.Boolean()


class EditorSightPageSchema(PageSchema):
    items = fields.List(fields.Nested(EditorSightSchema))
