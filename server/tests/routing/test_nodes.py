import pytest

from tests.support.osm_builder import to_position
from tests.support.routes import (
    CYCLEWAY,
    STREET,
    add_connection,
    approx_m,
    list_instructions,
    post_route,
)

A, B, C = (0, 0), (2000, 0), (2000, 2000)
FOLLOW_SIGNS = {"plan_mode": "node", "routing_mode": "beautiful"}


def add_nodes(osm, numbers_by_point):
    for point, number in numbers_by_point.items():
        osm.add_node(point, {"rcn_ref": str(number)})


def add_triangle(osm):
    add_nodes(osm, {A: 1, B: 2, C: 3})
    for points in ([A, B], [B, C], [C, A]):
        add_connection(osm, points)


def list_numbers(route):
    return [node["number"] for node in route["nodes"]]


def get_nodes(client):
    return client.get("/nodes").json["items"]


def test_node_mode_snaps_to_a_node_within_300_m(osm, plan):
    add_triangle(osm)

    start = plan((-299, 0), B, plan_mode="node")["waypoints"][0]

    assert (start["nodeNumber"], start["distM"]) == (1, 0)


def test_node_mode_refuses_a_point_beyond_300_m(osm, import_osm, client):
    add_triangle(osm)
    import_osm()

    error = post_route(client, [B, (-301, 0)], plan_mode="node").json

    assert (error["code"], error["waypointIndex"]) == ("no_node_nearby", 1)


def test_node_id_overrides_the_coordinates(osm, import_osm, client):
    add_triangle(osm)
    import_osm()
    waypoint = {**to_position(*B), "nodeId": get_nodes(client)[2]["id"]}

    assert post_route(client, [A, waypoint]).json["waypoints"][1]["nodeNumber"] == 3


def test_round_trip_returns_to_its_start_node(osm, plan):
    add_triangle(osm)

    route = plan(A, B, C, round_trip=True, **FOLLOW_SIGNS)

    assert list_numbers(route) == [1, 2, 3, 1]
    assert route["distanceM"] == approx_m(6828)
    assert [waypoint["role"] for waypoint in route["waypoints"]] == ["start", "stop", "stop"]


def test_door_route_lists_the_nodes_that_it_passes(osm, plan):
    add_triangle(osm)

    nodes = plan((1500, 0), (2000, 500))["nodes"]

    assert [(node["number"], node["distM"]) for node in nodes] == [(2, approx_m(500))]


def test_stop_at_a_node_is_announced_as_the_turn_at_that_node(osm, plan):
    add_triangle(osm)
    osm.add_way([B, (3000, 0)], STREET)

    [maneuver] = list_instructions(plan(A, B, C, **FOLLOW_SIGNS))

    assert (maneuver["type"], maneuver["nodeNumber"], maneuver["waypointIndex"]) == ("left", 2, 1)


def test_node_without_a_turn_gets_a_maneuver(osm, plan):
    add_nodes(osm, {(1000, 0): 42})
    add_connection(osm, [A, (1000, 0), B])

    [maneuver] = list_instructions(plan(A, B))

    assert (maneuver["type"], maneuver["nodeNumber"]) == ("straight", 42)


def add_split_node(osm):
    add_nodes(osm, {A: 1, (1000, 0): 85, (1040, 0): 85, B: 2})
    add_connection(osm, [A, (1000, 0), (1040, 0), B])


def test_split_node_has_one_marker(osm, import_osm, client):
    add_split_node(osm)
    import_osm()

    assert [node["number"] for node in get_nodes(client)] == [1, 2, 85]


def test_split_node_is_listed_once(osm, plan):
    add_split_node(osm)

    assert list_numbers(plan(A, B, **FOLLOW_SIGNS)) == [1, 85, 2]
    assert list_numbers(plan(B, (1020, 0), A, **FOLLOW_SIGNS)) == [2, 85, 1]


def test_split_node_has_the_same_distance_both_ways(osm, plan):
    add_split_node(osm)

    assert plan(B, (1020, 0), **FOLLOW_SIGNS)["distanceM"] == approx_m(960)
    assert plan((1020, 0), B, **FOLLOW_SIGNS)["distanceM"] == approx_m(960)


