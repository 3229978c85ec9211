import threading
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait

import pytest
from werkzeug import Response

from spokeway.transit.efa_client import (
    CACHE_TTL_S,
    MAX_WAITING_THREAD_COUNT,
    DepartureQuery,
    EfaClient,
    Timetable,
)
from spokeway.transit.errors import DeparturesUnavailableError
from tests.support.efa import EFA_PATH, build_efa_response


@pytest.fixture
def fetch(httpserver):
    def fetch_timetable(client, stop_id="de:05113:1"):
        query = DepartureQuery(httpserver.url_for("/efa"), stop_id, coordinates=None, limit=20)
        return client.fetch_timetables([query])[0]

    return fetch_timetable


@pytest.fixture
def resume_service(httpserver):
    """The service does not answer until the test calls this function."""
    is_resumed = threading.Event()

    def respond(request):
        is_resumed.wait()
        return Response('{"stopEvents": []}')

    httpserver.expect_request(EFA_PATH).respond_with_handler(respond)
    yield is_resumed.set
    is_resumed.set()


@pytest.mark.parametrize(("elapsed_s", "call_count"), [(CACHE_TTL_S - 1, 1), (CACHE_TTL_S, 2)])
def test_response_is_cached_for_30_s(httpserver, fetch, time_machine, elapsed_s, call_count):
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response())
    time_machine.move_to(0, tick=False)
    client = EfaClient()

    fetch(client)
    time_machine.shift(elapsed_s)
    fetch(client)

    assert len(httpserver.log) == call_count


def test_failure_is_not_cached(httpserver, fetch):
    httpserver.expect_oneshot_request(EFA_PATH).respond_with_data("", status=502)
    httpserver.expect_request(EFA_PATH).respond_with_json(build_efa_response())
    client = EfaClient()

    assert isinstance(fetch(client), DeparturesUnavailableError)
    assert isinstance(fetch(client), Timetable)


def test_requests_beyond_the_waiting_limit_fail_without_waiting(fetch, resume_service):
    client = EfaClient(timeout_s=60)
    request_count = MAX_WAITING_THREAD_COUNT + 1
    with ThreadPoolExecutor(request_count) as executor:
        requests = [executor.submit(fetch, client, f"stop-{i}") for i in range(request_count)]
        finished, waiting = wait(requests, timeout=30, return_when=FIRST_COMPLETED)
        resume_service()

    assert [type(request.result()) for request in finished] == [DeparturesUnavailableError]
    assert [type(request.result()) for request in waiting] == [Timetable] * MAX_WAITING_THREAD_COUNT


def test_silent_service_times_out(fetch, resume_service):
    assert isinstance(fetch(EfaClient(timeout_s=0.1)), DeparturesUnavailableError)
