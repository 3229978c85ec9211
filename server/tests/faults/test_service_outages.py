import pytest

from tests.accounts.api_calls import get_error, register
from tests.faults.api_calls import plan_and_browse
from tests.support.processes import reserve_closed_port


@pytest.fixture(autouse=True)
def stop_mail_and_departure_services(app, monkeypatch, unreachable_mail_server):
    with reserve_closed_port() as port:
        monkeypatch.setitem(app.config, "EFA_URL", f"http://127.0.0.1:{port}")
        yield


def test_planning_and_browsing_work_after_departures_fail(client, rider):
    [stop_id] = rider.list_values("/places", "stopId", category="transitStop")

    response = client.get(f"/stops/{stop_id}/departures")

    assert get_error(response) == (503, "departures_unavailable")
    assert plan_and_browse(client) == {200}


def test_an_account_is_deleted_although_its_confirmation_fails(rider):
    assert rider.request("DELETE", "/me").status_code == 204
    assert rider.request("GET", "/me").status_code == 401


def test_a_failed_reset_mail_is_logged_without_its_recipient(client, caplog):
    register(client, email="kim@example.com")
    caplog.set_level("INFO")

    client.post("/auth/password-reset", json={"email": "kim@example.com"})

    assert "SMTP delivery failed: ConnectionRefusedError" in caplog.text
    assert "kim@example.com" not in caplog.text
