from spokeway.tours import saved_tours
from spokeway.tours.models import Favorite


def test_a_favorite_is_marked_for_its_user_only(create_operator_tour, owner, other_user):
    owner.request("PUT", f"/tours/{create_operator_tour()}/favorite")

    assert owner.list_values("/tours", "isFavorite") == [True]
    assert other_user.list_values("/tours", "isFavorite") == [False]


def test_concurrent_requests_add_one_favorite(create_operator_tour, owner, count_rows):
    responses = owner.request_concurrently("PUT", f"/tours/{create_operator_tour()}/favorite")

    assert ({response.status_code for response in responses}, count_rows(Favorite)) == ({204}, 1)


def test_removing_a_favorite_keeps_that_of_another_user(create_operator_tour, owner, other_user):
    path = f"/tours/{create_operator_tour()}/favorite"
    owner.request("PUT", path)
    other_user.request("PUT", path)

    owner.request("DELETE", path)

    assert owner.list_values("/tours", "isFavorite") == [False]
    assert other_user.list_values("/tours", "isFavorite") == [True]


def test_favorites_stop_at_the_limit(create_operator_tour, owner, monkeypatch):
    monkeypatch.setattr(saved_tours, "MAX_FAVORITES_PER_USER", 1)
    first_path, second_path = (f"/tours/{create_operator_tour()}/favorite" for _ in range(2))

    responses = [owner.request("PUT", path) for path in (first_path, first_path, second_path)]

    assert [response.status_code for response in responses] == [204, 204, 422]


def test_own_tours_are_listed_most_recent_first(owner, other_user):
    owner.publish_tour(title="First")
    owner.save_tour(title="Second")
    other_user.publish_tour(title="Foreign")

    assert owner.list_values("/me/tours", "title") == ["Second", "First"]


def test_versions_list_own_tours_and_favorites(owner, other_user):
    own_id, favorite_id = owner.save_tour()["id"], other_user.publish_tour()["id"]
    other_user.publish_tour()
    owner.request("PUT", f"/tours/{favorite_id}/favorite")

    assert owner.get_json("/me/tours/versions")["items"] == [
        {"id": favorite_id, "version": 2, "isOwn": False, "isFavorite": True},
        {"id": own_id, "version": 1, "isOwn": True, "isFavorite": False},
    ]


def test_an_edit_changes_the_version_of_a_favorite(owner, other_user):
    path = f"/tours/{owner.publish_tour()['id']}"
    other_user.request("PUT", f"{path}/favorite")

    owner.request("PUT", path, {"version": 2, "title": "New"})

    assert other_user.list_values("/me/tours/versions", "version") == [3]


def test_an_unpublished_favorite_leaves_the_saved_tours(owner, other_user):
    path = f"/tours/{owner.publish_tour()['id']}"
    other_user.request("PUT", f"{path}/favorite")

    owner.request("DELETE", f"{path}/publication")

    assert other_user.get_json("/me/tours/versions")["items"] == []
    assert other_user.get_json("/me/tours", collection="favorites")["items"] == []
