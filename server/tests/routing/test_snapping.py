import pytest

from tests.support.osm_builder import to_position
from tests.support.routes import STREET, approx_m, list_instruction_types, post_route

WEST, JUNCTION, EAST = (0, 0), (500, 0), (1000, 0)


@pytest.fixture(autouse=True)
def main_street(osm):
    osm.add_way([WEST, JUNCTION], STREET | {"name": "Main Street"})
    osm.add_way([JUNCTION, EAST], STREET | {"name": "Main Street"})


def test_point_beside_an_isolated_car_park_snaps_to_the_street(osm, plan):
    osm.add_way([(280, 35), (320, 35)], {"highway": "service"})

    start = plan((300, 30), EAST)["waypoints"][0]

    assert {"lat": start["lat"], "lon": start["lon"]} == pytest.approx(to_position(300, 0))


def test_points_on_a_one_way_dead_end_route_in_both_orders(osm, plan):
    osm.add_way([JUNCTION, (500, 400)], STREET | {"oneway": "yes"})

    assert plan((500, 100), (500, 300))["distanceM"] == approx_m(200)
    assert plan((500, 300), (500, 100))["distanceM"] == approx_m(200)


def test_points_on_one_edge_take_the_short_path_in_both_orders(plan):
    assert plan((100, 0), (300, 0))["distanceM"] == approx_m(200)
    assert plan((300, 0), (100, 0))["distanceM"] == approx_m(200)


def test_points_on_one_one_way_edge_take_the_short_path_only_where_it_is_legal(osm, plan):
    osm.add_way([WEST, (0, 200), (500, 200), JUNCTION], STREET | {"oneway": "yes"})

    assert plan((100, 200), (300, 200))["distanceM"] == approx_m(200)
    assert plan((300, 200), (100, 200))["distanceM"] == approx_m(1200)


@pytest.mark.parametrize("structure_tags", [{"bridge": "viaduct"}, {"tunnel": "yes"}])
def test_address_beside_a_viaduct_or_tunnel_snaps_to_its_street(osm, plan, structure_tags):
    osm.add_way([WEST, (0, 18), (500, 18), JUNCTION], STREET | structure_tags | {"name": "Bypass"})

    assert plan((300, 15), EAST)["waypoints"][0]["label"] == "Main Street"


def test_stopover_just_inside_a_side_street_makes_no_spur(osm, plan):
    osm.add_way([JUNCTION, (500, 300)], STREET)

    route = plan(WEST, (500, 10), EAST)

    assert route["distanceM"] == approx_m(1000)
    assert list_instruction_types(route) == ["stopover"]


def test_stopover_at_the_end_of_a_dead_end_is_visited(osm, plan):
    osm.add_way([JUNCTION, (500, 300)], STREET)

    route = plan(WEST, (500, 300), EAST)

    assert route["distanceM"] == approx_m(1600)
    assert route["waypoints"][1]["distM"] == approx_m(800)


def test_waypoint_on_an_unnamed_path_takes_the_nearest_street_name(osm, plan):
    osm.add_way([JUNCTION, (500, 300)], {"highway": "cycleway"})

    assert plan((500, 40), EAST)["waypoints"][0]["label"] == "Main Street"


def test_identical_waypoints_give_a_route_of_length_zero(plan):
    route = plan((100, 0), (100, 0))

    assert route["distanceM"] == 0
    assert len(route["geometry"]["coordinates"]) == 2


def test_island_has_no_route_to_the_mainland(osm, import_osm, client):
    osm.add_way([(0, 5000), (200, 5000)], STREET)
    import_osm()

    response = post_route(client, [WEST, (100, 5000)])

    assert (response.status_code, response.json["code"]) == (404, "no_route")
