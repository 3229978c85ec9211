"""Tours' average ratings. They are never stored, so a hidden author stops counting at once."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import Float, Integer, Select, any_, bindparam, func, select, union_all

from spokeway.database import db
from spokeway.tours.experiences.models import Experience
from spokeway.tours.visibility import select_hidden_author_ids


@dataclass(frozen=True)
class Rating:
    average: float | None = None
    count: int = 0


def load_ratings(tour_ids: list[str], viewer_id: str | None) -> dict[str, Rating]:
    rows = db.session.execute(select_ratings(), {"tour_ids": tour_ids, "viewer_id": viewer_id})
    return {tour_id: Rating(average, count) for tour_id, average, count in rows}


@cache
def select_ratings() -> Select[str, float, int]:
    """Subtracting the few hidden ratings from the totals is faster than testing every author."""
    rating_sum, rating_count = func.sum(Experience.rating), func.count()
    totals = (
        select(Experience.tour_id, rating_sum.label("rating_sum"), rating_count.label("row_count"))
        .where(Experience.tour_id == any_(bindparam("tour_ids")))
        .group_by(Experience.tour_id)
    )
    # Given an array instead of a subquery, PostgreSQL looks the rows up by author, not by tour.
    hidden_ids = func.array(select_hidden_author_ids(bindparam("viewer_id")).scalar_subquery())
    hidden_totals = totals.with_only_columns(Experience.tour_id, -rating_sum, -rating_count).where(
        Experience.author_id == any_(hidden_ids)
    )
    terms = union_all(totals, hidden_totals).subquery().c
    visible_count = func.sum(terms.row_count)
    average = func.round(func.sum(terms.rating_sum) / visible_count, 1)
    return (
        select(terms.tour_id, average.cast(Float), visible_count.cast(Integer))
        .group_by(terms.tour_id)
        .having(visible_count > 0)
    )
