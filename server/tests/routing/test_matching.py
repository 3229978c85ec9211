import numpy as np
import pytest

from spokeway.routing.matching.schemas import MAX_LINE_POINT_COUNT, LineMatchSchema
from tests.support.osm_builder import to_position
from tests.support.routes import (
    STREET,
    add_gps_noise,
    list_instruction_types,
    list_instructions,
    post_match,
    post_route,
)

STAIRCASE = [(0, 0), (500, 0), (500, 500), (1000, 500)]
SQUARE = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]
FIGURE_EIGHT = [(0, 0), (500, 0), (500, 1000), (1000, 1000), (1000, 500), (0, 500), (0, 0)]


def to_coordinates(points):
    positions = [to_position(*point) for point in points]
    return [[position["lon"], position["lat"]] for position in positions]


@pytest.fixture
def grid(osm):
    offsets_m = range(-500, 1501, 500)
    for offset_m in offsets_m:
        osm.add_way([(offset_m, y_m) for y_m in offsets_m], STREET)
        osm.add_way([(x_m, offset_m) for x_m in offsets_m], STREET)


@pytest.fixture
def match(client, import_osm):
    def match_points(points, *, is_noisy=False):
        import_osm()
        coordinates = to_coordinates(points)
        response = post_match(client, add_gps_noise(coordinates) if is_noisy else coordinates)
        assert response.status_code == 200, response.json
        return response.json

    return match_points


def test_reply_matches_its_schema(grid, match):
    assert LineMatchSchema().validate(match(STAIRCASE)) == {}


def test_route_keeps_the_line(grid, match):
    points = [(0, 8), (492, 8), (492, 500)]

    assert match(points)["route"]["geometry"]["coordinates"] == to_coordinates(points)


@pytest.mark.parametrize("is_noisy", [False, True])
@pytest.mark.parametrize(
    ("points", "expected_types"),
    [
        pytest.param(STAIRCASE, ["left", "right"], id="staircase"),
        pytest.param(SQUARE, ["left"] * 3, id="loop"),
        pytest.param(SQUARE + SQUARE, ["left"] * 7, id="two_laps"),
        pytest.param(FIGURE_EIGHT, ["left", "right", "right", "right", "left"], id="figure_eight"),
        pytest.param([(0, 0), (750, 0), (0, 0)], ["uTurn"], id="out_and_back"),
    ],
)
def test_lists_the_turns_of_the_line(grid, match, points, expected_types, is_noisy):
    assert list_instruction_types(match(points, is_noisy=is_noisy)["route"]) == expected_types


def test_distances_are_measured_along_the_sent_line(grid, match):
    zigzag = [(x_m, 6 if x_m % 10 else -6) for x_m in range(0, 500, 5)]

    (turn,) = list_instructions(match([*zigzag, (500, 0), (500, 500)])["route"])

    assert turn["distM"] == pytest.approx(100 * 13, abs=40)


def test_standstill_causes_no_maneuver(grid, match):
    cloud = np.random.default_rng(1).normal((250, 0), 7, (100, 2))

    assert list_instructions(match([(0, 0), *cloud, (1000, 0)])["route"]) == []


def test_turn_after_riding_against_a_one_way_street_is_announced(osm, match):
    osm.add_way([(500, 0), (0, 0)], {**STREET, "oneway": "yes"})
    osm.add_way([(0, 0), (0, -500), (500, -500), (500, 0), (500, 500)], STREET)

    (turn,) = list_instructions(match([(0, 0), (500, 0), (500, 400)])["route"])

    assert (turn["type"], turn["distM"]) == ("left", pytest.approx(500, abs=10))


def test_lists_passed_nodes(osm, grid, match):
    osm.add_node((500, 500), {"rcn_ref": "41", "network:type": "node_network"})

    (node,) = match(STAIRCASE)["route"]["nodes"]

    assert (node["number"], node["distM"]) == (41, pytest.approx(1000, abs=10))


