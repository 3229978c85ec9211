from datetime import UTC, datetime

import orjson
import pytest

from spokeway.transit.efa_parser import Departure, parse_departures
from spokeway.transit.errors import DeparturesUnavailableError
from tests.support.efa import build_efa_response, build_stop_event

ERROR_MESSAGE = {"type": "error", "code": -2000}


def parse(response):
    return parse_departures(orjson.dumps(response), "stop")


def parse_event(*args, **fields):
    return parse(build_efa_response(build_stop_event(*args, **fields)))[0]


@pytest.fixture
def recorded_departures(test_data_directory):
    body = (test_data_directory / "departures/bochum-hbf.json").read_bytes()
    return parse_departures(body, "de:05911:5194")


def test_recorded_response_has_its_known_counts(recorded_departures):
    assert len(recorded_departures) == 20
    assert sum(departure.delay_min is None for departure in recorded_departures) == 4
    assert sum(departure.cancelled for departure in recorded_departures) == 2


def test_recorded_train_has_every_field(recorded_departures):
    planned_at = datetime(2026, 10, 25, 17, 13, tzinfo=UTC)

    assert (
        Departure(
            "de:05911:5194", "RE16", "Essen Hauptbahnhof", planned_at, 12, "3", False, "train"
        )
        in recorded_departures
    )


@pytest.mark.parametrize(
    ("estimate", "delay_min"),
    [
        (None, None),
        ("2026-06-01T10:00:00Z", 0),
        ("2026-06-01T10:02:42Z", 2),
        ("2026-06-01T09:59:30Z", 0),
        ("2026-06-01T09:58:00Z", -2),
    ],
)
def test_delay_is_in_whole_minutes(estimate, delay_min):
    assert parse_event(departureTimeEstimated=estimate).delay_min == delay_min


def test_delay_across_the_end_of_daylight_saving_time():
    departure = parse_event(
        "2026-10-25T02:55:00+02:00", departureTimeEstimated="2026-10-25T02:05:00+01:00"
    )

    assert departure.delay_min == 10


@pytest.mark.parametrize(
    "fields",
    [
        {"isCancelled": True},
        {"realtimeStatus": ["TRIP_CANCELLED"]},
        {"location": {"realtimeStatus": ["DEPARTURE_CANCELLED"]}},
    ],
)
def test_each_marker_cancels_a_departure(fields):
    assert parse_event(**fields).cancelled


@pytest.mark.parametrize(
    ("properties", "platform"),
    [({"platformName": "3a", "platform": "31"}, "3a"), ({"platform": "31"}, "31"), ({}, None)],
)
def test_platform_prefers_its_display_name(properties, platform):
    assert parse_event(location={"properties": properties}).platform == platform


def test_departures_are_ordered_by_expected_time():
    delayed = build_stop_event(line="RE1", departureTimeEstimated="2026-06-01T10:20:00Z")
    punctual = build_stop_event("2026-06-01T10:05:00Z", line="RE2")

    assert [d.line for d in parse(build_efa_response(delayed, punctual))] == ["RE2", "RE1"]


def test_missing_stop_events_mean_no_departures():
    assert parse({"systemMessages": []}) == []


def test_error_beside_a_result_is_ignored():
    assert len(parse({"systemMessages": [ERROR_MESSAGE], "stopEvents": [build_stop_event()]})) == 1


@pytest.mark.parametrize(
    "response",
    [
        {"systemMessages": [ERROR_MESSAGE]},
        {},
        [],
        {"stopEvents": "none"},
        build_efa_response({}),
        build_efa_response(build_stop_event("soon")),
        build_efa_response(build_stop_event("0001-01-01T00:00:00+01:00")),
        build_efa_response(build_stop_event("2026-06-01T10:00:00")),
    ],
)
def test_unusable_response_is_an_error(response):
    with pytest.raises(DeparturesUnavailableError):
        parse(response)
