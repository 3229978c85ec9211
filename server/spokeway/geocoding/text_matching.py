"""How well a typed text matches a name."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import IntEnum

from rapidfuzz.distance import OSA
from sqlalchemy import Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from spokeway.database import db

MIN_TYPO_LENGTH = 4
MIN_PREFIX_TYPO_LENGTH = 6
MIN_INFIX_LENGTH = 3
DIGIT = re.compile("[0-9]")


class Match(IntEnum):
    """The values are ranking points."""

    NONE = 0
    PREFIX_WITH_TYPO = 50
    INFIX = 60
    WORD_PREFIXES = 70
    TYPO = 78
    WHOLE_WORDS = 79
    PREFIX = 80
    EXACT = 100


@dataclass(frozen=True)
class Term:
    text: str
    # The result of the SQL function `to_search_key`.
    key: str


def load_terms(texts: Iterable[str]) -> dict[str, Term]:
    text = func.unnest(literal(list(set(texts)), ARRAY(Text))).column_valued()
    rows = db.session.execute(select(text, func.to_search_key(text)))
    return {row[0]: Term(*row) for row in rows}


def match_name(typed: Term, name: Term) -> Match:
    # Compounds are written with and without spaces.
    typed_key, name_key = typed.key.replace(" ", ""), name.key.replace(" ", "")
    if not typed_key:
        return Match.NONE
    if typed_key == name_key:
        return Match.EXACT
    if name_key.startswith(typed_key):
        return Match.PREFIX
    name_words, typed_words = name.key.split(), typed.key.split()
    if set(typed_words) <= set(name_words):
        return Match.WHOLE_WORDS
    # One typo in a folded spelling, such as "strase", is several edits between the keys.
    spellings = [
        (typed_key, name_key),
        *((fold(typed.text), fold(name.text)) for fold in (str.casefold, str.lower)),
    ]
    if len(typed.text) >= MIN_TYPO_LENGTH and any(has_one_typo(*pair) for pair in spellings):
        return Match.TYPO
    if all(any(word.startswith(part) for word in name_words) for part in typed_words):
        return Match.WORD_PREFIXES
    if len(typed_key) >= MIN_INFIX_LENGTH and typed_key in name_key:
        return Match.INFIX
    if len(typed_key) >= MIN_PREFIX_TYPO_LENGTH and has_prefix_typo(typed_key, name_key):
        return Match.PREFIX_WITH_TYPO
    return Match.NONE


def has_one_typo(typed: str, name: str) -> bool:
    """One character is missing, extra, wrong or swapped with its neighbour.

    Another digit is no typo: "1e Daalsedijk" and "2e Daalsedijk" are different streets.
    """
    is_similar = OSA.distance(typed, name, score_cutoff=1) <= 1
    return is_similar and DIGIT.findall(typed) == DIGIT.findall(name)


def has_prefix_typo(typed: str, name: str) -> bool:
    return any(has_one_typo(typed, name[: len(typed) + extra]) for extra in (-1, 0, 1))
