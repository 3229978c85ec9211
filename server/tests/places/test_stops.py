import pytest

from spokeway.places.importing.stops import build_merge_key, parse_ifopt_id
from tests.support.places import add_town, list_places

BUS_STOP_TAGS = {"highway": "bus_stop", "name": "Market"}


@pytest.mark.parametrize(
    ("tag_value", "stop_id"),
    [
        ("de:05113:9289", "de:05113:9289"),
        ("de:05113:9289:91:3", "de:05113:9289"),
        ("de:05113:9289:1:1;de:05113:9290:1:2", "de:05113:9289"),
        ("de:5113:9289", "de:05113:9289"),
        ("unknown", None),
    ],
)
def test_stop_id_from_ifopt_tag(tag_value, stop_id):
    assert parse_ifopt_id({"ref:IFOPT": tag_value}) == stop_id


@pytest.mark.parametrize(
    "name", ["Altstadt Hbf", "Altstadt, Hauptbahnhof", "Hauptbahnhof (Steig 2)", "Hauptbahnhof (B)"]
)
def test_spellings_of_a_station_share_a_merge_key(name):
    assert build_merge_key(name, "Altstadt") == build_merge_key("Hauptbahnhof", "Altstadt")


def test_station_and_its_bus_stops_are_one_stop(client, osm, import_osm):
    add_town(osm, (900, 900), "Altstadt")
    osm.add_node((0, 0), {"railway": "station", "name": "Altstadt Hbf"})
    osm.add_node(
        (80, 0), {"highway": "bus_stop", "name": "Hauptbahnhof", "ref:IFOPT": "de:05113:9289:1:1"}
    )
    import_osm()

    [stop] = list_places(client)

    assert (stop["name"], stop["stopId"]) == ("Altstadt Hbf", "de:05113:9289")
    assert (stop["subcategory"], stop["vehicleTypes"]) == ("trainStation", ["train", "bus"])


@pytest.mark.parametrize(("distance_m", "stop_count"), [(390, 1), (410, 2)])
def test_namesakes_merge_only_when_near(client, osm, import_osm, distance_m, stop_count):
    osm.add_node((0, 0), BUS_STOP_TAGS)
    osm.add_node((distance_m, 0), BUS_STOP_TAGS)
    import_osm()

    assert len({stop["stopId"] for stop in list_places(client)}) == stop_count


def test_stops_with_different_ids_stay_separate(client, osm, import_osm):
    osm.add_node((0, 0), {**BUS_STOP_TAGS, "ref:IFOPT": "de:05113:1"})
    osm.add_node((50, 0), {**BUS_STOP_TAGS, "ref:IFOPT": "de:05113:2"})
    import_osm()

    assert {stop["stopId"] for stop in list_places(client)} == {"de:05113:1", "de:05113:2"}


def test_funicular_halt_is_no_station_despite_its_train_tag(client, osm, import_osm):
    osm.add_way([(0, 0), (100, 0)], {"railway": "funicular"})
    osm.add_node((0, 0), {"railway": "halt", "train": "yes", "name": "Summit"})
    import_osm()

    assert list_places(client) == []


@pytest.mark.parametrize(
    ("railway", "subcategories"),
    [("rail", ["trainStation"]), ("tram", ["tramStop"]), ("funicular", [])],
)
def test_track_decides_the_mode_of_a_halt(client, osm, import_osm, railway, subcategories):
    osm.add_way([(-100, 0), (0, 0), (100, 0)], {"railway": railway})
    osm.add_node((0, 0), {"railway": "halt", "name": "Castle"})
    import_osm()

    assert [stop["subcategory"] for stop in list_places(client)] == subcategories
