import pytest
from sqlalchemy import update

from spokeway.database import db
from spokeway.tours.models import Tour
from tests.support.api_user import TIMESTAMP, create_api_user
from tests.support.osm_builder import to_position


def list_ids_page_by_page(user, path, **query):
    ids, cursor = [], ""
    while cursor is not None:
        page = user.get_json(path, limit=1, cursor=cursor, **query)
        ids, cursor = ids + [item["id"] for item in page["items"]], page["nextCursor"]
    return ids


@pytest.fixture
def rated_tour_id(app, editor, owner, other_user, create_operator_tour):
    """Adds at least two items to every list. All tours have equal timestamps."""
    tour_ids = [editor.publish_tour()["id"], editor.publish_tour()["id"]]
    tour_ids += [create_operator_tour(is_featured=is_featured) for is_featured in (True, False)]
    for tour_id in tour_ids:
        editor.request("PUT", f"/tours/{tour_id}/favorite")
        owner.request("POST", f"/tours/{tour_id}/report", {"reason": "spam"})
    for user in (owner, other_user):
        user.add_experience(tour_ids[0])
        editor.request("PUT", f"/me/blocks/{create_api_user(app).id}")
        create_api_user(app, suspended_at=TIMESTAMP)
    with app.app_context():
        timestamps = dict.fromkeys(["created_at", "updated_at", "published_at"], TIMESTAMP)
        db.session.execute(update(Tour).values(timestamps))
        db.session.commit()
    return tour_ids[0]


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/tours", {}),
        ("/tours", {"kind": "official"}),
        ("/tours/{}/experiences", {}),
        ("/feed", {"category": "officialRoute"}),
        ("/feed", {"category": "sight"}),
        ("/me/tours", {"collection": "own"}),
        ("/me/tours", {"collection": "favorites"}),
        ("/me/blocks", {}),
        ("/places", {}),
        ("/places", to_position(1234, 56)),
        ("/back-office/tours", {"kind": "community"}),
        ("/back-office/sights", {}),
        ("/back-office/reports", {}),
        ("/back-office/suspensions", {}),
    ],
    ids=str,
)
def test_pages_add_up_to_the_whole_list(editor, rated_tour_id, path, query):
    path = path.format(rated_tour_id)
    expected_ids = editor.list_values(path, "id", **query)

    assert len(expected_ids) >= 2
    assert list_ids_page_by_page(editor, path, **query) == expected_ids


def test_deleting_a_listed_tour_makes_the_next_page_skip_nothing(owner):
    older_id, newer_id = owner.save_tour()["id"], owner.save_tour()["id"]
    cursor = owner.get_json("/me/tours", limit=1)["nextCursor"]

    owner.request("DELETE", f"/tours/{newer_id}")

    assert owner.list_values("/me/tours", "id", cursor=cursor) == [older_id]


@pytest.mark.parametrize("cursor", ["20", "ä.ö", "W10.e30"])
def test_a_cursor_that_no_page_returned_is_refused(anonymous, cursor):
    assert anonymous.request("GET", "/tours", cursor=cursor).json["code"] == "invalid_cursor"


def test_the_cursor_of_another_list_is_refused(anonymous):
    cursor = anonymous.get_json("/places", limit=1)["nextCursor"]

    assert anonymous.request("GET", "/tours", cursor=cursor).json["code"] == "invalid_cursor"
