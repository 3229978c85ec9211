"""Input past a limit gets a refusal that names the limit. Photo limits are in test_photos.py."""

import pytest
from sqlalchemy import insert

from spokeway.database import db
from spokeway.tours.models import Tour
from tests.accounts.api_calls import get_error
from tests.support.api_user import build_tour_body

PAGED_PATHS = ["/feed", "/me/blocks", "/me/tours", "/places", "/tours", "/back-office/sights"]
SEARCH_PATHS = ["/geocode", "/places", "/tours", "/back-office/sights", "/back-office/tours"]


def assert_refusal_names(response, limit):
    assert response.status_code == 422
    assert str(limit) in response.json["message"]


@pytest.mark.parametrize("path", ["/route", "/tours"])
def test_a_plan_has_at_most_25_waypoints(rider, path):
    points = [(100 * index, 200) for index in range(26)]

    assert rider.request("POST", path, build_tour_body(*points[:25])).status_code < 300
    assert_refusal_names(rider.request("POST", path, build_tour_body(*points)), 25)


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_a_page_has_at_most_100_items(editor, path):
    assert editor.request("GET", path, limit=100).status_code == 200
    assert_refusal_names(editor.request("GET", path, limit=101), 100)


@pytest.mark.parametrize("path", SEARCH_PATHS)
def test_a_search_has_at_most_200_characters(editor, path):
    assert editor.request("GET", path, q="ü" * 200, kind="tip").status_code == 200
    assert_refusal_names(editor.request("GET", path, q="ü" * 201, kind="tip"), 200)


def test_a_user_has_at_most_2000_tours(app, rider):
    modes = {"plan_mode": "door", "routing_mode": "shortest", "is_round_trip": False}
    with app.app_context():
        db.session.execute(insert(Tour), [{"owner_id": rider.id, "title": "Old", **modes}] * 1999)
        db.session.commit()

    rider.save_tour()

    assert_refusal_names(rider.request("POST", "/tours", build_tour_body()), 2000)


@pytest.mark.parametrize(("path", "limit"), [("/route/loops", 60), ("/route/match", 30)])
def test_costly_routing_requests_are_limited_per_minute(client, path, limit):
    status_codes = {client.post(path, json={}).status_code for _ in range(limit)}

    assert status_codes == {422}
    assert get_error(client.post(path, json={})) == (429, "too_many_requests")
