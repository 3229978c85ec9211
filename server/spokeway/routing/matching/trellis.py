"""The most plausible ride behind a line's observations, as a shortest path.

The searched graph has one layer per observation. A layer's states are its candidates, the vertices
of the edges near it and the next observation, and one off-road state. A path's cost grows with
each meter ridden and with each candidate's offset, so the cheapest is the shortest ride that stays
near the line. Edges may be ridden in either direction.
"""

from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.costs import COST_UNITS_PER_METER
from spokeway.routing.graph import NO_ARC, Graph
from spokeway.routing.matching.observations import Observations
from spokeway.routing.request import RoutingMode

# Costs are negative log-likelihoods.
NOISE_SIGMA_M = 10
COST_PER_METER = 0.08
OFF_ROAD_COST_PER_OBSERVATION = 5.0
OFF_ROAD_SWITCH_COST = 8.0
# Of parallel ways, the one that suits a bicycle is slightly more plausible.
MAX_WAY_FACTOR = 2.5
WAY_FACTOR_EXPONENT = 0.25
WRONG_DIRECTION_FACTOR = 1.4

OFF_ROAD = -1


class Moves(NamedTuple):
    """Transitions between states, each along one edge or OFF_ROAD."""

    tails: Integers
    heads: Integers
    costs: Floats
    edges: Integers
    start_measures_m: Floats
    end_measures_m: Floats

    def select_rows(self, rows: Integers) -> "Moves":
        return Moves._make(column[rows] for column in self)


class EdgeStates(NamedTuple):
    """Per candidate: a state, and its measure on the candidate's edge."""

    states: Integers
    measures_m: Floats


class Trellis:
    """States are numbered: candidates, then off-road states, then vertices."""

    def __init__(self, graph: Graph, observations: Observations) -> None:
        self.streets = graph.streets
        self.layers = observations.candidate_observation
        self.edges = observations.candidate_edge
        self.candidates = EdgeStates(np.arange(len(self.edges)), observations.candidate_measure_m)
        # The first off-road state is the source, and the last one the target.
        self.off_road_states = len(self.edges) + np.arange(len(observations.distances_m) + 2)
        self.offset_costs = (observations.candidate_offset_m / NOISE_SIGMA_M) ** 2 / 2
        self.costs_per_meter = compute_costs_per_meter(graph, self.edges)

    def find_ride(self) -> tuple[Moves, Integers]:
        """Return the moves in order, and the observation that each arrives at, or -1."""
        moves = Moves(*map(np.concatenate, zip(*self.list_moves(), strict=True)))
        state_count = max(moves.tails.max(), moves.heads.max()) + 1
        # Parallel edges give parallel moves, so the matrix is built without summing duplicates.
        order = np.argsort(moves.tails, kind="stable")
        row_starts = np.append(0, np.cumsum(np.bincount(moves.tails, minlength=state_count)))
        matrix = csr_array(
            (moves.costs[order], moves.heads[order], row_starts), shape=(state_count, state_count)
        )
        source, state = self.off_road_states[[0, -1]]
        _, predecessors = dijkstra(matrix, indices=source, return_predecessors=True)

        rows = []
        while state != source:
            tail = predecessors[state]
            options = order[row_starts[tail] : row_starts[tail + 1]]
            rows.append(min(options[moves.heads[options] == state], key=moves.costs.item))
            state = tail
        ride = moves.select_rows(np.array(rows[::-1]))
        return ride, np.append(self.layers, -1)[np.minimum(ride.heads, len(self.layers))]

    def list_moves(self) -> list[Moves]:
        first, last, previous_first, previous_last = self.create_vertex_states()
        return [
            self.create_moves(self.candidates, first),
            self.create_moves(self.candidates, last),
            self.create_moves(first, last),
            self.create_moves(last, first),
            self.create_moves(previous_first, self.candidates, self.offset_costs),
            self.create_moves(previous_last, self.candidates, self.offset_costs),
            self.create_same_edge_moves(),
            *self.list_off_road_moves(),
        ]

    def create_vertex_states(self) -> list[EdgeStates]:
        """Return the edges' first and last vertices, in their own layer and in the previous one."""
        vertices = self.streets.edge_vertices[self.edges].T
        measures_m = self.streets.edge_measures_m[self.edges].T
        vertex_count = len(self.streets.vertex_component)
        keys = np.concatenate([(self.layers - lag) * vertex_count + vertices for lag in (0, 1)])
        states = np.unique(keys, return_inverse=True)[1] + self.off_road_states[-1] + 1
        return [EdgeStates(row, measures_m[i % 2]) for i, row in enumerate(states.reshape(4, -1))]

    def create_moves(
        self, tails: EdgeStates, heads: EdgeStates, surcharges: Floats | int = 0
    ) -> Moves:
        lengths_m = heads.measures_m - tails.measures_m
        costs_per_meter = np.where(lengths_m >= 0, *self.costs_per_meter.T)
        costs = abs(lengths_m) * costs_per_meter + surcharges
        return Moves(
            tails.states, heads.states, costs, self.edges, tails.measures_m, heads.measures_m
        )

    def create_same_edge_moves(self) -> Moves:
        edge_count = len(self.streets.edge_arcs)
        keys = self.layers * edge_count + self.edges
        previous = np.searchsorted(keys, keys - edge_count)
        tails = EdgeStates(previous, self.candidates.measures_m[previous])
        moves = self.create_moves(tails, self.candidates, self.offset_costs)
        return moves.select_rows(np.flatnonzero(keys[previous] == keys - edge_count))

    def list_off_road_moves(self) -> list[Moves]:
        states, candidates = self.off_road_states, self.candidates.states
        is_first, is_last = self.layers == 0, self.layers == len(states) - 3
        entry_costs = self.offset_costs + OFF_ROAD_SWITCH_COST * ~is_first
        exit_costs = (OFF_ROAD_SWITCH_COST + OFF_ROAD_COST_PER_OBSERVATION) * ~is_last
        stay_costs = np.append(np.full(len(states) - 2, OFF_ROAD_COST_PER_OBSERVATION), 0)
        return [
            create_off_road_moves(states[:-1], states[1:], stay_costs),
            create_off_road_moves(states[self.layers], candidates, entry_costs),
            create_off_road_moves(candidates, states[self.layers + 2], exit_costs),
        ]


def create_off_road_moves(tails: Integers, heads: Integers, costs: Floats) -> Moves:
    measures_m = np.zeros(len(tails))
    return Moves(tails, heads, costs, np.full(len(tails), OFF_ROAD), measures_m, measures_m)


def compute_costs_per_meter(graph: Graph, edges: Integers) -> Floats:
    """Return a row of (forward, backward) per edge."""
    streets = graph.streets
    arc_costs = graph.profiles[RoutingMode.CONVENIENT].arc_cost[streets.get_edge_arcs(edges)]
    lengths_m = np.maximum(streets.edge_length_m[edges], 0.1)[:, np.newaxis]
    way_factors = np.minimum(arc_costs / COST_UNITS_PER_METER / lengths_m, MAX_WAY_FACTOR)
    direction_factors = np.where(streets.edge_arcs[edges] == NO_ARC, WRONG_DIRECTION_FACTOR, 1)
    costs: Floats = COST_PER_METER * way_factors**WAY_FACTOR_EXPONENT * direction_factors
    return costs
