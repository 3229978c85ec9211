import pytest

from spokeway.tours.moderation.models import Block, Report
from tests.support.accounts import update_user
from tests.support.api_user import TIMESTAMP


@pytest.fixture(params=["deletion_requested_at", "suspended_at", "block"])
def hide_owner(request, app, owner, other_user):
    """Hides the owner's content from the other user, in each of the three ways."""
    if request.param == "block":
        return lambda: other_user.request("PUT", f"/me/blocks/{owner.id}")
    return lambda: update_user(app, owner.id, **{request.param: TIMESTAMP})


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/tours", {}),
        ("/tours/cities", {}),
        ("/feed", {"category": "communityTip"}),
        ("/me/tours", {"collection": "favorites"}),
        ("/me/tours/versions", {}),
    ],
)
def test_a_hidden_authors_tour_leaves_every_list(
    create_operator_tour, owner, other_user, hide_owner, path, query
):
    tour_id = create_operator_tour(kind="community", owner_id=owner.id, is_featured=True)
    other_user.request("PUT", f"/tours/{tour_id}/favorite")
    assert len(other_user.get_json(path, **query)["items"]) == 1

    hide_owner()

    assert other_user.get_json(path, **query)["items"] == []


def test_a_hidden_authors_tour_is_not_found(owner, other_user, hide_owner):
    tour_id = owner.publish_tour()["id"]

    hide_owner()

    assert other_user.request("GET", f"/tours/{tour_id}").status_code == 404


def test_a_hidden_authors_experience_leaves_the_list_and_the_rating(
    create_operator_tour, owner, other_user, hide_owner
):
    tour_id = create_operator_tour()
    owner.add_experience(tour_id, rating=1)
    other_user.add_experience(tour_id, rating=5)

    hide_owner()

    assert other_user.list_values(f"/tours/{tour_id}/experiences", "authorName") == ["Otto"]
    assert other_user.list_values("/tours", "rating") == [5]


def test_a_block_affects_no_other_viewer(owner, other_user, anonymous):
    tour_id = owner.publish_tour()["id"]

    other_user.request("PUT", f"/me/blocks/{owner.id}")

    assert anonymous.list_values("/tours", "id") == owner.list_values("/tours", "id") == [tour_id]


def test_unblocking_shows_the_tours_again(owner, other_user):
    tour_id = owner.publish_tour()["id"]
    other_user.request("PUT", f"/me/blocks/{owner.id}")

    other_user.request("DELETE", f"/me/blocks/{owner.id}")

    assert other_user.list_values("/tours", "id") == [tour_id]


def test_blocked_users_are_listed_by_name(owner, other_user):
    other_user.request("PUT", f"/me/blocks/{owner.id}")

    assert other_user.get_json("/me/blocks")["items"] == [{"id": owner.id, "displayName": "Olga"}]


def test_a_deleted_user_leaves_the_list_of_blocks(app, owner, other_user):
    other_user.request("PUT", f"/me/blocks/{owner.id}")

    update_user(app, owner.id, deletion_requested_at=TIMESTAMP)

    assert other_user.get_json("/me/blocks")["items"] == []


def test_blocking_an_unknown_user_is_not_found(owner):
    assert owner.request("PUT", "/me/blocks/unknown").json["code"] == "user_not_found"


def test_concurrent_requests_create_one_block(owner, other_user, count_rows):
    responses = other_user.request_concurrently("PUT", f"/me/blocks/{owner.id}")

    assert ({response.status_code for response in responses}, count_rows(Block)) == ({204}, 1)


@pytest.mark.parametrize("path", ["/tours/{tourId}/report", "/experiences/{id}/report"])
def test_concurrent_requests_create_one_report(owner, other_user, count_rows, path):
    experience = owner.add_experience(owner.publish_tour()["id"])

    responses = other_user.request_concurrently(
        "POST", path.format(**experience), {"reason": "spam", "comment": "An advert"}
    )

    assert ({response.status_code for response in responses}, count_rows(Report)) == ({204}, 1)


def test_a_tour_with_hidden_ratings_only_has_no_rating(
    create_operator_tour, owner, other_user, hide_owner
):
    owner.add_experience(create_operator_tour())

    hide_owner()

    (card,) = other_user.get_json("/tours")["items"]
    assert (card["rating"], card["ratingCount"]) == (None, 0)


def test_an_author_who_is_blocked_and_suspended_is_subtracted_once(
    app, create_operator_tour, owner, other_user
):
    tour_id = create_operator_tour()
    owner.add_experience(tour_id)
    other_user.add_experience(tour_id)
    other_user.request("PUT", f"/me/blocks/{owner.id}")

    update_user(app, owner.id, suspended_at=TIMESTAMP)

    assert other_user.list_values("/tours", "ratingCount") == [1]
