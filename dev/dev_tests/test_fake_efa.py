from datetime import UTC, datetime, timedelta

import pytest

from spokeway.transit.efa_parser import parse_departures
from spokeway.transit.errors import DeparturesUnavailableError
from spokeway_dev.fake_efa import create_fake_efa_app
from spokeway_dev.fake_efa.timetable import FakeStop

NOW = datetime(2026, 6, 1, 10, tzinfo=UTC)
TOWNS = ["Altstadt", "Neustadt", "Dorf"]
STOPS = {
    "station": FakeStop("station", ["train", "bus"], TOWNS, "Europe/Berlin"),
    "market": FakeStop("market", ["bus"], TOWNS, "Europe/Berlin"),
}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def fetch_departures(stop_id, **query):
    client = create_fake_efa_app(STOPS.get).test_client()
    response = client.get("/XML_DM_REQUEST", query_string={"name_dm": stop_id, **query})
    return parse_departures(response.data, stop_id)


def test_limit_sets_the_departure_count():
    assert len(fetch_departures("market", limit=20)) == 20


def test_departures_move_with_the_clock(time_machine):
    time_machine.shift(timedelta(hours=3))

    wait_time = fetch_departures("station")[0].expected_at - datetime.now(UTC)

    assert timedelta(minutes=-1) < wait_time < timedelta(minutes=20)


def test_departures_include_delays_cancellations_and_missing_estimates():
    departures = fetch_departures("station", limit=100)

    assert any(departure.delay_min for departure in departures)
    assert any(departure.cancelled for departure in departures)
    assert any(departure.delay_min is None and not departure.cancelled for departure in departures)


def test_bus_stop_has_buses_to_other_towns():
    departures = fetch_departures("market")

    assert {(d.vehicle_type, d.direction) for d in departures} == {
        ("bus", "Neustadt"),
        ("bus", "Dorf"),
    }


def test_requested_time_is_local():
    first = fetch_departures("station", itdDate="20260601", itdTime="1500")[0]

    assert timedelta(hours=3) <= first.expected_at - NOW < timedelta(hours=3, minutes=20)


def test_unknown_stop_is_an_error():
    with pytest.raises(DeparturesUnavailableError):
        fetch_departures("unknown")
