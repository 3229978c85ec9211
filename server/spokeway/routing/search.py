"""Cheapest paths between positions on edges."""

from collections import deque
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import product
from threading import Lock
from typing import NamedTuple

import numpy as np

from spokeway.routing import astar
from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.closures import EdgeStretch, MatchedClosure, group_closed_stretches
from spokeway.routing.costs import COST_UNITS_PER_METER
from spokeway.routing.graph import NO_ARC, Graph
from spokeway.routing.path import EMPTY_PATH, EdgePosition, Path, create_traversal, join_paths
from spokeway.routing.request import RoutingMode

NO_COST_LIMIT = 2**35
# Added per closed edge. It exceeds any detour, yet leaves a destination behind a closure reachable.
CLOSURE_COST = 5_000_000 * COST_UNITS_PER_METER


class Leg(NamedTuple):
    source: EdgePosition
    target: EdgePosition
    path: Path
    cost: int


class Link(NamedTuple):
    """The part of an edge between a position and one of the edge's vertices."""

    position: EdgePosition
    vertex: int
    path: Path
    cost: int


class Search:
    """Finds paths in one routing mode. Obtain it from `SearchPool`; it is not thread-safe."""

    def __init__(self, pool: "SearchPool", mode: RoutingMode, edge_factor: Floats) -> None:
        graph = pool.graph
        self.pool = pool
        self.streets = streets = graph.streets
        self.closed_stretches: dict[int, list[EdgeStretch]] = {}
        self.search_graph = astar.SearchGraph(
            vertex_first_arc=streets.vertex_first_arc,
            vertex_landmarks=graph.profiles[mode].vertex_landmarks,
            edge_arcs=streets.edge_arcs,
            arc_head=streets.arc_head,
            arc_edge=streets.arc_edge,
            arc_cost=graph.profiles[mode].arc_cost,
            arc_network=streets.arc_network,
            edge_factor=edge_factor,
        )

    @contextmanager
    def raise_costs(self, edges: Integers, factor: float | Floats) -> Iterator[None]:
        """Multiply the cost of `edges` by `factor`, which is at least 1, inside the block."""
        previous_factors = self.search_graph.edge_factor[edges]
        self.search_graph.edge_factor[edges] = previous_factors * factor
        try:
            yield
        finally:
            self.search_graph.edge_factor[edges] = previous_factors

    @contextmanager
    def close_stretches(self, stretches: dict[int, list[EdgeStretch]]) -> Iterator[None]:
        """Make the stretches, which are keyed by edge, a last resort inside the block."""
        edges = np.fromiter(stretches, np.intp)
        self.closed_stretches = stretches
        try:
            with self.raise_costs(edges, self.get_closure_factors(edges)):
                yield
        finally:
            self.closed_stretches = {}

    def get_closure_factors(self, edges: Integers) -> Floats:
        """Return the factors that add CLOSURE_COST to each edge's more expensive direction."""
        arc_costs = self.search_graph.arc_cost[self.streets.get_edge_arcs(edges)]
        factors: Floats = 1 + CLOSURE_COST / arc_costs.max(axis=1)
        return factors

    def find_leg(
        self,
        sources: Sequence[EdgePosition],
        targets: Sequence[EdgePosition],
        *,
        follow_signs: bool = False,
    ) -> Leg | None:
        """Return the cheapest leg from any source to any target, or None if there is none.

        `follow_signs` makes ways outside the tourist network many times as expensive.
        """
        direct_legs = [
            self.find_direct_leg(*pair, follow_signs) for pair in product(sources, targets)
        ]
        direct_leg = min(filter(None, direct_legs), key=get_cost, default=None)
        starts = list(self.list_links(sources, follow_signs, are_sources=True))
        ends = list(self.list_links(targets, follow_signs, are_sources=False))
        if not self.get_components(starts) & self.get_components(ends):
            return None
        with self.pool.workspace_lock:
            cost, source_vertex, end_index, arcs = astar.search_path(
                self.search_graph,
                self.pool.workspace,
                create_terminals(starts),
                create_terminals(ends),
                follow_signs,
                direct_leg.cost if direct_leg else NO_COST_LIMIT,
            )
        if end_index == astar.NONE:
            return direct_leg
        start = min((link for link in starts if link.vertex == source_vertex), key=get_cost)
        end = ends[end_index]
        path = join_paths(
            [start.path, Path(arcs, *self.streets.get_arc_measures_m(arcs)), end.path]
        )
        return Leg(start.position, end.position, path, cost)

    def find_direct_leg(
        self, source: EdgePosition, target: EdgePosition, follow_signs: bool
    ) -> Leg | None:
        if source.edge != target.edge:
            return None
        traversal = self.traverse_edge(
            source.edge, source.measure_m, target.measure_m, follow_signs
        )
        return Leg(source, target, *traversal) if traversal else None

    def list_links(
        self, positions: Sequence[EdgePosition], follow_signs: bool, *, are_sources: bool
    ) -> Iterator[Link]:
        streets = self.streets
        for position in positions:
            edge, measure_m = position
            vertices = streets.edge_vertices[edge].tolist()
            for vertex, vertex_m in zip(vertices, streets.edge_measures_m[edge], strict=True):
                start_m, end_m = (measure_m, vertex_m) if are_sources else (vertex_m, measure_m)
                if traversal := self.traverse_edge(edge, start_m, end_m, follow_signs):
                    yield Link(position, vertex, *traversal)

    def traverse_edge(
        self, edge: int, start_m: float, end_m: float, follow_signs: bool
    ) -> tuple[Path, int] | None:
        """Return path and cost between two measures of `edge`; None in a forbidden direction."""
        if start_m == end_m:
            return EMPTY_PATH, 0
        arc = self.streets.edge_arcs[edge, int(end_m < start_m)]
        if arc == NO_ARC:
            return None
        arc_cost = self.search_graph.arc_cost[arc] * self.search_graph.edge_factor[edge]
        share = abs(end_m - start_m) / self.streets.edge_length_m[edge]
        cost = arc_cost * share
        if follow_signs:
            cost *= astar.get_off_network_factor(self.search_graph, arc)
        if edge in self.closed_stretches:
            # The part of the edge before the closed stretch costs no more than usual.
            cost /= self.get_closure_factors(np.array([edge]))[0]
            cost += CLOSURE_COST * self.is_closed_between(edge, start_m, end_m)
        return create_traversal(arc, start_m, end_m), int(cost)

    def is_closed_between(self, edge: int, start_m: float, end_m: float) -> bool:
        low_m, high_m = sorted((start_m, end_m))
        return any(
            low_m < stretch.end_measure_m and stretch.start_measure_m < high_m
            for stretch in self.closed_stretches.get(edge, ())
        )

    def crosses_closure(self, path: Path) -> bool:
        edges = self.streets.arc_edge[path.arcs]
        return any(
            self.is_closed_between(edges[i], path.start_measures_m[i], path.end_measures_m[i])
            for i in np.flatnonzero(np.isin(edges, list(self.closed_stretches)))
        )

    def get_components(self, links: list[Link]) -> set[int]:
        return {self.streets.vertex_component[link.vertex] for link in links}


