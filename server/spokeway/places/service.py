from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Float, Row, false, null, select, true

from spokeway.database import db, is_any_of
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.places.categories import Category, Subcategory
from spokeway.places.distance import Position, Positioned, build_sql_distance_m
from spokeway.places.errors import PlaceNotFoundError
from spokeway.places.models import Place
from spokeway.routing.models import NetworkNode
from spokeway.text_search import build_words_condition

# Plaques, minor artworks and neighbourhood parks rank below this.
MIN_ROUTE_SIGHT_RANK = 40

PLACE_COLUMNS = (
    Place.id,
    Place.name,
    Place.category,
    Place.subcategory,
    Place.rank,
    Place.lat,
    Place.lon,
    Place.city,
    Place.description,
    Place.opening_notes,
    Place.image_url,
    Place.image_credit,
    Place.is_featured,
    Place.stop_id,
    Place.vehicle_types,
)
# ix_places_listing has this order.
BEST_FIRST = SortKey(~Place.is_featured, -Place.rank, Place.name, Place.id)


@dataclass(frozen=True)
class Sight:
    id: str
    name: str
    subcategory: str
    rank: int
    lat: float
    lon: float


@dataclass(frozen=True)
class PlaceFilter:
    category: Category | None = None
    subcategory: Subcategory | None = None
    q: str = ""
    lat: float | None = None
    lon: float | None = None


def load_sights() -> list[Sight]:
    """Return the visible sights that are worth listing along a route."""
    rows = db.session.execute(
        select(Place.id, Place.name, Place.subcategory, Place.rank, Place.lat, Place.lon)
        .where(Place.category == Category.SIGHT, ~Place.is_hidden)
        .where((Place.rank >= MIN_ROUTE_SIGHT_RANK) | Place.is_featured)
        .order_by(Place.id)
    )
    return [Sight(*row) for row in rows]


def get_visible_place(place_id: str) -> Place:
    place = db.session.get(Place, place_id)
    if place is None or place.is_hidden:
        raise PlaceNotFoundError(place_id)
    return place


def get_place_detail(place_id: str) -> dict[str, object]:
    place = get_visible_place(place_id)
    values = {column.key: getattr(place, column.key) for column in PLACE_COLUMNS}
    return {**values, "nearest_node": load_nearest_nodes([place_id]).get(place_id)}


def load_nearest_nodes(place_ids: list[str]) -> dict[str, Row[*tuple[Any, ...]]]:
    """Return each place's nearest visible node by place id; nothing in a region without nodes."""
    distance_m = NetworkNode.location.op("<->", return_type=Float)(Place.location)
    nearest_node = (
        select(NetworkNode.id, NetworkNode.number, NetworkNode.lat, NetworkNode.lon)
        .add_columns(distance_m.label("distance_m"))
        .where(~NetworkNode.is_hidden)
        .order_by(distance_m)
        .limit(1)
        .lateral()
    )
    query = select(Place.id.label("place_id"), nearest_node).join_from(Place, nearest_node, true())
    return {
        row.place_id: row for row in db.session.execute(query.where(is_any_of(Place.id, place_ids)))
    }


def list_places(place_filter: PlaceFilter, cursor: str | None, limit: int) -> Page[Any]:
    """Return one page, nearest first if the filter has a position, otherwise best first."""
    if place_filter.lat is None or place_filter.lon is None:
        query, sort_key = select(*PLACE_COLUMNS, null().label("distance_m")), BEST_FIRST
    else:
        distance_m = build_distance_m(Position(place_filter.lat, place_filter.lon))
        query = select(*PLACE_COLUMNS, distance_m.label("distance_m"))
        sort_key = SortKey(distance_m, Place.id)
    query = query.where(~Place.is_hidden)
    if place_filter.category:
        query = query.where(Place.category == place_filter.category)
    if place_filter.subcategory:
        query = query.where(Place.subcategory == place_filter.subcategory)
    if place_filter.q:
        query = query.where(build_text_condition(place_filter.q))
    return fetch_page(query, sort_key, cursor, limit)


def build_distance_m(origin: Positioned) -> ColumnElement[float]:
    """PostgreSQL 15 uses no spatial index for an order with a tie-breaker, so this is planar."""
    return build_sql_distance_m(Place.lat, Place.lon, origin)


def build_text_condition(search_text: str) -> ColumnElement[bool]:
    return build_words_condition(Place.search_name, search_text, fallback=false())
