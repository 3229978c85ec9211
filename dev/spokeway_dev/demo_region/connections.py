"""Paths between neighboring terminals of a graph, from a single Dijkstra search."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from scipy.cluster.hierarchy import DisjointSet
from scipy.sparse import csgraph, csr_array

from spokeway_dev.demo_region.geometry import Floats, Indices, Mask


@dataclass(frozen=True)
class Connection:
    start_vertex: int
    end_vertex: int
    edge_indices: list[int]


def build_matrix(endpoints: Indices, costs: Floats) -> csr_array:
    vertex_count = endpoints.max() + 1
    return csr_array((costs, tuple(endpoints.T)), shape=(vertex_count, vertex_count))


def is_in_largest_component(endpoints: Indices) -> Mask:
    matrix = build_matrix(endpoints, np.ones(len(endpoints)))
    labels = csgraph.connected_components(matrix, directed=False)[1][endpoints[:, 0]]
    return np.asarray(labels == np.bincount(labels).argmax())


def has_free_end(endpoints: Indices) -> Mask:
    """Return whether each edge has a vertex that no other edge shares."""
    return np.asarray((np.bincount(endpoints.ravel())[endpoints] == 1).any(axis=1))


def connect_terminals(endpoints: Indices, costs: Floats, terminals: Indices) -> list[Connection]:
    """Connect neighboring `terminals`. Paths overlap only to avoid an island or a dead end.

    `endpoints` holds the two vertices of each edge. An infinite cost excludes an edge.
    """
    components = DisjointSet(terminals.tolist())
    degrees: Counter[int] = Counter()
    used_edges: set[int] = set()
    connections = []
    candidates = find_neighbor_connections(endpoints, costs, terminals)
    for is_overlap_allowed in (False, True):
        rejected = []
        for candidate in candidates:
            ends = candidate.start_vertex, candidate.end_vertex
            is_needed = not components.connected(*ends) or min(degrees[end] for end in ends) < 2
            is_useful = is_needed or max(degrees[end] for end in ends) < 3
            is_disjoint = used_edges.isdisjoint(candidate.edge_indices)
            if (is_useful and is_disjoint) or (is_needed and is_overlap_allowed):
                used_edges.update(candidate.edge_indices)
                components.merge(*ends)
                degrees.update(ends)
                connections.append(candidate)
            else:
                rejected.append(candidate)
        candidates = rejected
    return connections


def find_neighbor_connections(
    endpoints: Indices, costs: Floats, terminals: Indices
) -> list[Connection]:
    """Return the cheapest path between each two adjacent Voronoi cells, cheapest first."""
    usable_edges = np.flatnonzero(np.isfinite(costs))
    usable_edges = usable_edges[np.argsort(costs[usable_edges], kind="stable")]
    pair_keys, first_indices = np.unique(encode_pairs(endpoints[usable_edges]), return_index=True)
    edges = usable_edges[first_indices]
    distances, predecessors, sources = csgraph.dijkstra(
        build_matrix(endpoints[edges], costs[edges]),
        directed=False,
        indices=terminals,
        return_predecessors=True,
        min_only=True,
    )

    def trace_path(vertex: int) -> list[int]:
        vertices = [vertex]
        while predecessors[vertices[-1]] >= 0:
            vertices.append(predecessors[vertices[-1]])
        pairs = np.array([vertices[:-1], vertices[1:]], dtype=int).T
        return list(edges[np.searchsorted(pair_keys, encode_pairs(pairs))].tolist())

    borders = edges[sources[endpoints[edges, 0]] != sources[endpoints[edges, 1]]]
    borders = borders[np.argsort(distances[endpoints[borders]].sum(axis=1) + costs[borders])]
    cheapest = np.unique(encode_pairs(sources[endpoints[borders]]), return_index=True)[1]
    connections = []
    for edge in borders[np.sort(cheapest)].tolist():
        start, end = endpoints[edge]
        path = [*reversed(trace_path(start)), edge, *trace_path(end)]
        connections.append(Connection(int(sources[start]), int(sources[end]), path))
    return connections


def encode_pairs(pairs: Indices) -> Indices:
    """Return one integer per unordered pair of vertices."""
    return np.asarray(pairs.min(axis=1).astype(np.int64) << 32 | pairs.max(axis=1))
