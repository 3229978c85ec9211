from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, Select, delete, false, select, update
from sqlalchemy.dialects.postgresql import insert

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.errors import ExperienceExistsError, ExperienceNotFoundError
from spokeway.tours.experiences.models import Experience
from spokeway.tours.publishing import require_accepted_terms
from spokeway.tours.visibility import get_visible_tour, is_author_visible

NEWEST_FIRST = SortKey(Experience.created_at, Experience.id, is_descending=True)

ExperienceRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class ExperiencePage(Page[ExperienceRow]):
    own_experience: ExperienceRow | None = None


def list_experiences(
    tour_id: str, viewer_id: str | None, cursor: str | None, limit: int
) -> ExperiencePage:
    get_visible_tour(tour_id, viewer_id)
    page = fetch_page(select_experiences(tour_id, viewer_id), NEWEST_FIRST, cursor, limit)
    own_experience = find_own_experience(tour_id, viewer_id) if viewer_id else None
    return ExperiencePage(page.items, page.next_cursor, own_experience)


def create_experience(tour_id: str, author: User, *, rating: int, text: str) -> ExperienceRow:
    require_accepted_terms(author)
    get_visible_tour(tour_id, author.id, lock=True)
    experience_id = db.session.scalar(
        insert(Experience)
        .values(tour_id=tour_id, author_id=author.id, rating=rating, text=text)
        .on_conflict_do_nothing()
        .returning(Experience.id)
    )
    if experience_id is None:
        raise ExperienceExistsError(f"The user has an experience of tour_id={tour_id!r}; use PUT")
    return commit_own_experience(tour_id, author.id)


def update_experience(tour_id: str, author_id: str, *, rating: int, text: str) -> ExperienceRow:
    get_visible_tour(tour_id, author_id)
    db.session.execute(
        update(Experience)
        .filter_by(tour_id=tour_id, author_id=author_id)
        .values(rating=rating, text=text)
    )
    return commit_own_experience(tour_id, author_id)


def delete_experience(tour_id: str, author_id: str) -> None:
    """The tour need not be visible: an author can withdraw a text from an unpublished tour."""
    db.session.execute(delete(Experience).filter_by(tour_id=tour_id, author_id=author_id))
    commit_and_notify(author_id)


def commit_own_experience(tour_id: str, author_id: str) -> ExperienceRow:
    experience = find_own_experience(tour_id, author_id)
    if experience is None:
        raise ExperienceNotFoundError(f"The user has no experience of tour_id={tour_id!r}")
    commit_and_notify(author_id)
    return experience


def find_own_experience(tour_id: str, author_id: str) -> ExperienceRow | None:
    query = select_experiences(tour_id, author_id).where(Experience.author_id == author_id)
    return db.session.execute(query).one_or_none()


def select_experiences(tour_id: str, viewer_id: str | None) -> Select[*tuple[Any, ...]]:
    is_own = Experience.author_id == viewer_id if viewer_id else false()
    return (
        select(*Experience.__table__.columns, User.display_name, is_own.label("is_own"))
        .join_from(Experience, User)
        .where(Experience.tour_id == tour_id, is_author_visible(Experience.author_id, viewer_id))
    )
