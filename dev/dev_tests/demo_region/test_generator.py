from collections import Counter

import numpy as np
import osmium
import pytest
import rasterio
import shapely
from scipy.cluster.hierarchy import DisjointSet
from scipy.spatial.distance import pdist

from spokeway_dev.demo_region.density import METROPOLITAN
from spokeway_dev.demo_region.generator import MIN_SCALE, generate_demo_region
from tests.support.application import (
    create_temporary_database,
    create_test_app,
    migrate_database,
    run_region_import,
)

METERS_PER_DEGREE_LON_LAT = np.array([69_221, 111_195])


class OsmFile:
    """Tagged objects as dictionaries of their tags, with geometries in degrees."""

    def __init__(self, path):
        self.nodes, self.ways, self.relations = [], {}, []
        processor = osmium.FileProcessor(path).with_locations()
        for item in processor.with_filter(osmium.filter.EmptyTagFilter()):
            tags = dict(item.tags)
            if item.is_node():
                self.nodes.append(tags | {"id": item.id, "point": (item.lon, item.lat)})
            elif item.is_relation():
                self.relations.append(tags | {"way_ids": [member.ref for member in item.members]})
            elif "building" in tags:
                self.ways[item.id] = tags
            else:
                line = shapely.LineString([(node.lon, node.lat) for node in item.nodes])
                node_ids = [node.ref for node in item.nodes]
                self.ways[item.id] = tags | {"line": line, "node_ids": node_ids}

    def list_streets(self):
        return [
            way
            for way in self.ways.values()
            if way.get("highway") not in (None, "motorway", "motorway_link") or "route" in way
        ]

    def list_network_nodes(self):
        return [node for node in self.nodes if "rcn_ref" in node]

    def list_network_ways(self):
        connections = [r for r in self.relations if r.get("network:type") == "node_network"]
        return [self.ways[i] for i in {i for relation in connections for i in relation["way_ids"]}]


def find_components(ways):
    components = DisjointSet(node_id for way in ways for node_id in way["node_ids"])
    for way in ways:
        for node_id in way["node_ids"]:
            components.merge(way["node_ids"][0], node_id)
    return components


def measure_lengths_m(ways):
    lines = [way["line"] for way in ways]
    return shapely.length(shapely.transform(lines, lambda p: p * METERS_PER_DEGREE_LON_LAT))


def read_files(config_path):
    return {path.name: path.read_bytes() for path in config_path.parent.iterdir()}


@pytest.fixture(scope="module")
def region_directory(tmp_path_factory):
    return generate_demo_region(tmp_path_factory.mktemp("region")).parent


@pytest.fixture(scope="module")
def osm(region_directory):
    return OsmFile(region_directory / "map.osm.pbf")


@pytest.fixture(scope="module")
def small_config_path(tmp_path_factory):
    return generate_demo_region(tmp_path_factory.mktemp("small"), scale=MIN_SCALE, seed=7)


@pytest.fixture(scope="module")
def metropolitan_osm(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("metropolitan")
    generate_demo_region(output_directory, scale=MIN_SCALE, density=METROPOLITAN)
    return OsmFile(output_directory / "map.osm.pbf")


def test_equal_seeds_yield_identical_files(small_config_path, tmp_path):
    config_path = generate_demo_region(tmp_path, scale=MIN_SCALE, seed=7)

    assert read_files(config_path) == read_files(small_config_path)


def test_different_seeds_yield_different_maps(small_config_path, tmp_path):
    config_path = generate_demo_region(tmp_path, scale=MIN_SCALE, seed=8)

    assert read_files(config_path)["map.osm.pbf"] != read_files(small_config_path)["map.osm.pbf"]


@pytest.mark.parametrize("scale", [MIN_SCALE - 0.001, float("nan"), float("inf")])
def test_rejects_invalid_scale(tmp_path, scale):
    with pytest.raises(ValueError, match=f"scale={scale}"):
        generate_demo_region(tmp_path, scale=scale)


def test_region_imports(small_config_path, tmp_path):
    with create_temporary_database() as database_url:
        migrate_database(database_url, tmp_path)
        with create_test_app(database_url, tmp_path) as app:
            result = run_region_import(app, small_config_path)

    assert result.exit_code == 0, result.output


def test_node_network_has_about_300_nodes(osm):
    assert len(osm.list_network_nodes()) == pytest.approx(300, rel=0.1)


def test_node_network_is_about_1200_km_long(osm):
    lengths_m = measure_lengths_m(osm.list_network_ways())

    assert lengths_m.sum() == pytest.approx(1_200_000, rel=0.1)


def test_node_network_connects_every_node(osm):
    components = find_components(osm.list_network_ways())

    assert len({components[node["id"]] for node in osm.list_network_nodes()}) == 1


def test_node_numbers_repeat_only_far_apart(osm):
    nodes = osm.list_network_nodes()

    distances_m = pdist([node["point"] * METERS_PER_DEGREE_LON_LAT for node in nodes])
    is_same_number = pdist([[int(node["rcn_ref"])] for node in nodes]) == 0

    assert distances_m[is_same_number].min() > 10_000


def test_street_graph_is_connected(osm):
    assert find_components(osm.list_streets()).n_subsets == 1


def test_only_bridges_and_ferries_cross_waterways(osm):
    waterways = [way["line"] for way in osm.ways.values() if "waterway" in way]
    streets = osm.list_streets()

    crossings = shapely.STRtree([way["line"] for way in streets]).query(waterways, "intersects")[1]

    kinds = {streets[index].get("bridge") or streets[index].get("route") for index in crossings}
    assert kinds == {"yes", "ferry"}


def test_addresses_are_unique(osm):
    addresses = Counter(
        (way["addr:city"], way["addr:street"], way["addr:housenumber"])
        for way in osm.ways.values()
        if "building" in way
    )

    assert max(addresses.values()) == 1


def test_viewpoints_are_higher_than_every_river(osm, region_directory):
    rivers = [way["line"] for way in osm.ways.values() if way.get("waterway") == "river"]
    viewpoints = [node["point"] for node in osm.nodes if node.get("tourism") == "viewpoint"]

    with rasterio.open(region_directory / "elevation.tif") as raster:
        river_elevations_m = list(raster.sample(shapely.get_coordinates(rivers)[::20]))
        viewpoint_elevations_m = list(raster.sample(viewpoints))

    assert np.min(viewpoint_elevations_m) > np.max(river_elevations_m) + 30


def test_metropolitan_streets_have_a_realistic_length(metropolitan_osm):
    lengths_m = measure_lengths_m(metropolitan_osm.list_streets())

    assert 30 < np.median(lengths_m) < 70


@pytest.mark.parametrize(
    ("key", "value", "utrecht_share"),
    [
        ("highway", "footway", 0.2),
        ("highway", "cycleway", 0.14),
        ("highway", "service", 0.12),
        ("oneway", "yes", 0.1),
    ],
)
def test_metropolitan_streets_have_realistic_tags(metropolitan_osm, key, value, utrecht_share):
    has_tag = [way.get(key) == value for way in metropolitan_osm.list_streets()]

    assert np.mean(has_tag) == pytest.approx(utrecht_share, abs=0.05)


def test_metropolitan_street_graph_is_connected(metropolitan_osm):
    assert find_components(metropolitan_osm.list_streets()).n_subsets == 1
