"""The direct way A–B is 1,000 m long, and the detour is 2,000 m."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from spokeway.routing.request import RoutingMode
from tests.backoffice.api_calls import build_closure, close_stretch, get_error_code, send
from tests.support.osm_builder import to_position
from tests.support.routes import CYCLEWAY, STREET, add_connection, approx_m, post_route

A, B = (0, 0), (1000, 0)
DETOUR = [A, (0, 500), (1000, 500), B]
STRETCH = [(400, 0), (600, 0)]


@pytest.fixture
def square(osm, import_osm):
    osm.add_way([A, B], STREET)
    osm.add_way(DETOUR, STREET)
    import_osm()


@pytest.fixture
def measure_m(client):
    return lambda *points, **options: post_route(client, points, **options).json["distanceM"]


@pytest.mark.parametrize("mode", RoutingMode)
def test_every_mode_avoids_a_closure_at_once_in_both_directions(square, editor, measure_m, mode):
    assert measure_m(A, B, routing_mode=mode) == approx_m(1000)

    close_stretch(editor, *STRETCH)

    assert measure_m(A, B, routing_mode=mode) == approx_m(2000)
    assert measure_m(B, A, routing_mode=mode) == approx_m(2000)


def test_open_part_of_a_closed_edge_stays_usable(square, editor, measure_m):
    close_stretch(editor, (100, 0), (200, 0))

    assert measure_m((250, 0), B) == approx_m(750)


def test_points_on_both_sides_of_a_closure_are_joined_by_the_detour(square, editor, measure_m):
    close_stretch(editor, *STRETCH)

    assert measure_m((390, 0), (610, 0)) == approx_m(2780)


def test_closure_without_a_detour_is_the_last_resort(osm, import_osm, editor, measure_m):
    osm.add_way([A, B], STREET)
    import_osm()

    close_stretch(editor, *STRETCH)

    assert measure_m(A, B) == approx_m(1000)


def test_node_leg_leaves_a_closed_connection(osm, import_osm, editor, measure_m):
    add_connection(osm, [A, B])
    osm.add_way(DETOUR, STREET)
    osm.add_node(A, {"rcn_ref": "1"})
    osm.add_node(B, {"rcn_ref": "2"})
    import_osm()

    close_stretch(editor, *STRETCH)

    assert measure_m(A, B, plan_mode="node", routing_mode="beautiful") == approx_m(2000)


def test_suggested_loops_avoid_a_closure(osm, import_osm, editor, client):
    steps_m = range(-3000, 3001, 500)
    for offset_m in steps_m:
        osm.add_way([(offset_m, y_m) for y_m in steps_m], CYCLEWAY)
        osm.add_way([(x_m, offset_m) for x_m in steps_m], CYCLEWAY)
    import_osm()
    close_stretch(editor, (0, 100), (0, 400))
    close_stretch(editor, (100, 0), (400, 0))

    request = {"start": to_position(*A), "distanceM": 10_000}
    loops = client.post("/route/loops", json=request).json["items"]

    assert loops
    start = to_position(*A)
    for loop in loops:
        for lon, lat in (loop["geometry"]["coordinates"][index] for index in (1, -2)):
            assert lon <= start["lon"]
            assert lat <= start["lat"]


@pytest.mark.parametrize(("elapsed_min", "expected_m"), [(59, 1000), (61, 2000), (121, 1000)])
def test_closure_starts_and_ends_on_time(square, editor, measure_m, elapsed_min, expected_m):
    close_stretch(editor, *STRETCH, starts_in_h=1, ends_in_h=2)
    measure_m(A, B)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_min)):
        assert measure_m(A, B) == approx_m(expected_m)


def test_deleted_closure_opens_the_way(square, editor, measure_m):
    closure = close_stretch(editor, *STRETCH)

    send(editor, "DELETE", f"/closures/{closure['id']}")

    assert measure_m(A, B) == approx_m(1000)


def test_edited_closure_moves_to_its_new_points(square, editor, measure_m):
    closure = close_stretch(editor, *STRETCH)

    send(editor, "PUT", f"/closures/{closure['id']}", build_closure((400, 500), (600, 500)))

    assert measure_m(A, B) == approx_m(1000)


def test_closure_survives_an_import_that_redraws_its_way(
    square, osm, import_osm, editor, measure_m
):
    close_stretch(editor, *STRETCH)
    osm.ways.clear()
    osm.add_way(DETOUR, STREET)
    osm.add_way([B, (700, 3), (500, 3)], STREET)
    osm.add_way([(500, 3), (300, 3), A], STREET)

    import_osm()

    assert measure_m(A, B) == approx_m(2000)


def test_closure_whose_way_left_the_map_is_flagged(square, osm, import_osm, editor):
    close_stretch(editor, *STRETCH)
    del osm.ways[0]

    import_osm()

    assert editor.list_values("/back-office/closures", "isUnmatched") == [True]


@pytest.mark.parametrize(
    ("open_way", "expected_m"),
    [
        pytest.param([A, (0, 5), (1000, 5), B], 1010, id="parallel_way"),
        pytest.param([A, (501, -20), (501, 20), B], 1040, id="way_across"),
    ],
)
def test_closure_leaves_a_neighbouring_way_open(
    osm, import_osm, editor, measure_m, open_way, expected_m
):
    osm.add_way([A, B], STREET)
    osm.add_way(open_way, STREET)
    osm.add_way(DETOUR, STREET)
    import_osm()

    close_stretch(editor, (100, 0), (900, 0))

    assert measure_m(A, B) == approx_m(expected_m)


def test_closure_that_overshoots_a_junction_leaves_the_next_edge_open(
    osm, import_osm, editor, measure_m
):
    osm.add_way([(-500, 0), A, B], STREET)
    osm.add_way(DETOUR, STREET)
    import_osm()

    close_stretch(editor, (-300, 0), (4, 0))

    assert measure_m(A, B) == approx_m(1000)


@pytest.mark.parametrize(
    "tags", [{"oneway": "yes"}, {"bridge": "yes"}, {"access": "private"}, {"highway": "steps"}]
)
def test_trace_follows_any_way_in_either_direction(osm, import_osm, editor, tags):
    osm.add_way([A, (500, -100), B], STREET | tags)
    osm.add_way(DETOUR, STREET)
    import_osm()

    line = send(editor, "POST", "/closures/trace", build_closure((750, -50), (250, -50)))

    assert line["lengthM"] == approx_m(510)


def test_public_list_has_current_and_future_closures_only(square, editor, anonymous):
    close_stretch(editor, *STRETCH, starts_in_h=-2, ends_in_h=-1)
    current = close_stretch(editor, *STRETCH)
    future = close_stretch(editor, *STRETCH, starts_in_h=5, ends_in_h=6)

    assert anonymous.list_values("/closures", "id") == [current["id"], future["id"]]


def test_tolerance_is_half_the_distance_to_a_parallel_way(osm, import_osm, editor, anonymous):
    osm.add_way([A, B], CYCLEWAY)
    osm.add_way([A, (0, 8), (1000, 8), B], STREET)
    import_osm()

    close_stretch(editor, *STRETCH)

    assert anonymous.list_values("/closures", "toleranceM") == [pytest.approx(4, abs=0.2)]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (build_closure(*STRETCH, starts_in_h=2, ends_in_h=1), "invalid_request"),
        (build_closure(*STRETCH) | {"endsAt": "9999-12-31T23:59:59-12:00"}, "invalid_request"),
        (build_closure(*STRETCH) | {"note": " "}, "invalid_request"),
        (build_closure((400, 0), (400, 0)), "invalid_closure_length"),
        (build_closure((400, 0), (500, 250)), "no_way_nearby"),
    ],
)
def test_invalid_closure_is_refused(square, editor, body, expected_code):
    assert get_error_code(editor, "POST", "/closures", body) == expected_code


def test_one_of_several_concurrent_deletions_succeeds(square, editor):
    path = f"/back-office/closures/{close_stretch(editor, *STRETCH)['id']}"

    responses = editor.request_concurrently("DELETE", path)

    assert sorted(response.status_code for response in responses) == [204, 404, 404, 404, 404, 404]
