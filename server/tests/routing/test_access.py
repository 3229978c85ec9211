import pytest

from tests.support.routes import CYCLEWAY, STREET, approx_m, list_instruction_types

A, MIDDLE, B = (0, 0), (100, 0), (200, 0)
DIRECT_M, DETOUR_M = 200, 600


def add_direct_way_and_detour(osm, direct_tags):
    osm.add_way([A, MIDDLE, B], direct_tags)
    osm.add_way([A, (0, 200), (200, 200), B], STREET)


@pytest.mark.parametrize(
    ("tags", "expected_m"),
    [
        pytest.param({"oneway": "yes"}, DETOUR_M, id="oneway"),
        pytest.param({"oneway": "yes", "oneway:bicycle": "no"}, DIRECT_M, id="exemption"),
        pytest.param({"oneway": "yes", "cycleway:left": "opposite_lane"}, DIRECT_M, id="lane"),
        pytest.param({"oneway": "yes", "cycleway:left": "track"}, DETOUR_M, id="left_track"),
        pytest.param({"junction": "roundabout"}, DETOUR_M, id="roundabout"),
        pytest.param(
            {"junction": "roundabout", "oneway:bicycle": "no"}, DIRECT_M, id="two_way_roundabout"
        ),
    ],
)
def test_riding_against_the_way_direction(osm, plan, tags, expected_m):
    add_direct_way_and_detour(osm, STREET | tags)

    assert plan(B, A)["distanceM"] == approx_m(expected_m)
    assert plan(A, B)["distanceM"] == approx_m(DIRECT_M)


@pytest.mark.parametrize(
    ("tags", "expected_m"),
    [
        pytest.param(STREET | {"access": "private"}, DETOUR_M, id="private"),
        pytest.param(STREET | {"vehicle": "private"}, DETOUR_M, id="private_for_vehicles"),
        pytest.param(STREET | {"access": "private", "bicycle": "yes"}, DIRECT_M, id="exemption"),
        pytest.param({"highway": "motorway"}, DETOUR_M, id="motorway"),
        pytest.param({"highway": "primary", "motorroad": "yes"}, DETOUR_M, id="motorroad"),
        pytest.param({"highway": "construction"}, DETOUR_M, id="construction"),
        pytest.param({"highway": "proposed"}, DETOUR_M, id="proposed"),
    ],
)
def test_shortest_route_respects_access(osm, plan, tags, expected_m):
    add_direct_way_and_detour(osm, tags)

    assert plan(A, B, routing_mode="shortest")["distanceM"] == approx_m(expected_m)


@pytest.mark.parametrize(
    ("tags", "expected_m"),
    [
        pytest.param({"barrier": "gate", "bicycle": "no"}, DETOUR_M, id="closed_gate"),
        pytest.param({"barrier": "bollard"}, DIRECT_M, id="bollard"),
    ],
)
def test_barrier_in_the_middle_of_a_way(osm, plan, tags, expected_m):
    add_direct_way_and_detour(osm, STREET)
    osm.add_node(MIDDLE, tags)

    assert plan(A, B, routing_mode="shortest")["distanceM"] == approx_m(expected_m)


def test_gate_between_two_ways_blocks_a_route_that_starts_beside_it(osm, plan):
    osm.add_way([A, MIDDLE], STREET)
    osm.add_way([MIDDLE, B], STREET)
    osm.add_way([A, (0, 200), (200, 200), B], STREET)
    osm.add_node(MIDDLE, {"barrier": "gate", "access": "private"})

    assert plan((95, 0), B)["distanceM"] == approx_m(95 + DETOUR_M)


def test_gate_on_a_junction_does_not_block_the_through_street(osm, plan):
    add_direct_way_and_detour(osm, STREET)
    osm.add_way([MIDDLE, (100, -50)], {"highway": "service"})
    osm.add_node(MIDDLE, {"barrier": "gate", "access": "private"})

    assert plan(A, B)["distanceM"] == approx_m(DIRECT_M)


def test_address_behind_a_gate_on_a_private_way_is_reachable_at_its_real_distance(osm, plan):
    osm.add_way([A, B], STREET)
    osm.add_way([B, (200, 50), (200, 300)], STREET | {"access": "private"})
    osm.add_node((200, 50), {"barrier": "gate", "access": "private"})

    assert plan(A, (200, 300))["distanceM"] == approx_m(500)


def test_short_private_way_is_no_shortcut(osm, plan):
    osm.add_way([A, (10, 0)], STREET | {"access": "private"})
    osm.add_way([A, (0, 1000), (10, 1000), (10, 0)], STREET)

    assert plan((0, 20), (10, 20), routing_mode="shortest")["distanceM"] == approx_m(1970)


@pytest.mark.parametrize("routing_mode", ["beautiful", "convenient", "shortest"])
def test_mandatory_cycleway_wins_over_the_shorter_road(osm, plan, routing_mode):
    osm.add_way([A, B], {"highway": "secondary", "bicycle": "use_sidepath"})
    osm.add_way([A, (0, 10), (200, 10), B], CYCLEWAY)

    assert plan(A, B, routing_mode=routing_mode)["distanceM"] == approx_m(220)


def test_sidepath_road_joins_two_cycleways(osm, plan):
    osm.add_way([A, MIDDLE], CYCLEWAY)
    osm.add_way([MIDDLE, (105, 0)], {"highway": "secondary", "bicycle": "use_sidepath"})
    osm.add_way([(105, 0), B], CYCLEWAY)

    assert plan(A, B)["distanceM"] == approx_m(200)


def add_way_with_middle_part(osm, length_m, part_length_m, part_tags):
    osm.add_way([A, MIDDLE], STREET)
    osm.add_way([MIDDLE, (100 + part_length_m, 0)], part_tags)
    osm.add_way([(100 + part_length_m, 0), (length_m, 0)], STREET)


@pytest.mark.parametrize(
    ("routing_mode", "expected_m"), [("beautiful", 1300), ("convenient", 1300), ("shortest", 970)]
)
def test_only_shortest_takes_avoidable_steps(osm, plan, routing_mode, expected_m):
    add_way_with_middle_part(osm, 970, 70, {"highway": "steps"})
    osm.add_way([A, (0, 165), (970, 165), (970, 0)], STREET)

    assert plan(A, (970, 0), routing_mode=routing_mode)["distanceM"] == approx_m(expected_m)


def test_unavoidable_steps_are_announced(osm, plan):
    add_way_with_middle_part(osm, 970, 70, {"highway": "steps"})

    assert list_instruction_types(plan(A, (970, 0))) == ["steps"]


@pytest.mark.parametrize("tags", [{"highway": "footway"}, CYCLEWAY | {"bicycle": "dismount"}])
def test_short_pushing_that_saves_a_long_detour_is_used_and_announced(osm, plan, tags):
    add_way_with_middle_part(osm, 200, 20, tags)
    osm.add_way([A, (0, 1000), (200, 1000), B], STREET)

    route = plan(A, B)

    assert route["distanceM"] == approx_m(200)
    assert list_instruction_types(route) == ["push"]


def test_ferry_is_used_and_shown_when_the_bridge_is_far(osm, plan):
    add_way_with_middle_part(osm, 500, 300, {"route": "ferry", "bicycle": "yes"})
    osm.add_way([A, (0, 12_000), (500, 12_000), (500, 0)], STREET)

    route = plan(A, (500, 0))

    way_types = [section["wayType"] for section in route["sections"]]
    assert way_types == ["quietRoad", "ferry", "quietRoad"]
    assert list_instruction_types(route) == ["ferry"]
