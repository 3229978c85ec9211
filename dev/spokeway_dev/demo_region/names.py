"""Invented names in the German style."""

import itertools
import tomllib
from collections.abc import Iterator
from pathlib import Path

from numpy.random import Generator

WORDS: dict[str, list[str]] = tomllib.loads(
    Path(__file__).with_name("words.toml").read_text(encoding="utf-8")
)


def shuffle_names(rng: Generator, names: list[str]) -> list[str]:
    return [names[index] for index in rng.permutation(len(names))]


def iterate_place_names(rng: Generator) -> Iterator[str]:
    """Yield names whose stems repeat as late as possible."""
    stems, suffixes = (
        shuffle_names(rng, WORDS["place_stems"]),
        shuffle_names(rng, WORDS["place_suffixes"]),
    )
    for prefix in itertools.cycle(WORDS["place_prefixes"]):
        for shift in range(len(suffixes)):
            for index, stem in enumerate(stems):
                yield prefix + stem + suffixes[(index + shift) % len(suffixes)]


def iterate_names(rng: Generator, stems: list[str], suffix: str) -> Iterator[str]:
    return itertools.cycle([stem + suffix for stem in shuffle_names(rng, stems)])


def iterate_suburb_names(rng: Generator) -> Iterator[str]:
    suffixes = ("viertel", "siedlung")
    names = [word + suffix for word in WORDS["nature_words"] for suffix in suffixes]
    return itertools.cycle(shuffle_names(rng, names))


def iterate_old_town_street_names(rng: Generator) -> Iterator[str]:
    names = [
        word + suffix for word in WORDS["town_words"] for suffix in ("gasse", "straße", "stiege")
    ]
    return itertools.cycle(shuffle_names(rng, names))


def iterate_street_names(rng: Generator) -> Iterator[str]:
    """Yield the plainest names first, so that only large towns use the elaborate ones."""
    plain_names = [word + suffix for word in WORDS["nature_words"] for suffix in ("straße", "weg")]
    plain_names += [f"{surname}straße" for surname in WORDS["surnames"]]
    field_names = [
        f"Am {word}{field}" for word in WORDS["nature_words"] for field in WORDS["field_words"]
    ]
    person_names = [
        f"{first_name}-{surname}-{suffix}"
        for first_name in WORDS["first_names"]
        for surname in WORDS["surnames"]
        for suffix in ("Straße", "Weg")
    ]
    other_names = shuffle_names(rng, field_names + person_names)
    return itertools.cycle(shuffle_names(rng, plain_names + other_names[:120]) + other_names[120:])


def to_adjective(place_name: str) -> str:
    """Return the form used in "…er Straße"."""
    return place_name.removesuffix("en").removesuffix("e") + "er"
