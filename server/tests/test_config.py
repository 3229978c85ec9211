import pytest

from spokeway import create_app
from spokeway.config import ConfigurationError, load_config

VALID_SETTINGS = {
    "DATABASE_URL": "postgresql:///unused",
    "DATA_DIRECTORY": "unused",
    "REDIS_URL": "memory://",
    "SECRET_KEY": "0123456789abcdef" * 2,
}


@pytest.mark.parametrize(
    ("settings", "expected_name"),
    [
        ({"SECRET_KEY": ""}, "SECRET_KEY"),
        ({"SECRET_KEY": VALID_SETTINGS["SECRET_KEY"][:-1]}, "SECRET_KEY"),
        ({"SECRET_KEY": "changeme" * 8}, "SECRET_KEY"),
        ({"DATABASE_URL": "host=localhost dbname=spokeway"}, "DATABASE_URL"),
        ({"REDIS_URL": "localhost:6379"}, "REDIS_URL"),
        ({"TRUSTED_PROXY_COUNT": "yes"}, "TRUSTED_PROXY_COUNT"),
        ({"MAIL_SERVER": "mail.example.com"}, "MAIL_DEFAULT_SENDER"),
        ({"APPLE_BUNDLE_ID": "app.spokeway"}, "APPLE_PRIVATE_KEY"),
        ({"APPLE_PRIVATE_KEY": "AuthKey.p8"}, "APPLE_PRIVATE_KEY"),
    ],
)
def test_an_unusable_setting_stops_start_up_with_its_name(settings, expected_name):
    with pytest.raises(ConfigurationError, match=expected_name):
        create_app(VALID_SETTINGS | settings)


def test_a_secret_key_of_32_varied_characters_is_accepted():
    assert load_config(VALID_SETTINGS)["SECRET_KEY"] == VALID_SETTINGS["SECRET_KEY"]
