"""A user's saved tours: own tours and favourites."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, and_, any_, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from spokeway.database import db
from spokeway.pagination import Page, SortKey
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.cards import TourCard, fetch_card_page, select_visible_cards
from spokeway.tours.errors import FavoriteLimitReachedError
from spokeway.tours.models import Favorite, Tour
from spokeway.tours.service import lock_user
from spokeway.tours.visibility import get_visible_tour, is_tour_visible

MAX_FAVORITES_PER_USER = 2_000

OWN_ORDER = SortKey(Tour.updated_at, Tour.id, is_descending=True)
FAVORITE_ORDER = SortKey(Favorite.created_at, Favorite.tour_id, is_descending=True)


class Collection(StrEnum):
    OWN = "own"
    FAVORITES = "favorites"


def is_visible_favorite(user_id: str) -> ColumnElement[bool]:
    # Given an array instead of a join, PostgreSQL reads only these tours, not the whole table.
    tour_ids = func.array(select(Favorite.tour_id).filter_by(user_id=user_id).scalar_subquery())
    return and_(Tour.id == any_(tour_ids), is_tour_visible(user_id))


def add_favorite(tour_id: str, user_id: str) -> None:
    lock_user(user_id)
    get_visible_tour(tour_id, user_id, lock=True)
    other_favorite_count = db.session.execute(
        select(func.count()).where(is_visible_favorite(user_id), Tour.id != tour_id)
    ).scalar_one()
    if other_favorite_count >= MAX_FAVORITES_PER_USER:
        raise FavoriteLimitReachedError(
            f"The user has reached the limit of {MAX_FAVORITES_PER_USER} favorites"
        )
    db.session.execute(
        insert(Favorite).values(user_id=user_id, tour_id=tour_id).on_conflict_do_nothing()
    )
    commit_and_notify(user_id)


def remove_favorite(tour_id: str, user_id: str) -> None:
    db.session.execute(delete(Favorite).filter_by(user_id=user_id, tour_id=tour_id))
    commit_and_notify(user_id)


def list_collection(
    collection: Collection, user_id: str, cursor: str | None, limit: int
) -> Page[TourCard]:
    query = select_visible_cards(user_id)
    if collection is Collection.OWN:
        query, sort_key = query.where(Tour.owner_id == user_id), OWN_ORDER
    else:
        query = query.join(Favorite, Favorite.tour_id == Tour.id)
        query, sort_key = query.where(Favorite.user_id == user_id), FAVORITE_ORDER
    return fetch_card_page(query, sort_key, user_id, cursor, limit)


def list_versions(user_id: str) -> list[dict[str, Any]]:
    """Return every saved tour's entry as JSON-ready data."""
    query = select(Tour.id, Tour.version)
    own_versions = dict(db.session.execute(query.where(Tour.owner_id == user_id)).all())
    favorite_versions = dict(db.session.execute(query.where(is_visible_favorite(user_id))).all())
    return [
        {
            "id": tour_id,
            "version": version,
            "isOwn": tour_id in own_versions,
            "isFavorite": tour_id in favorite_versions,
        }
        for tour_id, version in (favorite_versions | own_versions).items()
    ]
