"""A* with landmarks (ALT), compiled by numba."""

import heapq
from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.attributes import Network
from spokeway.routing.compilation import compile_function, compile_inline, compile_without_gil
from spokeway.routing.graph import NO_ARC

NONE = -1
# A heap entry is one integer: the priority in the high bits and the vertex in the low bits.
VERTEX_BITS = 27
VERTEX_MASK = (1 << VERTEX_BITS) - 1

# Mapped connections have faults, such as a missing crossing or a missing direction. A search that
# follows the signs bridges one, and multiplies the cost of its arcs by these factors.
GAP_FACTOR = 15
OPPOSITE_DIRECTION_FACTOR = 2


class SearchGraph(NamedTuple):
    vertex_first_arc: Integers
    vertex_landmarks: Integers
    edge_arcs: Integers
    arc_head: Integers
    arc_edge: Integers
    arc_cost: Integers
    arc_network: Integers
    # Multiplies the cost of an edge's arcs. At least 1, which keeps the landmark bounds valid.
    edge_factor: Floats


class Workspace(NamedTuple):
    """Arrays that one search at a time may use. None needs clearing between searches."""

    # A vertex's other entries are valid only while its stamp equals stamp_counter[0].
    stamp_counter: Integers
    vertex_stamp: Integers
    vertex_cost: Integers
    vertex_parent: Integers
    vertex_parent_arc: Integers


class Terminals(NamedTuple):
    """Vertices at which a path may start or end, and the added cost of doing so."""

    vertices: Integers
    costs: Integers


def create_workspace(vertex_count: int) -> Workspace:
    return Workspace(
        stamp_counter=np.zeros(1, dtype=np.int64),
        vertex_stamp=np.zeros(vertex_count, dtype=np.int64),
        vertex_cost=np.empty(vertex_count, dtype=np.int64),
        vertex_parent=np.empty(vertex_count, dtype=np.int32),
        vertex_parent_arc=np.empty(vertex_count, dtype=np.int32),
    )


@compile_without_gil
def search_path(
    graph: SearchGraph,
    workspace: Workspace,
    sources: Terminals,
    targets: Terminals,
    follow_signs: bool,
    cost_limit: int,
) -> tuple[int, int, int, Integers]:
    """Return (cost, source vertex, target index, arcs) of the cheapest path below `cost_limit`.

    The target index is NONE if there is no such path. `follow_signs` multiplies the cost of arcs
    outside the tourist network.
    """
    workspace.stamp_counter[0] += 1
    goal = compute_goal_row(graph, targets)
    # numba infers the item type from the initial item.
    heap = [0]
    heap.clear()
    for index, vertex in enumerate(sources.vertices):
        if relax_vertex(workspace, vertex, sources.costs[index], NONE, NONE):
            priority = sources.costs[index] + estimate_cost(graph.vertex_landmarks, vertex, goal)
            heapq.heappush(heap, priority << VERTEX_BITS | vertex)

    best_cost, best_target = cost_limit, NONE
    while heap and heap[0] >> VERTEX_BITS < best_cost:
        vertex = heapq.heappop(heap) & VERTEX_MASK
        cost = workspace.vertex_cost[vertex]
        for index in range(len(targets.vertices)):
            if targets.vertices[index] == vertex and cost + targets.costs[index] < best_cost:
                best_cost, best_target = cost + targets.costs[index], index
        for arc in range(graph.vertex_first_arc[vertex], graph.vertex_first_arc[vertex + 1]):
            head = graph.arc_head[arc]
            if leads_only_to(graph, head, vertex) and head not in targets.vertices:
                continue
            arc_cost = int(graph.arc_cost[arc] * graph.edge_factor[graph.arc_edge[arc]])
            if follow_signs:
                arc_cost *= get_off_network_factor(graph, arc)
            head_cost = cost + arc_cost
            if relax_vertex(workspace, head, head_cost, vertex, arc):
                priority = head_cost + estimate_cost(graph.vertex_landmarks, head, goal)
                heapq.heappush(heap, priority << VERTEX_BITS | head)

    if best_target == NONE:
        return cost_limit, NONE, NONE, np.empty(0, dtype=np.int64)
    source_vertex, arcs = trace_arcs(workspace, targets.vertices[best_target])
    return best_cost, source_vertex, best_target, arcs


@compile_inline
def get_off_network_factor(graph: SearchGraph, arc: int) -> int:
    if graph.arc_network[arc] == Network.TOURIST:
        return 1
    for direction in range(2):
        edge_arc = graph.edge_arcs[graph.arc_edge[arc], direction]
        if edge_arc != NO_ARC and graph.arc_network[edge_arc] == Network.TOURIST:
            return OPPOSITE_DIRECTION_FACTOR
    return GAP_FACTOR


@compile_function
def compute_goal_row(graph: SearchGraph, targets: Terminals) -> Integers:
    """Return a landmark row whose bounds hold for whichever target is cheapest."""
    goal = np.full(graph.vertex_landmarks.shape[1], np.iinfo(np.int32).min, dtype=np.int32)
    for index, vertex in enumerate(targets.vertices):
        for column in range(len(goal)):
            bound = graph.vertex_landmarks[vertex, column] - targets.costs[index]
            goal[column] = max(goal[column], bound)
    return goal


@compile_inline
def estimate_cost(vertex_landmarks: Integers, vertex: int, goal: Integers) -> int:
    # Staying within int32 halves the number of vector instructions.
    estimate = np.int32(0)
    for column in range(len(goal)):
        estimate = max(estimate, np.int32(vertex_landmarks[vertex, column] - goal[column]))
    return int(estimate)


@compile_inline
def leads_only_to(graph: SearchGraph, vertex: int, neighbor: int) -> bool:
    first_arc = graph.vertex_first_arc[vertex]
    has_one_arc = graph.vertex_first_arc[vertex + 1] == first_arc + 1
    return bool(has_one_arc and graph.arc_head[first_arc] == neighbor)


@compile_inline
def relax_vertex(
    workspace: Workspace, vertex: int, cost: int, parent: int, parent_arc: int
) -> bool:
    """Record the path to `vertex` and return True if it is the cheapest so far."""
    stamp = workspace.stamp_counter[0]
    if workspace.vertex_stamp[vertex] == stamp and workspace.vertex_cost[vertex] <= cost:
        return False
    workspace.vertex_stamp[vertex] = stamp
    workspace.vertex_cost[vertex] = cost
    workspace.vertex_parent[vertex] = parent
    workspace.vertex_parent_arc[vertex] = parent_arc
    return True


@compile_function
def trace_arcs(workspace: Workspace, vertex: int) -> tuple[int, Integers]:
    """Return the source vertex and the arcs of the recorded path to `vertex`."""
    arcs = []
    while workspace.vertex_parent[vertex] != NONE:
        arcs.append(np.int64(workspace.vertex_parent_arc[vertex]))
        vertex = workspace.vertex_parent[vertex]
    return vertex, np.array(arcs[::-1], dtype=np.int64)
