"""Positions on the graph and paths between them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Booleans, Floats, Integers

# A stopover this far into a side street is taken to mean the junction.
MAX_SPUR_LENGTH_M = 30


class EdgePosition(NamedTuple):
    edge: int
    # See `Streets.point_measure_m`.
    measure_m: float


@dataclass(frozen=True)
class Path:
    """Consecutive traversals, each of all or part of an arc between two measures."""

    arcs: Integers
    start_measures_m: Floats
    end_measures_m: Floats

    def __len__(self) -> int:
        return len(self.arcs)

    def __getitem__(self, rows: slice | Booleans) -> "Path":
        return Path(self.arcs[rows], self.start_measures_m[rows], self.end_measures_m[rows])

    @property
    def lengths_m(self) -> Floats:
        return abs(self.end_measures_m - self.start_measures_m)


EMPTY_PATH = Path(np.empty(0, dtype=np.int64), np.empty(0), np.empty(0))


def create_traversal(arc: int, start_measure_m: float, end_measure_m: float) -> Path:
    return Path(np.array([arc]), np.array([start_measure_m]), np.array([end_measure_m]))


def join_paths(paths: Sequence[Path]) -> Path:
    return Path(
        np.concatenate([path.arcs for path in paths]),
        np.concatenate([path.start_measures_m for path in paths]),
        np.concatenate([path.end_measures_m for path in paths]),
    )


def remove_spurs(legs: Sequence[Path]) -> list[Path]:
    """Drop each short out-and-back stretch where one leg meets the next."""
    result = [legs[0]]
    for leg in legs[1:]:
        previous = result.pop()
        count = count_spur_traversals(previous, leg)
        result += [previous[: len(previous) - count], leg[count:]]
    return result


def count_spur_traversals(incoming: Path, outgoing: Path) -> int:
    count, spur_length_m = 0, 0.0
    while count < min(len(incoming), len(outgoing)):
        start_m, end_m = outgoing.start_measures_m[count], outgoing.end_measures_m[count]
        index = -1 - count
        if (incoming.end_measures_m[index], incoming.start_measures_m[index]) != (start_m, end_m):
            break
        spur_length_m += abs(end_m - start_m)
        if spur_length_m > MAX_SPUR_LENGTH_M:
            return 0
        count += 1
    return count