def test_distant_nodes_with_one_number_are_distinct_and_name_their_cities(osm, import_osm, client):
    add_nodes(osm, {A: 12, (20_000, 0): 12})
    add_connection(osm, [A, (20_000, 0)])
    osm.add_node((0, 500), {"place": "town", "name": "Westfeld"})
    osm.add_node((20_000, 500), {"place": "town", "name": "Ostheim"})
    import_osm()

    assert {node["city"] for node in get_nodes(client)} == {"Westfeld", "Ostheim"}


def test_node_off_the_node_network_is_signposted(osm, import_osm, client):
    add_nodes(osm, {A: 1, C: 2})
    add_connection(osm, [A, B])
    osm.add_way([B, C], STREET)
    import_osm()

    assert [node["network"] for node in get_nodes(client)] == ["tourist", "signposted"]


def test_node_id_survives_an_import_in_which_its_point_was_redrawn(osm, import_osm, client):
    add_triangle(osm)
    import_osm()
    previous_ids = [node["id"] for node in get_nodes(client)]
    osm.nodes[A].tags.clear()
    add_nodes(osm, {(30, 0): 1})

    import_osm()

    assert [node["id"] for node in get_nodes(client)] == previous_ids


def test_each_direction_takes_its_branch_of_a_connection(osm, plan):
    add_nodes(osm, {A: 1, B: 2})
    add_connection(osm, [A, (0, 100), (2000, 100), B], role="forward")
    add_connection(osm, [A, (0, -300), (2000, -300), B], role="backward")

    assert plan(A, B, **FOLLOW_SIGNS)["distanceM"] == approx_m(2200)
    assert plan(B, A, **FOLLOW_SIGNS)["distanceM"] == approx_m(2600)


@pytest.mark.parametrize(("plan_mode", "expected_m"), [("node", 6000), ("door", 2000)])
def test_only_node_legs_follow_the_signs_past_a_shortcut(osm, plan, plan_mode, expected_m):
    add_nodes(osm, {A: 1, B: 2})
    add_connection(osm, [A, (0, 2000), C, B])
    osm.add_way([A, B], CYCLEWAY)

    route = plan(A, B, plan_mode=plan_mode, routing_mode="beautiful")

    assert route["distanceM"] == approx_m(expected_m)


def test_node_leg_leaves_the_network_where_it_has_no_path(osm, plan):
    add_nodes(osm, {A: 1, C: 2})
    add_connection(osm, [A, B])
    osm.add_way([B, C], STREET)

    assert plan(A, C, **FOLLOW_SIGNS)["distanceM"] == approx_m(4000)


def test_unchanged_node_list_is_not_sent_again(osm, import_osm, client):
    add_triangle(osm)
    import_osm()
    etag = client.get("/nodes").headers["ETag"]

    assert client.get("/nodes", headers={"If-None-Match": etag}).status_code == 304


def test_node_leg_bridges_a_short_gap_in_its_connection(osm, plan):
    add_nodes(osm, {A: 1, B: 2})
    add_connection(osm, [A, (1000, 0)])
    osm.add_way([(1000, 0), (1030, 0)], STREET)
    add_connection(osm, [(1030, 0), B])
    add_connection(osm, [A, (0, 2000), C, B])

    assert plan(A, B, **FOLLOW_SIGNS)["distanceM"] == approx_m(2000)


@pytest.mark.parametrize(("offset_m", "expected_m"), [(2000, 6000), (2500, 2000), (9000, 2000)])
def test_connection_mapped_in_one_direction_beats_only_a_long_way_round(
    osm, plan, offset_m, expected_m
):
    add_nodes(osm, {A: 1, B: 2})
    add_connection(osm, [B, A], role="forward")
    add_connection(osm, [A, (0, offset_m), (2000, offset_m), B])

    assert plan(A, B, **FOLLOW_SIGNS)["distanceM"] == approx_m(expected_m)
