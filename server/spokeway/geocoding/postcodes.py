"""Search by a postcode without a street name. Each worker keeps the postcodes in memory."""

import string
from collections import defaultdict
from threading import Condition

import numpy as np
from cachetools import LRUCache, cached
from numpy.typing import NDArray
from sqlalchemy import func, select

from spokeway.database import db, is_any_of
from spokeway.geocoding import ranking
from spokeway.geocoding.house_numbers import parse_base_number
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.query_parser import PostcodeQuery
from spokeway.geocoding.ranking import ScoredResult
from spokeway.geocoding.text_matching import Match


@cached(LRUCache(maxsize=1), condition=Condition())
def load_street_ids_by_postcode(import_id: str) -> dict[str, NDArray[np.int64]]:
    """A postcode with letters, such as 3584CS, also counts towards its district, 3584."""
    pairs = select(Street.id, func.unnest(Street.postcodes).label("postcode")).subquery()
    query = select(pairs.c.postcode, func.array_agg(pairs.c.id)).group_by(pairs.c.postcode)
    street_ids: dict[str, set[int]] = defaultdict(set)
    for postcode, ids in db.session.execute(query):
        for key in (postcode, postcode.rstrip(string.ascii_uppercase)):
            street_ids[key].update(ids)
    return {postcode: np.array(list(ids)) for postcode, ids in street_ids.items() if postcode}


def search_postcode(import_id: str, query: PostcodeQuery) -> list[ScoredResult]:
    """Return the addresses that have the typed house number, or else the postcode's centre."""
    street_ids = load_street_ids_by_postcode(import_id).get(query.postcode)
    if street_ids is None:
        return []
    addresses = (
        select(Street.name, Street.city, Address)
        .join(Address, Address.street_id == Street.id)
        .where(is_any_of(Street.id, street_ids.tolist()))
        .where(Address.postcode.startswith(query.postcode))
    )
    if (base_number := parse_base_number(query.house_number)) is not None and (
        rows := db.session.execute(addresses.where(Address.base_number == base_number)).all()
    ):
        return [ranking.rank_address(query, Match.EXACT, row, row.Address) for row in rows]
    center = addresses.with_only_columns(
        func.mode().within_group(Street.city).label("city"),
        func.avg(Address.lat).label("lat"),
        func.avg(Address.lon).label("lon"),
    ).having(func.count() > 0)
    return [ranking.rank_postcode(query.postcode, row) for row in db.session.execute(center)]
