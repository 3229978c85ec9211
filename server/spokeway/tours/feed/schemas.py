from marshmallow import fields

from spokeway.places.schemas import PlaceSchema
from spokeway.schemas import PageQuerySchema, PageSchema, ResponseSchema, build_enum_field
from spokeway.tours.feed.service import FeedCategory
from spokeway.tours.schemas import TourCardSchema


class FeedQuerySchema(PageQuerySchema):
    category = fields.Enum(FeedCategory, by_value=True)


class FeedSightSchema(PlaceSchema):
    nearest_node_number = fields.Integer(allow_none=True)


class FeedItemSchema(ResponseSchema):
    """Exactly one of `tour` and `sight` is set."""

    id = fields.String()
    category = build_enum_field(FeedCategory)
    tour = fields.Nested(TourCardSchema, allow_none=True)
    sight = fields.Nested(FeedSightSchema, allow_none=True)


class FeedPageSchema(PageSchema):
    items = fields.List(fields.Nested(FeedItemSchema))
