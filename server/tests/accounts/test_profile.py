from datetime import UTC, datetime

import pytest

from tests.support.accounts import (
    connect_live_updates,
    create_user,
    get_received_events,
    sign_in_device,
)

PROFILE_ENDPOINTS = [("GET", "/me"), ("PATCH", "/me"), ("DELETE", "/me"), ("POST", "/me/terms")]


@pytest.mark.parametrize(("method", "path"), PROFILE_ENDPOINTS)
def test_an_anonymous_request_is_rejected(client, method, path):
    assert client.open(path, method=method).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROFILE_ENDPOINTS)
def test_a_deleted_user_is_rejected(app, client, method, path):
    user = create_user(app, deletion_requested_at=datetime.now(UTC))

    assert client.open(path, method=method, headers=user.headers).status_code == 401


def test_an_update_changes_the_given_field_of_this_user_only(app, client):
    user, other_user = create_user(app, display_name="Kim"), create_user(app)

    client.patch("/me", json={"defaultMapStyle": "aerial"}, headers=user.headers)

    profile = client.get("/me", headers=user.headers).json
    assert (profile["defaultMapStyle"], profile["displayName"]) == ("aerial", "Kim")
    assert client.get("/me", headers=other_user.headers).json["defaultMapStyle"] == "street"


def test_an_update_cannot_change_the_role(app, client):
    response = client.patch("/me", json={"role": "editor"}, headers=create_user(app).headers)

    assert response.json["role"] == "rider"


def test_an_update_notifies_the_other_devices_only(app, client):
    user = create_user(app)
    this_device = connect_live_updates(app, user.access_token)
    other_device = connect_live_updates(app, sign_in_device(app, user.id).access_token)

    client.patch("/me", json={"displayName": "Kim"}, headers=user.headers)

    assert get_received_events(other_device) == ["account"]
    assert get_received_events(this_device) == []


def test_accepting_the_terms_again_keeps_the_first_time(app, client):
    headers = create_user(app).headers

    first_time = client.post("/me/terms", headers=headers).json["termsAcceptedAt"]

    assert first_time is not None
    assert client.post("/me/terms", headers=headers).json["termsAcceptedAt"] == first_time


def test_the_command_grants_the_editor_role(app, client):
    user = create_user(app, email="kim@example.com")

    app.test_cli_runner().invoke(args=["users", "set-role", "Kim@example.com", "editor"])

    assert client.get("/me", headers=user.headers).json["role"] == "editor"


@pytest.mark.parametrize(
    ("user_count", "expected_message"), [(0, "No active user"), (2, "Several users")]
)
def test_the_command_requires_exactly_one_match(app, user_count, expected_message):
    for _ in range(user_count):
        create_user(app, email="kim@example.com")

    result = app.test_cli_runner().invoke(args=["users", "set-role", "kim@example.com", "editor"])

    assert result.exit_code == 1
    assert expected_message in result.output


def test_the_config_lists_no_provider_by_default(client):
    config = client.get("/config").json

    assert (config["google"], config["apple"]) == (None, None)