def get_cost(item: Leg | Link) -> int:
    return item.cost


def create_terminals(links: list[Link]) -> astar.Terminals:
    return astar.Terminals(
        np.array([link.vertex for link in links]), np.array([link.cost for link in links])
    )


class SearchPool:
    """Reuses graph-sized arrays across requests, so that no request allocates or clears one."""

    def __init__(self, graph: Graph, closures: list[MatchedClosure]) -> None:
        self.graph = graph
        self.closures = closures
        # A worker has one core's share, so more workspaces would add memory but no throughput.
        self.workspace = astar.create_workspace(len(graph.streets.vertex_component))
        self.workspace_lock = Lock()
        self.idle_edge_factors: deque[Floats] = deque()

    @contextmanager
    def open_search(self, mode: RoutingMode, *, avoid_closures: bool = True) -> Iterator[Search]:
        closures = self.closures if avoid_closures else []
        try:
            edge_factor = self.idle_edge_factors.pop()
        except IndexError:
            edge_factor = np.ones(len(self.graph.streets.edge_arcs), dtype=np.float32)
        search = Search(self, mode, edge_factor)
        try:
            with search.close_stretches(group_closed_stretches(closures, datetime.now(UTC))):
                yield search
        finally:
            self.idle_edge_factors.append(edge_factor)
