import pytest

from tests.backoffice.api_calls import close_stretch, get_error_code, send, upload_photo
from tests.support import landscape
from tests.support.landscape import CORNER, NODE_11, NODE_12, NORTH_EAST, NORTH_WEST, build_plan
from tests.support.osm_builder import to_position

TRACK_POINTS = [CORNER, (3, 700), NORTH_WEST, NORTH_EAST, NODE_11, NODE_12]
TRACK = [[round(to_position(*p)[axis], 6) for axis in ("lon", "lat")] for p in TRACK_POINTS]
FROM_PLAN = {"plan": build_plan()}
FROM_LINE = {"line": {"coordinates": TRACK}}


@pytest.fixture
def osm():
    return landscape.build_landscape()


@pytest.fixture(autouse=True)
def import_landscape(import_osm):
    import_osm()


def create_tour(editor, source=FROM_PLAN, **fields):
    return send(editor, "POST", "/tours", {"kind": "official", "title": "Ring", **source, **fields})


def edit_tour(editor, tour, **changes):
    return send(editor, "PATCH", f"/tours/{tour['id']}", {"version": tour["version"], **changes})


def test_draft_is_visible_to_editors_only(editor, rider):
    tour = create_tour(editor)

    assert editor.list_values("/back-office/tours", "status", kind="official") == ["draft"]
    assert rider.request("GET", f"/tours/{tour['id']}").status_code == 404
    assert rider.list_values("/feed", "id", category="officialRoute") == []


@pytest.mark.parametrize("kind", ["official", "tip"])
def test_published_tour_is_listed_under_its_kind(editor, rider, kind):
    edit_tour(editor, create_tour(editor, kind=kind), isPublished=True)

    assert rider.list_values("/tours", "title", kind=kind) == ["Ring"]


def test_withdrawn_tour_disappears(editor, rider):
    edit_tour(editor, create_tour(editor, isPublished=True), isPublished=False)

    assert rider.list_values("/tours", "id") == []


def test_featured_tour_leads_the_feed(editor, rider):
    featured = create_tour(editor, isPublished=True, isFeatured=True)
    create_tour(editor, isPublished=True)

    assert rider.list_values("/feed", "id", category="officialRoute")[0] == featured["id"]


def test_tour_from_a_line_keeps_it_and_can_be_navigated(editor):
    tour = create_tour(editor, FROM_LINE)

    assert tour["geometry"]["coordinates"] == TRACK
    assert [node["number"] for node in tour["nodes"]] == [11, 12]
    assert [maneuver["type"] for maneuver in tour["maneuvers"]] == ["depart", "left", "arrive"]


def test_waypoints_of_a_tour_from_a_line_reproduce_it(editor, client):
    tour = create_tour(editor, FROM_LINE)

    route = client.post("/route", json={**tour, "roundTrip": tour["isRoundTrip"]}).json

    assert route["distanceM"] == pytest.approx(tour["distanceM"], rel=0.01)


def test_text_edit_keeps_the_line(editor):
    tour = edit_tour(editor, create_tour(editor, FROM_LINE), title="Long Ring")

    assert (tour["title"], tour["geometry"]["coordinates"]) == ("Long Ring", TRACK)


def test_city_override_replaces_the_start_city_until_it_is_cleared(editor):
    tour = edit_tour(editor, create_tour(editor), cityOverride="Elsewhere")

    assert tour["city"] == "Elsewhere"
    assert edit_tour(editor, tour, cityOverride="")["city"] == "Homeville"


def test_cover_photo_is_served_to_riders(editor, rider, client):
    create_tour(editor, isPublished=True, photoId=upload_photo(editor)["id"])

    (url,) = rider.list_values("/tours", "coverImageUrl")

    assert client.get(url).mimetype == "image/jpeg"


@pytest.mark.parametrize("source", [FROM_PLAN, FROM_LINE], ids=["plan", "line"])
def test_refresh_applies_a_renumbered_node_and_keeps_the_line(editor, source):
    tour = create_tour(editor, source)
    send(editor, "PATCH", f"/nodes/{tour['nodes'][-1]['id']}", {"number": 99})

    refreshed = send(editor, "POST", f"/tours/{tour['id']}/refresh")

    assert refreshed["nodes"][-1]["number"] == 99
    assert refreshed["geometry"] == tour["geometry"]


def test_refresh_keeps_a_line_through_a_closure(editor):
    tour = create_tour(editor)
    close_stretch(editor, (400, 200), (600, 200))

    assert send(editor, "POST", f"/tours/{tour['id']}/refresh")["geometry"] == tour["geometry"]


def test_tour_survives_an_import(editor, import_osm):
    tour = create_tour(editor, FROM_LINE, isPublished=True)

    import_osm()

    assert editor.get_json(f"/back-office/tours/{tour['id']}") == tour


def test_stale_edit_is_refused(editor):
    tour = create_tour(editor)
    edit_tour(editor, tour, title="First")

    body = {"version": tour["version"], "title": "Second"}
    assert get_error_code(editor, "PATCH", f"/tours/{tour['id']}", body) == "version_conflict"


@pytest.mark.parametrize("source", [{}, FROM_PLAN | FROM_LINE], ids=["none", "both"])
def test_new_tour_needs_exactly_one_source(editor, source):
    body = {"kind": "official", "title": "Ring", **source}

    assert get_error_code(editor, "POST", "/tours", body) == "invalid_request"


def test_deleted_tour_is_gone(editor):
    send(editor, "DELETE", f"/tours/{create_tour(editor)['id']}")

    assert editor.list_values("/back-office/tours", "id", kind="official") == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_editor_cannot_open_or_change_the_tour_of_a_rider(editor, rider, method):
    tour = rider.publish_tour()

    code = get_error_code(editor, method, f"/tours/{tour['id']}", {"version": tour["version"]})

    assert code == "tour_not_found"


def test_editor_sees_a_community_tour_without_its_private_ends(editor, rider, anonymous):
    rider.publish_tour()

    assert editor.get_json("/back-office/tours", kind="community") == anonymous.get_json("/tours")


def test_featured_community_tour_reaches_the_feed(editor, rider):
    tour = rider.publish_tour()

    body = {"version": tour["version"], "isFeatured": True}
    send(editor, "PUT", f"/community-tours/{tour['id']}/featured", body)

    assert rider.list_values("/feed", "id", category="communityTip") == [tour["id"]]
