import itertools

import pytest

from spokeway.routing.loops.schemas import MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M
from tests.support.osm_builder import to_position
from tests.support.routes import (
    STREET,
    add_connection,
    list_segments,
    measure_repeated_share,
    post_loops,
    post_route,
)

START = to_position(100, 0)


def add_street_grid(osm):
    offsets_m = range(-4000, 4001, 500)
    for offset_m in offsets_m:
        osm.add_way([(offset_m, y_m) for y_m in offsets_m], STREET)
        osm.add_way([(x_m, offset_m) for x_m in offsets_m], STREET)


@pytest.fixture
def grid_loops(client, osm, import_osm):
    add_street_grid(osm)
    import_osm()
    return post_loops(client, START, 10_000).json


def test_suggests_three_loops_within_ten_percent_of_the_distance(grid_loops):
    distances_m = [loop["distanceM"] for loop in grid_loops["items"]]

    assert distances_m == pytest.approx([10_000] * 3, rel=0.1)


def test_loops_start_and_end_at_the_start(grid_loops):
    for loop in grid_loops["items"]:
        first, *_, last = loop["geometry"]["coordinates"]
        assert first == last == pytest.approx([START["lon"], START["lat"]], abs=1e-6)


def test_loops_repeat_under_fifteen_percent(grid_loops):
    assert max(map(measure_repeated_share, grid_loops["items"])) < 0.15


def test_loops_take_different_ways(grid_loops):
    for better, worse in itertools.combinations(grid_loops["items"], 2):
        common_segments = set(list_segments(better)) & set(list_segments(worse))
        assert len(common_segments) <= 0.6 * len(list_segments(worse))


def test_waypoints_reproduce_the_loop(client, grid_loops):
    modes = grid_loops["planMode"], grid_loops["routingMode"]

    for loop in grid_loops["items"]:
        assert post_route(client, loop["waypoints"], *modes, round_trip=True).json == loop


def test_same_request_gives_the_same_loops(client, grid_loops):
    assert post_loops(client, START, 10_000).json == grid_loops


def test_best_loop_follows_the_node_network(client, osm, import_osm):
    add_street_grid(osm)
    add_connection(osm, [(0, 0), (2500, 0), (2500, 2500), (0, 2500), (0, 0)])
    import_osm()

    best = post_loops(client, to_position(0, 0), 10_000).json["items"][0]

    assert {section["network"] for section in best["sections"]} == {"tourist"}


def test_ways_without_a_cycle_give_no_loops(client, osm, import_osm):
    osm.add_way([(x_m, 0) for x_m in range(0, 8001, 500)], STREET)
    import_osm()

    assert post_loops(client, START, 10_000).json["items"] == []


@pytest.mark.parametrize(
    ("start", "code"),
    [
        ({"lat": 52.52, "lon": 13.4}, "outside_planning_area"),
        (to_position(0, 5000), "no_way_nearby"),
    ],
)
def test_unusable_start_is_refused(client, osm, import_osm, start, code):
    osm.add_way([(0, 0), (500, 0)], STREET)
    import_osm()

    response = post_loops(client, start, 10_000)

    assert (response.status_code, response.json["code"]) == (422, code)


@pytest.mark.parametrize(
    ("distance_m", "status"),
    [
        (MIN_LOOP_DISTANCE_M - 1, 422),
        (MIN_LOOP_DISTANCE_M, 200),
        (MAX_LOOP_DISTANCE_M, 200),
        (MAX_LOOP_DISTANCE_M + 1, 422),
    ],
)
def test_distance_is_bounded(client, osm, import_osm, distance_m, status):
    osm.add_way([(0, 0), (500, 0)], STREET)
    import_osm()

    assert post_loops(client, START, distance_m).status_code == status
