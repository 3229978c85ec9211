"""Registration, password sign-in and the profile."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from spokeway.accounts.errors import EmailTakenError, InvalidCredentialsError
from spokeway.accounts.models import Language, MapStyle, User
from spokeway.accounts.passwords import check_password, hash_password
from spokeway.accounts.sessions import ACCOUNT_EVENT
from spokeway.database import db
from spokeway.live_updates import notify_user


def normalize_email(email: str) -> str:
    return email.strip().lower()


def register_user(
    email: str,
    password: str,
    display_name: str,
    language: Language = Language.ENGLISH,
    default_map_style: MapStyle = MapStyle.STREET,
) -> User:
    user = User(
        email=normalize_email(email),
        password_hash=hash_password(password),
        display_name=display_name,
        language=language,
        default_map_style=default_map_style,
    )
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        raise EmailTakenError("An account with this email exists") from None
    return user


def find_password_user(email: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.email == normalize_email(email), User.password_hash.is_not(None))
    )


def authenticate_password(email: str, password: str) -> User:
    user = find_password_user(email)
    password_hash = user.password_hash if user else None
    if check_password(password, password_hash) and user:
        # A reset during the slow check has revoked the sessions already. A later one waits for
        # this lock, and so also revokes the session that the caller is about to commit.
        db.session.refresh(user, with_for_update={"read": True})
        if user.password_hash == password_hash:
            return user
    raise InvalidCredentialsError("email or password is incorrect")


def update_profile(user: User, changes: dict[str, Any]) -> User:
    for column_name, value in changes.items():
        setattr(user, column_name, value)
    db.session.commit()
    notify_user(user.id, ACCOUNT_EVENT)
    return user


def accept_terms(user: User) -> User:
    return update_profile(user, {"terms_accepted_at": user.terms_accepted_at or datetime.now(UTC)})
