import math

import pytest

from tests.support.routes import (
    CYCLEWAY,
    STREET,
    approx_m,
    list_instruction_types,
    list_instructions,
)

SOUTH, JUNCTION = (0, -300), (0, 0)


def get_point(bearing, distance_m=300):
    """Return the point at a bearing from JUNCTION. A route from SOUTH arrives at bearing 0."""
    angle = math.radians(bearing)
    return round(distance_m * math.sin(angle), 2), round(distance_m * math.cos(angle), 2)


def add_star(osm, bearings, tags=CYCLEWAY):
    osm.add_way([SOUTH, JUNCTION], tags)
    for bearing in bearings:
        osm.add_way([JUNCTION, get_point(bearing)], tags)


def test_unnamed_fork_says_which_side_to_keep(osm, plan):
    add_star(osm, [-20, 20], {"highway": "path"})

    assert list_instruction_types(plan(SOUTH, get_point(-20))) == ["keepLeft"]
    assert list_instruction_types(plan(SOUTH, get_point(20))) == ["keepRight"]


@pytest.mark.parametrize(("side_x", "expected"), [(-2, "keepRight"), (2, "keepLeft")])
def test_short_branch_that_rejoins_the_route_has_a_side(osm, plan, side_x, expected):
    osm.add_way([SOUTH, JUNCTION, (0, 15), (0, 300)], CYCLEWAY)
    osm.add_way([JUNCTION, (side_x, 7), (0, 15)], CYCLEWAY)

    assert list_instruction_types(plan(SOUTH, (0, 300))) == [expected]


def test_way_drawn_over_the_route_is_no_fork(osm, plan):
    osm.add_way([SOUTH, JUNCTION, (0, 50), (0, 300)], CYCLEWAY)
    osm.add_way([(0, 50), JUNCTION], CYCLEWAY)

    assert list_instruction_types(plan(SOUTH, (0, 300))) == []


@pytest.mark.parametrize(
    ("bearing", "expected"),
    [(-150, "sharpLeft"), (-90, "left"), (40, "slightRight"), (90, "right"), (150, "sharpRight")],
)
def test_turn_is_named_by_its_angle(osm, plan, bearing, expected):
    add_star(osm, [-25, bearing])

    assert list_instruction_types(plan(SOUTH, get_point(bearing))) == [expected]


def test_going_straight_at_a_crossroads_needs_no_instruction(osm, plan):
    add_star(osm, [-90, 0, 90])

    assert list_instructions(plan(SOUTH, get_point(0))) == []


def add_bending_street_and_straight_branch(osm):
    osm.add_way([SOUTH, JUNCTION, get_point(80)], STREET | {"name": "Bend Street"})
    osm.add_way([JUNCTION, get_point(0)], STREET | {"name": "New Street"})


def test_going_straight_off_a_bending_street_names_the_new_street(osm, plan):
    add_bending_street_and_straight_branch(osm)

    [maneuver] = list_instructions(plan(SOUTH, get_point(0)))

    assert (maneuver["type"], maneuver["streetName"]) == ("straight", "New Street")


def test_following_a_bending_street_past_a_straight_branch_is_a_turn(osm, plan):
    add_bending_street_and_straight_branch(osm)

    assert list_instruction_types(plan(SOUTH, get_point(80))) == ["right"]


def test_driveways_an_offset_crossing_and_a_bend_need_no_instruction(osm, plan):
    driveway_points = [(x_m, 0) for x_m in range(40, 440, 40)]
    osm.add_way([(0, 0), *driveway_points, (500, 0)], CYCLEWAY)
    for x_m, _ in driveway_points:
        osm.add_way([(x_m, 0), (x_m + 15, 15)], {"highway": "service", "service": "driveway"})
    osm.add_way([(500, -100), (500, 0), (500, 3), (500, 100)], STREET | {"name": "Cross Street"})
    osm.add_way([(500, 3), (800, 3), (850, 200)], CYCLEWAY)

    assert list_instructions(plan((0, 0), (850, 200))) == []


def test_turn_15_m_after_crossing_a_road_is_one_combined_prompt(osm, plan):
    osm.add_way([SOUTH, JUNCTION, (0, 15), (0, 300)], CYCLEWAY)
    osm.add_way([(-300, 0), JUNCTION, (300, 0)], STREET)
    osm.add_way([(0, 15), (-300, 15), (-300, 100)], CYCLEWAY)

    [maneuver] = list_instructions(plan(SOUTH, (-300, 100)))

    assert (maneuver["type"], maneuver["thenType"]) == ("straight", "left")


def test_two_close_turns_are_one_prompt_that_names_the_final_street(osm, plan):
    osm.add_way([SOUTH, JUNCTION], STREET)
    osm.add_way([(-300, 0), JUNCTION, (20, 0), (300, 0)], STREET | {"name": "Cross Street"})
    osm.add_way([(20, 0), (20, 300)], STREET | {"name": "Final Street"})

    [maneuver] = list_instructions(plan(SOUTH, (20, 300)))

    assert (maneuver["type"], maneuver["thenType"]) == ("right", "left")
    assert maneuver["streetName"] == "Final Street"


@pytest.mark.parametrize(("bearing", "exit_number"), [(90, 1), (0, 2), (-90, 3)])
def test_roundabout_is_one_instruction_with_its_exit_number(osm, plan, bearing, exit_number):
    ring = [get_point(angle, 20) for angle in range(180, -180, -30)]
    osm.add_way([*ring, ring[0]], STREET | {"junction": "roundabout"})
    for angle in (180, 90, 0, -90):
        osm.add_way([get_point(angle, 20), get_point(angle)], STREET | {"name": f"Arm {angle}"})

    [maneuver] = list_instructions(plan(SOUTH, get_point(bearing)))

    assert (maneuver["type"], maneuver["exitNumber"]) == ("roundabout", exit_number)
    assert (maneuver["distM"], maneuver["streetName"]) == (approx_m(280), f"Arm {bearing}")


def test_stopover_at_which_the_route_turns_back_says_so(osm, plan):
    add_star(osm, [])

    [maneuver] = list_instructions(plan(SOUTH, (0, -100), SOUTH))

    assert (maneuver["type"], maneuver["thenType"]) == ("stopover", "uTurn")
    assert maneuver["waypointIndex"] == 1
