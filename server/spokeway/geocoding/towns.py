"""The towns that a search can name. They are few, so each worker keeps them in memory."""

from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from sqlalchemy import func, literal, select

from spokeway.database import db
from spokeway.geocoding.models import Street
from spokeway.geocoding.text_matching import Match, Term, match_name
from spokeway.places.models import City

POSTAL_TOWN_RADIUS_M = 2000
# Fewer streets under one addr:city value point to a mapping error.
MIN_POSTAL_TOWN_STREET_COUNT = 3
# Folding can turn one typo into this many edits between keys.
MAX_KEY_EDIT_COUNT = 3


@dataclass(frozen=True)
class Town:
    name: Term
    lat: float
    lon: float
    radius_m: int


class TownIndex:
    def __init__(self, towns: list[Town]) -> None:
        self.towns = towns
        self.keys = [town.name.key for town in towns]
        self.spaced_keys = [f" {key}" for key in self.keys]

    def find_matches(self, typed: Term) -> list[tuple[Match, Town]]:
        """Return the matching towns, the best match and the largest town first."""
        if not typed.key:
            return []
        similar = process.extract(
            typed.key, self.keys, scorer=OSA.distance, score_cutoff=MAX_KEY_EDIT_COUNT
        )
        indexes = {index for _, _, index in similar}
        word_prefix = f" {typed.key}"
        indexes |= {index for index, words in enumerate(self.spaced_keys) if word_prefix in words}
        matches = [(match_name(typed, self.towns[i].name), self.towns[i]) for i in sorted(indexes)]
        return sorted(
            (pair for pair in matches if pair[0] >= Match.WORD_PREFIXES),
            key=lambda pair: (-pair[0], -pair[1].radius_m),
        )


@lru_cache(maxsize=1)
def load_town_index(import_id: str) -> TownIndex:
    cities = select(City.name, func.to_search_key(City.name), City.lat, City.lon, City.radius_m)
    postal_towns = (
        select(
            Street.city,
            func.to_search_key(Street.city),
            func.avg(Street.lat),
            func.avg(Street.lon),
            literal(POSTAL_TOWN_RADIUS_M),
        )
        .where(Street.city != "", Street.city.not_in(select(City.name)))
        .group_by(Street.city)
        .having(func.count() >= MIN_POSTAL_TOWN_STREET_COUNT)
    )
    rows = db.session.execute(cities.union_all(postal_towns))
    return TownIndex(
        [Town(Term(name, key), lat, lon, radius_m) for name, key, lat, lon, radius_m in rows]
    )
