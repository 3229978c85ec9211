import json

import pytest
from sqlalchemy import update

from spokeway.database import db
from spokeway.tours.models import Tour
from spokeway.tours.schemas import TourSchema
from tests.support.api_user import create_api_user, get_plan
from tests.support.landscape import (
    CORNER,
    DOOR,
    FAR_WEST,
    NODE_11,
    NODE_12,
    NORTH_EAST,
    NORTH_WEST,
    OFFICE,
    build_plan,
    measure_clearance_m,
)
from tests.support.osm_builder import to_position

MIN_CLEARANCE_M = 249
PRIVATE_TEXTS = ["Home Lane", "Office Lane", "Homeville", "Doorstep Museum"]


@pytest.fixture
def publish_and_view(owner, anonymous):
    """Publishes a tour and returns it as an anonymous user gets it."""
    return lambda *points, **fields: anonymous.get_json(
        f"/tours/{owner.publish_tour(*points, **fields)['id']}"
    )


def list_leaks(response):
    texts = [text for text in PRIVATE_TEXTS if text in json.dumps(response)]
    ends = [end for end in (DOOR, OFFICE) if measure_clearance_m(response, end) < MIN_CLEARANCE_M]
    return texts + ends


def test_publishing_sets_kind_and_status(owner):
    tour = owner.publish_tour()

    assert (tour["kind"], tour["status"], tour["version"]) == ("community", "published", 2)


def test_publishing_requires_accepted_terms(app):
    user = create_api_user(app, terms_accepted_at=None)

    response = user.request("PUT", f"/tours/{user.save_tour()['id']}/publication")

    assert (response.status_code, response.json["code"]) == (403, "terms_not_accepted")


def test_concurrent_publishing_counts_as_one_change(owner):
    path = f"/tours/{owner.save_tour()['id']}/publication"

    assert {response.json["version"] for response in owner.request_concurrently("PUT", path)} == {2}


def test_unpublishing_makes_a_tour_private(owner, anonymous):
    tour = owner.request("DELETE", f"/tours/{owner.publish_tour()['id']}/publication").json

    assert (tour["kind"], tour["status"]) == ("private", "saved")
    assert anonymous.get_json("/tours")["items"] == []


def test_the_owner_keeps_the_whole_tour(owner):
    assert list_leaks(owner.publish_tour()) == [*PRIVATE_TEXTS, DOOR, OFFICE]


@pytest.mark.parametrize(
    "path", ["/tours/{}", "/tours", "/feed?category=communityTip", "/me/tours?collection=favorites"]
)
def test_no_response_to_another_user_holds_a_private_end(app, owner, other_user, path):
    tour_id = owner.publish_tour()["id"]
    other_user.request("PUT", f"/tours/{tour_id}/favorite")
    with app.app_context():
        db.session.execute(update(Tour).values(is_featured=True))
        db.session.commit()

    response = app.test_client().get(path.format(tour_id), headers=other_user.headers).json

    assert list_leaks(response) == []


def test_a_copy_by_another_user_has_the_trimmed_line(publish_and_view, other_user):
    tour = publish_and_view()

    copy = other_user.save_tour(sourceTourId=tour["id"], **get_plan(tour))

    assert (copy["geometry"], list_leaks(copy)) == (tour["geometry"], [])


def test_filters_match_nothing_of_a_private_end(owner, anonymous):
    museum = owner.publish_tour()["sights"][0]

    assert museum["name"] == "Doorstep Museum"
    assert anonymous.get_json("/tours", placeId=museum["id"])["items"] == []
    assert anonymous.get_json("/tours", city="Homeville")["items"] == []
    assert anonymous.get_json("/tours/cities")["items"] == ["Midtown"]


def test_the_preview_equals_what_others_get(owner, anonymous):
    path = f"/tours/{owner.save_tour()['id']}"
    preview = owner.get_json(f"{path}/publication/preview")
    owner.request("PUT", f"{path}/publication")

    published = anonymous.get_json(path)

    differing_names = {name for name in preview if preview[name] != published[name]}
    assert differing_names == {"isOwn", "kind", "status", "updatedAt", "version"}


def test_an_edit_updates_the_public_route(owner, anonymous):
    path = f"/tours/{owner.publish_tour(NODE_11, NODE_12, planMode='node')['id']}"

    owner.request("PUT", path, {"version": 2, **build_plan(DOOR, OFFICE)})

    tour = anonymous.get_json(path)
    assert (tour["distanceM"] > 2000, list_leaks(tour)) == (True, [])


def test_a_trimmed_tour_matches_the_schema(publish_and_view):
    assert TourSchema(unknown="raise").validate(publish_and_view()) == {}


def test_each_private_end_loses_about_300_m(publish_and_view):
    tour = publish_and_view()

    assert 249 < measure_clearance_m(tour, DOOR) < 421
    assert 249 < measure_clearance_m(tour, OFFICE) < 421


def test_figures_describe_the_trimmed_line(publish_and_view):
    tour = publish_and_view()

    (west, _), *_, (east, _) = tour["geometry"]["coordinates"]
    length_m = (east - west) / (to_position(1, 0)["lon"] - to_position(0, 0)["lon"])
    assert tour["distanceM"] == pytest.approx(length_m, abs=3)
    assert tour["durationS"] == pytest.approx(length_m / 15 * 3.6, abs=2)
    assert tour["ascentM"] == pytest.approx(length_m * 0.03, abs=2)


