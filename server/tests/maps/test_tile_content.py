import pytest

from tests.maps.support import build_square, fetch_features, fetch_properties

LINE = [(0, 0), (300, 0)]


@pytest.mark.parametrize(
    ("zoom", "expected_properties"),
    [
        (10, []),
        (11, [{"kind": "street"}]),
        (12, [{"kind": "street"}]),
        (13, [{"kind": "street", "name": "Müllerstraße"}]),
    ],
)
def test_street_gains_detail_with_zoom(osm, import_osm, client, zoom, expected_properties):
    osm.add_way(LINE, {"highway": "residential", "name": "Müllerstraße"})
    import_osm()

    assert fetch_properties(client, zoom, "road") == expected_properties


def test_buildings_start_at_zoom_14(osm, import_osm, client):
    osm.add_way(build_square(20), {"building": "yes"})
    import_osm()

    assert [len(fetch_features(client, zoom, "building")) for zoom in (13, 14)] == [0, 1]


def test_building_thinner_than_the_tolerance_does_not_fail_the_import(osm, import_osm, client):
    osm.add_way([(0, 0), (200, 0), (200, 0.3), (0, 0.3), (0, 0)], {"building": "wall"})
    osm.add_way(LINE, {"highway": "residential"})
    import_osm()

    assert fetch_properties(client, 14, "road") == [{"kind": "street"}]


def test_consecutive_ways_of_a_street_merge_into_one_line(osm, import_osm, client):
    osm.add_way([(0, 0), (50, 0)], {"highway": "residential", "name": "Ring"})
    osm.add_way([(50, 0), (100, 0)], {"highway": "residential", "name": "Ring"})
    import_osm()

    [street] = fetch_features(client, 14, "road")

    assert street["geometry"]["type"] == "LineString"


def test_wood_of_small_parcels_is_visible_at_zoom_8(osm, import_osm, client):
    for column in range(8):
        for row in range(8):
            osm.add_way(build_square(100, (column * 105, row * 105)), {"landuse": "forest"})
    import_osm()

    assert fetch_properties(client, 8, "land") == [{"kind": "wood"}]


def test_pond_is_dropped_at_low_zoom(osm, import_osm, client):
    osm.add_way(build_square(40), {"natural": "water"})
    import_osm()

    assert [len(fetch_features(client, zoom, "water")) for zoom in (9, 14)] == [0, 1]


def test_town_is_labeled_at_the_lowest_zoom(osm, import_osm, client):
    osm.add_node((0, 0), {"place": "town", "name": "Altdorf"})
    import_osm()

    assert fetch_properties(client, 6, "settlement") == [{"kind": "town", "name": "Altdorf"}]


def test_node_network_has_its_own_layer(osm, import_osm, client):
    way_id = osm.add_way(LINE, {"highway": "cycleway"})
    tags = {"type": "route", "route": "bicycle", "network:type": "node_network"}
    osm.add_relation([("w", way_id, "")], tags)
    import_osm()

    assert fetch_properties(client, 12, "network") == [{"kind": "tourist"}]


def test_new_import_replaces_the_features(osm, import_osm, client):
    osm.add_node((0, 0), {"place": "town", "name": "Altdorf"})
    import_osm()
    fetch_properties(client, 12, "settlement")
    osm.add_node((0, 0), {"name": "Neudorf"})
    import_osm()

    assert fetch_properties(client, 12, "settlement") == [{"kind": "town", "name": "Neudorf"}]
