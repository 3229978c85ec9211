import pytest

from tests.backoffice.api_calls import get_error_code, send, upload_photo
from tests.support.osm_builder import to_position
from tests.support.routes import STREET, post_route

CASTLE = (500, 30)
NEW_SIGHT = {"name": "Old Mill", "subcategory": "mill", **to_position(800, 20)}


@pytest.fixture(autouse=True)
def castle_id(osm, import_osm, anonymous):
    osm.add_way([(0, 0), (1000, 0)], STREET)
    osm.add_node(CASTLE, {"historic": "castle", "name": "Castle", "wikidata": "Q1"})
    osm.add_node((0, 500), {"place": "village", "name": "Homeville"})
    import_osm()
    return anonymous.list_values("/places", "id")[0]


def test_new_sight_is_on_routes_at_once(editor, client):
    post_route(client, [(0, 0), (1000, 0)])

    send(editor, "POST", "/sights", NEW_SIGHT)

    sights = post_route(client, [(0, 0), (1000, 0)]).json["sights"]
    assert [sight["name"] for sight in sights] == ["Castle", "Old Mill"]


def test_new_sight_gets_the_city_of_its_position(editor):
    assert send(editor, "POST", "/sights", NEW_SIGHT)["city"] == "Homeville"


def test_hidden_sight_is_listed_for_editors_only(editor, anonymous, castle_id):
    send(editor, "PATCH", f"/sights/{castle_id}", {"isHidden": True})

    assert anonymous.list_values("/places/markers", "id") == []
    assert editor.list_values("/back-office/sights", "id", selection="hidden") == [castle_id]


def test_featured_sight_leads_the_feed(editor, anonymous):
    sight = send(editor, "POST", "/sights", NEW_SIGHT | {"isFeatured": True})

    assert anonymous.list_values("/feed", "id", category="sight")[0] == sight["id"]


def test_riders_get_an_absolute_photo_url_with_its_credit(editor, anonymous, client, castle_id):
    photo = {"photoId": upload_photo(editor)["id"], "photoCredit": "A. Lens"}

    send(editor, "PATCH", f"/sights/{castle_id}", photo)

    place = anonymous.get_json(f"/places/{castle_id}")
    assert place["imageCredit"] == "A. Lens"
    assert place["imageUrl"].startswith("http://localhost/photos/")
    assert client.get(place["imageUrl"]).mimetype == "image/jpeg"


def test_null_photo_id_removes_the_photo(editor):
    sight = send(editor, "POST", "/sights", NEW_SIGHT | {"photoId": upload_photo(editor)["id"]})

    assert send(editor, "PATCH", f"/sights/{sight['id']}", {"photoId": None})["imageUrl"] is None


def test_edits_and_new_sights_survive_an_import(editor, import_osm, castle_id):
    changes = {"name": "Keep", "openingNotes": "Sundays", **to_position(510, 30)}
    send(editor, "PATCH", f"/sights/{castle_id}", changes | {"photoId": upload_photo(editor)["id"]})
    send(editor, "POST", "/sights", NEW_SIGHT)
    expected_sights = editor.get_json("/back-office/sights")

    import_osm()

    assert editor.get_json("/back-office/sights") == expected_sights


def test_import_updates_a_field_that_was_sent_unchanged(editor, osm, import_osm, castle_id):
    send(editor, "PATCH", f"/sights/{castle_id}", {"name": "Castle", "description": "Old"})
    osm.add_node(CASTLE, {"name": "New Castle"})

    import_osm()

    sight = editor.get_json(f"/back-office/sights/{castle_id}")
    assert (sight["name"], sight["description"]) == ("New Castle", "Old")


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"name": " "}, "invalid_request"),
        ({"subcategory": "busStop"}, "invalid_request"),
        ({"photoId": "../secret.jpg"}, "invalid_request"),
        ({"photoId": "0" * 32 + ".jpg"}, "photo_not_found"),
        ({"lat": 10, "lon": 10}, "outside_planning_area"),
    ],
)
def test_invalid_sight_is_refused(editor, changes, expected_code):
    assert get_error_code(editor, "POST", "/sights", NEW_SIGHT | changes) == expected_code
