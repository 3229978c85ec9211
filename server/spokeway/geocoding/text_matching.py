"""How well a typed text matches a name."""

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
# A swap changes four trigrams, which leaves a name of up to this length too few to be found.
MAX_SWAP_LOOKUP_LENGTH = 12


class Match(IntEnum):
    """The values are ranking points."""

    NONE = 0
    PREFIX_WITH_TYPO = 50
    INFIX = 60
    WORD_PREFIXES = 70
    TYPO = 78
    PREFIX = 80
    EXACT = 100


@dataclass(frozen=True)
class Term:
    text: str
    # The result of the SQL function `to_search_key`.
    key: str
    # The keys of `text` with each pair of neighbouring characters swapped.
    swapped_keys: tuple[str, ...] = ()


def load_terms(texts: Iterable[str]) -> dict[str, Term]:
    swaps_by_text = {text: list_swapped_spellings(text) for text in texts}
    spellings = list(set(swaps_by_text).union(*swaps_by_text.values()))
    spelling = func.unnest(literal(spellings, ARRAY(Text))).column_valued()
    rows = db.session.execute(select(spelling, func.to_search_key(spelling)))
    keys = {row[0]: row[1] for row in rows}
    return {
        text: Term(text, keys[text], tuple(keys[swap] for swap in swaps))
        for text, swaps in swaps_by_text.items()
    }


def list_swapped_spellings(text: str) -> list[str]:
    if not MIN_TYPO_LENGTH <= len(text) <= MAX_SWAP_LOOKUP_LENGTH:
        return []
    return [text[:i] + text[i + 1] + text[i] + text[i + 2 :] for i in range(len(text) - 1)]


def match_name(typed: Term, name: Term) -> Match:
    # Compounds are written with and without spaces.
    typed_key, name_key = typed.key.replace(" ", ""), name.key.replace(" ", "")
    if not typed_key:
        return Match.NONE
    if typed_key == name_key:
        return Match.EXACT
    if name_key.startswith(typed_key):
        return Match.PREFIX
    # One typo in a folded spelling, such as "strase", is several edits between the keys.
    spellings = [(typed_key, name_key), (typed.text.casefold(), name.text.casefold())]
    if len(typed.text) >= MIN_TYPO_LENGTH and any(has_one_typo(*pair) for pair in spellings):
        return Match.TYPO
    name_words = name.key.split()
    if all(any(word.startswith(part) for word in name_words) for part in typed.key.split()):
        return Match.WORD_PREFIXES
    if len(typed_key) >= MIN_INFIX_LENGTH and typed_key in name_key:
        return Match.INFIX
    if len(typed_key) >= MIN_PREFIX_TYPO_LENGTH and has_prefix_typo(typed_key, name_key):
        return Match.PREFIX_WITH_TYPO
    return Match.NONE


def has_one_typo(typed: str, name: str) -> bool:
    """One character is missing, extra, wrong or swapped with its neighbour."""
    return OSA.distance(typed, name, score_cutoff=1) <= 1


def has_prefix_typo(typed: str, name: str) -> bool:
    return any(has_one_typo(typed, name[: len(typed) + extra]) for extra in (-1, 0, 1))