def test_every_distance_runs_from_the_new_start_to_the_new_end(publish_and_view):
    tour = publish_and_view()

    spans_m = {(tour["sections"][0]["startM"], tour["sections"][-1]["endM"])} | {
        (tour[name][0]["distM"], tour[name][-1]["distM"])
        for name in ("elevation", "waypoints", "maneuvers")
    }
    assert spans_m == {(0, tour["distanceM"])}


def test_a_node_near_the_door_is_omitted(publish_and_view):
    assert publish_and_view()["firstNodeNumbers"] == [11, 12]


def test_ends_at_nodes_stay(publish_and_view):
    tour = publish_and_view(NODE_11, NODE_12, planMode="node")

    assert (tour["isTrimmed"], tour["distanceM"]) == (False, pytest.approx(1000, abs=3))


def test_an_end_at_a_place_stays_while_the_other_is_trimmed(publish_and_view, anonymous):
    castle = anonymous.get_json("/places", q="Castle")["items"][0]

    tour = publish_and_view(waypoints=[to_position(*DOOR), castle | {"placeId": castle["id"]}])

    assert [waypoint["label"] for waypoint in tour["waypoints"]] == ["", "Castle"]
    assert [tour["maneuvers"][index]["type"] for index in (0, -1)] == ["depart", "arrive"]


def test_a_door_does_not_become_public_by_naming_a_node(owner, anonymous):
    node_id = owner.save_tour(NODE_11, NODE_12, planMode="node")["waypoints"][0]["nodeId"]
    waypoints = [to_position(*DOOR) | {"nodeId": node_id}, to_position(*OFFICE)]

    tour_id = owner.publish_tour(waypoints=waypoints)["id"]

    assert list_leaks(anonymous.get_json(f"/tours/{tour_id}")) == []


def test_a_stopover_near_the_door_is_dropped_and_later_ones_are_renumbered(publish_and_view):
    tour = publish_and_view(DOOR, (0, 100), (1500, 200), OFFICE)

    stopovers = [item for item in tour["maneuvers"] if item["type"] == "stopover"]
    assert [waypoint["role"] for waypoint in tour["waypoints"]] == ["start", "stop", "destination"]
    assert ([stopover["waypointIndex"] for stopover in stopovers], list_leaks(tour)) == ([1], [])


def test_a_round_trip_loses_both_ends(publish_and_view):
    tour = publish_and_view(DOOR, NODE_11, NORTH_EAST, NORTH_WEST, roundTrip=True)

    assert (tour["isRoundTrip"], len(tour["waypoints"]), list_leaks(tour)) == (True, 4, [])


def test_a_round_trip_that_passes_the_door_again_keeps_its_longer_loop(publish_and_view):
    tour = publish_and_view(DOOR, FAR_WEST, DOOR, NODE_11, NORTH_EAST, NORTH_WEST, roundTrip=True)

    assert list_leaks(tour) == []
    assert measure_clearance_m(tour, NORTH_EAST) < 1


def test_a_trimmed_round_trip_keeps_enough_waypoints_to_be_routed(publish_and_view, anonymous):
    tour = publish_and_view(DOOR, CORNER, NODE_12, roundTrip=True)

    assert anonymous.request("POST", "/route", get_plan(tour)).status_code == 200


def test_a_tour_that_ends_beside_its_private_start_loses_that_end_too(publish_and_view, anonymous):
    node_5 = next(node for node in anonymous.get_json("/nodes")["items"] if node["number"] == 5)
    waypoints = [to_position(*DOOR), to_position(*NORTH_EAST), node_5 | {"nodeId": node_5["id"]}]

    assert measure_clearance_m(publish_and_view(waypoints=waypoints), DOOR) > MIN_CLEARANCE_M


def test_tours_of_one_owner_are_cut_at_the_same_point(publish_and_view):
    first, second = publish_and_view(DOOR, OFFICE), publish_and_view(DOOR, NODE_12)

    assert first["geometry"]["coordinates"][0] == second["geometry"]["coordinates"][0]


def test_the_cut_differs_between_owners(app, anonymous):
    tour_ids = [create_api_user(app).publish_tour()["id"] for _ in range(8)]

    starts = {
        anonymous.get_json(f"/tours/{tour_id}")["waypoints"][0]["lon"] for tour_id in tour_ids
    }

    assert len(starts) > 1


def test_a_tour_with_nothing_outside_its_private_ends_stays_private(owner):
    path = f"/tours/{owner.save_tour(DOOR, CORNER)['id']}"

    response = owner.request("PUT", f"{path}/publication")

    assert (response.status_code, response.json["code"]) == (422, "too_short_to_publish")
    assert owner.get_json(path)["status"] == "saved"


def test_an_official_route_is_never_trimmed(create_operator_tour, anonymous):
    assert measure_clearance_m(anonymous.get_json(f"/tours/{create_operator_tour()}"), DOOR) < 1


def test_filters_follow_an_edit_of_a_published_tour(owner, anonymous):
    tour_id = owner.publish_tour(DOOR, OFFICE)["id"]

    owner.request("PUT", f"/tours/{tour_id}", {"version": 2, **build_plan(FAR_WEST, NODE_12)})

    assert anonymous.list_values("/tours", "id", city="Homeville") == [tour_id]
    assert anonymous.list_values("/tours", "id", city="Midtown") == []
