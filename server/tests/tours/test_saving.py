import pytest

from spokeway.tours import service
from spokeway.tours.experiences.models import Experience
from spokeway.tours.models import Tour
from spokeway.tours.schemas import TourSchema
from tests.support.accounts import connect_live_updates, get_received_events, sign_in_device
from tests.support.api_user import build_tour_body, get_plan
from tests.support.landscape import DOOR, NODE_11, NORTH_EAST, build_plan

# A line that the router does not produce, like one stored before a new import.
OLD_LINE = {"type": "LineString", "coordinates": [[7.0, 51.5], [7.02, 51.51], [7.04, 51.5]]}


def test_a_saved_tour_holds_the_whole_computed_route(owner):
    route = owner.request("POST", "/route", build_plan()).json

    tour = owner.get_json(f"/tours/{owner.save_tour()['id']}")

    assert {name: tour[name] for name in route} == route


def test_a_saved_tour_is_private(owner):
    tour = owner.save_tour(kind="official", status="published", isFeatured=True)

    assert (tour["kind"], tour["status"], tour["isFeatured"]) == ("private", "saved", False)


def test_the_response_matches_its_schema(owner):
    assert TourSchema(unknown="raise").validate(owner.save_tour()) == {}


def test_figures_of_the_client_are_ignored(owner):
    assert owner.save_tour(distanceM=1)["distanceM"] == pytest.approx(3400, abs=10)


def test_the_city_is_that_of_the_start(owner):
    assert owner.save_tour()["city"] == "Homeville"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"title": "x" * 80}, 201),
        ({"title": "x" * 81}, 422),
        ({"title": "  "}, 422),
        ({"title": "a\x00b"}, 422),
        ({"description": "x" * 2000}, 201),
        ({"description": "x" * 2001}, 422),
    ],
    ids=lambda value: str(value)[:24],
)
def test_text_limits(owner, fields, expected_status):
    assert owner.request("POST", "/tours", build_tour_body(**fields)).status_code == expected_status


def test_a_routing_error_saves_nothing(owner, count_rows):
    response = owner.request("POST", "/tours", build_tour_body(DOOR, (900_000, 0)))

    assert (response.json["code"], count_rows(Tour)) == ("outside_planning_area", 0)


def test_concurrent_saves_with_one_key_create_one_tour(owner, count_rows):
    responses = owner.request_concurrently("POST", "/tours", build_tour_body(idempotencyKey="k"))

    assert {response.status_code for response in responses} == {201}
    assert len({response.json["id"] for response in responses}) == count_rows(Tour) == 1


def test_an_idempotency_key_belongs_to_one_user(owner, other_user):
    first, second = owner.save_tour(idempotencyKey="k"), other_user.save_tour(idempotencyKey="k")

    assert first["id"] != second["id"]


def test_concurrent_saves_stop_at_the_limit(owner, count_rows, monkeypatch):
    monkeypatch.setattr(service, "MAX_TOURS_PER_USER", 2)

    responses = owner.request_concurrently("POST", "/tours", build_tour_body())

    assert {response.json.get("code") for response in responses} == {None, "tour_limit_reached"}
    assert count_rows(Tour) == 2


def test_an_edit_changes_only_the_given_fields(owner):
    tour = owner.save_tour(DOOR, NODE_11, NORTH_EAST, roundTrip=True, description="Kept")

    edited = owner.request("PUT", f"/tours/{tour['id']}", {"version": 1, "title": "New"}).json

    assert edited == tour | {"title": "New", "version": 2, "updatedAt": edited["updatedAt"]}


def test_an_edit_of_the_waypoints_computes_a_new_route(owner):
    body = {"version": 1, **build_plan(DOOR, NODE_11)}

    edited = owner.request("PUT", f"/tours/{owner.save_tour()['id']}", body).json

    assert edited["distanceM"] == pytest.approx(1200, abs=10)


def test_an_edit_with_the_same_plan_keeps_the_stored_line(owner, create_operator_tour):
    tour_id = create_operator_tour(
        owner_id=owner.id, kind="private", status="saved", route_fields={"geometry": OLD_LINE}
    )
    body = {"version": 1, **get_plan(owner.get_json(f"/tours/{tour_id}"))}

    assert owner.request("PUT", f"/tours/{tour_id}", body).json["geometry"] == OLD_LINE


def test_a_stale_edit_is_a_conflict_and_changes_nothing(owner):
    path = f"/tours/{owner.save_tour()['id']}"
    owner.request("PUT", path, {"version": 1, "title": "First"})

    response = owner.request("PUT", path, {"version": 1, "title": "Second"})

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")
    assert owner.get_json(path)["title"] == "First"


def test_one_of_several_concurrent_edits_wins(owner):
    path = f"/tours/{owner.save_tour()['id']}"

    responses = owner.request_concurrently("PUT", path, {"version": 1, "title": "New"})

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]


def test_a_copy_of_an_official_route_is_private_and_leaves_it_unchanged(
    owner, create_operator_tour
):
    official = owner.get_json(f"/tours/{create_operator_tour()}")

    copy = owner.save_tour(DOOR, NODE_11, sourceTourId=official["id"])

    assert (copy["kind"], copy["isOwn"]) == ("private", True)
    assert owner.get_json(f"/tours/{official['id']}") == official


@pytest.mark.parametrize(
    ("change", "is_line_kept"),
    [
        pytest.param({}, True, id="unchanged"),
        pytest.param({"routingMode": "beautiful"}, False, id="routing_mode"),
        pytest.param(build_plan(DOOR, (3000, 10)), False, id="moved_waypoint"),
        pytest.param(build_plan(DOOR, (3000, 0), NODE_11), False, id="added_waypoint"),
    ],
)
def test_a_copy_keeps_the_line_until_the_plan_changes(
    owner, create_operator_tour, change, is_line_kept
):
    source_id = create_operator_tour(route_fields={"geometry": OLD_LINE})
    plan = get_plan(owner.get_json(f"/tours/{source_id}")) | change

    copy = owner.save_tour(sourceTourId=source_id, **plan)

    assert (copy["geometry"] == OLD_LINE) is is_line_kept


def test_a_hidden_source_contributes_nothing_to_the_saved_plan(owner, create_operator_tour):
    source_id = create_operator_tour(status="draft", route_fields={"geometry": OLD_LINE})

    assert owner.save_tour(sourceTourId=source_id)["geometry"] == owner.save_tour()["geometry"]


def test_deleting_a_tour_removes_its_experiences(owner, other_user, count_rows):
    tour_id = owner.publish_tour()["id"]
    other_user.add_experience(tour_id)

    owner.request("DELETE", f"/tours/{tour_id}")

    assert (count_rows(Tour), count_rows(Experience)) == (0, 0)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/tours", build_tour_body()),
        ("PUT", "/tours/{}", {"version": 1}),
        ("DELETE", "/tours/{}", None),
        ("PUT", "/tours/{}/publication", None),
        ("PUT", "/tours/{}/favorite", None),
        ("POST", "/tours/{}/experience", {"rating": 3}),
    ],
)
def test_a_change_notifies_the_other_device(app, owner, method, path, body):
    tour_id = owner.save_tour()["id"]
    connection = connect_live_updates(app, sign_in_device(app, owner.id).access_token)

    owner.request(method, path.format(tour_id), body)

    assert get_received_events(connection) == ["tours"]
