"""Reported content that riders can still see. One case holds every report of one target."""

from dataclasses import dataclass

from sqlalchemy import Select, func, or_, select

from spokeway.accounts.models import User
from spokeway.backoffice.errors import ReportNotFoundError
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.tours.experiences.models import Experience
from spokeway.tours.models import Tour
from spokeway.tours.moderation.models import Report
from spokeway.tours.visibility import is_author_visible, is_tour_public

TARGET_ID = func.coalesce(Report.experience_id, Report.tour_id)

ReportQuery = Select[Report, Tour, Experience, User]


@dataclass(frozen=True)
class ReportCase:
    """The target is `experience` if there is one, otherwise `tour`."""

    id: str
    tour: Tour
    experience: Experience | None
    # None for an operator tour.
    author: User | None
    reports: list[Report]

    @property
    def text(self) -> str:
        return self.experience.text if self.experience else self.tour.description

    @property
    def can_suspend_author(self) -> bool:
        return self.author is not None and not self.author.is_editor


def select_reports() -> ReportQuery:
    return (
        select(Report, Tour, Experience, User)
        .outerjoin(Experience, Experience.id == Report.experience_id)
        .join(Tour, Tour.id == func.coalesce(Experience.tour_id, Report.tour_id))
        .outerjoin(User, User.id == func.coalesce(Experience.author_id, Tour.owner_id))
        .where(is_tour_public(None))
        .where(or_(Experience.id.is_(None), is_author_visible(Experience.author_id, None)))
    )


def list_cases(cursor: str | None, limit: int) -> Page[ReportCase]:
    """Return the cases, longest waiting first."""
    targets = (
        select_reports()
        .with_only_columns(TARGET_ID.label("id"), func.min(Report.created_at).label("reported_at"))
        .group_by(TARGET_ID)
        .subquery()
        .c
    )
    page = fetch_page(select(targets.id), SortKey(targets.reported_at, targets.id), cursor, limit)
    query = select_reports().where(TARGET_ID.in_([row.id for row in page.items]))
    return Page(load_cases(query), page.next_cursor)


def lock_case(target_id: str) -> ReportCase:
    """A concurrent edit of the tour or resolution of the case waits for this transaction."""
    query = select_reports().where(TARGET_ID.in_([target_id])).with_for_update(of=[Tour, Report])
    cases = load_cases(query)
    if not cases:
        raise ReportNotFoundError(f"target_id={target_id!r} has no open report")
    return cases[0]


def load_cases(query: ReportQuery) -> list[ReportCase]:
    cases: dict[str, ReportCase] = {}
    for report, tour, experience, author in db.session.execute(query.order_by(Report.created_at)):
        target_id = (experience or tour).id
        case = cases.setdefault(target_id, ReportCase(target_id, tour, experience, author, []))
        case.reports.append(report)
    return list(cases.values())
