"""The public list of tours and its filters."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import ColumnElement, func, select, true

from spokeway.database import db
from spokeway.pagination import Page, SortKey
from spokeway.text_search import build_words_condition
from spokeway.tours.cards import TourCard, fetch_card_page, select_public_cards
from spokeway.tours.models import Tour, TourKind, TourRoute
from spokeway.tours.visibility import is_tour_public

MEDIUM_MIN_DISTANCE_M = 25_000
MEDIUM_MAX_DISTANCE_M = 50_000


class LengthBand(StrEnum):
    SHORT = "short"
    MEDIUM = "medium"
    LONG = "long"


LENGTH_CONDITIONS = {
    LengthBand.SHORT: Tour.public_distance_m < MEDIUM_MIN_DISTANCE_M,
    LengthBand.MEDIUM: Tour.public_distance_m.between(MEDIUM_MIN_DISTANCE_M, MEDIUM_MAX_DISTANCE_M),
    LengthBand.LONG: Tour.public_distance_m > MEDIUM_MAX_DISTANCE_M,
}

FEATURED_THEN_NEWEST = SortKey(Tour.is_featured, Tour.published_at, Tour.id, is_descending=True)
# Descending by kind gives tips, official routes, community tours. ix_tours_listing has this order.
BY_KIND = SortKey(Tour.kind, Tour.is_featured, Tour.published_at, Tour.id, is_descending=True)


@dataclass(frozen=True)
class TourFilter:
    kind: TourKind | None = None
    q: str = ""
    length: LengthBand | None = None
    city: str = ""
    place_id: str = ""


def list_public_tours(
    tour_filter: TourFilter, viewer_id: str | None, cursor: str | None, limit: int
) -> Page[TourCard]:
    query = select_public_cards(viewer_id).where(*build_conditions(tour_filter))
    sort_key = FEATURED_THEN_NEWEST if tour_filter.kind else BY_KIND
    return fetch_card_page(query, sort_key, viewer_id, cursor, limit)


def list_cities(kind: TourKind | None, viewer_id: str | None) -> list[str]:
    """Return the cities for which the city filter finds a tour, in alphabetical order."""
    cities = select(Tour.public_city.label("name")).distinct().subquery()
    first_match = (
        select(Tour.public_city.label("name"))
        .where(Tour.public_city == cities.c.name, is_tour_public(viewer_id))
        .where(*build_conditions(TourFilter(kind=kind)))
        # Without an order, PostgreSQL would scan the table for each city.
        .order_by(Tour.kind, Tour.is_featured, Tour.published_at, Tour.id)
        .limit(1)
        .lateral()
    )
    query = select(first_match.c.name).join_from(cities, first_match, true())
    return list(db.session.scalars(query.order_by(func.unaccent(func.lower(first_match.c.name)))))


def build_conditions(tour_filter: TourFilter) -> Iterator[ColumnElement[bool]]:
    if tour_filter.kind:
        yield Tour.kind == tour_filter.kind
    if tour_filter.q:
        yield build_title_condition(tour_filter.q)
    if tour_filter.length:
        yield LENGTH_CONDITIONS[tour_filter.length]
    if tour_filter.city:
        yield Tour.public_city == tour_filter.city
    if tour_filter.place_id:
        yield TourRoute.place_ids.contains([tour_filter.place_id])


def build_title_condition(search_text: str) -> ColumnElement[bool]:
    has_exact_text = Tour.title.contains(search_text, autoescape=True)
    return build_words_condition(Tour.search_title, search_text, fallback=has_exact_text)
