from marshmallow import fields, validate

from spokeway.schemas import PageSchema, RequestSchema, ResponseSchema, Text
from spokeway.tours.moderation.models import ReportReason

MAX_COMMENT_LENGTH = 1_000


class NewReportSchema(RequestSchema):
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    comment = Text(load_default="", validate=validate.Length(max=MAX_COMMENT_LENGTH))


class BlockedUserSchema(ResponseSchema):
    id = fields.String()
    display_name = fields.String()


class BlockedUserPageSchema(PageSchema):
    items = fields.List(fields.Nested(BlockedUserSchema))
