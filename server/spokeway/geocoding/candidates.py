"""The lookups of a search. Each worker keeps the names and positions in memory."""

from collections import defaultdict
from collections.abc import Sequence
from threading import Condition
from typing import Any

from cachetools import LRUCache, cached
from sqlalchemy import Select, func, literal, select

from spokeway.database import db, is_any_of
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.name_index import NameIndex
from spokeway.geocoding.postcodes import load_street_ids_by_postcode
from spokeway.geocoding.results import Candidate
from spokeway.geocoding.text_matching import Term
from spokeway.places.categories import Subcategory
from spokeway.places.distance import Positioned
from spokeway.places.models import Place
from spokeway.region.models import Region
from spokeway.routing.models import NetworkNode

MAX_CANDIDATE_COUNT = 40


def find_streets(
    region: Region, name: Term, postcode: str, origin: Positioned
) -> Sequence[Candidate]:
    postcode_ids = load_street_ids_by_postcode(region.import_id).get(postcode, ())
    index = load_street_index(region.import_id)
    street_ids = index.find_ids(name, origin, MAX_CANDIDATE_COUNT, postcode_ids)
    if not street_ids:
        return []
    return db.session.execute(
        select(Street.id, Street.name, Street.search_name, Street.city, Street.lat, Street.lon)
        .add_columns(Street.postcodes.contains([postcode]).label("has_postcode"))
        .where(is_any_of(Street.id, street_ids))
    ).all()


def find_places(
    region: Region, name: Term, origin: Positioned, subcategory: Subcategory | None = None
) -> Sequence[Candidate]:
    index = load_place_index(region.import_id, region.content_version, subcategory)
    place_ids = index.find_ids(name, origin, MAX_CANDIDATE_COUNT)
    if not place_ids:
        return []
    return db.session.execute(
        select(Place.id, Place.name, Place.search_name, Place.city, Place.lat, Place.lon)
        .add_columns(Place.category, Place.subcategory, Place.rank)
        .where(is_any_of(Place.id, place_ids))
    ).all()


@cached(LRUCache(maxsize=1), condition=Condition())
def load_street_index(import_id: str) -> NameIndex:
    query = select(Street.id, Street.name, Street.search_name, Street.lat, Street.lon, literal(1))
    return NameIndex(load_columns(query))


# Holds the index of all places and that of the train stations.
@cached(LRUCache(maxsize=2), condition=Condition())
def load_place_index(
    import_id: str, content_version: int, subcategory: Subcategory | None
) -> NameIndex:
    # An important place stays a candidate from farther away.
    query = select(Place.id, Place.name, Place.search_name, Place.lat, Place.lon, Place.rank + 1)
    if subcategory:
        query = query.where(Place.subcategory == subcategory)
    return NameIndex(load_columns(query.where(~Place.is_hidden)))


def load_columns(query: Select[*tuple[Any, ...]]) -> list[list[Any]]:
    """Return a list per column, which takes less time and memory than an object per row."""
    arrays = [func.array_agg(column) for column in query.selected_columns]
    columns = db.session.execute(query.with_only_columns(*arrays)).one()
    return [values or [] for values in columns]


def find_addresses(street_ids: list[int], base_number: int) -> dict[int, list[Address]]:
    """Return the addresses with `base_number`, such as 12 and 12a, by street id."""
    addresses_by_street: dict[int, list[Address]] = defaultdict(list)
    for address in db.session.scalars(
        select(Address)
        .where(is_any_of(Address.street_id, street_ids), Address.base_number == base_number)
        .order_by(Address.house_number)
    ):
        addresses_by_street[address.street_id].append(address)
    return addresses_by_street


def find_nodes(number: int) -> Sequence[NetworkNode]:
    query = select(NetworkNode).where(NetworkNode.number == number, ~NetworkNode.is_hidden)
    return db.session.scalars(query).all()