def test_elevation_follows_the_line(osm, grid, match):
    osm.set_terrain(lambda x_m, y_m: 100 + 0.05 * x_m)

    assert match(STAIRCASE)["route"]["ascentM"] == pytest.approx(50, abs=2)


def test_line_mostly_outside_the_region_has_no_elevation(osm, grid, match):
    osm.set_terrain(lambda x_m, y_m: 100 + 0.05 * x_m)

    assert match([(0, 0), (100_000, 0)])["route"]["elevation"] == []


def test_line_on_ways_has_no_unmatched_stretch(grid, match):
    assert match(STAIRCASE, is_noisy=True)["unmatchedStretches"] == []


def test_gap_across_a_field_is_unmatched(grid, match):
    (stretch,) = match([(0, 0), (500, 0), (1000, 500), (1500, 500)])["unmatchedStretches"]

    assert stretch == pytest.approx({"startM": 500, "endM": 1207}, abs=50)


def test_sections_cover_all_but_the_unmatched_stretches(grid, match):
    reply = match([(0, 0), (500, 0), (1000, 500), (1500, 500)])

    stretches = reply["route"]["sections"] + reply["unmatchedStretches"]
    assert sum(s["endM"] - s["startM"] for s in stretches) == reply["route"]["distanceM"]


def test_line_from_outside_the_region_starts_its_waypoints_on_the_first_way(grid, match):
    start = match([(-60_000, 0), (1000, 0)])["route"]["waypoints"][0]

    assert start["distM"] == pytest.approx(59_500, abs=100)


@pytest.mark.parametrize(
    "points",
    [
        pytest.param(STAIRCASE, id="staircase"),
        pytest.param(SQUARE, id="loop"),
        pytest.param(FIGURE_EIGHT, id="figure_eight"),
        pytest.param(SQUARE + SQUARE, id="two_laps"),
    ],
)
def test_waypoints_make_the_router_follow_the_line(client, grid, match, points):
    reply = match(points)

    route = post_route(
        client, reply["route"]["waypoints"], "door", reply["routingMode"], reply["roundTrip"]
    ).json

    assert route["distanceM"] == pytest.approx(reply["route"]["distanceM"], abs=10)


@pytest.mark.parametrize(("points", "expected"), [(SQUARE, True), (STAIRCASE, False)])
def test_only_a_closed_line_is_a_round_trip(grid, match, points, expected):
    assert match(points)["roundTrip"] is expected


def test_waypoints_are_limited_to_25(grid, match):
    assert len(match(FIGURE_EIGHT * 12)["route"]["waypoints"]) == 25


@pytest.mark.parametrize(
    ("coordinates", "code"),
    [
        pytest.param([[13.4, 52.5], [13.5, 52.5]], "line_not_matched", id="outside_region"),
        pytest.param(to_coordinates([(0, 0), (0, 0)]), "line_not_matched", id="zero_length"),
        pytest.param(to_coordinates([(0, 0), (0, 501_000)]), "line_too_long", id="too_long"),
        pytest.param([[7, 51.5]], "invalid_request", id="one_point"),
        pytest.param([[7, 51.5]] * (MAX_LINE_POINT_COUNT + 1), "invalid_request", id="point_count"),
        pytest.param([[7, 51.5], [7]], "invalid_request", id="ragged"),
        pytest.param([[7, 51.5], [7, None]], "invalid_request", id="null"),
        pytest.param([[7, 51.5], [7, 91]], "invalid_request", id="latitude"),
        pytest.param("track", "invalid_request", id="text"),
    ],
)
def test_unusable_line_is_refused(client, grid, import_osm, coordinates, code):
    import_osm()

    response = post_match(client, coordinates)

    assert (response.status_code, response.json["code"]) == (422, code)


def test_line_just_below_the_length_limit_is_matched(grid, match):
    assert match([(0, 0), (0, 499_900)])["route"]["distanceM"] == pytest.approx(499_900, abs=2)
