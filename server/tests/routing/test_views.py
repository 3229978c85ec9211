import pytest
from sqlalchemy import update

from spokeway.database import db
from spokeway.places.models import Place
from spokeway.region.service import increment_content_version
from spokeway.routing.schemas import RouteSchema
from tests.support.osm_builder import to_position
from tests.support.routes import STREET, add_connection, approx_m, post_route

A, B, C = (0, 0), (3000, 0), (3000, 1000)
VALID_BODY = {
    "waypoints": [to_position(*A), to_position(*B)],
    "planMode": "door",
    "routingMode": "convenient",
}


@pytest.fixture
def region(osm, import_osm):
    osm.set_terrain(lambda x_m, y_m: 0.01 * x_m)
    add_connection(osm, [A, B])
    osm.add_way([B, C], STREET | {"name": "Hill Street"})
    osm.add_node(B, {"rcn_ref": "7"})
    osm.add_node((1000, 50), {"tourism": "museum", "name": "Mining Museum"})
    osm.add_node((2000, 150), {"tourism": "museum", "name": "Distant Museum"})
    import_osm()


pytestmark = pytest.mark.usefixtures("region")


def get_error(response):
    return response.status_code, response.json["code"], response.json.get("waypointIndex")


def test_reply_matches_the_documented_schema(client):
    route = post_route(client, [A, C]).json

    assert all(route[name] for name in ("elevation", "nodes", "sections", "sights"))
    assert RouteSchema().dump(RouteSchema().load(route)) == route


def test_duration_is_the_distance_at_15_km_per_hour(client):
    assert post_route(client, [A, B]).json["durationS"] == 720


def test_route_lists_the_sights_within_100_m(client):
    sights = post_route(client, [A, B]).json["sights"]

    assert [(s["name"], s["distM"]) for s in sights] == [("Mining Museum", approx_m(1000))]


def test_hidden_sight_disappears_when_the_content_version_changes(app, client):
    assert post_route(client, [A, B]).json["sights"]
    with app.app_context():
        db.session.execute(update(Place).values(is_hidden=True))
        increment_content_version()
        db.session.commit()

    assert post_route(client, [A, B]).json["sights"] == []


def test_place_id_sets_the_position_and_the_label(client):
    [sight] = post_route(client, [A, B]).json["sights"]

    route = post_route(client, [A, {**to_position(*C), "placeId": sight["id"]}]).json

    destination = route["waypoints"][1]
    assert (destination["label"], destination["placeId"]) == ("Mining Museum", sight["id"])
    assert route["distanceM"] == approx_m(1000)


@pytest.mark.parametrize("ids", [{}, {"placeId": "unknown"}])
def test_sight_mode_refuses_a_waypoint_that_is_no_place(client, ids):
    [sight] = post_route(client, [A, B]).json["sights"]
    waypoints = [{**to_position(*A), "placeId": sight["id"]}, {**to_position(*B), **ids}]

    assert get_error(post_route(client, waypoints, plan_mode="sight")) == (422, "place_required", 1)


def test_unknown_ids_fall_back_to_the_coordinates(client):
    waypoint = {**to_position(*B), "placeId": "unknown", "nodeId": "unknown"}

    assert post_route(client, [A, waypoint]).json["distanceM"] == approx_m(3000)


def test_swapped_coordinates_are_outside_the_planning_area(client):
    response = post_route(client, [A, {"lat": 7.0, "lon": 51.5}])

    assert get_error(response) == (422, "outside_planning_area", 1)


def test_point_far_from_any_way_is_refused(client):
    assert post_route(client, [(0, -990), B]).status_code == 200
    assert get_error(post_route(client, [(0, -1010), B])) == (422, "no_way_nearby", 0)


@pytest.mark.parametrize(
    ("points", "round_trip"), [([A], False), ([A], True), ([A, B], True), ([A, B, A], True)]
)
def test_too_few_distinct_waypoints_are_refused(client, points, round_trip):
    response = post_route(client, points, round_trip=round_trip)

    assert get_error(response) == (422, "too_few_waypoints", None)


def test_waypoint_limit_is_25(client):
    points = [(100 * index, 0) for index in range(26)]

    assert post_route(client, points[:25]).status_code == 200
    assert "25" in post_route(client, points).json["message"]


@pytest.mark.parametrize(
    "changes",
    [
        {"routingMode": "fastest"},
        {"planMode": ["door"]},
        {"waypoints": []},
        {"waypoints": [None, None]},
        {"waypoints": [{"lat": "NaN", "lon": 7}] * 2},
        {"waypoints": [{"lat": 51.5, "lon": "Infinity"}] * 2},
        {"waypoints": [{"lat": 51.5, "lon": 7, "placeId": "\x00"}] * 2},
    ],
)
def test_invalid_field_is_refused(client, changes):
    response = client.post("/route", json=VALID_BODY | changes)

    assert get_error(response) == (422, "invalid_request", None)


@pytest.mark.parametrize("body", ['{"waypoints": [', '{"waypoints": [{"lat": NaN}]}', "[]"])
def test_malformed_body_is_refused_with_a_code(client, body):
    response = client.post("/route", data=body, content_type="application/json")

    assert response.status_code in (400, 422)
    assert response.json["code"]
