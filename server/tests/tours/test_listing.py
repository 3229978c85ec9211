import numpy as np
import pytest
from sqlalchemy import event

from spokeway.database import db
from spokeway.tours.stored_routes import MAX_SHAPE_POINT_COUNT, simplify_shape
from tests.support.landscape import NODE_11, NORTH_EAST


@pytest.fixture
def list_titles(anonymous):
    return lambda **query: anonymous.list_values("/tours", "title", **query)


def count_queries(app, send_request):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    send_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_an_empty_list(anonymous):
    assert anonymous.get_json("/tours") == {"items": [], "nextCursor": None}


def test_private_tours_and_drafts_are_not_listed(owner, create_operator_tour):
    owner.save_tour()
    create_operator_tour(status="draft")

    assert owner.get_json("/tours")["items"] == []


@pytest.mark.parametrize("kind", ["official", "tip", "community"])
def test_kind_filter(owner, create_operator_tour, list_titles, kind):
    create_operator_tour(title="official")
    create_operator_tour(title="tip", kind="tip")
    owner.publish_tour(title="community")

    assert list_titles(kind=kind) == [kind]


def test_private_is_no_kind_filter(owner):
    assert owner.request("GET", "/tours", kind="private").status_code == 422


@pytest.mark.parametrize(
    ("length", "expected_titles"),
    [("short", {"24999"}), ("medium", {"25000", "50000"}), ("long", {"50001"})],
)
def test_length_bands(create_operator_tour, list_titles, length, expected_titles):
    for distance_m in (24_999, 25_000, 50_000, 50_001):
        create_operator_tour(title=str(distance_m), route_fields={"distanceM": distance_m})

    assert set(list_titles(length=length)) == expected_titles


@pytest.mark.parametrize("q", ["MÜHLEN", "muehlen", "muhl", " tour  große ", "100%", "%"])
def test_search_finds_a_title_however_it_is_typed(create_operator_tour, list_titles, q):
    create_operator_tour(title="Große Mühlentour, 100% flach")
    create_operator_tour(title="Along the canal")

    assert list_titles(q=q) == ["Große Mühlentour, 100% flach"]


@pytest.mark.parametrize("q", ["castle", "_", "\\", "'"])
def test_search_without_a_match_is_empty(create_operator_tour, list_titles, q):
    create_operator_tour(title="Along the canal")

    assert list_titles(q=q) == []


def test_an_editors_city_replaces_that_of_the_start(create_operator_tour, list_titles):
    create_operator_tour(title="Derived")
    create_operator_tour(title="Overridden", city_override="Elsewhere")

    assert list_titles(city="Homeville") == ["Derived"]
    assert list_titles(city="Elsewhere") == ["Overridden"]


def test_cities_are_those_of_the_kind_in_alphabetical_order(create_operator_tour, anonymous):
    for city in ("Zell", "Ölde", "Zell", "Aue"):
        create_operator_tour(city_override=city)
    create_operator_tour(city_override="Tipton", kind="tip")

    assert anonymous.get_json("/tours/cities", kind="official")["items"] == ["Aue", "Ölde", "Zell"]


def test_place_filter_keeps_tours_that_pass_it(create_operator_tour, anonymous, list_titles):
    create_operator_tour(title="Passes the castle")
    create_operator_tour(NODE_11, NORTH_EAST, title="Turns north")
    (castle_id,) = anonymous.list_values("/places", "id", q="Castle")

    assert list_titles(placeId=castle_id) == ["Passes the castle"]


def test_pages_list_featured_tours_and_then_the_newest(
    create_operator_tour, anonymous, list_titles
):
    for title in ("featured", "old", "new"):
        create_operator_tour(title=title, is_featured=title == "featured")

    cursor = anonymous.get_json("/tours", limit=2)["nextCursor"]

    assert [list_titles(limit=2), list_titles(cursor=cursor)] == [["featured", "new"], ["old"]]


def test_a_card_has_node_numbers_and_no_route(create_operator_tour, anonymous):
    create_operator_tour()

    (card,) = anonymous.get_json("/tours")["items"]

    assert (card["firstNodeNumbers"], card["nodeCount"]) == ([5, 11, 12], 3)
    assert not card.keys() & {"geometry", "elevation", "maneuvers", "description"}


def test_a_shape_has_few_points_and_the_same_ends():
    coordinates = (np.random.default_rng(1).random((5000, 2)) / 10 + (7, 51)).round(5).tolist()

    shape = simplify_shape({"type": "LineString", "coordinates": coordinates})["coordinates"]

    assert len(shape) <= MAX_SHAPE_POINT_COUNT
    assert (shape[0], shape[-1]) == (coordinates[0], coordinates[-1])


@pytest.mark.parametrize("path", ["/tours", "/feed", "/me/tours"])
def test_the_query_count_does_not_grow_with_the_page(app, owner, create_operator_tour, path):
    query_counts = []
    for _ in range(3):
        for tour_id in (owner.publish_tour()["id"], create_operator_tour()):
            owner.add_experience(tour_id)
        query_counts.append(count_queries(app, lambda: owner.get_json(path)))

    assert len(set(query_counts)) == 1
