import pytest

from tests.support.efa import EFA_PATH, build_efa_response, build_stop_event
from tests.support.osm_builder import to_position


@pytest.fixture(autouse=True)
def add_stations(osm):
    """The station Far Bank is nearest in a straight line, but 10 km away by bike."""
    points = [(0, 0), (1000, 0), (2000, 0), (3000, 0), (5000, 0), (5000, 500), (0, 500)]
    osm.add_way(points, {"highway": "residential"})
    for name, point in [
        ("A", points[1]),
        ("B", points[2]),
        ("C", points[3]),
        ("Far Bank", (0, 500)),
    ]:
        osm.add_node(point, {"railway": "station", "name": name})
    osm.add_node((100, 5), {"highway": "bus_stop", "name": "Market"})


def get_stations(client, point=(0, 0)):
    response = client.get("/stations/reachable", query_string=to_position(*point))
    assert response.status_code == 200, response.json
    return response.json["items"]


def test_three_stations_are_ordered_by_riding_time(client, import_osm):
    import_osm()

    stations = get_stations(client)

    assert [station["stop"]["name"] for station in stations] == ["A", "B", "C"]
    assert [station["durationS"] for station in stations] == pytest.approx([240, 480, 720], abs=1)


def test_rider_at_a_station_has_no_ride(client, import_osm):
    import_osm()

    first = get_stations(client, (1000, 0))[0]

    assert (first["stop"]["name"], first["durationS"]) == ("A", 0)


def test_only_reachable_trains_are_offered(client, httpserver, import_osm, efa_toml, time_machine):
    import_osm(efa_toml)
    # The ride takes 4 minutes and the way to the platform 3.
    time_machine.move_to("2026-06-01T09:59:50+00:00", tick=False)
    response = build_efa_response(
        build_stop_event("2026-06-01T10:06:00Z", line="missed"),
        build_stop_event("2026-06-01T10:07:00Z", line="first"),
        build_stop_event("2026-06-01T10:08:00Z", line="bus", product_class=5),
        build_stop_event("2026-06-01T10:09:00Z", line="cancelled", isCancelled=True),
        build_stop_event(line="delayed", departureTimeEstimated="2026-06-01T10:10:00Z"),
    )
    httpserver.expect_request(EFA_PATH).respond_with_json(response)

    departures = get_stations(client)[0]["departures"]

    assert [departure["line"] for departure in departures] == ["first", "delayed"]


@pytest.mark.parametrize(
    ("now", "local_time"),
    [
        pytest.param("2026-06-01T21:55:00+00:00", ("20260602", "0000"), id="midnight"),
        pytest.param("2026-03-29T00:55:00+00:00", ("20260329", "0300"), id="daylight_saving"),
    ],
)
def test_service_is_asked_in_local_time(
    client, httpserver, import_osm, efa_toml, time_machine, now, local_time
):
    import_osm(efa_toml)
    time_machine.move_to(now, tick=False)
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response())

    get_stations(client)

    assert min((r.args["itdDate"], r.args["itdTime"]) for r, _ in httpserver.log) == local_time


def test_stations_are_listed_while_the_service_is_down(client, httpserver, import_osm, efa_toml):
    import_osm(efa_toml)
    httpserver.expect_request(EFA_PATH).respond_with_data("", status=503)

    assert [station["departures"] for station in get_stations(client)] == [None, None, None]


def test_position_outside_the_region_is_refused(client, import_osm):
    import_osm()

    response = client.get("/stations/reachable?lat=48&lon=11")

    assert (response.status_code, response.json["code"]) == (422, "outside_planning_area")
