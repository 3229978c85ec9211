import pytest


@pytest.fixture
def list_names(anonymous):
    def list_feed_names(**query):
        items = anonymous.get_json("/feed", **query)["items"]
        return [item["tour"]["title"] if item["tour"] else item["sight"]["name"] for item in items]

    return list_feed_names


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Official", "Castle", "Doorstep Museum", "Tip"]),
        ({"category": "officialRoute"}, ["Official"]),
        ({"category": "sight"}, ["Castle", "Doorstep Museum"]),
        ({"category": "communityTip"}, ["Tip"]),
    ],
)
def test_category_filter(create_operator_tour, list_names, query, expected_names):
    create_operator_tour(title="Tip", kind="tip")
    create_operator_tour(title="Official")

    assert list_names(**query) == expected_names


def test_featured_tours_come_first(create_operator_tour, list_names):
    create_operator_tour(title="Featured", is_featured=True)
    create_operator_tour(title="Newer")

    assert list_names(category="officialRoute") == ["Featured", "Newer"]


def test_a_riders_tour_appears_only_when_featured(create_operator_tour, owner, list_names):
    owner.publish_tour(title="Plain")
    create_operator_tour(title="Featured", kind="community", owner_id=owner.id, is_featured=True)

    assert list_names(category="communityTip") == ["Featured"]


def test_an_edit_takes_a_riders_tour_out_of_the_feed(create_operator_tour, owner, list_names):
    tour_id = create_operator_tour(kind="community", owner_id=owner.id, is_featured=True)

    owner.request("PUT", f"/tours/{tour_id}", {"version": 1, "title": "Unreviewed"})

    assert list_names(category="communityTip") == []


def test_a_category_is_paged(anonymous, list_names):
    cursor = anonymous.get_json("/feed", category="sight", limit=1)["nextCursor"]

    assert list_names(category="sight", cursor=cursor) == ["Doorstep Museum"]


def test_a_sight_names_its_nearest_node(anonymous):
    museum = anonymous.list_values("/feed", "sight", category="sight")[1]

    assert museum["nearestNodeNumber"] == 5
