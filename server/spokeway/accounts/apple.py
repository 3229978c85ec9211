"""Apple's token endpoints. Apple requires that deleting an account revokes its token."""

from datetime import UTC, datetime, timedelta
from json import JSONDecodeError

import httpx
import jwt
from flask import current_app

from spokeway.config import ConfigurationError

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
TIMEOUT_S = 5


def exchange_authorization_code(
    client_id: str, authorization_code: str, redirect_uri: str | None
) -> str | None:
    """Return Apple's refresh token, or None when the exchange fails.

    Apple requires `redirect_uri` exactly when the authorization had one, as on the web.
    """
    redirect = {"redirect_uri": redirect_uri} if redirect_uri else {}
    response = post_form(
        "/auth/token",
        client_id,
        grant_type="authorization_code",
        code=authorization_code,
        **redirect,
    )
    try:
        return response.json().get("refresh_token") if response else None
    except JSONDecodeError:
        current_app.logger.warning("Apple's response to /auth/token is not JSON")
        return None


def revoke_refresh_token(client_id: str, refresh_token: str) -> bool:
    if not current_app.config["APPLE_BUNDLE_ID"]:
        current_app.logger.warning("Cannot revoke an Apple token: APPLE_BUNDLE_ID is not set")
        return False
    response = post_form(
        "/auth/revoke", client_id, token=refresh_token, token_type_hint="refresh_token"
    )
    return response is not None


def post_form(path: str, client_id: str, **fields: str) -> httpx.Response | None:
    form = {"client_id": client_id, "client_secret": create_client_secret(client_id), **fields}
    url = current_app.config["APPLE_BASE_URL"] + path
    try:
        return httpx.post(url, data=form, timeout=TIMEOUT_S).raise_for_status()
    except httpx.HTTPError as error:
        current_app.logger.warning("Apple request %s failed: %s", path, error)
        return None


def create_client_secret(client_id: str) -> str:
    config, now = current_app.config, datetime.now(UTC)
    claims = {
        "iss": config["APPLE_TEAM_ID"],
        "sub": client_id,
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = load_private_key(config["APPLE_PRIVATE_KEY"])
    return jwt.encode(claims, key, "ES256", headers={"kid": config["APPLE_KEY_ID"]})


def load_private_key(pem: str) -> jwt.Key:
    try:
        return jwt.Key.load(pem, "ES256")
    except (jwt.InvalidKeyError, ValueError):
        raise ConfigurationError("APPLE_PRIVATE_KEY is not the text of a .p8 key file") from None
