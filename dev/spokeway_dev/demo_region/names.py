"""Invented names in the German style."""

import itertools
from collections.abc import Iterator

from numpy.random import Generator

PLACE_STEMS = """Aldwer Amsker Arvel Bälken Belmor Brenner Brüsel Dalver Dorvel Drüben Elsker Emmrich
Falmer Fehlen Frömmel Gelver Gräsel Halmer Harvel Hülker Imsel Isker Jesken Kalver Kessen Krüden
Lanker Lemmer Lörken Malver Merlen Möhlen Nelker Norvel Olver Orsel Pelmer Quellen Ralver Rösker
Salmer Selker Sülden Talmer Telven Ulker Usker Varrel Velmer Walker Wesker Wülmer""".split()
PLACE_SUFFIXES = """au brück dorf feld furt hagen hausen heide heim holt horst kamp kirchen rode
stedt tal wede wick""".split()
PLACE_PREFIXES = ["", "Alt ", "Neu ", "Groß ", "Klein ", "Hohen ", "Kirch "]
WATER_STEMS = "Alv Belm Dürn Elv Helv Irm Lesn Melv Norn Orl Rusn Selm Ulv Varn Wesk".split()
NATURE_WORDS = """Ahorn Akazien Amsel Astern Bach Berg Birken Blumen Brunnen Buchen Bussard Dahlien
Dohlen Drossel Eiben Eichen Elster Erlen Eschen Eulen Falken Farn Fasanen Feld Fichten Finken
Flieder Forst Fuchs Garten Ginster Habicht Hasel Hasen Hecken Heide Hirsch Holunder Hügel Iltis
Kastanien Kiebitz Kiefern Kirsch Klee Kranich Lärchen Lerchen Lilien Linden Meisen Mohn Moos Möwen
Mühlen Nelken Nuß Pappel Quitten Reiher Rosen Schlehen Schwalben Sonnen Specht Sperber Stein Tannen
Teich Tulpen Ulmen Veilchen Wacholder Wald Weiden Weißdorn Wiesen Zeisig""".split()
TOWN_WORDS = """Bäcker Bleicher Böttcher Brauer Burg Färber Fischer Gerber Glocken Graben Hof Kapellen
Kirch Kloster Korn Krämer Küfer Markt Mauer Münz Post Rathaus Ritter Salz Sattler Schloß Schmiede
Schul Schützen Seiler Spital Stifts Töpfer Turm Wall Weber Zehnt Zoll""".split()
FIELD_WORDS = "acker busch feld garten graben grund hang hof kamp".split()
FIRST_NAMES = """Agnes Anton Berta Clara Elise Emil Frieda Georg Gustav Hedwig Jakob Johanna Käthe
Konrad Luise Martha Otto Paula Theodor Wilhelm""".split()
SURNAMES = """Aldekamp Brüggeler Dörnhoff Eskamp Feldrath Grothaus Hülsbeck Imkamp Kößling Lindrath
Möllerbeck Nordhaus Overrath Quandel Rehwinkel Sandrath Tewes Uhlbrock Voßkamp Wiesbrock""".split()


def shuffle_names(rng: Generator, names: list[str]) -> list[str]:
    return [names[index] for index in rng.permutation(len(names))]


def choose_name(rng: Generator, names: list[str]) -> str:
    return names[rng.integers(len(names))]


def iterate_place_names(rng: Generator) -> Iterator[str]:
    """Yield names whose stems repeat as late as possible."""
    stems, suffixes = shuffle_names(rng, PLACE_STEMS), shuffle_names(rng, PLACE_SUFFIXES)
    for prefix in itertools.cycle(PLACE_PREFIXES):
        for shift in range(len(suffixes)):
            for index, stem in enumerate(stems):
                yield prefix + stem + suffixes[(index + shift) % len(suffixes)]


def iterate_names(rng: Generator, stems: list[str], suffix: str) -> Iterator[str]:
    return itertools.cycle([stem + suffix for stem in shuffle_names(rng, stems)])


def iterate_old_town_street_names(rng: Generator) -> Iterator[str]:
    names = [word + suffix for word in TOWN_WORDS for suffix in ("gasse", "straße", "stiege")]
    return itertools.cycle(shuffle_names(rng, names))


def iterate_street_names(rng: Generator) -> Iterator[str]:
    """Yield the plainest names first, so that only large towns use the elaborate ones."""
    plain_names = [word + suffix for word in NATURE_WORDS for suffix in ("straße", "weg")]
    plain_names += [f"{surname}straße" for surname in SURNAMES]
    field_names = [f"Am {word}{field}" for word in NATURE_WORDS for field in FIELD_WORDS]
    person_names = [
        f"{first_name}-{surname}-{suffix}"
        for first_name in FIRST_NAMES
        for surname in SURNAMES
        for suffix in ("Straße", "Weg")
    ]
    other_names = shuffle_names(rng, field_names + person_names)
    return itertools.cycle(shuffle_names(rng, plain_names + other_names[:120]) + other_names[120:])


def to_adjective(place_name: str) -> str:
    """Return the form used in "…er Straße"."""
    return place_name.removesuffix("en").removesuffix("e") + "er"
