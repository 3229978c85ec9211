from http import HTTPStatus
from typing import Any

from spokeway.accounts.authentication import get_current_user, require_user
from spokeway.pagination import Page
from spokeway.rate_limits import limit_rate
from spokeway.schemas import PageQuerySchema
from spokeway.tours.blueprint import blueprint
from spokeway.tours.moderation import schemas, service
from spokeway.tours.moderation.models import ReportReason

REPORT_RATE = "30 per hour"


@blueprint.post("/tours/<tour_id>/report")
@require_user
@limit_rate(REPORT_RATE)
@blueprint.arguments(schemas.NewReportSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def report_tour(tour_id: str, reason: ReportReason, comment: str) -> None:
    """Report a tour to the editors."""
    service.report_tour(tour_id, get_current_user().id, reason, comment)


@blueprint.post("/experiences/<experience_id>/report")
@require_user
@limit_rate(REPORT_RATE)
@blueprint.arguments(schemas.NewReportSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def report_experience(experience_id: str, reason: ReportReason, comment: str) -> None:
    """Report an experience to the editors."""
    service.report_experience(experience_id, get_current_user().id, reason, comment)


@blueprint.get("/me/blocks")
@require_user
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.BlockedUserPageSchema)
def list_blocked_users(cursor: str | None, limit: int) -> Page[Any]:
    """The users whom the user blocks, most recent first."""
    return service.list_blocked_users(get_current_user().id, cursor, limit)


@blueprint.put("/me/blocks/<user_id>")
@require_user
@blueprint.response(HTTPStatus.NO_CONTENT)
def block_user(user_id: str) -> None:
    """Hide an author's tours and experiences from the user.

    Errors: 404 `user_not_found`; 422 `cannot_block_self`.
    """
    service.block_user(user_id, get_current_user().id)


@blueprint.delete("/me/blocks/<user_id>")
@require_user
@blueprint.response(HTTPStatus.NO_CONTENT)
def unblock_user(user_id: str) -> None:
    """Remove a block, if there is one."""
    service.unblock_user(user_id, get_current_user().id)
