"""Turns candidates into scored results. A score is the text match plus the points below."""

from dataclasses import dataclass

from spokeway.geocoding.house_numbers import split_house_number
from spokeway.geocoding.models import Address
from spokeway.geocoding.query_parser import PostcodeQuery, Reading
from spokeway.geocoding.results import Candidate, GeocodeResult, ResultKind
from spokeway.geocoding.text_matching import Match, Term, match_name
from spokeway.geocoding.towns import Town
from spokeway.places.categories import Category
from spokeway.places.distance import Positioned, measure_distance_m
from spokeway.routing.models import NetworkNode

EXACT_NUMBER_POINTS = 20
# "12a" for "12", and "12" for "12a".
RELATED_NUMBER_POINTS = 8
MISSING_NUMBER_POINTS = -15
POSTCODE_POINTS = 10
IN_TOWN_POINTS = -2
NEAR_TOWN_POINTS = -8
OTHER_TOWN_POINTS = -40
UNKNOWN_TOWN_POINTS = -25
NEAR_TOWN_RADIUS_FACTOR = 1.5
TOWN_POINTS = 9
NODE_POINTS = 25
# "Bahnhof Witten" means the station, not the bus stop or the street with exactly that name.
STATION_WORD_POINTS = 30
# A street outranks the bus stop and the café that are named after it, but not a major sight.
STREET_POINTS = 3
PLACE_RANK_STEP = 20
POINTS_PER_PLACE_RANK_STEP = 2

PLACE_KINDS = {
    Category.SIGHT: ResultKind.SIGHT,
    Category.TRANSIT_STOP: ResultKind.STOP,
    Category.OTHER: ResultKind.AMENITY,
}

ScoredResult = tuple[int, GeocodeResult]


@dataclass(frozen=True)
class ResolvedReading:
    reading: Reading
    name: Term
    # The best matches of `reading.town`; several for a prefix.
    towns: list[Town]


def score_town(town_text: str, towns: list[Town], city: str, position: Positioned) -> int:
    if not town_text:
        return 0
    if city.casefold() == town_text.casefold() or any(town.name.text == city for town in towns):
        return IN_TOWN_POINTS
    if not towns:
        return UNKNOWN_TOWN_POINTS
    # People name the village or the municipality, and the data has only one of the two.
    is_near = any(
        measure_distance_m(town, position) <= town.radius_m * NEAR_TOWN_RADIUS_FACTOR
        for town in towns
    )
    return NEAR_TOWN_POINTS if is_near else OTHER_TOWN_POINTS


def score_candidate(resolved: ResolvedReading, candidate: Candidate) -> int | None:
    """Return the points for the name and the town, or None if the name does not match."""
    match = match_name(resolved.name, Term(candidate.name, candidate.search_name))
    if match is Match.NONE:
        return None
    return match + score_town(resolved.reading.town, resolved.towns, candidate.city, candidate)


def rank_street(
    reading: Reading, score: int, street: Candidate, addresses: list[Address]
) -> list[ScoredResult]:
    """Return the street's addresses, or the street itself if none has the typed number."""
    if addresses:
        return [rank_address(reading, score, street, address) for address in addresses]
    score += MISSING_NUMBER_POINTS if reading.house_number else STREET_POINTS
    score += POSTCODE_POINTS * street.has_postcode
    result = GeocodeResult(ResultKind.STREET, street.name, street.city, street.lat, street.lon)
    return [(score, result)]


def rank_address(
    reading: Reading | PostcodeQuery, score: int, street: Candidate, address: Address
) -> ScoredResult:
    is_exact = split_house_number(address.house_number) == split_house_number(reading.house_number)
    score += EXACT_NUMBER_POINTS if is_exact else RELATED_NUMBER_POINTS
    if reading.postcode and address.postcode.startswith(reading.postcode):
        score += POSTCODE_POINTS
    label = f"{street.name} {address.house_number}"
    detail = f"{address.postcode} {street.city}".strip()
    return score, GeocodeResult(ResultKind.ADDRESS, label, detail, address.lat, address.lon)


def is_conclusive_address(scored_result: ScoredResult) -> bool:
    score, result = scored_result
    min_score = Match.TYPO + EXACT_NUMBER_POINTS + IN_TOWN_POINTS
    return result.kind is ResultKind.ADDRESS and score >= min_score


def rank_place(score: int, place: Candidate) -> ScoredResult:
    # Coarse steps leave places of similar rank equal, so that distance orders them.
    score += place.rank // PLACE_RANK_STEP * POINTS_PER_PLACE_RANK_STEP
    return score, GeocodeResult(
        PLACE_KINDS[place.category],
        place.name,
        place.city,
        place.lat,
        place.lon,
        place_id=place.id,
        subcategory=place.subcategory,
    )


def rank_town(match: Match, town: Town) -> ScoredResult:
    result = GeocodeResult(ResultKind.CITY, town.name.text, "", town.lat, town.lon)
    return match + TOWN_POINTS, result


def rank_postcode(postcode: str, center: Candidate) -> ScoredResult:
    label = f"{postcode} {center.city}".strip()
    result = GeocodeResult(ResultKind.CITY, label, "", center.lat, center.lon)
    return Match.EXACT + POSTCODE_POINTS, result


def rank_node(node: NetworkNode, town_text: str, towns: list[Town]) -> ScoredResult:
    city = node.city or ""
    score = Match.EXACT + NODE_POINTS + score_town(town_text, towns, city, node)
    return score, GeocodeResult(
        ResultKind.NODE,
        str(node.number),
        city,
        node.lat,
        node.lon,
        node_id=node.id,
        node_number=node.number,
    )
