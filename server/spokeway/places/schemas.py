from marshmallow import fields, validate

from spokeway.photos.schemas import ImageUrl
from spokeway.places.categories import Category, Subcategory, VehicleType
from spokeway.schemas import (
    MAX_SEARCH_LENGTH,
    OptionalPositionSchema,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    Text,
    build_enum_field,
)


class PlaceMarkerQuerySchema(RequestSchema):
    category = build_enum_field(Category)


class PlaceQuerySchema(PlaceMarkerQuerySchema, OptionalPositionSchema, PageQuerySchema):
    subcategory = build_enum_field(Subcategory)
    q = Text(validate=validate.Length(max=MAX_SEARCH_LENGTH))


class PlaceMarkerSchema(ResponseSchema):
    id = fields.String()
    name = fields.String(metadata={"description": "Empty for an unnamed amenity."})
    category = build_enum_field(Category)
    subcategory = build_enum_field(Subcategory)
    rank = fields.Integer(metadata={"description": "From 0 to 100; higher is more important."})
    lat = fields.Float()
    lon = fields.Float()


class PlaceSchema(PlaceMarkerSchema):
    city = fields.String()
    description = fields.String()
    opening_notes = fields.String(allow_none=True)
    image_url = ImageUrl(allow_none=True)
    image_credit = fields.String(allow_none=True)
    is_featured = fields.Boolean()
    stop_id = fields.String(allow_none=True)
    vehicle_types = fields.List(build_enum_field(VehicleType))


class PlaceListItemSchema(PlaceSchema):
    distance_m = fields.Integer(
        allow_none=True, metadata={"description": "Straight line from the query's position."}
    )


class NearestNodeSchema(ResponseSchema):
    id = fields.String()
    number = fields.Integer()
    lat = fields.Float()
    lon = fields.Float()
    distance_m = fields.Integer(metadata={"description": "Straight line from the place."})


class PlaceDetailSchema(PlaceSchema):
    nearest_node = fields.Nested(NearestNodeSchema, allow_none=True)


class PlacePageSchema(PageSchema):
    items = fields.List(fields.Nested(PlaceListItemSchema))


class PlaceMarkerListSchema(PageSchema):
    items = fields.List(fields.Nested(PlaceMarkerSchema))
