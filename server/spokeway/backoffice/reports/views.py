from http import HTTPStatus
from typing import Any

from spokeway.backoffice.blueprint import EditorBlueprint
from spokeway.backoffice.reports import queue, schemas, service
from spokeway.pagination import Page
from spokeway.schemas import PageQuerySchema

blueprint = EditorBlueprint("editor_reports", __name__, cache_tags=["tours"])


@blueprint.get("/reports")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReportCasePageSchema)
def list_report_cases(cursor: str | None, limit: int) -> Page[queue.ReportCase]:
    """Reported tours and experiences with their reports, longest waiting first."""
    return queue.list_cases(cursor, limit)


@blueprint.post("/reports/<target_id>/resolution")
@blueprint.arguments(schemas.ReportResolutionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def resolve_report_case(target_id: str, action: service.ReportAction) -> None:
    """Close every report of a target: remove it, suspend its author, or do neither.

    Errors: 404 `report_not_found`; 422 `author_not_suspendable`.
    """
    service.resolve_case(target_id, action)


@blueprint.get("/suspensions")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SuspendedUserPageSchema)
def list_suspended_users(cursor: str | None, limit: int) -> Page[Any]:
    """Suspended users, most recent first."""
    return service.list_suspended_users(cursor, limit)


@blueprint.delete("/suspensions/<user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def lift_suspension(user_id: str) -> None:
    """Let a user sign in again, and show the user's content again."""
    service.lift_suspension(user_id)
