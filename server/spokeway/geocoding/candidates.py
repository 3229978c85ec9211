"""The lookups of a search. Each worker keeps the names and positions in memory."""

from collections import defaultdict
from collections.abc import Sequence
from threading import Condition
from typing import Any

import numpy as np
from cachetools import LRUCache, cached
from numpy.typing import NDArray
from sqlalchemy import Row, func, literal, select

from spokeway.database import db
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.name_index import NameIndex
from spokeway.geocoding.text_matching import Term
from spokeway.places.distance import Positioned
from spokeway.places.models import Place
from spokeway.region.models import Region
from spokeway.routing.models import NetworkNode

MAX_CANDIDATE_COUNT = 40

Candidate = Row[*tuple[Any, ...]]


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
        .where(Street.id.in_(street_ids))
    ).all()


def find_places(region: Region, name: Term, origin: Positioned) -> Sequence[Candidate]:
    index = load_place_index(region.import_id, region.content_version)
    place_ids = index.find_ids(name, origin, MAX_CANDIDATE_COUNT)
    if not place_ids:
        return []
    return db.session.execute(
        select(Place.id, Place.name, Place.search_name, Place.city, Place.lat, Place.lon)
        .add_columns(Place.category, Place.subcategory, Place.rank)
        .where(Place.id.in_(place_ids))
    ).all()


@cached(LRUCache(maxsize=1), condition=Condition())
def load_street_index(import_id: str) -> NameIndex:
    query = select(Street.id, Street.name, Street.search_name, Street.lat, Street.lon, literal(1))
    return NameIndex(db.session.execute(query).all())


@cached(LRUCache(maxsize=1), condition=Condition())
def load_place_index(import_id: str, content_version: int) -> NameIndex:
    # An important place stays a candidate from farther away.
    query = select(Place.id, Place.name, Place.search_name, Place.lat, Place.lon, Place.rank + 1)
    return NameIndex(db.session.execute(query.where(~Place.is_hidden)).all())


@cached(LRUCache(maxsize=1), condition=Condition())
def load_street_ids_by_postcode(import_id: str) -> dict[str, NDArray[np.int64]]:
    pairs = select(Street.id, func.unnest(Street.postcodes).label("postcode")).subquery()
    query = select(pairs.c.postcode, func.array_agg(pairs.c.id)).group_by(pairs.c.postcode)
    return {postcode: np.array(street_ids) for postcode, street_ids in db.session.execute(query)}


def find_addresses(street_ids: list[int], base_number: int) -> dict[int, list[Address]]:
    """Return the addresses with `base_number`, such as 12 and 12a, by street id."""
    addresses_by_street: dict[int, list[Address]] = defaultdict(list)
    for address in db.session.scalars(
        select(Address)
        .where(Address.street_id.in_(street_ids), Address.base_number == base_number)
        .order_by(Address.house_number)
    ):
        addresses_by_street[address.street_id].append(address)
    return addresses_by_street


def find_nodes(number: int) -> Sequence[NetworkNode]:
    query = select(NetworkNode).where(NetworkNode.number == number, ~NetworkNode.is_hidden)
    return db.session.scalars(query).all()
