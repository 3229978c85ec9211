"""Splits search text into a name, a house number, a postcode and a town.

The text is often ambiguous ("Plein 1945 12", "12 Essen"), so the parser returns every reading,
and the ranking decides.
"""

import re
from dataclasses import dataclass

from spokeway.geocoding.house_numbers import normalize_postcode

MAX_TOWN_WORD_COUNT = 4
MAX_HOUSE_NUMBER_CANDIDATE_COUNT = 3

# 12, 12a, 12 a, 12-BS, 12 bis, 4-2, 12/1
HOUSE_NUMBER = re.compile(
    r"(?<![0-9])[0-9]{1,5}(?![0-9])\w*(?: ?[-/] ?\w{1,4}\b| (?:[a-z]|bis)\b(?![.'’]))*",
    re.IGNORECASE,
)
# Four digits are a postcode only after a house number or with their two letters attached.
POSTCODES = (
    re.compile(r"^(.*?)\b(?:D-)?([0-9]{5}|[0-9]{4}[A-Za-z]{2})\b(.*)$"),
    re.compile(r"^(.*[0-9].* )([0-9]{4}(?: [A-Za-z]{2}\b)?)\b(.*)$"),
)
NODE_QUERY = re.compile(
    r"(?:(?:node|knoten|knotenpunkt|knooppunt|kp) ?)?#?([0-9]{1,3})(?: (\D+))?", re.IGNORECASE
)
# 45127, 45127 Essen, 3584, 3584 CS, 3584CS 8 Utrecht
POSTCODE_QUERY = re.compile(
    rf"(?:D-)?([0-9]{{5}}|[0-9]{{4}}(?: ?[a-z]{{2}})?)(?: ({HOUSE_NUMBER.pattern}))?(?: (\D+))?",
    re.IGNORECASE,
)
STATION_WORDS = {"station", "bahnhof", "bhf", "bf"}


@dataclass(frozen=True)
class PostcodeQuery:
    postcode: str
    house_number: str
    town: str


@dataclass(frozen=True)
class Reading:
    name: str
    house_number: str = ""
    postcode: str = ""
    town: str = ""
    # The town is a guess that holds only if it names a known town.
    is_town_guessed: bool = False


def clean_text(text: str) -> str:
    return " ".join(text.replace(",", " ").split())


def parse_node_query(text: str) -> tuple[int, str] | None:
    """Return the node number and the town of "42", "Knoten 42" or "42 Essen"."""
    match = NODE_QUERY.fullmatch(clean_text(text))
    return (int(match[1]), match[2] or "") if match else None


def parse_postcode_query(text: str) -> PostcodeQuery | None:
    """Read a text that starts with a postcode and names no street."""
    match = POSTCODE_QUERY.fullmatch(clean_text(text))
    if match is None:
        return None
    return PostcodeQuery(normalize_postcode(match[1]), match[2] or "", match[3] or "")


def parse_station_name(text: str) -> str:
    """Return "Witten" for "Bahnhof Witten", and "" for a text without a word for station."""
    words = clean_text(text).split()
    other_words = [word for word in words if word.casefold().rstrip(".") not in STATION_WORDS]
    return " ".join(other_words) if other_words != words else ""


def parse_readings(text: str) -> list[Reading]:
    text, postcode = extract_postcode(clean_text(text))
    readings = split_town(text, house_number="", postcode=postcode)
    for match in list(HOUSE_NUMBER.finditer(text))[-MAX_HOUSE_NUMBER_CANDIDATE_COUNT:]:
        before, after = text[: match.start()].strip(), text[match.end() :].strip()
        if before and after:
            readings.append(Reading(before, match[0], postcode, town=after))
        else:
            readings += split_town(before or after, match[0], postcode)
    return [reading for reading in readings if reading.name]


def extract_postcode(text: str) -> tuple[str, str]:
    for pattern in POSTCODES:
        if match := pattern.match(text):
            return clean_text(f"{match[1]} {match[3]}"), normalize_postcode(match[2])
    return text, ""


def split_town(text: str, house_number: str, postcode: str) -> list[Reading]:
    """Read `text` as a name, and as a name with a town after or before it."""
    words = text.split()
    readings = [Reading(text, house_number, postcode)]
    for count in range(1, min(len(words), MAX_TOWN_WORD_COUNT + 1)):
        for name, town in ((words[:-count], words[-count:]), (words[count:], words[:count])):
            readings.append(
                Reading(
                    " ".join(name), house_number, postcode, " ".join(town), is_town_guessed=True
                )
            )
    return readings
