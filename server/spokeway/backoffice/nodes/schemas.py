from marshmallow import fields, validate

from spokeway.routing.schemas import NetworkNodeSchema
from spokeway.schemas import OptionalPositionSchema, PageSchema, PositionSchema, StoredJson

NODE_NUMBER_RANGE = validate.Range(1, 999)


class NewNodeSchema(PositionSchema):
    number = fields.Integer(required=True, strict=True, validate=NODE_NUMBER_RANGE)


class NodeEditSchema(OptionalPositionSchema):
    """An omitted field keeps its stored value."""

    number = fields.Integer(strict=True, validate=NODE_NUMBER_RANGE)
    is_hidden = fields.Boolean()


class EditorNodeSchema(NetworkNodeSchema):
    is_hidden = fields.Boolean()
    is_edited = fields.Boolean(metadata={"description": "Added or changed by an editor."})


class EditorNodeListSchema(PageSchema):
    items = fields.List(StoredJson(EditorNodeSchema))
