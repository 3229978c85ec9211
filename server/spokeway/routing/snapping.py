"""The position on the graph that a coordinate stands for."""

import numpy as np

from spokeway.routing.arrays import Booleans, Floats, Integers
from spokeway.routing.attributes import Access, Network, WayClass
from spokeway.routing.compilation import compile_function
from spokeway.routing.costs import create_lookup_table
from spokeway.routing.geometry import project_coordinates
from spokeway.routing.graph import NO_ARC, Graph, Streets
from spokeway.routing.path import EdgePosition
from spokeway.routing.projections import project_point

MAX_SNAP_DISTANCE_M = 1000
SEARCH_RADII_M = (60, 250, MAX_SNAP_DISTANCE_M)
LABEL_RADIUS_M = SEARCH_RADII_M[0]
# A position this close to a vertex is that vertex.
VERTEX_TOLERANCE_M = 0.5

# An edge counts as this much farther away than it is.
WAY_CLASS_PENALTIES_M = create_lookup_table(
    {WayClass.PUSHING: 15, WayClass.STEPS: 25, WayClass.FERRY: 50}, default=0
)
ACCESS_PENALTIES_M = create_lookup_table({Access.SIDEPATH: 20, Access.PRIVATE: 20}, default=0)
STRUCTURE_PENALTY_M = 15
OFF_NETWORK_PENALTY_M = 30
ISOLATED_PENALTY_M = MAX_SNAP_DISTANCE_M


def snap_coordinate(
    graph: Graph, coordinate: Floats, preferred_network: Network = Network.NONE
) -> EdgePosition | None:
    """Return the best position within MAX_SNAP_DISTANCE_M, or None."""
    xy = project_coordinates(coordinate, graph.box)
    for radius_m in SEARCH_RADII_M:
        candidates = project_point(graph, xy, radius_m)
        if len(candidates.edges) == 0:
            continue
        penalties_m = compute_penalties_m(graph.streets, candidates.edges, preferred_network.value)
        scores_m = candidates.offsets_m + penalties_m
        best = scores_m.argmin()
        if scores_m[best] <= radius_m or radius_m == MAX_SNAP_DISTANCE_M:
            return create_position(
                graph.streets, candidates.edges[best], candidates.measures_m[best]
            )
    return None


@compile_function
def compute_penalties_m(streets: Streets, edges: Integers, preferred_network: int) -> Floats:
    penalties_m = np.empty(len(edges))
    for index, edge in enumerate(edges):
        access, network = Access.FORBIDDEN.value, Network.NONE.value
        for arc in streets.edge_arcs[edge]:
            if arc != NO_ARC:
                access = min(access, streets.arc_access[arc])
                network = max(network, streets.arc_network[arc])
        penalties_m[index] = (
            WAY_CLASS_PENALTIES_M[streets.edge_way_class[edge]]
            + ACCESS_PENALTIES_M[access]
            + STRUCTURE_PENALTY_M * streets.edge_is_structure[edge]
            + OFF_NETWORK_PENALTY_M * (network < preferred_network)
            + ISOLATED_PENALTY_M * (streets.vertex_component[streets.edge_vertices[edge, 0]] != 0)
        )
    return penalties_m


def are_preferred_edges(streets: Streets, edges: Integers) -> Booleans:
    """Return a mask of the `edges` without a penalty: a point on one snaps to that edge."""
    is_preferred: Booleans = compute_penalties_m(streets, edges, Network.NONE.value) == 0
    return is_preferred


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
        candidates = project_point(
            graph, project_coordinates(coordinate, graph.box), LABEL_RADIUS_M
        )
        names = streets.edge_name[candidates.edges]
        name = names[np.lexsort((candidates.offsets_m, names == 0))[0]]
    return graph.street_names[int(name)]
