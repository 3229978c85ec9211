"""The import step that writes the graph files and the network tables."""

from spokeway.maps.scenery import load_scenery_geometries
from spokeway.places.service import load_sights
from spokeway.region.context import ImportContext
from spokeway.region.errors import RegionImportError
from spokeway.routing.build.edges import (
    Edges,
    clip_way_points,
    insert_barrier_segments,
    split_into_edges,
)
from spokeway.routing.build.landmarks import compute_landmark_table, select_landmarks
from spokeway.routing.build.network_tables import replace_network_tables
from spokeway.routing.build.osm_reader import OsmData, read_osm_data
from spokeway.routing.build.scenery import compute_scenery_scores
from spokeway.routing.build.streets import build_segment_samples, build_streets
from spokeway.routing.build.terrain import build_terrain
from spokeway.routing.content import get_sight_coordinates
from spokeway.routing.costs import compute_arc_costs
from spokeway.routing.geometry import project_coordinates
from spokeway.routing.graph import Profile
from spokeway.routing.request import RoutingMode
from spokeway.routing.storage import GraphFiles


def import_routing_graph(context: ImportContext) -> None:
    box = context.clip_box
    data = read_osm_data(context.osm_path, box)
    edges = build_edges(data, context)
    streets = build_streets(data, edges, box)
    samples = build_segment_samples(edges, box)
    replace_network_tables(data, edges, streets, context.bounding_box)

    files = GraphFiles(context.output_directory)
    files.write_metadata(box, list(data.name_indices))
    files.write_group("streets", streets)
    files.write_group("samples", samples)
    files.write_terrain(build_terrain(context.elevation_paths, box))

    sight_coordinates = get_sight_coordinates(load_sights())
    scenery_scores = compute_scenery_scores(
        samples, len(edges.ways), box, sight_coordinates, load_scenery_geometries()
    )
    landmarks = select_landmarks(streets, project_coordinates(edges.vertex_coordinates, box))
    for mode in RoutingMode:
        arc_cost = compute_arc_costs(streets, scenery_scores, mode)
        table = compute_landmark_table(streets, arc_cost, landmarks)
        files.write_group(mode, Profile(arc_cost, table))


def build_edges(data: OsmData, context: ImportContext) -> Edges:
    points = clip_way_points(data, context.clip_box)
    if len(points.node_ids) == 0:
        raise RegionImportError(
            f"{context.osm_path} has no way for bicycles in bounding_box={context.bounding_box}"
        )
    return split_into_edges(insert_barrier_segments(points, data.barrier_node_ids))
