import pytest

from spokeway.config import ConfigurationError
from tests.support.application import SERVER_URL, create_test_app

LISTED_ORIGINS = "https://www.example.org, https://Staff.example.org/"


@pytest.fixture
def get_allowed_origin(monkeypatch, tmp_path):
    def get(setting, origin):
        monkeypatch.setenv("CORS_ORIGINS", setting)
        with create_test_app(SERVER_URL, tmp_path) as app:
            response = app.test_client().get("/config", headers={"Origin": origin})
        return response.headers.get("Access-Control-Allow-Origin")

    return get


@pytest.mark.parametrize("origin", ["https://www.example.org", "https://staff.example.org"])
def test_a_listed_origin_is_allowed(get_allowed_origin, origin):
    assert get_allowed_origin(LISTED_ORIGINS, origin) == origin


@pytest.mark.parametrize(
    ("setting", "origin"),
    [
        ("", "https://www.example.org"),
        (LISTED_ORIGINS, "http://www.example.org"),
        (LISTED_ORIGINS, "https://www.example.org.example.com"),
        (LISTED_ORIGINS, "null"),
    ],
)
def test_any_other_origin_is_not_allowed(get_allowed_origin, setting, origin):
    assert get_allowed_origin(setting, origin) is None


@pytest.mark.parametrize("setting", ["*", "https://*.example.org", "www.example.org"])
def test_a_value_that_is_not_an_origin_stops_start_up(get_allowed_origin, setting):
    with pytest.raises(ConfigurationError, match="CORS_ORIGINS"):
        get_allowed_origin(setting, "https://www.example.org")
