"""The status that each endpoint gives each kind of caller."""

import pytest

from tests.support.accounts import update_user
from tests.support.api_user import TIMESTAMP, build_tour_body, create_api_user

EDIT = {"version": 0, "title": "Renamed"}
EXPERIENCE = {"rating": 4}
REPORT = {"reason": "spam"}

# Method, path and body, then the statuses of: an anonymous user and another user on a private
# tour, an anonymous user and another user on a published tour, and the owner.
# The owner and a third user have an experience of the tour; the other user has none.
ACCESS_TABLE = [
    ("GET", "/feed", None, 200, 200, 200, 200, 200),
    ("GET", "/tours", None, 200, 200, 200, 200, 200),
    ("GET", "/tours/cities", None, 200, 200, 200, 200, 200),
    ("POST", "/tours", build_tour_body(), 401, 201, 401, 201, 201),
    ("GET", "/tours/{tour}", None, 404, 404, 200, 200, 200),
    ("PUT", "/tours/{tour}", EDIT, 401, 404, 401, 403, 200),
    ("DELETE", "/tours/{tour}", None, 401, 404, 401, 403, 204),
    ("GET", "/tours/{tour}/publication/preview", None, 401, 404, 401, 403, 200),
    ("PUT", "/tours/{tour}/publication", None, 401, 404, 401, 403, 200),
    ("DELETE", "/tours/{tour}/publication", None, 401, 404, 401, 403, 200),
    ("PUT", "/tours/{tour}/favorite", None, 401, 404, 401, 204, 204),
    ("DELETE", "/tours/{tour}/favorite", None, 401, 204, 401, 204, 204),
    ("GET", "/tours/{tour}/experiences", None, 404, 404, 200, 200, 200),
    ("POST", "/tours/{tour}/experience", EXPERIENCE, 401, 404, 401, 201, 409),
    ("PUT", "/tours/{tour}/experience", EXPERIENCE, 401, 404, 401, 404, 200),
    ("DELETE", "/tours/{tour}/experience", None, 401, 204, 401, 204, 204),
    ("POST", "/tours/{tour}/report", REPORT, 401, 404, 401, 204, 204),
    ("POST", "/experiences/{experience}/report", REPORT, 401, 404, 401, 204, 204),
    ("GET", "/me/tours", None, 401, 200, 401, 200, 200),
    ("GET", "/me/tours/versions", None, 401, 200, 401, 200, 200),
    ("GET", "/me/blocks", None, 401, 200, 401, 200, 200),
    ("PUT", "/me/blocks/{owner}", None, 401, 204, 401, 204, 422),
    ("DELETE", "/me/blocks/{owner}", None, 401, 204, 401, 204, 204),
]


@pytest.fixture(params=ACCESS_TABLE, ids=lambda row: f"{row[0]} {row[1]}")
def row(request):
    return request.param


@pytest.fixture
def tour(owner):
    return owner.publish_tour()


@pytest.fixture
def get_status(app, row, owner, tour):
    method, path_template, body = row[:3]
    owner.add_experience(tour["id"])
    experience = create_api_user(app).add_experience(tour["id"])
    path = path_template.format(tour=tour["id"], experience=experience["id"], owner=owner.id)
    json = EDIT | {"version": tour["version"]} if body is EDIT else body
    return lambda caller: caller.request(method, path, json).status_code


def test_access_of_others_to_a_private_tour(row, get_status, tour, anonymous, other_user, owner):
    owner.request("DELETE", f"/tours/{tour['id']}/publication")

    assert (get_status(anonymous), get_status(other_user)) == row[3:5]


def test_access_to_a_published_tour(row, get_status, anonymous, other_user, owner):
    assert (get_status(anonymous), get_status(other_user), get_status(owner)) == row[5:]


def test_a_deleted_user_is_refused(app, get_status, owner):
    update_user(app, owner.id, deletion_requested_at=TIMESTAMP)

    assert get_status(owner) == 401


def test_the_table_covers_every_endpoint(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith("tours.")]

    assert len(rules) == len(ACCESS_TABLE)


@pytest.mark.parametrize(("method", "body"), [("PUT", EDIT), ("DELETE", None)])
def test_an_official_route_is_read_only(create_operator_tour, owner, method, body):
    response = owner.request(method, f"/tours/{create_operator_tour()}", body)

    assert (response.status_code, response.json["code"]) == (403, "not_tour_owner")


def test_an_ownerless_draft_is_hidden_from_an_anonymous_user(create_operator_tour, anonymous):
    tour_id = create_operator_tour(status="draft")

    assert anonymous.request("GET", f"/tours/{tour_id}").status_code == 404
