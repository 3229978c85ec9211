"""The lifecycle of a device session: sign-in, refresh with rotation, and revocation."""

import secrets
from datetime import UTC, datetime

from sqlalchemy import delete

from spokeway.accounts.errors import AccountDeletedError, AccountSuspendedError, UnauthorizedError
from spokeway.accounts.models import DeviceSession, User
from spokeway.accounts.tokens import TokenClaims, verify_token
from spokeway.database import db
from spokeway.live_updates import notify_sessions

ACCOUNT_EVENT = "account"


def start_session(user: User) -> DeviceSession:
    if user.suspended_at:
        raise AccountSuspendedError(f"User {user.id} is suspended")
    session = DeviceSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session


def refresh_session(refresh_token: str, csrf_token: str | None) -> DeviceSession:
    """Rotate the refresh token. `csrf_token` is None unless the token came from a cookie.

    The previous token stays valid until its successor is used, because the response that carried
    the successor may have been lost. An older token was copied, so it revokes the session.
    """
    claims = verify_token(refresh_token, "refresh")
    check_account_is_active(claims.user_id)
    session = lock_session(claims, csrf_token)
    if session is None:
        raise UnauthorizedError("The refresh token's session is revoked")
    if claims.refresh_generation < session.refresh_generation - 1:
        db.session.delete(session)
        db.session.commit()
        raise UnauthorizedError("The refresh token was already replaced; its session is revoked")
    session.refresh_generation = claims.refresh_generation + 1
    session.refreshed_at = datetime.now(UTC)
    db.session.commit()
    return session


def end_session(refresh_token: str, csrf_token: str | None) -> None:
    if session := lock_session(verify_token(refresh_token, "refresh"), csrf_token):
        db.session.delete(session)
        db.session.commit()


def commit_and_revoke_sessions(user_id: str) -> None:
    """Sign out every device of the user, in one transaction with the pending changes."""
    session_ids = db.session.scalars(
        delete(DeviceSession).where(DeviceSession.user_id == user_id).returning(DeviceSession.id)
    ).all()
    db.session.commit()
    notify_sessions(session_ids, ACCOUNT_EVENT)


def check_account_is_active(user_id: str) -> None:
    user = db.session.get(User, user_id)
    if user is None or user.deletion_requested_at:
        raise AccountDeletedError(f"User {user_id} is deleted")
    if user.suspended_at:
        raise UnauthorizedError(f"User {user_id} is suspended")


def lock_session(claims: TokenClaims, csrf_token: str | None) -> DeviceSession | None:
    session = db.session.get(DeviceSession, claims.session_id, with_for_update=True)
    if (
        session
        and csrf_token is not None
        and not secrets.compare_digest(csrf_token.encode(), session.csrf_token.encode())
    ):
        raise UnauthorizedError("csrfToken does not belong to the refresh cookie's session")
    return session
