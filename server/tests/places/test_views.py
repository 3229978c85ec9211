import gzip

import pytest
from sqlalchemy import update

from spokeway.database import db
from spokeway.places.models import Place
from spokeway.places.schemas import PlaceMarkerListSchema
from spokeway.region.service import increment_content_version
from tests.support.osm_builder import to_position
from tests.support.places import list_place_names, list_places


@pytest.fixture(autouse=True)
def import_places(osm, import_osm):
    osm.add_node((0, 0), {"tourism": "artwork", "name": "Sculpture"})
    osm.add_node((1000, 0), {"historic": "castle", "name": "Schloß Brück"})
    osm.add_node((2000, 0), {"amenity": "cafe", "name": "Café Sonne"})
    import_osm()


def hide_place(app, name):
    with app.app_context():
        db.session.execute(update(Place).where(Place.name == name).values(is_hidden=True))
        increment_content_version()
        db.session.commit()


def get_castle_id(client):
    return list_places(client, subcategory="castle")[0]["id"]


def test_sights_are_listed_best_first(client):
    assert list_place_names(client, category="sight") == ["Schloß Brück", "Sculpture"]


def test_position_orders_nearest_first(client):
    places = list_places(client, **to_position(1900, 0))

    assert [place["distanceM"] for place in places] == pytest.approx([100, 900, 1900], abs=1)


@pytest.mark.parametrize(
    ("text", "names"), [("brueck SCHLOSS", ["Schloß Brück"]), ("cafe", ["Café Sonne"]), ("%", [])]
)
def test_search_by_name(client, text, names):
    assert list_place_names(client, q=text) == names


def test_cursor_continues_the_list(client):
    cursor = client.get("/places?limit=2").json["nextCursor"]

    assert list_place_names(client, cursor=cursor) == list_place_names(client)[2:]


@pytest.mark.parametrize("query", ["category=hotel", "lat=51.5", "q=%00", "lat=nan&lon=7"])
def test_invalid_filter_is_refused(client, query):
    assert client.get(f"/places?{query}").json["code"] == "invalid_request"


def test_detail_names_the_nearest_node(client, osm, import_osm):
    osm.add_node((1000, 300), {"rcn_ref": "7"})
    osm.add_node((1400, 0), {"rcn_ref": "8"})
    osm.add_way([(1000, 300), (1400, 0)], {"highway": "cycleway"})
    import_osm()

    node = client.get(f"/places/{get_castle_id(client)}").json["nearestNode"]

    assert (node["number"], node["distanceM"]) == (7, pytest.approx(300, abs=1))


def test_detail_has_no_node_in_a_region_without_nodes(client):
    assert client.get(f"/places/{get_castle_id(client)}").json["nearestNode"] is None


def test_hidden_place_is_not_found(app, client):
    castle_id = get_castle_id(client)
    hide_place(app, "Schloß Brück")

    response = client.get(f"/places/{castle_id}")

    assert (response.status_code, response.json["code"]) == (404, "place_not_found")


def test_markers_match_their_schema(client):
    markers = client.get("/places/markers").json

    assert len(PlaceMarkerListSchema().load(markers)["items"]) == 3


def test_unchanged_markers_are_not_sent_again(client):
    etag = client.get("/places/markers").headers["ETag"]

    assert client.get("/places/markers", headers={"If-None-Match": etag}).status_code == 304


def test_markers_follow_an_editors_change(app, client):
    etag = client.get("/places/markers?category=sight").headers["ETag"]
    hide_place(app, "Sculpture")

    response = client.get("/places/markers?category=sight", headers={"If-None-Match": etag})

    assert [marker["name"] for marker in response.json["items"]] == ["Schloß Brück"]


def test_markers_are_compressed_once_for_a_client_that_accepts_it(client):
    response = client.get("/places/markers", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get("/places/markers").data


def test_markers_keep_their_etag_after_an_edit_that_changes_no_marker(app, client):
    headers = {"Accept-Encoding": "gzip"}
    etag = client.get("/places/markers", headers=headers).headers["ETag"]

    hide_place(app, "No such place")

    assert client.get("/places/markers", headers=headers).headers["ETag"] == etag
