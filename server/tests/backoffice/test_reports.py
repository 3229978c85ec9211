import pytest

from tests.backoffice.api_calls import get_error_code, send
from tests.support import landscape
from tests.support.api_user import create_api_user

QUEUE = "/back-office/reports"


@pytest.fixture
def osm():
    return landscape.build_landscape()


@pytest.fixture
def author(app):
    return create_api_user(app, display_name="Arno")


@pytest.fixture
def tour_id(import_osm, author):
    import_osm()
    return author.publish_tour(description="Buy now")["id"]


def report(user, path, reason="spam"):
    assert user.request("POST", f"{path}/report", {"reason": reason}).status_code == 204


def resolve(editor, target_id, action):
    send(editor, "POST", f"/reports/{target_id}/resolution", {"action": action})


def test_queue_groups_the_reports_of_one_target(editor, rider, tour_id):
    report(rider, f"/tours/{tour_id}")
    report(editor, f"/tours/{tour_id}", reason="other")

    (case,) = editor.get_json(QUEUE)["items"]

    assert (case["text"], case["authorName"], case["rating"]) == ("Buy now", "Arno", None)
    assert [report["reason"] for report in case["reports"]] == ["spam", "other"]


def test_queue_omits_a_tour_that_became_private(editor, rider, author, tour_id):
    report(rider, f"/tours/{tour_id}")

    author.request("DELETE", f"/tours/{tour_id}/publication")

    assert editor.list_values(QUEUE, "id") == []


def test_dismissal_keeps_the_content(editor, rider, tour_id):
    report(rider, f"/tours/{tour_id}")

    resolve(editor, tour_id, "dismiss")

    assert editor.list_values(QUEUE, "id") == []
    assert rider.list_values("/tours", "id") == [tour_id]


def test_removal_deletes_a_tour(editor, rider, author, tour_id):
    report(rider, f"/tours/{tour_id}")

    resolve(editor, tour_id, "remove")

    assert author.request("GET", f"/tours/{tour_id}").status_code == 404


def test_removal_of_an_experience_keeps_its_tour(editor, rider, author, tour_id):
    experience_id = rider.add_experience(tour_id)["id"]
    report(author, f"/experiences/{experience_id}")

    resolve(editor, experience_id, "remove")

    assert rider.list_values("/tours", "ratingCount") == [0]


def test_removal_turns_an_official_route_into_a_draft(editor, rider, import_osm):
    import_osm()
    body = {"kind": "official", "title": "Ring", "plan": landscape.build_plan()}
    tour_id = send(editor, "POST", "/tours", body | {"isPublished": True})["id"]
    report(rider, f"/tours/{tour_id}")

    resolve(editor, tour_id, "remove")

    assert editor.get_json(f"/back-office/tours/{tour_id}")["status"] == "draft"


def test_suspension_signs_the_author_out_and_hides_the_content(editor, rider, author, tour_id):
    report(rider, f"/tours/{tour_id}")

    resolve(editor, tour_id, "suspend")

    assert author.request("GET", "/me").status_code == 401
    assert rider.list_values("/tours", "id") == []
    assert editor.list_values("/back-office/suspensions", "displayName") == ["Arno"]


def test_lifted_suspension_shows_the_content_again(editor, rider, author, tour_id):
    report(rider, f"/tours/{tour_id}")
    resolve(editor, tour_id, "suspend")

    send(editor, "DELETE", f"/suspensions/{author.id}")

    assert rider.list_values("/tours", "id") == [tour_id]


def test_editor_cannot_be_suspended(editor, rider, tour_id):
    experience_id = editor.add_experience(tour_id)["id"]
    report(rider, f"/experiences/{experience_id}")

    path = f"/reports/{experience_id}/resolution"

    assert get_error_code(editor, "POST", path, {"action": "suspend"}) == "author_not_suspendable"
    assert editor.list_values(QUEUE, "id") == [experience_id]


def test_one_of_several_concurrent_resolutions_applies(editor, rider, tour_id):
    report(rider, f"/tours/{tour_id}")

    path = f"{QUEUE}/{tour_id}/resolution"
    responses = editor.request_concurrently("POST", path, {"action": "remove"})

    assert sorted(response.status_code for response in responses) == [204, 404, 404, 404, 404, 404]
