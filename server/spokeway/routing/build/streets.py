"""Assembly of the graph's arrays from edges and their ways' attributes."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats, Integers, find_runs
from spokeway.routing.attributes import Access, Network
from spokeway.routing.build.edges import Edges
from spokeway.routing.build.osm_reader import OsmData
from spokeway.routing.build.way_tags import WayAttributes
from spokeway.routing.geometry import measure_distances_m, project_coordinates, sample_segments
from spokeway.routing.graph import NO_ARC, SegmentSamples, Streets

MEASURE_GAP_M = 1.0
# Keeps measures strictly increasing where consecutive points coincide.
MIN_SEGMENT_LENGTH_M = 0.01


def build_streets(data: OsmData, edges: Edges, box: BoundingBox) -> Streets:
    rows = np.asarray(data.way_attributes).reshape(len(data.way_ids), -1)[edges.ways]
    attributes = dict(zip(WayAttributes._fields, rows.T, strict=True))
    # `accesses` and `networks` have one row per edge, and a forward and a backward column.
    accesses = np.column_stack([attributes["forward_access"], attributes["backward_access"]])
    accesses[edges.is_barrier] = np.maximum(accesses[edges.is_barrier], int(Access.PRIVATE))
    open_one_way_dead_ends(edges.vertices, accesses)
    networks = build_networks(data, edges, attributes["is_local_network"])

    arc_edges, arc_directions = np.nonzero(accesses != Access.FORBIDDEN)
    arc_tails = edges.vertices[arc_edges, arc_directions]
    order = np.argsort(arc_tails, kind="stable")
    arc_edges, arc_directions = arc_edges[order], arc_directions[order]
    edge_arcs = np.full(accesses.shape, NO_ARC, dtype=np.int32)
    edge_arcs[arc_edges, arc_directions] = np.arange(len(order))
    vertex_bounds = np.arange(len(edges.vertex_coordinates) + 1)
    edge_bounds = np.arange(len(edges.ways) + 1)

    point_measure_m, edge_measures_m = measure_points(edges)
    return Streets(
        point_coordinates=edges.point_coordinates,
        # float32 is exact to a centimeter over 130 km.
        point_xy=project_coordinates(edges.point_coordinates, box).astype(np.float32),
        point_measure_m=point_measure_m,
        edge_first_point=np.searchsorted(edges.point_edges, edge_bounds).astype(np.int32),
        edge_measures_m=edge_measures_m,
        edge_length_m=edge_measures_m[:, 1] - edge_measures_m[:, 0],
        edge_vertices=edges.vertices.astype(np.int32),
        edge_arcs=edge_arcs,
        edge_way_class=attributes["way_class"],
        edge_surface=attributes["surface"],
        edge_name=np.asarray(data.way_names, dtype=np.int64)[edges.ways],
        edge_is_roundabout=attributes["is_roundabout"].astype(bool),
        edge_is_structure=attributes["is_structure"].astype(bool),
        vertex_first_arc=np.searchsorted(arc_tails[order], vertex_bounds).astype(np.int32),
        vertex_component=rank_components(find_strong_components(edges.vertices, accesses)),
        arc_head=edges.vertices[arc_edges, 1 - arc_directions].astype(np.int32),
        arc_edge=arc_edges.astype(np.int32),
        arc_is_backward=arc_directions.astype(bool),
        arc_access=accesses[arc_edges, arc_directions],
        arc_network=networks[arc_edges, arc_directions],
    )


def measure_points(edges: Edges) -> tuple[Floats, Floats]:
    """Return `Streets.point_measure_m` and `Streets.edge_measures_m`."""
    first_points, stop_points = find_runs(edges.point_edges)
    steps_m = measure_distances_m(np.roll(edges.point_coordinates, 1, 0), edges.point_coordinates)
    steps_m[first_points] = MEASURE_GAP_M
    measures_m = np.cumsum(np.maximum(steps_m, MIN_SEGMENT_LENGTH_M))
    return measures_m, np.column_stack([measures_m[first_points], measures_m[stop_points - 1]])


def build_networks(data: OsmData, edges: Edges, is_local_network: Integers) -> Integers:
    networks = np.full(edges.vertices.shape, Network.NONE, dtype=np.uint8)
    networks[is_local_network.astype(bool)] = Network.SIGNPOSTED
    way_ids = np.asarray(data.way_ids)[edges.ways]
    for network in (Network.SIGNPOSTED, Network.TOURIST):
        for is_backward in (False, True):
            is_member = np.isin(way_ids, data.network_way_ids[network, is_backward])
            networks[is_member, int(is_backward)] = network
    return networks


def open_one_way_dead_ends(edge_vertices: Integers, accesses: Integers) -> None:
    """Permit contraflow on each one-way edge that has no legal way back to its start."""
    components = find_strong_components(edge_vertices, accesses)[edge_vertices]
    has_no_way_back = components[:, 0] != components[:, 1]
    accesses[has_no_way_back[:, np.newaxis] & (accesses == Access.FORBIDDEN)] = Access.CONTRAFLOW


def find_strong_components(edge_vertices: Integers, accesses: Integers) -> Integers:
    is_permitted = accesses != Access.FORBIDDEN
    tails, heads = edge_vertices[is_permitted], edge_vertices[:, ::-1][is_permitted]
    vertex_count = int(edge_vertices.max()) + 1
    adjacency = coo_array((np.ones(len(tails)), (tails, heads)), (vertex_count, vertex_count))
    return connected_components(adjacency, connection="strong")[1]


def rank_components(components: Integers) -> Integers:
    """Renumber `components` by descending vertex count."""
    by_size = np.argsort(-np.bincount(components), kind="stable")
    return np.argsort(by_size).astype(np.int32)[components]


def build_segment_samples(edges: Edges, box: BoundingBox) -> SegmentSamples:
    xy = project_coordinates(edges.point_coordinates, box)
    points = np.flatnonzero(edges.point_edges[:-1] == edges.point_edges[1:])
    points = points[~edges.is_barrier[edges.point_edges[points]]]
    sample_xy, segments = sample_segments(xy[points], xy[points + 1])
    return SegmentSamples(
        sample_xy=sample_xy,
        sample_point=points[segments].astype(np.int32),
        sample_edge=edges.point_edges[points[segments]].astype(np.int32),
    )
