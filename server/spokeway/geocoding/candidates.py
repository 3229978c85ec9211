"""The index lookups of a search. They favour recall; `ranking` does the precise matching."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, any_, case, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from spokeway.database import db
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.text_matching import MIN_INFIX_LENGTH, MIN_TYPO_LENGTH, Term
from spokeway.places.distance import Positioned, build_sql_distance_m
from spokeway.places.models import Place
from spokeway.routing.models import NetworkNode

MAX_CANDIDATE_COUNT = 40
# pg_trgm's default of 0.3 misses a typo in the middle of a short name.
MIN_TRIGRAM_SIMILARITY = 0.25

Candidate = Row[*tuple[Any, ...]]


def set_trigram_threshold() -> None:
    """Applies until the transaction ends."""
    db.session.execute(
        select(func.set_config("pg_trgm.similarity_threshold", str(MIN_TRIGRAM_SIMILARITY), True))
    )


def find_streets(name: Term, postcode: str, origin: Positioned) -> Sequence[Candidate]:
    has_postcode = Street.postcodes.contains([postcode]).label("has_postcode")
    return db.session.execute(
        select(Street.id, Street.name, Street.search_name, Street.city, Street.lat, Street.lon)
        .add_columns(has_postcode)
        .where(build_name_condition(Street.search_name, name))
        .order_by(
            build_name_order(Street.search_name, name),
            has_postcode.desc(),
            build_sql_distance_m(Street.lat, Street.lon, origin),
        )
        .limit(MAX_CANDIDATE_COUNT)
    ).all()


def find_places(name: Term, origin: Positioned) -> Sequence[Candidate]:
    return db.session.execute(
        select(Place.id, Place.name, Place.search_name, Place.city, Place.lat, Place.lon)
        .add_columns(Place.category, Place.subcategory, Place.rank)
        .where(build_name_condition(Place.search_name, name), ~Place.is_hidden)
        .order_by(
            build_name_order(Place.search_name, name),
            # An important place stays a candidate from farther away.
            build_sql_distance_m(Place.lat, Place.lon, origin) / (Place.rank + 1),
        )
        .limit(MAX_CANDIDATE_COUNT)
    ).all()


def build_name_condition(column: InstrumentedAttribute[str], name: Term) -> ColumnElement[bool]:
    # A key holds only letters, digits and spaces, so it needs no LIKE escaping.
    key = name.key
    if len(key) < MIN_INFIX_LENGTH:
        return column.like(f"{key}%")
    if len(key) < MIN_TYPO_LENGTH:
        return column.like(f"%{key}%")
    return column.like(f"%{key}%") | column.bool_op("%")(key) | is_any(column, name.swapped_keys)


def build_name_order(column: InstrumentedAttribute[str], name: Term) -> ColumnElement[Any]:
    return case(
        (column == name.key, 3),
        (column.like(f"{name.key}%") | is_any(column, name.swapped_keys), 2),
        (column.like(f"%{name.key}%"), 1),
        else_=func.similarity(column, name.key),
    ).desc()


def is_any(column: InstrumentedAttribute[str], values: Sequence[str]) -> ColumnElement[bool]:
    return column == any_(literal(list(values), ARRAY(Text)))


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
