"""A fake of the EFA departure service, which the real client calls over HTTP."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any
from zoneinfo import ZoneInfo

from flask import Flask, request

from spokeway_dev.fake_efa.timetable import FakeStop, build_stop_events

DEFAULT_EVENT_LIMIT = 40
MAX_EVENT_LIMIT = 200
UNKNOWN_STOP_MESSAGE = {"type": "error", "module": "BROKER", "code": -2000, "text": "stop invalid"}


def create_fake_efa_app(find_stop: Callable[[str], FakeStop | None]) -> Flask:
    """`find_stop` receives the `name_dm` parameter: a stop id, or "LON:LAT:WGS84[dd.ddddd]"."""
    app = Flask(__name__, static_folder=None)

    @app.get("/XML_DM_REQUEST")
    def get_departure_monitor() -> dict[str, Any]:
        stop = find_stop(request.args["name_dm"])
        if stop is None:
            return {"version": "fake", "systemMessages": [UNKNOWN_STOP_MESSAGE]}
        now = datetime.now(UTC)
        limit = min(request.args.get("limit", DEFAULT_EVENT_LIMIT, type=int), MAX_EVENT_LIMIT)
        start = parse_requested_time(stop) or now
        events = build_stop_events(stop, start=start, now=now, limit=limit)
        return {"version": "fake", "systemMessages": [], "stopEvents": events}

    return app


def parse_requested_time(stop: FakeStop) -> datetime | None:
    if "itdDate" not in request.args:
        return None
    text = request.args["itdDate"] + request.args["itdTime"]
    return datetime.strptime(text, "%Y%m%d%H%M").replace(tzinfo=ZoneInfo(stop.timezone))
