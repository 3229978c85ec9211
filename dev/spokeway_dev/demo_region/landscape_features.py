"""OSM objects for the landscape's water, railways and motorways."""

import numpy as np
import shapely
from numpy.random import Generator
from scipy.spatial import KDTree

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region import names
from spokeway_dev.demo_region.geometry import Geometries, Tags
from spokeway_dev.demo_region.landscape import CANAL_HALF_WIDTH_M, RIVER_HALF_WIDTH_M, Landscape
from spokeway_dev.demo_region.osm_dataset import OsmDataset
from spokeway_dev.demo_region.street_graph import StreetGraph
from spokeway_dev.demo_region.zone import Zone, buffer_lines

CARRIAGEWAY_OFFSET_M = 8
RAMP_LENGTH_M = 260


def add_water(rng: Generator, dataset: OsmDataset, landscape: Landscape) -> None:
    for waterway, lines, stems, suffix, half_width_m in (
        ("river", landscape.rivers, names.WORDS["water_stems"], "e", RIVER_HALF_WIDTH_M),
        ("canal", landscape.canals, names.WORDS["water_stems"], "e-Kanal", CANAL_HALF_WIDTH_M),
        ("stream", landscape.streams, names.WORDS["place_stems"], "bach", 0),
    ):
        line_names = names.iterate_names(rng, stems, suffix)
        # Water flows westward, and streams already run from spring to mouth.
        flow_lines = shapely.reverse(lines) if half_width_m else lines
        dataset.add_ways(
            flow_lines, [{"waterway": waterway, "name": next(line_names)} for _ in lines]
        )
        for surface in shapely.buffer(lines, half_width_m, quad_segs=3, cap_style="flat"):
            dataset.add_area(surface, {"natural": "water", "water": waterway})
    lake_names = names.iterate_names(rng, names.WORDS["place_stems"], "see")
    for lake in shapely.simplify(landscape.lakes, 1.5):
        dataset.add_area(lake, {"natural": "water", "water": "lake", "name": next(lake_names)})
    for floodplain in shapely.intersection(landscape.floodplains, landscape.frame):
        dataset.add_area(floodplain, {"landuse": "meadow"})


def add_railways(dataset: OsmDataset, landscape: Landscape) -> None:
    bridge_zone = Zone(
        np.concatenate([landscape.water_zone.polygons, buffer_lines(landscape.motorways, 32)])
    )
    tags = {"railway": "rail", "usage": "main"}
    add_lines_with_bridges(dataset, landscape.railways, tags, bridge_zone)


def add_motorways(dataset: OsmDataset, landscape: Landscape, graph: StreetGraph) -> None:
    main_bridges = graph.lines[graph.is_bridge & np.isin(graph.kinds, ["primary", "secondary"])]
    for index, motorway in enumerate(landscape.motorways):
        directions = geo.to_array([motorway, motorway.reverse()])
        carriageways = shapely.segmentize(
            shapely.offset_curve(directions, -CARRIAGEWAY_OFFSET_M), 150
        )
        tags = {"highway": "motorway", "oneway": "yes", "ref": f"A {408 + 3 * index}"}
        add_lines_with_bridges(dataset, carriageways, tags, landscape.water_zone)
        for bridge in main_bridges[shapely.intersects(main_bridges, motorway)]:
            ramps = geo.to_array([r for way in carriageways for r in create_ramps(way, bridge)])
            ramps = ramps[shapely.is_empty(landscape.water_zone.get_local_areas(ramps))]
            dataset.add_ways(ramps, [{"highway": "motorway_link", "oneway": "yes"}] * len(ramps))


def create_ramps(
    carriageway: shapely.LineString, bridge: shapely.LineString
) -> list[shapely.LineString]:
    """Return the exit and the entry between `carriageway` and the nearer end of `bridge`."""
    bridge_end = min(shapely.get_parts(bridge.boundary), key=carriageway.distance)
    vertices = shapely.get_coordinates(carriageway)
    distances_m = carriageway.project(bridge_end) + np.array([-RAMP_LENGTH_M, RAMP_LENGTH_M])
    targets = shapely.get_coordinates(shapely.line_interpolate_point(carriageway, distances_m))
    exit_point, entry_point = vertices[KDTree(vertices).query(targets)[1]]
    return [
        shapely.LineString([exit_point, bridge_end.coords[0]]),
        shapely.LineString([bridge_end.coords[0], entry_point]),
    ]


def add_lines_with_bridges(
    dataset: OsmDataset, lines: Geometries, tags: Tags, bridge_zone: Zone
) -> None:
    ground_lines, _ = geo.extract_lines(bridge_zone.subtract_from(lines))
    dataset.add_ways(ground_lines, [tags] * len(ground_lines))
    bridges, _ = geo.extract_lines(bridge_zone.intersect_with(lines))
    dataset.add_ways(bridges, [{**tags, "bridge": "yes", "layer": "1"}] * len(bridges))
