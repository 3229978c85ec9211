"""The values of a tour's card that come from other tables: rating, owner's name and favourite."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    Float,
    Integer,
    Select,
    Subquery,
    any_,
    bindparam,
    exists,
    func,
    select,
    union_all,
)

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.tours.experiences.models import Experience
from spokeway.tours.models import Favorite, Tour
from spokeway.tours.visibility import select_hidden_author_ids

TOUR_IDS = any_(bindparam("tour_ids"))
VIEWER_ID = bindparam("viewer_id", type_=User.id.type)


@dataclass(frozen=True)
class CardValues:
    owner_name: str | None = None
    is_favorite: bool = False
    rating: float | None = None
    rating_count: int = 0


def load_card_values(tour_ids: list[str], viewer_id: str | None) -> dict[str, CardValues]:
    rows = db.session.execute(select_card_values(), {"tour_ids": tour_ids, "viewer_id": viewer_id})
    return {tour_id: CardValues(*values) for tour_id, *values in rows}


@cache
def select_card_values() -> Select[*tuple[Any, ...]]:
    """Built once, because building this statement takes longer than running it."""
    ratings = select_ratings()
    is_favorite = exists().where(Favorite.tour_id == Tour.id, Favorite.user_id == VIEWER_ID)
    return (
        select(Tour.id, User.display_name, is_favorite)
        .add_columns(ratings.c.average, func.coalesce(ratings.c.rating_count, 0))
        .outerjoin_from(Tour, User)
        .outerjoin(ratings, ratings.c.tour_id == Tour.id)
        .where(Tour.id == TOUR_IDS)
    )


def select_ratings() -> Subquery:
    """Ratings are never stored, so that a hidden author stops counting at once.

    Subtracting the few hidden ratings from the totals is faster than testing every author.
    """
    rating_sum, rating_count = func.sum(Experience.rating), func.count()
    totals = (
        select(Experience.tour_id, rating_sum.label("rating_sum"), rating_count.label("row_count"))
        .where(Experience.tour_id == TOUR_IDS)
        .group_by(Experience.tour_id)
    )
    # Given an array instead of a subquery, PostgreSQL looks the rows up by author, not by tour.
    hidden_ids = func.array(select_hidden_author_ids(VIEWER_ID).scalar_subquery())
    hidden_totals = totals.with_only_columns(Experience.tour_id, -rating_sum, -rating_count).where(
        Experience.author_id == any_(hidden_ids)
    )
    terms = union_all(totals, hidden_totals).subquery().c
    visible_count = func.sum(terms.row_count)
    average = func.round(func.sum(terms.rating_sum) / visible_count, 1)
    return (
        select(terms.tour_id, average.cast(Float).label("average"))
        .add_columns(visible_count.cast(Integer).label("rating_count"))
        .group_by(terms.tour_id)
        .having(visible_count > 0)
        .subquery()
    )
