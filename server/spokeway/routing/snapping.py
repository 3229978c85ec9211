"""The position on the graph that a coordinate stands for."""

from dataclasses import dataclass

import numpy as np

from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.attributes import Access, Network, WayClass
from spokeway.routing.costs import look_up_values
from spokeway.routing.geometry import SAMPLE_RADIUS_M, project_coordinates, project_onto_segments
from spokeway.routing.graph import Graph, Streets
from spokeway.routing.path import EdgePosition

MAX_SNAP_DISTANCE_M = 1000
SEARCH_RADII_M = (60, 250, MAX_SNAP_DISTANCE_M)
LABEL_RADIUS_M = SEARCH_RADII_M[0]
# A position this close to a vertex is that vertex.
VERTEX_TOLERANCE_M = 0.5

# An edge counts as this much farther away than it is.
WAY_CLASS_PENALTIES_M = {WayClass.PUSHING: 15, WayClass.STEPS: 25, WayClass.FERRY: 50}
ACCESS_PENALTIES_M = {Access.SIDEPATH: 20, Access.PRIVATE: 20}
STRUCTURE_PENALTY_M = 15
OFF_NETWORK_PENALTY_M = 30
ISOLATED_PENALTY_M = MAX_SNAP_DISTANCE_M


@dataclass(frozen=True)
class Candidates:
    """Projections of one coordinate onto nearby segments. An edge can occur repeatedly."""

    edges: Integers
    measures_m: Floats
    distances_m: Floats


def find_candidates(graph: Graph, coordinate: Floats, radius_m: float) -> Candidates:
    streets = graph.streets
    xy = project_coordinates(coordinate, graph.box)
    samples = np.array(graph.sample_tree.query_ball_point(xy, radius_m + SAMPLE_RADIUS_M), np.intp)
    points = graph.samples.sample_point[samples]
    fractions, distances_m = project_onto_segments(
        xy,
        project_coordinates(streets.point_coordinates[points], graph.box),
        project_coordinates(streets.point_coordinates[points + 1], graph.box),
    )
    start_m, end_m = streets.point_measure_m[points], streets.point_measure_m[points + 1]
    measures_m = start_m + fractions * (end_m - start_m)
    is_near = distances_m <= radius_m
    edges = graph.samples.sample_edge[samples]
    return Candidates(edges[is_near], measures_m[is_near], distances_m[is_near])


def snap_coordinate(
    graph: Graph, coordinate: Floats, preferred_network: Network = Network.NONE
) -> EdgePosition | None:
    """Return the best position within MAX_SNAP_DISTANCE_M, or None."""
    for radius_m in SEARCH_RADII_M:
        candidates = find_candidates(graph, coordinate, radius_m)
        if len(candidates.edges) == 0:
            continue
        penalties_m = compute_penalties_m(graph.streets, candidates.edges, preferred_network)
        scores_m = candidates.distances_m + penalties_m
        best = scores_m.argmin()
        if scores_m[best] <= radius_m or radius_m == MAX_SNAP_DISTANCE_M:
            return create_position(
                graph.streets, candidates.edges[best], candidates.measures_m[best]
            )
    return None


def compute_penalties_m(streets: Streets, edges: Integers, preferred_network: Network) -> Floats:
    arcs = streets.get_edge_arcs(edges)
    penalties_m: Floats = (
        look_up_values(WAY_CLASS_PENALTIES_M, streets.edge_way_class[edges], default=0)
        + look_up_values(ACCESS_PENALTIES_M, streets.arc_access[arcs].min(axis=1), default=0)
        + STRUCTURE_PENALTY_M * streets.edge_is_structure[edges]
        + OFF_NETWORK_PENALTY_M * (streets.get_edge_networks(edges) < int(preferred_network))
        + ISOLATED_PENALTY_M * (streets.vertex_component[streets.edge_vertices[edges, 0]] != 0)
    )
    return penalties_m


def create_position(streets: Streets, edge: int, measure_m: float) -> EdgePosition:
    for vertex_m in streets.edge_measures_m[edge].tolist():
        if abs(vertex_m - measure_m) <= VERTEX_TOLERANCE_M:
            return EdgePosition(int(edge), vertex_m)
    return EdgePosition(int(edge), float(measure_m))


def find_street_name(graph: Graph, position: EdgePosition) -> str:
    """Return the name of the position's edge, else of the nearest named edge, else ""."""
    streets = graph.streets
    name = streets.edge_name[position.edge]
    if name == 0:
        coordinate = streets.get_coordinates(np.array([position.measure_m]))[0]
        candidates = find_candidates(graph, coordinate, LABEL_RADIUS_M)
        names = streets.edge_name[candidates.edges]
        name = names[np.lexsort((candidates.distances_m, names == 0))[0]]
    return graph.street_names[int(name)]
