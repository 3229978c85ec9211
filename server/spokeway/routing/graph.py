"""The routing graph as arrays.

A vertex is a junction or a way's end. An edge is the line between two vertices. An arc is an edge
in one permitted direction. Each array's prefix names what indexes it. Nearby vertices and edges
have nearby indices, which keeps a search within the processor's cache.
"""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy.spatial import cKDTree

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Booleans, Floats, Integers
from spokeway.routing.geometry import interpolate_points
from spokeway.routing.request import RoutingMode

NO_ARC = -1


class Streets(NamedTuple):
    point_coordinates: Floats
    point_xy: Floats
    # A linear reference over all edges, laid end to end with a gap between them. One such
    # "measure" identifies both an edge and a position on it.
    point_measure_m: Floats

    # The points of edge e are edge_first_point[e]:edge_first_point[e + 1].
    edge_first_point: Integers
    # The first and the last point's measure.
    edge_measures_m: Floats
    edge_length_m: Floats
    # The first and the last point's vertex.
    edge_vertices: Integers
    # The forward and the backward arc, or NO_ARC.
    edge_arcs: Integers
    edge_way_class: Integers
    edge_surface: Integers
    # An index into `Graph.street_names`; 0 is the empty name.
    edge_name: Integers
    edge_is_roundabout: Booleans
    # A bridge, a tunnel or a ferry, which does not follow the terrain.
    edge_is_structure: Booleans

    # CSR adjacency: the arcs that leave vertex v are vertex_first_arc[v]:vertex_first_arc[v + 1].
    vertex_first_arc: Integers
    # Strongly connected components; 0 is the largest.
    vertex_component: Integers

    arc_head: Integers
    arc_edge: Integers
    arc_is_backward: Booleans
    arc_access: Integers
    arc_network: Integers

    def get_coordinates(self, measures_m: Floats) -> Floats:
        return interpolate_points(self.point_coordinates, self.point_measure_m, measures_m)

    def get_edge_arcs(self, edges: Integers) -> Integers:
        """Return two arcs per edge; a one-way edge's arc twice."""
        arcs = self.edge_arcs[edges]
        return np.where(arcs == NO_ARC, arcs[:, ::-1], arcs)

    def get_edge_networks(self, edges: Integers) -> Integers:
        """Return the highest network of either direction."""
        networks: Integers = self.arc_network[self.get_edge_arcs(edges)].max(axis=1)
        return networks

    def get_arc_measures_m(self, arcs: Integers) -> tuple[Floats, Floats]:
        """Return the measures at which `arcs` start and end."""
        edges, is_backward = self.arc_edge[arcs], self.arc_is_backward[arcs].astype(np.intp)
        measures_m = self.edge_measures_m
        return measures_m[edges, is_backward], measures_m[edges, 1 - is_backward]


class Profile(NamedTuple):
    """The costs of one routing mode."""

    arc_cost: Integers
    # Per vertex: the negated cost from each landmark, then the cost to each landmark. For
    # vertices v and t, max(vertex_landmarks[v] - vertex_landmarks[t]) <= cost(v, t).
    vertex_landmarks: Integers


class SegmentSamples(NamedTuple):
    """Points that cover every segment of every edge."""

    sample_xy: Floats
    # The segment runs from this point to the next.
    sample_point: Integers
    sample_edge: Integers


@dataclass(frozen=True)
class Graph:
    # The projection's origin is this box's south-west corner.
    box: BoundingBox
    streets: Streets
    street_names: list[str]
    profiles: dict[RoutingMode, Profile]
    samples: SegmentSamples
    sample_tree: "cKDTree[None]"
    # Smoothed elevations in meters, indexed [y, x] in the projection; NaN where unknown.
    terrain: Floats
