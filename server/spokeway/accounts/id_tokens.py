"""Verification of Google's and Apple's OpenID Connect ID tokens."""

import hashlib
from dataclasses import dataclass
from functools import cache
from json import JSONDecodeError
from typing import Any

import jwt
from flask import current_app

from spokeway.accounts import apple
from spokeway.accounts.errors import InvalidIdTokenError, ProviderUnavailableError
from spokeway.accounts.models import SocialProviderName

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_S = 60
KEY_SET_TIMEOUT_S = 5


@dataclass(frozen=True)
class Provider:
    key_set_url: str
    issuers: tuple[str, ...]
    client_ids: tuple[str | None, ...]


def get_provider(name: SocialProviderName) -> Provider:
    config = current_app.config
    if name is SocialProviderName.GOOGLE:
        client_ids = (config["GOOGLE_WEB_CLIENT_ID"], config["GOOGLE_IOS_CLIENT_ID"])
        return Provider(config["GOOGLE_KEY_SET_URL"], GOOGLE_ISSUERS, client_ids)
    client_ids = (config["APPLE_BUNDLE_ID"], config["APPLE_SERVICES_ID"])
    return Provider(f"{config['APPLE_BASE_URL']}/auth/keys", (apple.ISSUER,), client_ids)


def verify_id_token(name: SocialProviderName, id_token: str, nonce: str | None) -> dict[str, Any]:
    """Return the token's claims. Apple's `nonce` claim must be the SHA-256 of `nonce`."""
    provider = get_provider(name)
    if not any(provider.client_ids):
        raise ProviderUnavailableError(f"provider={name} is not configured")
    try:
        claims = jwt.decode(
            id_token,
            get_key_client(provider.key_set_url).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=[client_id for client_id in provider.client_ids if client_id],
            issuer=provider.issuers,
            leeway=CLOCK_SKEW_S,
            options={"require": ["exp", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, JSONDecodeError) as error:
        raise ProviderUnavailableError(f"The key set of provider={name} is unreachable") from error
    except jwt.PyJWTError as error:
        raise InvalidIdTokenError(f"idToken is invalid: {error}") from error
    if name is SocialProviderName.APPLE and (
        not nonce or claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest()
    ):
        raise InvalidIdTokenError("The nonce claim of idToken is not the SHA-256 of nonce")
    return claims


@cache
def get_key_client(key_set_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(key_set_url, timeout=KEY_SET_TIMEOUT_S)
