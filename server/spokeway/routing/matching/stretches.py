"""The stretches of a line that follow ways, as paths on the graph."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Floats, find_true_runs
from spokeway.routing.line import RouteLine, trace_line
from spokeway.routing.matching.observations import observe_line
from spokeway.routing.matching.trellis import OFF_ROAD, Trellis
from spokeway.routing.passes import PassFinder
from spokeway.routing.path import MAX_SPUR_LENGTH_M, Path
from spokeway.routing.route import RouteNode
from spokeway.routing.router import Router

MIN_END_LENGTH_M = 20


@dataclass(frozen=True)
class MatchedStretch:
    """`line` has the ways' geometry, and its own distances from 0."""

    line: RouteLine
    # The distance along the input line of each of `line.boundaries_m`.
    input_boundaries_m: Floats
    # With distances along `line`.
    nodes: list[RouteNode]

    @property
    def start_m(self) -> int:
        return round(float(self.input_boundaries_m[0]))

    @property
    def end_m(self) -> int:
        return round(float(self.input_boundaries_m[-1]))

    def to_input_distance_m(self, distance_m: float) -> int:
        return round(float(np.interp(distance_m, self.line.boundaries_m, self.input_boundaries_m)))


class Traversal(NamedTuple):
    edge: int
    start_measure_m: float
    end_measure_m: float
    input_end_m: float

    @property
    def signed_length_m(self) -> float:
        return self.end_measure_m - self.start_measure_m

    def continues(self, previous: "Traversal") -> bool:
        """A measure identifies its edge too."""
        return self.start_measure_m == previous.end_measure_m

    def reverses(self, previous: "Traversal") -> bool:
        return self.continues(previous) and self.signed_length_m * previous.signed_length_m < 0


def match_stretches(router: Router, xy: Floats, point_distances_m: Floats) -> list[MatchedStretch]:
    observations = observe_line(router.graph, xy, point_distances_m)
    ride, arrivals = Trellis(router.graph, observations).find_ride()
    ridden_m = np.cumsum(abs(ride.end_measures_m - ride.start_measures_m))
    stretches = []
    for start, stop in zip(*find_true_runs(ride.edges != OFF_ROAD), strict=True):
        # The off-road move before `start` arrives at the stretch's first observation.
        known = start - 1 + np.flatnonzero(arrivals[start - 1 : stop] >= 0)
        known_m = observations.distances_m[arrivals[known]]
        input_ends_m = np.interp(ridden_m[start:stop], ridden_m[known], known_m)
        columns = (ride.edges, ride.start_measures_m, ride.end_measures_m)
        moves = map(Traversal, *(column[start:stop].tolist() for column in columns), input_ends_m)
        if traversals := trim_ends(remove_jitter(merge_moves(moves))):
            stretches.append(create_stretch(router, traversals, known_m[0], known_m[-1]))
    return stretches


def merge_moves(moves: Iterable[Traversal]) -> list[Traversal]:
    """Join consecutive moves along one edge in one direction."""
    result: list[Traversal] = []
    for move in moves:
        if result and move.continues(result[-1]) and not move.reverses(result[-1]):
            result[-1] = move._replace(start_measure_m=result[-1].start_measure_m)
        elif move.signed_length_m != 0:
            result.append(move)
    return result


def remove_jitter(traversals: list[Traversal]) -> list[Traversal]:
    """Cancel the short back-and-forth moves that noise causes, and keep real U-turns."""
    result: list[Traversal] = []
    spur_length_m = 0.0
    for traversal in traversals:
        if result and traversal.reverses(result[-1]):
            spur_length_m += min(abs(traversal.signed_length_m), abs(result[-1].signed_length_m))
        else:
            spur_length_m = 0
        if result and traversal.continues(result[-1]) and spur_length_m <= MAX_SPUR_LENGTH_M:
            traversal = traversal._replace(start_measure_m=result.pop().start_measure_m)
        if traversal.signed_length_m != 0:
            result.append(traversal)
    return result


def trim_ends(traversals: list[Traversal]) -> list[Traversal]:
    """Drop a first or last traversal that may be noise around a junction, and so a false turn."""
    for index in (0, -1):
        if len(traversals) > 1 and abs(traversals[index].signed_length_m) < MIN_END_LENGTH_M:
            traversals = traversals[1:] if index == 0 else traversals[:-1]
    return traversals


def create_stretch(
    router: Router, traversals: list[Traversal], input_start_m: float, input_end_m: float
) -> MatchedStretch:
    edges, starts_m, ends_m, input_ends_m = map(np.array, zip(*traversals, strict=True))
    # Against a one-way edge, the only arc is traversed from its end to its start.
    forward_arcs, backward_arcs = router.graph.streets.get_edge_arcs(edges).T
    arcs = np.where(starts_m < ends_m, forward_arcs, backward_arcs)
    line = trace_line(router.graph, Path(arcs, starts_m, ends_m))
    return MatchedStretch(
        line,
        np.concatenate([[input_start_m], input_ends_m[:-1], [input_end_m]]),
        PassFinder(router.content, line).list_nodes(),
    )
