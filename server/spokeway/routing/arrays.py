"""Array types and index arithmetic."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.floating[Any]]
Integers = NDArray[np.integer[Any]]
Booleans = NDArray[np.bool_]


def expand_ranges(starts: Integers, stops: Integers) -> tuple[Integers, Integers]:
    """Concatenate every `range(start, stop)`. Return the values and the range index of each."""
    counts = np.maximum(stops - starts, 0)
    range_indices = np.repeat(np.arange(len(counts)), counts)
    shifts = starts - (np.cumsum(counts) - counts)
    return np.arange(len(range_indices)) + shifts[range_indices], range_indices


def find_runs(values: NDArray[Any]) -> tuple[Integers, Integers]:
    """Return the start and stop indices of each run of equal consecutive `values`."""
    is_boundary = np.ones(len(values) + 1, dtype=bool)
    is_boundary[1:-1] = values[1:] != values[:-1]
    boundaries = np.flatnonzero(is_boundary)
    return boundaries[:-1], boundaries[1:]


def find_true_runs(mask: Booleans) -> tuple[Integers, Integers]:
    starts, stops = find_runs(mask)
    return starts[mask[starts]], stops[mask[starts]]


def find_group_minima(groups: Integers, values: NDArray[Any]) -> Integers:
    """Return the index of each group's smallest value, in ascending order of the groups."""
    order = np.lexsort((values, groups))
    return order[find_runs(groups[order])[0]]
