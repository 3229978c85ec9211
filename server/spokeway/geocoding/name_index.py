"""In-memory lookup of named positions. A name that many rows share is matched only once."""

from collections.abc import Sequence
from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray
from rapidfuzz import process
from rapidfuzz.distance import Indel

from spokeway.geocoding.text_matching import MIN_INFIX_LENGTH, Match, Term, match_name
from spokeway.places.distance import Positioned

# This many of the most similar names are tested for typos.
SIMILAR_NAME_COUNT = 50


class NameIndex:
    def __init__(self, columns: Sequence[Sequence[Any]]) -> None:
        """`columns` are id, name, search key, lat, lon and weight, which divides a distance."""
        ids, texts, keys, lats, lons, weights = columns
        keys_by_text = dict(zip(texts, keys, strict=True))
        self.texts, self.keys = list(keys_by_text), list(keys_by_text.values())
        self.key_array = np.array([key.encode() for key in self.keys], dtype=bytes)
        name_indices = {text: index for index, text in enumerate(keys_by_text)}
        self.row_names = np.array([name_indices[text] for text in texts], dtype=np.intp)
        self.ids = np.array(ids)
        self.lats, self.lons, self.weights = np.array([lats, lons, weights], dtype=np.float32)

    def find_ids(
        self, typed: Term, origin: Positioned, limit: int, preferred_ids: ArrayLike = ()
    ) -> list[Any]:
        """Return the best matches; among equals, the preferred ones and then the nearest."""
        row_matches = self.match_names(typed)[self.row_names]
        rows = np.flatnonzero(row_matches)
        east = (self.lons[rows] - origin.lon) * np.cos(np.radians(origin.lat))
        distances_deg = np.hypot(east, self.lats[rows] - origin.lat) / self.weights[rows]
        is_preferred = np.isin(self.ids[rows], preferred_ids)
        # One sort key, since a partial sort takes only one. Each term outweighs the next.
        scores = row_matches[rows] + is_preferred / 2 - distances_deg / 1000
        best = np.argpartition(-scores, limit)[:limit] if len(rows) > limit else slice(None)
        return list(self.ids[rows[best]].tolist())

    def match_names(self, typed: Term) -> NDArray[np.uint8]:
        """Return each name's `Match`. It favours recall; `ranking` does the precise matching."""
        matches = np.zeros(len(self.keys), dtype=np.uint8)
        key = typed.key.encode()
        if len(typed.key) >= MIN_INFIX_LENGTH:
            has_words = [np.strings.find(self.key_array, word) >= 0 for word in key.split()]
            matches[np.all(has_words, axis=0)] = Match.INFIX
        matches[np.strings.startswith(self.key_array, key)] = Match.PREFIX
        for _, _, index in process.extract(
            typed.key, self.keys, scorer=Indel.normalized_similarity, limit=SIMILAR_NAME_COUNT
        ):
            matches[index] = match_name(typed, Term(self.texts[index], self.keys[index]))
        return matches
