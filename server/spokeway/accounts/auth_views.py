"""The endpoints that start, refresh and end a session."""

import hashlib
from http import HTTPStatus
from typing import Any

from flask import Response, after_this_request, current_app, request

from spokeway.accounts import password_reset, schemas, service, sessions, social, tokens
from spokeway.accounts.errors import UnauthorizedError
from spokeway.accounts.models import DeviceSession, Language
from spokeway.api import Blueprint
from spokeway.rate_limits import limit_rate

REFRESH_COOKIE_NAME = "spokeway_refresh"

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


def get_email_key() -> str:
    """Counts attempts on one account, whichever client addresses they come from."""
    body = Blueprint.ARGUMENTS_PARSER.parse(schemas.EmailRequestSchema(), location="json")
    return hashlib.sha256(service.normalize_email(body["email"]).encode()).hexdigest()


@blueprint.post("/register")
@blueprint.arguments(schemas.RegisterRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.SessionSchema)
@limit_rate("20 per hour")
def register(use_cookie: bool = False, **fields: Any) -> dict[str, object]:
    """Create an account and sign in. 409 `email_taken`."""
    user = service.register_user(language=get_request_language(), **fields)
    return issue_tokens(sessions.start_session(user), use_cookie)


@blueprint.post("/login")
@blueprint.arguments(schemas.LoginRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
@limit_rate("30 per minute; 300 per hour")
@limit_rate("10 per 10 minutes", get_email_key)
def log_in(email: str, password: str, use_cookie: bool = False) -> dict[str, object]:
    """401 `invalid_credentials` for an unknown email and for an incorrect password alike."""
    user = service.authenticate_password(email, password)
    return issue_tokens(sessions.start_session(user), use_cookie)


@blueprint.post("/social")
@blueprint.arguments(schemas.SocialLoginRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
@limit_rate("30 per minute")
def log_in_with_provider(use_cookie: bool = False, **fields: Any) -> dict[str, object]:
    """Sign in with an ID token. The first sign-in creates the account."""
    user = social.authenticate_social(language=get_request_language(), **fields)
    return issue_tokens(sessions.start_session(user), use_cookie)


@blueprint.post("/refresh")
@blueprint.arguments(schemas.RefreshCredentialSchema)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
def refresh_session(credential: dict[str, str]) -> dict[str, object]:
    """Replace both tokens. 401 `account_deleted` tells the client to discard the user's data."""
    session = sessions.refresh_session(*read_refresh_credential(credential))
    return issue_tokens(session, use_cookie="refresh_token" not in credential)


@blueprint.post("/logout")
@blueprint.arguments(schemas.RefreshCredentialSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def log_out(credential: dict[str, str]) -> None:
    """Revoke this device's tokens."""
    sessions.end_session(*read_refresh_credential(credential))
    if "refresh_token" not in credential:
        set_refresh_cookie("", max_age_s=0)


@blueprint.post("/password-reset")
@blueprint.arguments(schemas.EmailRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
@limit_rate("20 per hour")
@limit_rate("3 per 15 minutes; 6 per day", get_email_key)
def request_password_reset(email: str) -> None:
    """Email a code. The response is the same whether or not the account exists."""
    password_reset.request_password_reset(email, get_request_language())


@blueprint.post("/password-reset/confirm")
@blueprint.arguments(schemas.ResetPasswordRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SessionSchema)
@limit_rate("30 per hour")
def reset_password(use_cookie: bool = False, **fields: str) -> dict[str, object]:
    """Set a new password, sign out every other device and sign in. 422 `invalid_reset_code`."""
    user = password_reset.reset_password(**fields)
    return issue_tokens(sessions.start_session(user), use_cookie)


def get_request_language() -> Language:
    return Language(request.accept_languages.best_match(Language, default=Language.ENGLISH))


def issue_tokens(session: DeviceSession, use_cookie: bool) -> dict[str, object]:
    refresh_token = tokens.create_refresh_token(session)
    if use_cookie:
        set_refresh_cookie(refresh_token, int(tokens.REFRESH_TOKEN_LIFETIME.total_seconds()))
    return {
        "access_token": tokens.create_access_token(session),
        "refresh_token": None if use_cookie else refresh_token,
        "csrf_token": session.csrf_token if use_cookie else None,
        "user": session.user,
    }


def read_refresh_credential(credential: dict[str, str]) -> tuple[str, str | None]:
    """Return the refresh token, and the CSRF token to check if it came from the cookie."""
    if "refresh_token" in credential:
        return credential["refresh_token"], None
    if "csrf_token" in credential and REFRESH_COOKIE_NAME in request.cookies:
        return request.cookies[REFRESH_COOKIE_NAME], credential["csrf_token"]
    raise UnauthorizedError("Expected refreshToken, or csrfToken with the refresh cookie")


def set_refresh_cookie(refresh_token: str, max_age_s: int) -> None:
    @after_this_request
    def add_cookie(response: Response) -> Response:
        response.set_cookie(
            REFRESH_COOKIE_NAME,
            refresh_token,
            max_age=max_age_s,
            secure=current_app.config["JWT_COOKIE_SECURE"],
            httponly=True,
            samesite="Strict",
        )
        return response
