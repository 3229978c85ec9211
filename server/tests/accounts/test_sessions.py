from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from spokeway.accounts.auth_views import REFRESH_COOKIE_NAME
from tests.accounts.api_calls import get_error, get_profile, log_in, refresh, register
from tests.support.accounts import update_user


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(14, 200), (16, 401)])
def test_an_access_token_lasts_15_minutes(client, session, elapsed_min, expected_status):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_min)):
        assert get_profile(client, session).status_code == expected_status


def test_a_refresh_token_is_not_an_access_token(client, session):
    assert get_profile(client, {"accessToken": session["refreshToken"]}).status_code == 401


def test_an_access_token_is_not_a_refresh_token(client, session):
    assert refresh(client, {"refreshToken": session["accessToken"]}).status_code == 401


def test_refresh_returns_a_working_access_token(client, session):
    assert get_profile(client, refresh(client, session).json).status_code == 200


def test_refresh_can_be_repeated_while_its_responses_are_lost(client, session):
    refresh(client, session)
    refresh(client, session)

    received = refresh(client, session).json

    assert refresh(client, received).status_code == 200


def test_a_token_whose_successor_was_used_revokes_the_session(client, session):
    latest = refresh(client, refresh(client, session).json).json

    assert refresh(client, session).status_code == 401
    assert refresh(client, latest).status_code == 401


def test_logout_revokes_both_tokens(client, session):
    client.post("/auth/logout", json={"refreshToken": session["refreshToken"]})

    assert get_error(get_profile(client, session)) == (401, "unauthorized")
    assert get_error(refresh(client, session)) == (401, "unauthorized")


def test_logout_keeps_other_devices_signed_in(client, session):
    other_session = log_in(client).json

    client.post("/auth/logout", json={"refreshToken": session["refreshToken"]})

    assert get_profile(client, other_session).status_code == 200


def test_suspension_rejects_both_tokens(app, client, session):
    update_user(app, session["user"]["id"], suspended_at=datetime.now(UTC))

    assert get_profile(client, session).status_code == 401
    assert refresh(client, session).status_code == 401


def test_cookie_mode_hides_the_refresh_token_from_scripts(client):
    response = register(client, useCookie=True)

    cookie = client.get_cookie(REFRESH_COOKIE_NAME)
    assert response.json["refreshToken"] is None
    assert (cookie.http_only, cookie.secure, cookie.same_site) == (True, True, "Strict")


def test_a_cookie_refresh_stays_in_cookie_mode(client):
    csrf_token = register(client, useCookie=True).json["csrfToken"]

    session = client.post("/auth/refresh", json={"csrfToken": csrf_token}).json

    assert (session["refreshToken"], session["csrfToken"]) == (None, csrf_token)


@pytest.mark.parametrize("path", ["/auth/refresh", "/auth/logout"])
@pytest.mark.parametrize("body", [{}, {"csrfToken": "incorrect-ä"}])
def test_the_cookie_is_rejected_without_its_csrf_token(client, path, body):
    register(client, useCookie=True)

    assert client.post(path, json=body).status_code == 401


def test_logout_removes_the_cookie(client):
    csrf_token = register(client, useCookie=True).json["csrfToken"]

    client.post("/auth/logout", json={"csrfToken": csrf_token})

    assert client.get_cookie(REFRESH_COOKIE_NAME) is None
