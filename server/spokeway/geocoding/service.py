from spokeway.geocoding import candidates, ranking
from spokeway.geocoding.house_numbers import parse_base_number
from spokeway.geocoding.postcodes import search_postcode
from spokeway.geocoding.query_parser import (
    Reading,
    clean_text,
    parse_node_query,
    parse_postcode_query,
    parse_readings,
    parse_station_name,
)
from spokeway.geocoding.ranking import ResolvedReading, ScoredResult
from spokeway.geocoding.results import GeocodeResult
from spokeway.geocoding.text_matching import Term, load_terms, match_name
from spokeway.geocoding.towns import Town, TownIndex, load_town_index
from spokeway.places.categories import Subcategory
from spokeway.places.distance import Position, Positioned, measure_distance_m
from spokeway.region.models import Region
from spokeway.region.service import get_current_region

MAX_RESULT_COUNT = 10
MAX_READING_COUNT = 6
MIN_GUESSED_TOWN_LENGTH = 2
# A prefix such as "Bad" stands for at most this many towns, the largest first.
MAX_TOWN_COUNT = 20
# Results this far below the best one are noise.
MAX_SCORE_GAP = 50


def search(text: str, origin: Position | None) -> list[GeocodeResult]:
    """Return the best matches; among equals, those nearest to `origin` or the region's centre."""
    region = get_current_region()
    origin = origin or Position((region.south + region.north) / 2, (region.west + region.east) / 2)
    town_index = load_town_index(region.import_id)
    text = clean_text(text)
    readings = parse_readings(text)
    node_number, node_town = parse_node_query(text) or (None, "")
    postcode_query = parse_postcode_query(text)
    postcode_town = postcode_query.town if postcode_query else ""
    station_name = parse_station_name(text)
    reading_parts = [part for reading in readings for part in (reading.name, reading.town)]
    terms = load_terms([text, node_town, postcode_town, station_name, *reading_parts])

    results = [ranking.rank_town(*pair) for pair in town_index.find_matches(terms[text])]
    if node_number is not None:
        results += search_nodes(node_number, terms[node_town], town_index)
    if postcode_query and (not postcode_town or town_index.find_matches(terms[postcode_town])):
        results += search_postcode(region.import_id, postcode_query, origin)
    if terms[station_name].key:
        results += search_stations(region, terms[station_name], origin)
    for resolved in resolve_readings(readings, terms, town_index):
        # The remaining readings would take the house number for a part of a name.
        if any(map(ranking.is_conclusive_address, results)):
            break
        results += search_streets(region, resolved, origin)
        if not resolved.reading.house_number:
            results += search_places(region, resolved, origin)
    return select_best_results(results, origin)


def resolve_readings(
    readings: list[Reading], terms: dict[str, Term], town_index: TownIndex
) -> list[ResolvedReading]:
    """Drop the readings whose guessed town does not exist. Those with a number come first."""
    resolved_readings = []
    for reading in sorted(readings, key=lambda reading: not reading.house_number):
        name, town = terms[reading.name], terms[reading.town]
        towns = find_best_towns(town, town_index)
        is_town_plausible = towns and len(town.key) >= MIN_GUESSED_TOWN_LENGTH
        if name.key and (is_town_plausible or not reading.is_town_guessed):
            resolved_readings.append(ResolvedReading(reading, name, towns))
    return resolved_readings[:MAX_READING_COUNT]


def find_best_towns(typed: Term, town_index: TownIndex) -> list[Town]:
    matches = town_index.find_matches(typed)
    return [town for match, town in matches if match == matches[0][0]][:MAX_TOWN_COUNT]


def get_search_center(resolved: ResolvedReading, origin: Position) -> Positioned:
    """Candidates are limited to those nearest to this position."""
    return resolved.towns[0] if resolved.towns else origin


def search_nodes(number: int, town: Term, town_index: TownIndex) -> list[ScoredResult]:
    towns = find_best_towns(town, town_index)
    if town.text and not towns:
        return []
    return [ranking.rank_node(node, town.text, towns) for node in candidates.find_nodes(number)]


def search_stations(region: Region, name: Term, origin: Position) -> list[ScoredResult]:
    return [
        ranking.rank_place(match + ranking.STATION_WORD_POINTS, station)
        for station in candidates.find_places(region, name, origin, Subcategory.TRAIN_STATION)
        if (match := match_name(name, Term(station.name, station.search_name)))
    ]


def search_streets(
    region: Region, resolved: ResolvedReading, origin: Position
) -> list[ScoredResult]:
    reading = resolved.reading
    streets = candidates.find_streets(
        region, resolved.name, reading.postcode, get_search_center(resolved, origin)
    )
    scored_streets = [
        (score, street)
        for street in streets
        if (score := ranking.score_candidate(resolved, street)) is not None
    ]
    base_number = parse_base_number(reading.house_number)
    addresses = {}
    if scored_streets and base_number is not None:
        addresses = candidates.find_addresses([s.id for _, s in scored_streets], base_number)
    return [
        result
        for score, street in scored_streets
        for result in ranking.rank_street(reading, score, street, addresses.get(street.id, []))
    ]


def search_places(
    region: Region, resolved: ResolvedReading, origin: Position
) -> list[ScoredResult]:
    return [
        ranking.rank_place(score, place)
        for place in candidates.find_places(
            region, resolved.name, get_search_center(resolved, origin)
        )
        if (score := ranking.score_candidate(resolved, place)) is not None
    ]


def select_best_results(results: list[ScoredResult], origin: Position) -> list[GeocodeResult]:
    ordered = sorted(results, key=lambda pair: (-pair[0], measure_distance_m(pair[1], origin)))
    # Several readings can find one result.
    distinct_results = dict.fromkeys(
        result for score, result in ordered if score >= ordered[0][0] - MAX_SCORE_GAP
    )
    return list(distinct_results)[:MAX_RESULT_COUNT]
