import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from spokeway.accounts import service
from tests.accounts.api_calls import EMAIL, get_error, get_profile, log_in, refresh, register

NEW_PASSWORD = "a new password"

pytestmark = pytest.mark.usefixtures("session")


@pytest.fixture
def code(client, outbox):
    request_code(client)
    return read_code(outbox[-1])


def request_code(client, email=EMAIL, language="en"):
    headers = {"Accept-Language": language}
    return client.post("/auth/password-reset", json={"email": email}, headers=headers)


def read_code(message):
    return re.search(r"\d{6}", message.body).group()


def reset_password(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def test_the_emailed_code_replaces_the_password(client, code):
    reset_password(client, code)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200
    assert log_in(client).status_code == 401


def test_a_reset_signs_in_this_device_only(client, session, code):
    new_session = reset_password(client, code).json

    assert get_profile(client, new_session).status_code == 200
    assert get_profile(client, session).status_code == 401
    assert refresh(client, session).status_code == 401


def test_a_code_works_once(client, code):
    reset_password(client, code)

    assert get_error(reset_password(client, code)) == (422, "invalid_reset_code")


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(14, 200), (15, 422)])
def test_a_code_lasts_15_minutes(client, code, elapsed_min, expected_status):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_min)):
        assert reset_password(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_a_code_allows_5_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        reset_password(client, "incorrect")

    assert reset_password(client, code).status_code == expected_status


def test_a_new_code_has_its_own_attempts(client, code, outbox):
    for _ in range(5):
        reset_password(client, "incorrect")

    request_code(client)

    assert reset_password(client, read_code(outbox[-1])).status_code == 200


def test_an_unknown_email_gets_the_same_response_and_no_mail(client, outbox):
    assert request_code(client, "kim@example.com").status_code == 204
    assert outbox == []


def test_an_unknown_email_and_an_incorrect_code_get_the_same_error(client, code):
    unknown_email = reset_password(client, code, email="kim@example.com")

    assert unknown_email.json == reset_password(client, "incorrect").json


def test_the_mail_is_in_the_language_of_the_request(client, outbox):
    request_code(client, language="de-DE")

    assert (outbox[0].recipients, outbox[0].subject) == ([EMAIL], "Dein Spokeway-Code")


def test_a_server_without_mail_settings_says_so(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_SERVER", None)

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_the_code_goes_to_the_stored_address_and_not_to_the_typed_one(client, outbox):
    register(client, email="alex@bike.example")

    request_code(client, email="alex@bi\N{KELVIN SIGN}e.example")

    assert outbox[-1].recipients == ["alex@bike.example"]


def test_a_login_with_the_old_password_fails_if_a_reset_commits_during_it(app, code, monkeypatch):
    def accept_password_after_reset(password, password_hash):
        with ThreadPoolExecutor() as executor:
            executor.submit(reset_password, app.test_client(), code)
        return True

    monkeypatch.setattr(service, "check_password", accept_password_after_reset)

    assert get_error(log_in(app.test_client())) == (401, "invalid_credentials")
