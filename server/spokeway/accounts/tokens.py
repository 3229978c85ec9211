"""The access and refresh JWTs of a device session."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal

import flask_jwt_extended
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from spokeway.accounts.errors import UnauthorizedError
from spokeway.accounts.models import DeviceSession

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class TokenClaims:
    user_id: str
    session_id: str
    refresh_generation: int


def create_access_token(session: DeviceSession) -> str:
    token: str = flask_jwt_extended.create_access_token(
        session.user_id,
        expires_delta=ACCESS_TOKEN_LIFETIME,
        additional_claims=build_session_claims(session),
    )
    return token


def create_refresh_token(session: DeviceSession) -> str:
    token: str = flask_jwt_extended.create_refresh_token(
        session.user_id,
        expires_delta=REFRESH_TOKEN_LIFETIME,
        additional_claims=build_session_claims(session),
    )
    return token


def build_session_claims(session: DeviceSession) -> dict[str, Any]:
    return {"sid": session.id, "gen": session.refresh_generation}


def verify_token(token: str, token_type: Literal["access", "refresh"]) -> TokenClaims:
    """Check the signature, expiry and type. The caller checks that the session still exists."""
    try:
        claims = flask_jwt_extended.decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(f"The {token_type} token is invalid: {error}") from error
    if claims["type"] != token_type:
        raise UnauthorizedError(f"Expected token type {token_type!r}, got {claims['type']!r}")
    return TokenClaims(claims["sub"], claims["sid"], claims["gen"])
