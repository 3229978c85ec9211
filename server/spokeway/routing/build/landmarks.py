"""Landmark tables, from which the search derives lower bounds of the remaining cost."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from spokeway.routing.arrays import Floats, Integers, find_group_minima
from spokeway.routing.graph import Streets

LANDMARK_COUNT = 16
# Clipping keeps the bounds valid, and their differences within int32.
MAX_TABLE_COST = 2**29


def select_landmarks(streets: Streets, vertex_xy: Floats) -> Integers:
    """Return the vertices of the largest component nearest to points on an enclosing ellipse."""
    vertices = np.flatnonzero(streets.vertex_component == 0)
    xy = vertex_xy[vertices]
    minimum, maximum = xy.min(axis=0), xy.max(axis=0)
    angles = np.linspace(0, 2 * np.pi, LANDMARK_COUNT, endpoint=False)
    directions = np.column_stack([np.cos(angles), np.sin(angles)])
    anchors = (minimum + maximum) / 2 + directions * (maximum - minimum) / np.sqrt(2)
    return vertices[[np.hypot(*(xy - anchor).T).argmin() for anchor in anchors]]


def compute_landmark_table(streets: Streets, arc_cost: Integers, landmarks: Integers) -> Integers:
    """Return `Profile.vertex_landmarks`. Rows outside the largest component are zero."""
    costs = build_cost_matrix(streets, arc_cost)
    columns = []
    for matrix, sign in ((costs, -1), (costs.T.tocsr(), 1)):
        for landmark in landmarks:
            column = np.nan_to_num(dijkstra(matrix, indices=landmark), posinf=0)
            columns.append(sign * np.minimum(column, MAX_TABLE_COST).astype(np.int32))
    return np.column_stack(columns)


def build_cost_matrix(streets: Streets, arc_cost: Integers) -> "csr_array[np.float64]":
    vertex_count = len(streets.vertex_component)
    tails = np.repeat(np.arange(vertex_count), np.diff(streets.vertex_first_arc))
    # A sparse matrix would add up the costs of parallel arcs.
    arcs = find_group_minima(tails * vertex_count + streets.arc_head, arc_cost)
    positions = (tails[arcs].astype(np.int32), streets.arc_head[arcs])
    return csr_array((arc_cost[arcs].astype(float), positions), (vertex_count, vertex_count))
