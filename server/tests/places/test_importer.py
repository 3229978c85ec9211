import pytest
from sqlalchemy import update

from spokeway.database import db
from spokeway.places.models import Place
from spokeway.places.service import load_sights
from tests.support.osm_builder import to_position
from tests.support.places import build_square, list_place_names, list_places

MUSEUM_TAGS = {"tourism": "museum", "name": "Mining Museum", "opening_hours": "Tu-Su 10:00-17:00"}


def edit_places(app, **values):
    with app.app_context():
        db.session.execute(update(Place).values(**values))
        db.session.commit()


def test_building_becomes_a_sight_at_its_centre(client, osm, import_osm):
    osm.add_way(build_square((0, 0), 20), MUSEUM_TAGS)
    import_osm()

    [sight] = list_places(client)

    assert {"lat": sight["lat"], "lon": sight["lon"]} == pytest.approx(to_position(0, 0))
    assert sight["openingNotes"] == "Tu-Su 10:00-17:00"


def test_building_and_its_point_are_one_sight(client, osm, import_osm):
    osm.add_way(build_square((0, 0), 20), MUSEUM_TAGS)
    osm.add_node((5, 5), MUSEUM_TAGS)
    import_osm()

    assert list_place_names(client) == ["Mining Museum"]


def test_names_that_differ_in_punctuation_are_one_sight(client, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    osm.add_node((40, 0), {**MUSEUM_TAGS, "name": '"Mining"-Museum'})
    import_osm()

    assert len(list_places(client)) == 1


def test_place_outside_the_bounding_box_is_dropped(client, osm, import_osm):
    osm.add_node((0, 28_500), MUSEUM_TAGS)
    import_osm()

    assert list_places(client) == []


def test_ids_survive_a_new_import(client, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    osm.add_node((500, 0), {"highway": "bus_stop", "name": "Market"})
    import_osm()
    ids = [place["id"] for place in list_places(client)]

    osm.add_node((0, 0), {"name": "Renamed Museum"})
    osm.add_node((520, 0), {"highway": "bus_stop", "name": "Market"})
    import_osm()

    assert [place["id"] for place in list_places(client)] == ids


def test_import_deletes_a_place_that_left_the_map(client, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    import_osm()

    osm.add_node((0, 0), {"tourism": "hotel"})
    import_osm()

    assert list_places(client) == []


def test_import_updates_only_the_fields_that_no_editor_changed(app, client, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    import_osm()
    edit_places(app, name="Editor's name", edited_fields=["name"], image_url="/photo.jpg")

    osm.add_node((0, 0), {"name": "Mapper's name", "opening_hours": "24/7"})
    import_osm()

    [sight] = list_places(client)
    assert (sight["name"], sight["imageUrl"]) == ("Editor's name", "http://localhost/photo.jpg")
    assert sight["openingNotes"] == "24/7"


def test_hidden_sight_stays_hidden_after_an_import(app, client, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    import_osm()
    edit_places(app, is_hidden=True)

    import_osm()

    assert list_places(client) == []


@pytest.mark.parametrize(
    "edit",
    [
        {"edited_fields": ["description"]},
        {"is_featured": True},
        {"image_url": "/photo.jpg"},
        {"is_imported": False},
    ],
)
def test_import_keeps_an_editors_sight_that_is_not_on_the_map(app, client, osm, import_osm, edit):
    osm.add_node((0, 0), MUSEUM_TAGS)
    import_osm()
    edit_places(app, **edit)

    osm.add_node((0, 0), {"tourism": "hotel"})
    import_osm()

    assert list_place_names(client) == ["Mining Museum"]


def test_route_sights_exclude_minor_sights_and_amenities(app, osm, import_osm):
    osm.add_node((0, 0), MUSEUM_TAGS)
    osm.add_node((100, 0), {"tourism": "artwork", "name": "Sculpture"})
    osm.add_node((200, 0), {"amenity": "cafe", "name": "Café"})
    import_osm()

    with app.app_context():
        assert [sight.name for sight in load_sights()] == ["Mining Museum"]


@pytest.mark.parametrize(
    ("app_fixture", "expected_names"),
    [
        ("utrecht_app", {"Domtoren", "Rietveld-Schröderhuis", "Kasteel De Haar"}),
        ("heidelberg_app", {"Heidelberger Schloss", "Alte Brücke"}),
    ],
)
def test_famous_sights_are_on_the_first_page(request, app_fixture, expected_names):
    client = request.getfixturevalue(app_fixture).test_client()

    assert expected_names <= set(list_place_names(client, category="sight"))
