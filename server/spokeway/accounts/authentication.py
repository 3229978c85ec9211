"""View decorators that authenticate the bearer token, and access to the current user.

Place a decorator directly below the route decorator, so that it runs before validation.
"""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request
from sqlalchemy import select

from spokeway.accounts.errors import EditorRequiredError, UnauthorizedError
from spokeway.accounts.models import USER_IS_ACTIVE, DeviceSession, User
from spokeway.accounts.tokens import verify_token
from spokeway.api import Blueprint
from spokeway.database import db

SECURITY_SCHEME = "bearerAuth"

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_user(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Respond with 401 unless the request has an active user's access token."""
    return add_authentication(view, get_current_user, security=[{SECURITY_SCHEME: []}])


def require_editor(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Like `require_user`, and respond with 403 unless the user has the editor role."""
    return add_authentication(view, check_editor_role, security=[{SECURITY_SCHEME: []}])


def allow_anonymous(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Accept a request without a token. An invalid token gets 401, so the client refreshes it."""
    return add_authentication(view, get_optional_user, security=[{}, {SECURITY_SCHEME: []}])


def get_optional_user() -> User | None:
    """The user that the view's decorator authenticated, or None for an anonymous request."""
    user: User | None = g.get("user")
    return user


def get_current_user() -> User:
    user = get_optional_user()
    if user is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return user


def get_current_session_id() -> str | None:
    session_id: str | None = g.get("session_id")
    return session_id


def authenticate_access_token(access_token: str) -> None:
    claims = verify_token(access_token, "access")
    user = db.session.scalar(
        select(User)
        .join(DeviceSession)
        .where(DeviceSession.id == claims.session_id, USER_IS_ACTIVE)
    )
    if user is None:
        raise UnauthorizedError("The access token's session is revoked")
    g.user, g.session_id = user, claims.session_id


def check_editor_role() -> None:
    user = get_current_user()
    if not user.is_editor:
        raise EditorRequiredError(f"Expected role=editor, but the user has role={user.role}")


def add_authentication(
    view: Callable[Parameters, Result],
    check_access: Callable[[], object],
    security: list[dict[str, list[str]]],
) -> Callable[Parameters, Result]:
    @wraps(view)
    def authenticated_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        g.user = g.session_id = None
        if request.authorization and request.authorization.type == "bearer":
            authenticate_access_token(request.authorization.token or "")
        check_access()
        return view(*args, **kwargs)

    return cast(Callable[Parameters, Result], Blueprint.doc(security=security)(authenticated_view))
