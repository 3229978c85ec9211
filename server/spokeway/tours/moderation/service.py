from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from spokeway.accounts.models import USER_IS_ACTIVE, User
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.errors import ExperienceNotFoundError, SelfBlockError, UserNotFoundError
from spokeway.tours.experiences.models import Experience
from spokeway.tours.models import Tour
from spokeway.tours.moderation.models import Block, Report, ReportReason
from spokeway.tours.visibility import get_visible_tour, is_author_visible, is_tour_visible


def report_tour(tour_id: str, reporter_id: str, reason: ReportReason, comment: str) -> None:
    get_visible_tour(tour_id, reporter_id, lock=True)
    insert_report(tour_id=tour_id, reporter_id=reporter_id, reason=reason, comment=comment)


def report_experience(
    experience_id: str, reporter_id: str, reason: ReportReason, comment: str
) -> None:
    visible_id = db.session.scalar(
        select(Experience.id)
        .join(Tour)
        .where(Experience.id == experience_id, is_tour_visible(reporter_id))
        .where(is_author_visible(Experience.author_id, reporter_id))
        .with_for_update(of=Experience)
    )
    if visible_id is None:
        raise ExperienceNotFoundError(f"experience_id={experience_id!r} does not exist")
    insert_report(
        experience_id=experience_id, reporter_id=reporter_id, reason=reason, comment=comment
    )


def insert_report(**columns: str) -> None:
    """A user's repeated report of one target leaves the first in place."""
    db.session.execute(insert(Report).values(**columns).on_conflict_do_nothing())
    db.session.commit()


def block_user(blocked_user_id: str, user_id: str) -> None:
    if blocked_user_id == user_id:
        raise SelfBlockError(f"user_id={blocked_user_id!r} is the signed-in user")
    if not db.session.scalar(select(User.id).where(User.id == blocked_user_id, USER_IS_ACTIVE)):
        raise UserNotFoundError(f"user_id={blocked_user_id!r} does not exist")
    db.session.execute(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )
    commit_and_notify(user_id)


def unblock_user(blocked_user_id: str, user_id: str) -> None:
    db.session.execute(delete(Block).filter_by(user_id=user_id, blocked_user_id=blocked_user_id))
    commit_and_notify(user_id)


def list_blocked_users(user_id: str, cursor: str | None, limit: int) -> Page[Any]:
    query = (
        select(User.id, User.display_name)
        .join(Block, Block.blocked_user_id == User.id)
        .where(Block.user_id == user_id, USER_IS_ACTIVE)
    )
    return fetch_page(query, SortKey(Block.created_at, User.id, is_descending=True), cursor, limit)
