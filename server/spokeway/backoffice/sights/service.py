from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, select, true

from spokeway.backoffice.edits import (
    apply_changes,
    build_position_columns,
    commit_content,
    lock_row,
)
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.photos.storage import get_url_path
from spokeway.places.categories import Category
from spokeway.places.errors import PlaceNotFoundError
from spokeway.places.models import Place
from spokeway.places.service import build_text_condition


class SightSelection(StrEnum):
    ALL = "all"
    FEATURED = "featured"
    HIDDEN = "hidden"


SELECTION_CONDITIONS: dict[SightSelection, ColumnElement[bool]] = {
    SightSelection.ALL: true(),
    SightSelection.FEATURED: Place.is_featured.expression,
    SightSelection.HIDDEN: Place.is_hidden.expression,
}
SIGHT_ORDER = SortKey(~Place.is_featured, Place.is_imported, -Place.rank, Place.name, Place.id)


def list_sights(q: str, selection: SightSelection, cursor: str | None, limit: int) -> Page[Place]:
    query = (
        select(Place)
        .where(Place.category == Category.SIGHT, SELECTION_CONDITIONS[selection])
        .where(build_text_condition(q) if q else true())
    )
    page = fetch_page(query, SIGHT_ORDER, cursor, limit)
    return Page([row.Place for row in page.items], page.next_cursor)


def get_sight(place_id: str, *, lock: bool = False) -> Place:
    place = lock_row(Place, place_id) if lock else db.session.get(Place, place_id)
    if place is None or place.category != Category.SIGHT:
        raise PlaceNotFoundError(place_id)
    return place


def create_sight(values: dict[str, Any]) -> Place:
    return save_sight(Place(category=Category.SIGHT, edited_fields=[]), values)


def save_sight(place: Place, changes: dict[str, Any]) -> Place:
    lat, lon = changes.get("lat", place.lat), changes.get("lon", place.lon)
    if (lat, lon) != (place.lat, place.lon):
        changes |= build_position_columns(lat=lat, lon=lon)
    if "photo_id" in changes:
        photo_id = changes.pop("photo_id")
        changes["image_url"] = photo_id and get_url_path(photo_id)
    if "photo_credit" in changes:
        changes["image_credit"] = changes.pop("photo_credit") or None
    if "opening_notes" in changes:
        changes["opening_notes"] = changes["opening_notes"] or None
    apply_changes(place, changes)
    db.session.add(place)
    commit_content()
    return place
