"""The numbered node network and the signposted basic network."""

import numpy as np
from numpy.random import Generator
from scipy.spatial import KDTree

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.connections import Connection, connect_terminals, has_free_end
from spokeway_dev.demo_region.geometry import Floats, Indices, Mask, Tags
from spokeway_dev.demo_region.osm_dataset import Member, OsmDataset
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.street_graph import StreetGraph

WAYPOINT_SPACING_M = 2_200
MIN_NODE_DISTANCE_M = 450
MAX_NODE_NUMBER = 99
ROUTE_TAGS = {"type": "route", "route": "bicycle"}
TOURIST_COST_FACTORS = {
    "cycleway": 0.6,
    "primary": 3.0,
    "secondary": 2.0,
    "tertiary": 1.2,
    "residential": 1.3,
    "track": 1.2,
    "service": 2.0,
    "footway": 5.0,
}
EVERYDAY_COST_FACTORS = {"cycleway": 0.8, "track": 1.6, "primary": 1.2, "footway": 5.0}
ROUGH_SURFACE_COST_FACTORS = {"compacted": 1.2, "gravel": 2.5, "dirt": 5.0, "ground": 5.0}


def add_node_network(
    rng: Generator, dataset: OsmDataset, graph: StreetGraph, tags: list[Tags], way_ids: Indices
) -> Mask:
    """Add the nodes and their connections, and return whether each edge is on the network."""
    costs = compute_costs(graph, tags, TOURIST_COST_FACTORS)
    waypoints = select_waypoints(rng, graph, costs)
    is_network = select_network_edges(graph, costs, waypoints)
    costs = np.where(is_network, costs, np.inf)
    terminals = select_node_vertices(graph, is_network, waypoints)
    node_numbers = assign_numbers(rng, graph.vertices[terminals])
    numbers = dict(zip(terminals.tolist(), node_numbers, strict=True))
    network_tags = {"network:type": "node_network"}
    for vertex, number in numbers.items():
        dataset.add_node(graph.vertices[vertex], {"rcn_ref": str(number), **network_tags})
    for connection in connect_terminals(graph.endpoints, costs, terminals):
        low, high = sorted([numbers[connection.start_vertex], numbers[connection.end_vertex]])
        dataset.add_relation(
            list_members(connection, way_ids),
            {**ROUTE_TAGS, **network_tags, "network": "rcn", "ref": f"{low:02}-{high:02}"},
        )
    return is_network


def add_basic_network(
    dataset: OsmDataset,
    graph: StreetGraph,
    tags: list[Tags],
    way_ids: Indices,
    settlements: Settlements,
) -> None:
    costs = compute_costs(graph, tags, EVERYDAY_COST_FACTORS)
    terminals = np.unique(KDTree(graph.vertices).query(settlements.centers)[1])
    for connection in connect_terminals(graph.endpoints, costs, terminals):
        dataset.add_relation(
            list_members(connection, way_ids),
            {**ROUTE_TAGS, "network": "lcn", "network:type": "basic_network"},
        )


def compute_costs(graph: StreetGraph, street_tags: list[Tags], factors: dict[str, float]) -> Floats:
    def get_factor(tags: Tags) -> float:
        is_oneway = "oneway" in tags and "oneway:bicycle" not in tags
        if is_oneway or tags.get("highway") == "steps":
            return np.inf
        surface_factor = ROUGH_SURFACE_COST_FACTORS.get(tags.get("surface", ""), 1)
        return factors.get(tags.get("highway", ""), 1) * surface_factor

    return np.asarray(graph.lengths_m * [get_factor(tags) for tags in street_tags])


def select_waypoints(rng: Generator, graph: StreetGraph, costs: Floats) -> Indices:
    """Prefer junctions of many low-cost through roads, and those on cycleways."""
    is_low_cost = (costs <= 1.5 * graph.lengths_m) & ~np.isin(graph.kinds, ["street", "alley"])
    vertex_count = len(graph.vertices)
    degrees = np.bincount(graph.endpoints[is_low_cost].ravel(), minlength=vertex_count)
    road_ends = graph.endpoints[is_low_cost & (graph.kinds != "track")].ravel()
    is_on_cycleway = np.isin(np.arange(vertex_count), graph.endpoints[costs < graph.lengths_m])
    scores = degrees + np.bincount(road_ends, minlength=vertex_count) + 2 * is_on_cycleway
    scores = scores + rng.random(vertex_count)
    candidates = np.flatnonzero(degrees >= 3)
    candidates = candidates[np.argsort(-scores[candidates])]
    return candidates[geo.select_spaced_points(graph.vertices[candidates], WAYPOINT_SPACING_M)]


def select_network_edges(graph: StreetGraph, costs: Floats, waypoints: Indices) -> Mask:
    """Return whether each edge is on a path between `waypoints`, leaving out dead ends."""
    connections = connect_terminals(graph.endpoints, costs, waypoints)
    edges = np.unique([edge for connection in connections for edge in connection.edge_indices])
    while (is_dead_end := has_free_end(graph.endpoints[edges])).any():
        edges = edges[~is_dead_end]
    return np.isin(np.arange(len(costs)), edges)


def select_node_vertices(graph: StreetGraph, is_network: Mask, waypoints: Indices) -> Indices:
    """Return the forks of the network, and the waypoints on the long stretches between them."""
    degrees = np.bincount(graph.endpoints[is_network].ravel(), minlength=len(graph.vertices))
    forks = np.flatnonzero(degrees > 2)
    candidates = np.concatenate([forks, waypoints[degrees[waypoints] == 2]])
    return candidates[geo.select_spaced_points(graph.vertices[candidates], MIN_NODE_DISTANCE_M)]


def assign_numbers(rng: Generator, points: Floats) -> list[int]:
    """Give each point a number that none of its nearest neighbors has."""
    neighbor_count = min(MAX_NODE_NUMBER - 1, len(points))
    neighbors = np.asarray(KDTree(points).query(points, k=neighbor_count)[1])
    numbers = np.zeros(len(points), dtype=int)
    for index in range(len(points)):
        free_numbers = np.setdiff1d(np.arange(1, MAX_NODE_NUMBER + 1), numbers[neighbors[index]])
        numbers[index] = rng.choice(free_numbers)
    return list(numbers.tolist())


def list_members(connection: Connection, way_ids: Indices) -> list[Member]:
    return [("w", way_id, "") for way_id in way_ids[connection.edge_indices].tolist()]
