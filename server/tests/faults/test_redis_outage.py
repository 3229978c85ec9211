"""gunicorn with the production configuration, on a Redis that refuses or never responds."""

import httpx
import pytest

from tests.accounts.api_calls import EMAIL, build_headers, log_in, register
from tests.faults.api_calls import plan_and_browse
from tests.support.accounts import sign_in_device
from tests.support.api_user import build_tour_body
from tests.support.landscape import NODE_11
from tests.support.osm_builder import to_position
from tests.support.processes import (
    TIMEOUT_S,
    reserve_closed_port,
    reserve_unresponsive_port,
    run_gunicorn,
)

# Below the 10 s that a live update would take with the Redis client's default timeout.
REQUEST_TIMEOUT_S = 8


@pytest.fixture(scope="module", params=[reserve_closed_port, reserve_unresponsive_port])
def client(request, app):
    with (
        request.param() as port,
        run_gunicorn(app, f"redis://127.0.0.1:{port}") as url,
        httpx.Client(base_url=url, timeout=REQUEST_TIMEOUT_S) as client,
    ):
        client.get("/health", timeout=TIMEOUT_S)
        yield client


def test_planning_and_browsing_work(client):
    assert plan_and_browse(client) == {200}


def test_rate_limited_loop_suggestions_work(client):
    body = {"start": to_position(*NODE_11), "distanceM": 10_000}

    assert client.post("/route/loops", json=body, timeout=TIMEOUT_S).status_code == 200


def test_a_tour_is_saved_although_the_other_device_cannot_be_notified(app, client, rider):
    sign_in_device(app, rider.id)

    response = client.post("/tours", json=build_tour_body(), headers=rider.headers)

    assert rider.list_values("/me/tours", "id") == [response.json()["id"]]


def test_an_account_can_be_created_and_deleted(client):
    register(client)
    headers = build_headers(log_in(client).json())

    assert client.delete("/me", headers=headers).status_code == 204


def test_a_password_reset_reports_the_outage(client):
    response = client.post("/auth/password-reset", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_rate_limits_apply(client):
    body = {"email": "kim@example.com"}

    responses = [client.post("/auth/password-reset", json=body) for _ in range(4)]

    assert responses[-1].status_code == 429
