"""Railway stations, ferry terminals and bus stops."""

import itertools

import numpy as np
import shapely

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Floats, Tags
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.osm_dataset import OsmDataset
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.street_graph import StreetGraph
from spokeway_dev.demo_region.street_tags import MAIN_ROAD_KINDS

# No real district has the key 00000, so no real departure service knows these stops.
STOP_ID_PREFIX = "de:00000:"
MAX_STATION_DISTANCE_M = 1_000
Stop = tuple[Floats, Tags]


def add_transit_stops(
    dataset: OsmDataset,
    graph: StreetGraph,
    street_tags: list[Tags],
    landscape: Landscape,
    settlements: Settlements,
    density: Density,
) -> None:
    stops = itertools.chain(
        list_stations(landscape, settlements),
        list_ferry_terminals(graph, street_tags, settlements),
        list_bus_stops(graph, street_tags, settlements, density.bus_stop_spacing_m),
    )
    for stop_number, (point, tags) in enumerate(stops, 1_000):
        dataset.add_node(point, {**tags, "ref:IFOPT": f"{STOP_ID_PREFIX}{stop_number}"})


def list_stations(landscape: Landscape, settlements: Settlements) -> list[Stop]:
    centers = geo.to_points(settlements.centers)
    indices, railway_indices = shapely.STRtree(landscape.railways).query_nearest(
        centers, max_distance=MAX_STATION_DISTANCE_M, all_matches=False
    )
    links = shapely.shortest_line(landscape.railways[railway_indices], centers[indices])
    stations = []
    for index, point in zip(indices, geo.interpolate_points(links, 0), strict=True):
        settlement = settlements.items[index]
        tags = {
            "railway": "station" if settlement.is_town else "halt",
            "public_transport": "station",
            "train": "yes",
            "name": f"{settlement.name} Hbf" if settlement.kind == "city" else settlement.name,
        }
        stations.append((point, tags))
    return stations


def list_ferry_terminals(
    graph: StreetGraph, street_tags: list[Tags], settlements: Settlements
) -> list[Stop]:
    is_ferry = [tags.get("route") == "ferry" for tags in street_tags]
    points = graph.vertices[graph.endpoints[is_ferry, 0]]
    return [
        (point, {"amenity": "ferry_terminal", "name": f"Fähre {settlements.items[index].name}"})
        for point, index in zip(points, settlements.locate(points)[0], strict=True)
    ]


def list_bus_stops(
    graph: StreetGraph, street_tags: list[Tags], settlements: Settlements, spacing_m: float
) -> list[Stop]:
    """Return stops on the main roads of settlements, each named after a street that joins."""
    is_main_road = np.isin(graph.kinds, MAIN_ROAD_KINDS)
    side_streets = {
        vertex: street_tags[edge]["name"]
        for edge in np.flatnonzero((graph.kinds == "street") & graph.is_built_up)
        if "name" in street_tags[edge]
        for vertex in graph.endpoints[edge]
    }
    has_side_street = np.isin(graph.endpoints[:, 0], list(side_streets))
    edges = np.flatnonzero(is_main_road & has_side_street & ~graph.is_bridge)
    edges = edges[geo.select_spaced_points(graph.midpoints[edges], spacing_m)]
    points = graph.get_roadside_points(6)[edges]
    tags = {"highway": "bus_stop", "public_transport": "platform", "bus": "yes"}
    return [
        (point, tags | {"name": f"{settlements.items[index].name} {side_streets[vertex]}"})
        for point, index, vertex in zip(
            points, settlements.locate(points)[0], graph.endpoints[edges, 0], strict=True
        )
    ]
