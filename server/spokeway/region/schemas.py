from marshmallow import fields

from spokeway.schemas import ResponseSchema


class BoundingBoxSchema(ResponseSchema):
    west = fields.Float()
    south = fields.Float()
    east = fields.Float()
    north = fields.Float()


class CityMapSchema(ResponseSchema):
    tile_url = fields.String()
    attribution = fields.String()
    tile_size = fields.Integer()
    min_zoom = fields.Integer()
    max_zoom = fields.Integer()


class RegionSchema(ResponseSchema):
    import_id = fields.String()
    name = fields.String()
    timezone = fields.String()
    bounding_box = fields.Nested(BoundingBoxSchema)
    elevation_attribution = fields.String(allow_none=True)
    city_map = fields.Nested(CityMapSchema, allow_none=True)


class HealthSchema(ResponseSchema):
    import_id = fields.String()
