from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import delete, select, update

from spokeway.accounts.models import User
from spokeway.accounts.sessions import commit_and_revoke_sessions
from spokeway.backoffice.errors import AuthorNotSuspendableError
from spokeway.backoffice.reports.queue import ReportCase, lock_case
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.models import TourStatus
from spokeway.tours.moderation.models import Report
from spokeway.tours.publishing import apply_status


class ReportAction(StrEnum):
    REMOVE = "remove"
    SUSPEND = "suspend"
    DISMISS = "dismiss"


def resolve_case(target_id: str, action: ReportAction) -> None:
    case = lock_case(target_id)
    db.session.execute(delete(Report).where(Report.id.in_(report.id for report in case.reports)))
    if action is ReportAction.REMOVE:
        remove_content(case)
    elif action is ReportAction.SUSPEND:
        suspend_author(case)
    db.session.commit()


def remove_content(case: ReportCase) -> None:
    """Delete a rider's content. An operator tour becomes a draft, so that it can be corrected."""
    if case.author is None:
        case.tour.status = TourStatus.DRAFT
        apply_status(case.tour)
    else:
        db.session.delete(case.experience or case.tour)
        commit_and_notify(case.author.id)


def suspend_author(case: ReportCase) -> None:
    if case.author is None or not case.can_suspend_author:
        raise AuthorNotSuspendableError(f"target_id={case.id!r} was not written by a rider")
    case.author.suspended_at = datetime.now(UTC)
    commit_and_revoke_sessions(case.author.id)


def list_suspended_users(cursor: str | None, limit: int) -> Page[Any]:
    query = select(User.id, User.display_name, User.suspended_at).where(
        User.suspended_at.is_not(None), User.deletion_requested_at.is_(None)
    )
    return fetch_page(query, SortKey(User.suspended_at, User.id, is_descending=True), cursor, limit)


def lift_suspension(user_id: str) -> None:
    db.session.execute(update(User).filter_by(id=user_id).values(suspended_at=None))
    db.session.commit()
