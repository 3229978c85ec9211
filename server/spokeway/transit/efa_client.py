"""Calls EFA with a deadline, a cache and a limit on the request threads that wait for it."""

import threading
import time
from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
from cachetools import TTLCache

from spokeway.transit.efa_parser import Departure, parse_departures
from spokeway.transit.errors import DeparturesUnavailableError

TIMEOUT_S = 4.0
CACHE_TTL_S = 30
MAX_CACHED_QUERY_COUNT = 2000
# Half of a gunicorn worker's threads. The others stay free for routing, however slow EFA is.
MAX_WAITING_THREAD_COUNT = 4
MAX_CONCURRENT_CALL_COUNT = 12


@dataclass(frozen=True)
class DepartureQuery:
    base_url: str
    stop_id: str
    # The stop's `(lon, lat)`, if EFA does not know `stop_id`.
    coordinates: tuple[float, float] | None
    limit: int
    # Wall-clock time in the region, as YYYYMMDD and HHMM. None means now.
    local_time: tuple[str, str] | None = None

    def build_parameters(self) -> dict[str, str | int]:
        parameters: dict[str, str | int] = {
            "outputFormat": "rapidJSON",
            "mode": "direct",
            "type_dm": "stop",
            "name_dm": self.stop_id,
            "depType": "stopEvents",
            "useRealtime": 1,
            "limit": self.limit,
        }
        if self.coordinates:
            lon, lat = self.coordinates
            parameters.update(type_dm="coord", name_dm=f"{lon:.5f}:{lat:.5f}:WGS84[dd.ddddd]")
        if self.local_time:
            parameters.update(itdDate=self.local_time[0], itdTime=self.local_time[1])
        return parameters


@dataclass(frozen=True)
class Timetable:
    departures: list[Departure]
    updated_at: datetime


FetchResult = Timetable | DeparturesUnavailableError


class EfaClient:
    """One per process. Concurrent requests for one query share a single call."""

    def __init__(self, timeout_s: float = TIMEOUT_S) -> None:
        self.timeout_s = timeout_s
        self.http_client = httpx.Client(timeout=timeout_s, follow_redirects=True)
        self.executor = ThreadPoolExecutor(MAX_CONCURRENT_CALL_COUNT, thread_name_prefix="efa")
        self.waiting_slots = threading.BoundedSemaphore(MAX_WAITING_THREAD_COUNT)
        self.cache_lock = threading.RLock()
        self.calls = TTLCache[DepartureQuery, Future[FetchResult]](
            MAX_CACHED_QUERY_COUNT, CACHE_TTL_S, timer=time.time
        )

    def fetch_timetables(self, queries: list[DepartureQuery]) -> list[FetchResult]:
        """Run `queries` in parallel and return a timetable or an error for each."""
        calls: Sequence[Future[FetchResult] | None] = [self.get_usable_call(q) for q in queries]
        if not all(call and call.done() for call in calls):
            with self.acquire_waiting_slot() as is_acquired:
                if is_acquired:
                    calls = started_calls = [self.start_call(query) for query in queries]
                    wait(started_calls, timeout=self.timeout_s)
        timeout_error = DeparturesUnavailableError(
            f"The departure service is overloaded or exceeded timeout_s={self.timeout_s}"
        )
        return [call.result() if call and call.done() else timeout_error for call in calls]

    @contextmanager
    def acquire_waiting_slot(self) -> Iterator[bool]:
        is_acquired = self.waiting_slots.acquire(blocking=False)
        try:
            yield is_acquired
        finally:
            if is_acquired:
                self.waiting_slots.release()

    def get_usable_call(self, query: DepartureQuery) -> Future[FetchResult] | None:
        """Return the cached call, unless it failed."""
        with self.cache_lock:
            call = self.calls.get(query)
        has_failed = call and call.done() and not isinstance(call.result(), Timetable)
        return None if has_failed else call

    def start_call(self, query: DepartureQuery) -> Future[FetchResult]:
        with self.cache_lock:
            call = self.get_usable_call(query)
            if call is None:
                deadline = time.monotonic() + self.timeout_s
                call = self.calls[query] = self.executor.submit(self.call_service, query, deadline)
            return call

    def call_service(self, query: DepartureQuery, deadline: float) -> FetchResult:
        try:
            body = self.download_response(query, deadline)
            return Timetable(parse_departures(body, query.stop_id), datetime.now(UTC))
        except httpx.HTTPError as error:
            # The error's text holds the URL, which may contain the operator's access path.
            return DeparturesUnavailableError(
                f"The call to the departure service failed with {type(error).__name__}"
            )
        except DeparturesUnavailableError as error:
            return error

    def download_response(self, query: DepartureQuery, deadline: float) -> bytes:
        url = f"{query.base_url.rstrip('/')}/XML_DM_REQUEST"
        body = bytearray()
        with self.http_client.stream("GET", url, params=query.build_parameters()) as response:
            response.raise_for_status()
            # httpx's timeout applies per read, so a trickling response would never reach it.
            for chunk in response.iter_bytes():
                if time.monotonic() > deadline:
                    raise httpx.ReadTimeout("The response is incomplete at the deadline")
                body += chunk
        return bytes(body)
