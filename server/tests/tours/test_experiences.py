import pytest

from spokeway.tours.experiences.models import Experience
from tests.support.api_user import create_api_user


@pytest.fixture
def tour_id(create_operator_tour):
    return create_operator_tour()


def test_a_tour_without_experiences_has_no_rating(tour_id, anonymous):
    tour = anonymous.get_json(f"/tours/{tour_id}")

    assert (tour["rating"], tour["ratingCount"]) == (None, 0)


def test_the_rating_is_the_average_with_one_decimal(app, tour_id, anonymous):
    for rating in (5, 5, 4):
        create_api_user(app).add_experience(tour_id, rating)

    (card,) = anonymous.get_json("/tours")["items"]

    assert (card["rating"], card["ratingCount"]) == (4.7, 3)


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"rating": 0}, 422),
        ({"rating": 1}, 201),
        ({"rating": 5}, 201),
        ({"rating": 6}, 422),
        ({"rating": 4.5}, 422),
        ({"rating": True}, 422),
        ({"rating": 3, "text": "x" * 1000}, 201),
        ({"rating": 3, "text": "x" * 1001}, 422),
    ],
)
def test_limits(tour_id, owner, body, expected_status):
    response = owner.request("POST", f"/tours/{tour_id}/experience", body)

    assert response.status_code == expected_status


def test_an_experience_requires_accepted_terms(app, tour_id):
    user = create_api_user(app, terms_accepted_at=None)

    response = user.request("POST", f"/tours/{tour_id}/experience", {"rating": 5})

    assert (response.status_code, response.json["code"]) == (403, "terms_not_accepted")


def test_concurrent_requests_create_one_experience(tour_id, owner, count_rows):
    responses = owner.request_concurrently("POST", f"/tours/{tour_id}/experience", {"rating": 5})

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409, 409]
    assert count_rows(Experience) == 1


def test_an_edit_changes_only_the_users_experience(tour_id, owner, other_user):
    owner.add_experience(tour_id, text="Old")
    other_user.add_experience(tour_id, text="Foreign")

    owner.request("PUT", f"/tours/{tour_id}/experience", {"rating": 2, "text": "New"})

    assert owner.list_values(f"/tours/{tour_id}/experiences", "text") == ["Foreign", "New"]


def test_a_deletion_removes_only_the_users_experience(tour_id, owner, other_user):
    owner.add_experience(tour_id)
    other_user.add_experience(tour_id)

    owner.request("DELETE", f"/tours/{tour_id}/experience")

    assert owner.list_values(f"/tours/{tour_id}/experiences", "authorName") == ["Otto"]


def test_an_author_can_delete_an_experience_of_an_unpublished_tour(owner, other_user, count_rows):
    tour_id = owner.publish_tour()["id"]
    other_user.add_experience(tour_id)
    owner.request("DELETE", f"/tours/{tour_id}/publication")

    other_user.request("DELETE", f"/tours/{tour_id}/experience")

    assert count_rows(Experience) == 0


def test_a_page_holds_the_users_experience_although_a_later_page_lists_it(
    tour_id, owner, other_user
):
    own_experience = owner.add_experience(tour_id)
    other_user.add_experience(tour_id)

    page = owner.get_json(f"/tours/{tour_id}/experiences", limit=1)

    assert [item["isOwn"] for item in page["items"]] == [False]
    assert page["ownExperience"] == own_experience
