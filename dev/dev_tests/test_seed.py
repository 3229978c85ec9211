import pytest

from spokeway_dev.demo_region.generator import MIN_SCALE, generate_demo_region
from spokeway_dev.seed import seed_content
from spokeway_dev.seed.planning import measure_repeated_share, remove_spurs
from spokeway_dev.seed.users import EDITOR_EMAIL, PASSWORD, RIDER_EMAIL
from tests.support.application import (
    create_temporary_database,
    create_test_app,
    migrate_database,
    run_region_import,
)


# The smaller region has too few nodes to plan on.
@pytest.fixture(scope="module", params=[MIN_SCALE, 0.2], ids=["door_to_door", "node_to_node"])
def client(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp("seed")
    with create_temporary_database() as database_url:
        migrate_database(database_url, directory)
        with create_test_app(database_url, directory) as app:
            run_region_import(app, generate_demo_region(directory / "source", scale=request.param))
            with app.app_context():
                seed_content()
            yield app.test_client()


def list_tours(client, kind):
    return client.get("/tours", query_string={"kind": kind}).json["items"]


def test_there_are_15_rated_official_routes_with_distinct_titles(client):
    assert len({tour["title"] for tour in list_tours(client, "official") if tour["rating"]}) == 15


def test_the_feed_has_every_category(client):
    categories = {item["category"] for item in client.get("/feed").json["items"]}

    assert categories == {"officialRoute", "sight", "communityTip"}


def test_official_routes_hardly_repeat_a_segment(client):
    tours = [client.get(f"/tours/{card['id']}").json for card in list_tours(client, "official")]

    assert max(map(measure_repeated_share, tours)) < 0.03


@pytest.mark.parametrize(("email", "role"), [(RIDER_EMAIL, "rider"), (EDITOR_EMAIL, "editor")])
def test_a_test_login_signs_in(client, email, role):
    response = client.post("/auth/login", json={"email": email, "password": PASSWORD})

    assert response.json["user"]["role"] == role


@pytest.mark.parametrize(
    ("trace", "is_loop", "expected"),
    [("abcdcbe", False, "abe"), ("abcdba", True, "bcdb"), ("abcda", True, "abcda")],
)
def test_spurs_are_removed(trace, is_loop, expected):
    assert "".join(remove_spurs(list(trace), is_loop=is_loop)) == expected
