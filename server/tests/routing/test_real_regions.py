"""Invariants of seeded random routes on real OpenStreetMap data."""

import numpy as np
import pytest

from spokeway.routing.geometry import measure_point_distances_m
from spokeway.routing.request import RoutingMode
from spokeway.routing.router import get_router
from tests.support.routes import (
    add_gps_noise,
    measure_repeated_share,
    post_loops,
    post_match,
    post_route,
)


def plan_random_routes(app, count, waypoint_count=2, **options):
    """The same arguments give the same waypoints, which lie on the main street network."""
    with app.app_context():
        router = get_router()
    streets = router.graph.streets
    edges = np.flatnonzero(streets.vertex_component[streets.edge_vertices[:, 0]] == 0)
    edges = np.random.default_rng(5).choice(edges, 10 * count * waypoint_count)
    coordinates = streets.get_coordinates(streets.edge_measures_m[edges].mean(axis=1)).tolist()
    points = [{"lon": lon, "lat": lat} for lon, lat in coordinates]
    points = [point for point in points if router.planning_area.contains(**point)]
    plans = np.reshape(points[: count * waypoint_count], (count, waypoint_count))
    return [post_route(app.test_client(), plan, **options).json for plan in plans]


@pytest.fixture(scope="module", params=["utrecht_app", "heidelberg_app", "neuss_app"])
def routes(request):
    app = request.getfixturevalue(request.param)
    return [
        route
        for mode in RoutingMode
        for route in plan_random_routes(app, 15, 3, routing_mode=mode, round_trip=True)
    ]


def test_distance_is_the_length_of_the_geometry(routes):
    for route in routes:
        distances_m = measure_point_distances_m(np.array(route["geometry"]["coordinates"]))
        assert route["distanceM"] == round(distances_m[-1])


def test_sections_cover_the_route_without_gaps(routes):
    for route in routes:
        starts_m = [section["startM"] for section in route["sections"]]
        ends_m = [section["endM"] for section in route["sections"]]
        assert [*starts_m, route["distanceM"]] == [0, *ends_m]


def test_maneuvers_are_in_riding_order(routes):
    for route in routes:
        distances_m = [maneuver["distM"] for maneuver in route["maneuvers"]]
        assert distances_m == sorted(distances_m)


def test_every_passed_node_has_a_maneuver(routes):
    for route in routes:
        numbers = [m["nodeNumber"] for m in route["maneuvers"] if m["nodeNumber"] is not None]
        assert numbers == [node["number"] for node in route["nodes"]]


def test_beautiful_passes_more_sights_than_convenient(utrecht_app):
    beautiful_count, convenient_count = (
        sum(
            len(route["sights"])
            for route in plan_random_routes(utrecht_app, 100, routing_mode=mode)
        )
        for mode in ("beautiful", "convenient")
    )

    assert beautiful_count > convenient_count


def test_climb_to_the_koenigstuhl_matches_its_real_height(heidelberg_app):
    old_town, summit = {"lat": 49.4122, "lon": 8.7100}, {"lat": 49.4036, "lon": 8.7280}

    route = post_route(heidelberg_app.test_client(), [old_town, summit]).json

    assert route["ascentM"] == pytest.approx(560 - 115, rel=0.1)


@pytest.mark.parametrize("distance_m", [20_000, 30_000, 50_000])
@pytest.mark.parametrize("app_fixture", ["utrecht_app", "heidelberg_app"])
def test_nine_in_ten_starts_have_a_good_loop(request, app_fixture, distance_m):
    app = request.getfixturevalue(app_fixture)
    starts = [route["waypoints"][0] for route in plan_random_routes(app, 10)]

    replies = [post_loops(app.test_client(), start, distance_m).json for start in starts]

    loops = [loop for reply in replies for loop in reply["items"]]
    assert sum(bool(reply["items"]) for reply in replies) >= 9
    assert all(loop["distanceM"] == pytest.approx(distance_m, rel=0.1) for loop in loops)
    assert max(map(measure_repeated_share, loops)) < 0.15


def test_noisy_copy_of_a_route_matches_the_same_nodes(utrecht_app):
    for route in plan_random_routes(utrecht_app, 10, 3, routing_mode="beautiful"):
        coordinates = add_gps_noise(route["geometry"]["coordinates"])

        matched = post_match(utrecht_app.test_client(), coordinates).json["route"]

        assert [node["id"] for node in matched["nodes"]] == [node["id"] for node in route["nodes"]]
