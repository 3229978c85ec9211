from marshmallow import fields

from spokeway.backoffice.reports.service import ReportAction
from spokeway.schemas import PageSchema, RequestSchema, ResponseSchema, build_enum_field
from spokeway.tours.moderation.models import ReportReason


class OpenReportSchema(ResponseSchema):
    id = fields.String()
    reason = build_enum_field(ReportReason)
    comment = fields.String()
    created_at = fields.DateTime()


class ReportCaseSchema(ResponseSchema):
    id = fields.String(metadata={"description": "The id of the reported tour or experience."})
    tour_id = fields.String(attribute="tour.id")
    tour_title = fields.String(attribute="tour.title")
    rating = fields.Integer(
        attribute="experience.rating",
        allow_none=True,
        dump_default=None,
        metadata={"description": "Null if the target is the tour."},
    )
    text = fields.String()
    author_name = fields.String(attribute="author.display_name", allow_none=True, dump_default=None)
    can_suspend_author = fields.Boolean()
    reports = fields.List(fields.Nested(OpenReportSchema))


class ReportCasePageSchema(PageSchema):
    items = fields.List(fields.Nested(ReportCaseSchema))


class ReportResolutionSchema(RequestSchema):
    action = fields.Enum(ReportAction, by_value=True, required=True)


class SuspendedUserSchema(ResponseSchema):
    id = fields.String()
    display_name = fields.String()
    suspended_at = fields.DateTime()


class SuspendedUserPageSchema(PageSchema):
    items = fields.List(fields.Nested(SuspendedUserSchema))
