from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.accounts.api_calls import PASSWORD, get_error, get_profile, log_in, register
from tests.support.accounts import update_user


def test_registration_signs_in_a_rider(client):
    response = register(client, displayName="  Jörg <b> ")

    assert response.status_code == 201
    profile = get_profile(client, response.json).json
    assert (profile["displayName"], profile["role"]) == ("Jörg <b>", "rider")


def test_registration_ignores_a_requested_role(client):
    assert register(client, role="editor").json["user"]["role"] == "rider"


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        ("password", "x" * 7, 422),
        ("password", "x" * 8, 201),
        ("password", "x" * 200, 201),
        ("password", "x" * 201, 422),
        ("displayName", "   ", 422),
        ("displayName", "x" * 50, 201),
        ("displayName", "x" * 51, 422),
        ("email", "alex.example.com", 422),
        ("email", "alex@example.com\nBcc: kim@example.com", 422),
    ],
)
def test_registration_validates_its_fields(client, field, value, expected_status):
    assert register(client, **{field: value}).status_code == expected_status


def test_an_email_cannot_be_registered_again_in_another_case(client, session):
    assert get_error(register(client, email="ALEX@example.com")) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(app):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: register(app.test_client()), range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_login_ignores_case_and_surrounding_spaces_of_the_email(client, session):
    response = log_in(client, email="  Alex@Example.COM ")

    assert response.json["user"]["id"] == session["user"]["id"]


def test_login_responds_alike_to_an_incorrect_password_and_an_unknown_email(client, session):
    incorrect_password = log_in(client, password=PASSWORD + " ")
    unknown_email = log_in(client, email="kim@example.com")

    assert get_error(incorrect_password) == (401, "invalid_credentials")
    assert unknown_email.json == incorrect_password.json


def test_every_byte_of_a_password_past_72_counts(client):
    register(client, password="ü" * 40 + "a")

    assert log_in(client, password="ü" * 40 + "a").status_code == 200
    assert log_in(client, password="ü" * 40 + "b").status_code == 401


def test_composed_and_decomposed_letters_are_the_same_password(client):
    register(client, password="Br\u00fcckenweg")

    assert log_in(client, password="Bru\u0308ckenweg").status_code == 200


def test_a_suspended_user_cannot_log_in(app, client, session):
    update_user(app, session["user"]["id"], suspended_at=datetime.now(UTC))

    assert get_error(log_in(client)) == (403, "account_suspended")
