import pytest

from spokeway.rate_limits import limited_view_names
from tests.accounts.api_calls import EMAIL, PASSWORD, get_error, log_in

LOGIN_LIMIT_PER_EMAIL = 10
LOGIN_LIMIT_PER_CLIENT = 30
HIGHEST_LIMIT = 60


def exhaust_client_limit(client, get_forwarded_for):
    for index in range(LOGIN_LIMIT_PER_CLIENT):
        log_in_from(client, get_forwarded_for(index), email=f"rider{index}@example.com")


def log_in_from(client, forwarded_for, **fields):
    return log_in(client, headers={"X-Forwarded-For": forwarded_for}, **fields)


@pytest.fixture(scope="module")
def proxied_client(create_isolated_app):
    return create_isolated_app(TRUSTED_PROXY_COUNT=1).test_client()


def test_the_eleventh_login_for_one_email_gets_a_retry_time(proxied_client):
    for index in range(LOGIN_LIMIT_PER_EMAIL):
        assert log_in_from(proxied_client, f"192.0.2.{index}").status_code == 401

    response = log_in_from(proxied_client, "192.0.2.99", email=" ALEX@example.com")

    assert get_error(response) == (429, "too_many_requests")
    assert response.json["retryAfterS"] == pytest.approx(600, abs=30)
    assert response.headers["Retry-After"] == str(response.json["retryAfterS"])


def test_forwarded_addresses_are_ignored_by_default(client):
    exhaust_client_limit(client, lambda index: f"192.0.2.{index}")

    assert log_in_from(client, "192.0.2.99").status_code == 429


def test_clients_behind_a_trusted_proxy_are_counted_apart(proxied_client):
    exhaust_client_limit(proxied_client, lambda index: f"198.51.100.{index}, 192.0.2.1")

    assert log_in_from(proxied_client, "192.0.2.1").status_code == 429
    assert log_in_from(proxied_client, "192.0.2.2").status_code == 401


def test_an_ipv6_network_is_one_client(proxied_client):
    exhaust_client_limit(proxied_client, lambda index: f"2001:db8::{index}")

    assert log_in_from(proxied_client, "2001:db8::ffff").status_code == 429


def test_no_limited_view_is_exempted_by_a_decorator_that_renames_it(app):
    assert limited_view_names <= {view.__name__ for view in app.view_functions.values()}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/register", {"email": EMAIL, "password": PASSWORD, "displayName": "Alex"}),
        ("/auth/social", {"provider": "google", "idToken": "invalid"}),
        ("/auth/password-reset", {"email": EMAIL}),
        ("/auth/password-reset/confirm", {"email": EMAIL, "code": "1", "password": PASSWORD}),
        ("/tours/unknown/report", {}),
        ("/tours/unknown/experience", {}),
        ("/experiences/unknown/report", {}),
    ],
)
def test_repeated_requests_are_limited(rider, path, body):
    responses = (rider.request("POST", path, body) for _ in range(HIGHEST_LIMIT + 1))

    assert any(response.status_code == 429 for response in responses)
