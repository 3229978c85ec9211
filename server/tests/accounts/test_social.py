import hashlib
import time
from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm

from spokeway.accounts.id_tokens import get_key_client
from tests.accounts.api_calls import EMAIL, build_headers, get_error

PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNRELATED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())
NONCE = "raw-nonce"
APPLE_CLAIMS = {
    "iss": "https://appleid.apple.com",
    "aud": "app.spokeway",
    "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
}


@pytest.fixture(autouse=True)
def configure_providers(app, httpserver, monkeypatch):
    public_key = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
    httpserver.expect_request("/auth/keys").respond_with_json({"keys": [public_key | {"kid": "1"}]})
    settings = {
        "APPLE_BASE_URL": httpserver.url_for("").rstrip("/"),
        "APPLE_BUNDLE_ID": "app.spokeway",
        "APPLE_KEY_ID": "key-id",
        "APPLE_TEAM_ID": "team-id",
        "APPLE_PRIVATE_KEY": CLIENT_SECRET_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode(),
        "GOOGLE_KEY_SET_URL": httpserver.url_for("/auth/keys"),
        "GOOGLE_WEB_CLIENT_ID": "web-client",
    }
    for name, value in settings.items():
        monkeypatch.setitem(app.config, name, value)
    get_key_client.cache_clear()


def create_id_token(key=PROVIDER_KEY, **claims):
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": "web-client",
        "sub": "subject-1",
        "exp": int(time.time()) + 600,
        "email": EMAIL,
        "email_verified": True,
    }
    return jwt.encode(defaults | claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": "1"})


def log_in_with_google(client, **claims):
    body = {"provider": "google", "idToken": create_id_token(**claims)}
    return client.post("/auth/social", json=body)


def log_in_with_apple(client, **fields):
    body = {"provider": "apple", "idToken": create_id_token(**APPLE_CLAIMS), **fields}
    return client.post("/auth/social", json=body)


@pytest.mark.parametrize("issuer", ["accounts.google.com", "https://accounts.google.com"])
def test_the_first_sign_in_creates_an_account(client, issuer):
    user = log_in_with_google(client, iss=issuer, given_name="Alex").json["user"]

    assert (user["displayName"], user["email"], user["socialProvider"]) == ("Alex", EMAIL, "google")


def test_a_subject_keeps_its_account_when_its_email_changes(client):
    user_id = log_in_with_google(client).json["user"]["id"]

    assert log_in_with_google(client, email="new@example.com").json["user"]["id"] == user_id


def test_concurrent_first_sign_ins_create_one_account(app):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: log_in_with_google(app.test_client()), range(4)))

    assert len({response.json["user"]["id"] for response in responses}) == 1


def test_accounts_with_the_same_email_are_not_linked(client, session):
    sessions = [
        session,
        log_in_with_google(client).json,
        log_in_with_apple(client, nonce=NONCE).json,
    ]

    assert len({item["user"]["id"] for item in sessions}) == 3


def test_an_unverified_email_is_not_stored(client):
    assert log_in_with_google(client, email_verified=False).json["user"]["email"] is None


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"iss": "https://appleid.apple.com"}, id="issuer"),
        pytest.param({"exp": 1}, id="expiry"),
        pytest.param({"key": UNRELATED_KEY}, id="signature"),
    ],
)
def test_an_invalid_id_token_is_rejected(client, claims):
    assert get_error(log_in_with_google(client, **claims)) == (401, "invalid_id_token")


def test_text_that_is_not_a_jwt_is_rejected(client):
    assert get_error(log_in_with_apple(client, idToken="ä.b")) == (401, "invalid_id_token")


@pytest.mark.parametrize("fields", [{}, {"nonce": "another"}, {"nonce": APPLE_CLAIMS["nonce"]}])
def test_apple_requires_the_raw_nonce(client, fields):
    assert get_error(log_in_with_apple(client, **fields)) == (401, "invalid_id_token")


def test_the_name_that_apple_sends_once_is_kept(client):
    log_in_with_apple(client, nonce=NONCE, displayName="Alex")

    assert log_in_with_apple(client, nonce=NONCE).json["user"]["displayName"] == "Alex"


def test_an_unconfigured_provider_is_unavailable(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "GOOGLE_WEB_CLIENT_ID", None)

    assert get_error(log_in_with_google(client)) == (503, "provider_unavailable")


def test_a_provider_whose_key_set_fails_is_unavailable(client, httpserver):
    httpserver.expect_oneshot_request("/auth/keys").respond_with_data(status=500)

    assert get_error(log_in_with_google(client)) == (503, "provider_unavailable")


def test_the_config_lists_the_configured_providers(client):
    config = client.get("/config").json

    assert config["google"] == {"webClientId": "web-client", "iosClientId": None}
    assert config["apple"] == {"servicesId": None}


def test_a_key_set_that_is_not_json_makes_the_provider_unavailable(client, httpserver):
    httpserver.expect_oneshot_request("/auth/keys").respond_with_data("<html>")

    assert get_error(log_in_with_google(client)) == (503, "provider_unavailable")


@pytest.mark.parametrize("status", [200, 400])
def test_apple_sign_in_succeeds_when_the_code_exchange_fails(client, httpserver, status):
    httpserver.expect_request("/auth/token").respond_with_data("<html>", status=status)

    assert log_in_with_apple(client, nonce=NONCE, authorizationCode="code").status_code == 200


def test_code_exchange_repeats_the_redirect_uri_of_a_web_sign_in(client, httpserver):
    httpserver.expect_request("/auth/token").respond_with_json({"refresh_token": "apple-token"})
    redirect_uri = "https://spokeway.test/sign-in-callback.html"

    log_in_with_apple(client, nonce=NONCE, authorizationCode="code", redirectUri=redirect_uri)

    [form] = [request.form for request, _ in httpserver.log if request.path == "/auth/token"]
    assert form["redirect_uri"] == redirect_uri


@pytest.mark.parametrize("revoke_status", [200, 500])
def test_deletion_posts_the_apple_token_for_revocation(client, httpserver, revoke_status):
    forms = []
    httpserver.expect_request("/auth/token").respond_with_json({"refresh_token": "apple-token"})
    httpserver.expect_request("/auth/revoke").with_post_hook(
        lambda request, response: forms.append(request.form) or response
    ).respond_with_data(status=revoke_status)
    session = log_in_with_apple(client, nonce=NONCE, authorizationCode="code").json

    assert client.delete("/me", headers=build_headers(session)).status_code == 204

    [form] = forms
    key = jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256")
    secret = jwt.decode(form["client_secret"], key, ["ES256"], audience=APPLE_CLAIMS["iss"])
    assert (form["token"], form["client_id"]) == ("apple-token", "app.spokeway")
    assert (secret["iss"], secret["sub"]) == ("team-id", "app.spokeway")
