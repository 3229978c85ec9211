import pytest
import shapely

from spokeway.maps.scenery import load_scenery_geometries
from tests.maps.support import build_square, to_point

LAKE_RELATION_TAGS = {"type": "multipolygon", "natural": "water"}
MISSING_ID = 999


@pytest.fixture
def import_scenery(app, import_osm):
    def run_import():
        import_osm()
        with app.app_context():
            return shapely.GeometryCollection(list(load_scenery_geometries()))

    return run_import


@pytest.mark.parametrize("tags", [{"natural": "water"}, {"landuse": "forest"}])
def test_wood_and_water_are_scenery(osm, import_scenery, tags):
    osm.add_way(build_square(400), tags)

    assert import_scenery().contains(to_point(0, 0))


def test_built_up_area_is_not_scenery(osm, import_scenery):
    osm.add_way(build_square(400), {"landuse": "residential"})

    assert import_scenery().is_empty


def test_island_is_not_part_of_its_lake(osm, import_scenery):
    shore_id = osm.add_way(build_square(900), {})
    island_id = osm.add_way(build_square(300), {})
    osm.add_relation([("w", shore_id, "outer"), ("w", island_id, "inner")], LAKE_RELATION_TAGS)

    lake = import_scenery()

    assert lake.contains(to_point(300, 0))
    assert not lake.contains(to_point(0, 0))


def test_relation_with_a_missing_member_is_imported(osm, import_scenery):
    shore_id = osm.add_way(build_square(900)[:-1], {})
    osm.add_relation([("w", shore_id, "outer"), ("w", MISSING_ID, "outer")], LAKE_RELATION_TAGS)

    assert import_scenery().contains(to_point(0, 0))


def test_area_with_a_missing_node_is_imported(osm, import_scenery):
    osm.add_way(build_square(900), {"natural": "water"})
    osm.ways[-1].nodes = [MISSING_ID, *osm.ways[-1].nodes[:-1], MISSING_ID]

    assert import_scenery().contains(to_point(0, 0))


def test_area_is_clipped_to_the_region(osm, import_scenery):
    osm.add_way(build_square(200_000), {"natural": "wood"})

    wood = import_scenery()

    assert wood.contains(to_point(0, 0))
    assert not wood.contains(to_point(50_000, 0))
