import pytest

from tests.support.efa import EFA_PATH, build_efa_response, build_stop_event
from tests.support.places import list_places

DEPARTURES_PATH = "/stops/de:05113:9289/departures"


@pytest.fixture(autouse=True)
def add_stops(osm):
    osm.add_node((500, 0), {"railway": "station", "name": "Hbf", "ref:IFOPT": "de:05113:9289:1:1"})
    osm.add_node((0, 0), {"highway": "bus_stop", "name": "Market"})


def test_board_lists_the_next_ten_departures(client, httpserver, import_osm, efa_toml):
    import_osm(efa_toml)
    events = [build_stop_event(f"2026-06-01T10:{m:02}:00Z", line=str(m)) for m in range(11, 0, -1)]
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response(*events))

    items = client.get(DEPARTURES_PATH).json["items"]

    assert [item["line"] for item in items] == [str(minute) for minute in range(1, 11)]


def test_board_has_the_time_zone_and_the_time_of_the_call(
    client, httpserver, import_osm, efa_toml, time_machine
):
    import_osm(efa_toml)
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response())
    time_machine.move_to("2026-06-01T10:00:00+00:00", tick=False)
    client.get(DEPARTURES_PATH)
    time_machine.shift(20)

    board = client.get(DEPARTURES_PATH).json

    assert (board["timezone"], board["updatedAt"]) == ("Europe/Berlin", "2026-06-01T10:00:00+00:00")


def test_stop_with_an_ifopt_id_is_requested_by_id(client, httpserver, import_osm, efa_toml):
    import_osm(efa_toml)
    query = (
        "outputFormat=rapidJSON&mode=direct&type_dm=stop&name_dm=de%3A05113%3A9289"
        "&depType=stopEvents&useRealtime=1&limit=20"
    )
    httpserver.expect_request(EFA_PATH, query_string=query).respond_with_json(build_efa_response())

    assert client.get(DEPARTURES_PATH).status_code == 200


def test_stop_without_an_ifopt_id_is_requested_by_position(
    client, httpserver, import_osm, efa_toml
):
    import_osm(efa_toml)
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response())

    client.get(f"/stops/{list_places(client, q='Market')[0]['stopId']}/departures")

    arguments = httpserver.log[0][0].args
    assert arguments["type_dm"] == "coord"
    assert arguments["name_dm"] == "7.00000:51.50000:WGS84[dd.ddddd]"


def test_setting_overrides_the_regions_url(
    app, client, httpserver, import_osm, efa_toml, monkeypatch
):
    import_osm(efa_toml)
    monkeypatch.setitem(app.config, "EFA_URL", httpserver.url_for("/other/"))
    httpserver.expect_request("/other/XML_DM_REQUEST").respond_with_json(build_efa_response())

    assert client.get(DEPARTURES_PATH).status_code == 200


@pytest.mark.parametrize(("body", "status"), [("", 500), ("<html>", 200), ('{"stopEv', 200)])
def test_failing_service_gives_a_clear_error(
    client, httpserver, import_osm, efa_toml, body, status
):
    import_osm(efa_toml)
    httpserver.expect_request(EFA_PATH).respond_with_data(body, status=status)

    response = client.get(DEPARTURES_PATH)

    assert (response.status_code, response.json["code"]) == (503, "departures_unavailable")


def test_region_without_a_service_says_so(client, import_osm):
    import_osm()

    assert client.get(DEPARTURES_PATH).json["code"] == "departures_not_configured"


def test_unknown_stop_is_not_found(client, import_osm, efa_toml):
    import_osm(efa_toml)

    response = client.get("/stops/de:1:1/departures")

    assert (response.status_code, response.json["code"]) == (404, "stop_not_found")
