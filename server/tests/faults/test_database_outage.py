from contextlib import contextmanager

import httpx
from flask import request_finished
from sqlalchemy import make_url

from tests.faults.api_calls import plan_and_browse
from tests.support.api_user import build_tour_body
from tests.support.application import execute_on_server
from tests.support.processes import TIMEOUT_S, run_gunicorn


def get_database_name(app):
    return make_url(app.config["DATABASE_URL"]).database


def terminate_connections(app, **_):
    execute_on_server(
        f"SELECT pg_terminate_backend(pid, {TIMEOUT_S * 1000}) FROM pg_stat_activity "
        f"WHERE datname = '{get_database_name(app)}' AND backend_type = 'client backend'"
    )


@contextmanager
def refuse_connections(app):
    execute_on_server(f"ALTER DATABASE {get_database_name(app)} ALLOW_CONNECTIONS false")
    terminate_connections(app)
    try:
        yield
    finally:
        execute_on_server(f"ALTER DATABASE {get_database_name(app)} ALLOW_CONNECTIONS true")


def test_requests_get_503_during_an_outage_and_succeed_after_it(app, client):
    with refuse_connections(app):
        assert plan_and_browse(client) == {503}

    assert plan_and_browse(client) == {200}


def test_no_request_fails_on_a_connection_from_before_a_restart(app, client):
    plan_and_browse(client)

    terminate_connections(app)

    assert plan_and_browse(client) == {200}


def test_a_finished_response_survives_the_loss_of_its_connection(app, rider):
    with request_finished.connected_to(terminate_connections, app):
        response = rider.request("POST", "/tours", build_tour_body())

    assert rider.list_values("/me/tours", "id") == [response.json["id"]]


def test_gunicorn_starts_during_an_outage_and_recovers(app):
    with run_gunicorn(app, "memory://") as url, httpx.Client(timeout=TIMEOUT_S) as client:
        with refuse_connections(app):
            assert client.get(f"{url}/health").json()["code"] == "database_unavailable"

        assert client.get(f"{url}/health").status_code == 200
