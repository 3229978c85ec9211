import pytest

from spokeway import create_app
from spokeway.config import MAX_JSON_BODY_BYTES, ConfigurationError
from tests.support.application import SERVER_URL, create_test_app


def test_unknown_path_has_an_error_code(client):
    response = client.get("/absent")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize("body", [b"{", b"[]", b"null", b"\xff", b"[" * 5000, b'{"a": NaN}'])
def test_malformed_json_body_is_an_invalid_request(client, body):
    response = client.post("/route", data=body, content_type="application/json")

    assert response.json["code"] == "invalid_request"


def test_oversized_body_error_names_the_limit(client):
    body = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = client.post("/route", data=body, content_type="application/json")

    assert response.status_code == 413
    assert str(MAX_JSON_BODY_BYTES) in response.json["message"]


def test_unavailable_database_is_503(tmp_path):
    with create_test_app(SERVER_URL.set(database="spokeway_absent"), tmp_path) as app:
        response = app.test_client().get("/region")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_missing_setting_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.delenv("DATA_DIRECTORY", raising=False)

    with pytest.raises(ConfigurationError, match="DATA_DIRECTORY"):
        create_app()
