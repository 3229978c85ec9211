"""Reads the rapidJSON response of EFA's departure monitor."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import orjson

from spokeway.places.categories import VehicleType
from spokeway.transit.errors import DeparturesUnavailableError

RESPONSE_KEYS = {"version", "systemMessages", "stopEvents"}
VEHICLE_TYPES_BY_PRODUCT_CLASS = {
    **dict.fromkeys((0, 13, 14, 15, 16), VehicleType.TRAIN),
    1: VehicleType.SUBURBAN_TRAIN,
    **dict.fromkeys((2, 3), VehicleType.METRO),
    4: VehicleType.TRAM,
    **dict.fromkeys((5, 6, 7, 17), VehicleType.BUS),
    9: VehicleType.FERRY,
}


@dataclass(frozen=True)
class Departure:
    stop_id: str
    line: str
    direction: str
    planned_at: datetime
    delay_min: int | None
    platform: str | None
    cancelled: bool
    vehicle_type: VehicleType

    @property
    def expected_at(self) -> datetime:
        return self.planned_at + timedelta(minutes=self.delay_min or 0)


def parse_departures(body: bytes, stop_id: str) -> list[Departure]:
    """Return the departures in the order in which they are expected to leave."""
    try:
        events = read_stop_events(orjson.loads(body))
        departures = [parse_stop_event(event, stop_id) for event in events]
    except (AttributeError, KeyError, OverflowError, TypeError, ValueError) as error:
        raise DeparturesUnavailableError(
            f"The departure service's response is malformed: {error!r}"
        ) from error
    return sorted(departures, key=lambda departure: departure.expected_at)


def read_stop_events(response: dict[str, Any]) -> list[dict[str, Any]]:
    if not RESPONSE_KEYS & response.keys():
        raise ValueError(f"expected one of the keys {sorted(RESPONSE_KEYS)}")
    events: list[dict[str, Any]] = response.get("stopEvents") or []
    messages = response.get("systemMessages") or []
    error_codes = [message.get("code") for message in messages if message.get("type") == "error"]
    # An error entry can stand beside a valid result.
    if error_codes and not events:
        raise DeparturesUnavailableError(f"The departure service reported errors {error_codes}")
    return events


def parse_stop_event(event: dict[str, Any], stop_id: str) -> Departure:
    transportation = event["transportation"]
    location = event.get("location") or {}
    planned_at = parse_time(event["departureTimePlanned"])
    estimate = event.get("departureTimeEstimated")
    statuses = (event.get("realtimeStatus") or []) + (location.get("realtimeStatus") or [])
    product_class = (transportation.get("product") or {}).get("class", -1)
    return Departure(
        stop_id=stop_id,
        line=get_first_text(transportation, "disassembledName", "number", "name") or "",
        direction=get_first_text(transportation.get("destination"), "name") or "",
        planned_at=planned_at,
        # Truncated, so that a rider never counts on more time than there is.
        delay_min=int((parse_time(estimate) - planned_at) / timedelta(minutes=1))
        if estimate
        else None,
        platform=get_first_text(location.get("properties"), "platformName", "platform"),
        cancelled=bool(event.get("isCancelled")) or any(s.endswith("CANCELLED") for s in statuses),
        vehicle_type=VEHICLE_TYPES_BY_PRODUCT_CLASS.get(product_class, VehicleType.OTHER),
    )


def parse_time(text: str) -> datetime:
    time = datetime.fromisoformat(text)
    if time.tzinfo is None:
        raise ValueError(f"time={text!r} has no UTC offset")
    return time.astimezone(UTC)


def get_first_text(values: dict[str, Any] | None, *keys: str) -> str | None:
    return next((str(values[key]) for key in keys if values and values.get(key)), None)
