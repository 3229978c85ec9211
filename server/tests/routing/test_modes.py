import pytest

from tests.support.routes import CYCLEWAY, STREET, add_connection, approx_m

A, B = (0, 0), (1000, 0)


def get_detour(length_m):
    offset_m = (length_m - 1000) / 2
    return [A, (0, offset_m), (1000, offset_m), B]


@pytest.mark.parametrize(("detour_m", "expected_m"), [(1660, 1660), (1674, 1000)])
def test_beautiful_counts_the_tourist_network_at_60_percent(osm, plan, detour_m, expected_m):
    osm.add_way([A, B], STREET)
    add_connection(osm, get_detour(detour_m))

    assert plan(A, B, routing_mode="beautiful")["distanceM"] == approx_m(expected_m)


@pytest.mark.parametrize(("detour_m", "expected_m"), [(1326, 1326), (1340, 1000)])
def test_convenient_counts_signposted_ways_at_75_percent(osm, plan, detour_m, expected_m):
    osm.add_way([A, B], STREET)
    osm.add_way(get_detour(detour_m), CYCLEWAY | {"lcn": "yes"})

    assert plan(A, B, routing_mode="convenient")["distanceM"] == approx_m(expected_m)


@pytest.mark.parametrize("tags", [{"highway": "primary"}, {"highway": "track", "surface": "sand"}])
@pytest.mark.parametrize(("routing_mode", "expected_m"), [("convenient", 1200), ("shortest", 1000)])
def test_only_shortest_takes_an_unpleasant_way(osm, plan, tags, routing_mode, expected_m):
    osm.add_way([A, B], tags)
    osm.add_way(get_detour(1200), STREET)

    assert plan(A, B, routing_mode=routing_mode)["distanceM"] == approx_m(expected_m)


def test_shortest_rides_where_a_footway_is_drawn_over_the_street(osm, plan):
    osm.add_way([(300, 0), (600, 0)], {"highway": "footway"})
    osm.add_way([A, (300, 0), (600, 0), B], STREET)

    sections = plan(A, B, routing_mode="shortest")["sections"]

    assert [section["wayType"] for section in sections] == ["quietRoad"]


def test_beautiful_accepts_a_small_detour_past_a_sight(osm, plan):
    osm.add_way([A, (500, -150), B], STREET)
    osm.add_way([A, (500, 160), B], STREET)
    osm.add_node((500, 190), {"tourism": "museum", "name": "Mining Museum"})

    beautiful = plan(A, B, routing_mode="beautiful")

    assert [sight["name"] for sight in beautiful["sights"]] == ["Mining Museum"]
    assert plan(A, B, routing_mode="convenient")["sights"] == []


def test_sections_report_way_type_surface_and_network(osm, plan):
    osm.add_way([A, (200, 0)], {"highway": "primary"})
    osm.add_way([(200, 0), (400, 0)], {"highway": "tertiary"})
    add_connection(osm, [(400, 0), B], CYCLEWAY | {"surface": "gravel"})

    assert plan(A, B)["sections"] == [
        {"startM": 0, "endM": 400, "wayType": "busyRoad", "surface": "paved", "network": "none"},
        {
            "startM": 400,
            "endM": 1000,
            "wayType": "bikePath",
            "surface": "unpaved",
            "network": "tourist",
        },
    ]
