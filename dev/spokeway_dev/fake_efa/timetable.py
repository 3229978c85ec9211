"""A clock-face timetable that is a pure function of the stop and the time."""

import random
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

MAX_DELAY_MIN = 12
CANCELLED_SHARE = 0.07
UNMONITORED_SHARE = 0.15
DELAYS_MIN = (0, 0, 0, 0, 1, 1, 2, 3, 5, MAX_DELAY_MIN)
# A delay grows to its final value during this time before the departure.
DELAY_GROWTH_TIME = timedelta(minutes=45)


@dataclass(frozen=True)
class FakeStop:
    id: str
    vehicle_types: list[str]
    # Nearest first.
    town_names: list[str]
    timezone: str


@dataclass(frozen=True)
class LineKind:
    name_format: str
    numbers: range
    product_class: int
    interval_min: int
    # The line ends in one of this many nearest towns.
    town_count: int


@dataclass(frozen=True)
class Line:
    name: str
    direction: str
    platform: str
    kind: LineKind
    offset_min: int


LINE_KINDS = {
    "train": [
        LineKind("RE{}", range(1, 20), 13, 60, 30),
        LineKind("RB{}", range(30, 60), 13, 30, 20),
        LineKind("S{}", range(1, 10), 1, 20, 12),
    ],
    "metro": [LineKind("U{}", range(11, 50), 2, 10, 4)],
    "tram": [LineKind("{}", range(101, 120), 4, 15, 4)],
    "bus": [LineKind("{}", range(320, 399), 5, 20, 5), LineKind("SB{}", range(10, 40), 5, 30, 9)],
    "ferry": [LineKind("F{}", range(1, 4), 9, 30, 3)],
}


def build_lines(stop: FakeStop) -> list[Line]:
    generator = random.Random(stop.id)
    # The nearest town is the stop's own.
    towns = stop.town_names[1:] or stop.town_names or ["Centre"]
    lines = []
    for kind in (kind for name in stop.vehicle_types for kind in LINE_KINDS[name]):
        name = kind.name_format.format(generator.choice(kind.numbers))
        termini = towns[: kind.town_count]
        for index, direction in enumerate(generator.sample(termini, min(2, len(termini)))):
            offset_min = generator.randrange(kind.interval_min)
            lines.append(Line(name, direction, str(index + 1), kind, offset_min))
    return lines


def build_stop_events(
    stop: FakeStop, *, start: datetime, now: datetime, limit: int
) -> list[dict[str, Any]]:
    """Return, in planned order as EFA does, the events that have not left at `start`."""
    lines = build_lines(stop)
    events: list[dict[str, Any]] = []
    minute = int(start.timestamp() // 60) - MAX_DELAY_MIN
    while lines and len(events) < limit:
        planned_at = datetime.fromtimestamp(minute * 60, UTC)
        for line in lines:
            if minute % line.kind.interval_min == line.offset_min:
                event = build_stop_event(line, planned_at, now)
                leaves_at = event.get("departureTimeEstimated", event["departureTimePlanned"])
                if datetime.fromisoformat(leaves_at) >= start:
                    events.append(event)
        minute += 1
    return events[:limit]


def build_stop_event(line: Line, planned_at: datetime, now: datetime) -> dict[str, Any]:
    event: dict[str, Any] = {
        "departureTimePlanned": format_time(planned_at),
        "location": {"properties": {"platformName": line.platform}},
        "transportation": {
            "disassembledName": line.name,
            "product": {"class": line.kind.product_class},
            "destination": {"name": line.direction},
        },
    }
    generator = random.Random(f"{line.name} {line.direction} {planned_at}")
    draw = generator.random()
    if draw < CANCELLED_SHARE:
        event.update(isCancelled=True, realtimeStatus=["TRIP_CANCELLED", "MONITORED"])
    elif draw >= CANCELLED_SHARE + UNMONITORED_SHARE:
        progress = min(max(1 - (planned_at - now) / DELAY_GROWTH_TIME, 0), 1)
        delay = timedelta(minutes=generator.choice(DELAYS_MIN) * progress)
        event.update(
            departureTimeEstimated=format_time(planned_at + delay), realtimeStatus=["MONITORED"]
        )
    return event


def format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%SZ}"
