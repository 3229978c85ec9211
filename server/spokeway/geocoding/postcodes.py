"""Search by a postcode without a street name. Each worker keeps the postcodes in memory."""

import math
import string
from collections import defaultdict
from threading import Condition

import numpy as np
from cachetools import LRUCache, cached
from numpy.typing import NDArray
from sqlalchemy import Select, func, select

from spokeway.database import db, is_any_of
from spokeway.geocoding import ranking
from spokeway.geocoding.house_numbers import parse_base_number
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.query_parser import PostcodeQuery
from spokeway.geocoding.ranking import ScoredResult
from spokeway.geocoding.text_matching import Match
from spokeway.places.distance import Positioned, build_sql_distance_m

MAX_ADDRESS_COUNT = 40
# The centre of a large postcode is estimated from the addresses of this many of its streets.
MAX_SAMPLED_STREET_COUNT = 50

StreetIds = NDArray[np.int64]


@cached(LRUCache(maxsize=1), condition=Condition())
def load_street_ids_by_postcode(import_id: str) -> dict[str, StreetIds]:
    """A postcode with letters, such as 3584CS, also counts towards its district, 3584."""
    pairs = select(Street.id, func.unnest(Street.postcodes).label("postcode")).subquery()
    query = select(pairs.c.postcode, func.array_agg(pairs.c.id)).group_by(pairs.c.postcode)
    street_ids: dict[str, set[int]] = defaultdict(set)
    for postcode, ids in db.session.execute(query):
        for key in (postcode, postcode.rstrip(string.ascii_uppercase)):
            street_ids[key].update(ids)
    return {postcode: np.array(sorted(ids)) for postcode, ids in street_ids.items() if postcode}


def search_postcode(import_id: str, query: PostcodeQuery, origin: Positioned) -> list[ScoredResult]:
    """Return the nearest addresses with the typed house number, or else the postcode's centre."""
    street_ids = load_street_ids_by_postcode(import_id).get(query.postcode)
    if street_ids is None:
        return []
    return find_addresses(query, street_ids, origin) or find_center(query.postcode, street_ids)


def find_addresses(
    query: PostcodeQuery, street_ids: StreetIds, origin: Positioned
) -> list[ScoredResult]:
    base_number = parse_base_number(query.house_number)
    if base_number is None:
        return []
    rows = db.session.execute(
        select_addresses(query.postcode, street_ids)
        .where(Address.base_number == base_number)
        .order_by(build_sql_distance_m(Address.lat, Address.lon, origin))
        .limit(MAX_ADDRESS_COUNT)
    )
    return [ranking.rank_address(query, Match.EXACT, row, row.Address) for row in rows]


def find_center(postcode: str, street_ids: StreetIds) -> list[ScoredResult]:
    sampled_ids = street_ids[:: math.ceil(len(street_ids) / MAX_SAMPLED_STREET_COUNT)]
    query = select_addresses(postcode, sampled_ids).with_only_columns(
        func.mode().within_group(Street.city).label("city"),
        func.avg(Address.lat).label("lat"),
        func.avg(Address.lon).label("lon"),
    )
    rows = db.session.execute(query.having(func.count() > 0))
    return [ranking.rank_postcode(postcode, row) for row in rows]


def select_addresses(postcode: str, street_ids: StreetIds) -> Select[str, str, Address]:
    return (
        select(Street.name, Street.city, Address)
        .join_from(Address, Street, Address.street_id == Street.id)
        .where(is_any_of(Address.street_id, street_ids.tolist()))
        .where(Address.postcode.startswith(postcode))
    )
