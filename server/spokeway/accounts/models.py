import secrets
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from spokeway.database import Model, generate_id, store_by_value

MAX_DISPLAY_NAME_LENGTH = 50


class Role(StrEnum):
    RIDER = "rider"
    EDITOR = "editor"


class MapStyle(StrEnum):
    STREET = "street"
    AERIAL = "aerial"
    CITY = "city"


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"


class SocialProviderName(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"


class User(Model):
    """An account. It signs in with `email` and a password, or through one social provider.

    Tables that hold a user's data reference `users.id` with ON DELETE CASCADE.
    """

    __tablename__ = "users"
    __table_args__ = (
        # Accounts are never linked by email, so a social account may share its address.
        Index("ix_users_email", "email", unique=True, postgresql_where="password_hash IS NOT NULL"),
        UniqueConstraint("social_subject", "social_provider"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    display_name: Mapped[str]
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    social_provider: Mapped[SocialProviderName | None] = mapped_column(
        store_by_value(SocialProviderName)
    )
    social_subject: Mapped[str | None]
    apple_client_id: Mapped[str | None]
    apple_refresh_token: Mapped[str | None]
    role: Mapped[Role] = mapped_column(store_by_value(Role), default=Role.RIDER)
    default_map_style: Mapped[MapStyle] = mapped_column(
        store_by_value(MapStyle), default=MapStyle.STREET
    )
    language: Mapped[Language] = mapped_column(store_by_value(Language), default=Language.ENGLISH)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def is_editor(self) -> bool:
        return self.role is Role.EDITOR


# Only active users can authenticate, and only their content may appear in a response.
USER_IS_ACTIVE: ColumnElement[bool] = and_(
    User.deletion_requested_at.is_(None), User.suspended_at.is_(None)
)


class DeviceSession(Model):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_generation: Mapped[int] = mapped_column(default=1)
    csrf_token: Mapped[str] = mapped_column(default=secrets.token_urlsafe)
    refreshed_at: Mapped[datetime] = mapped_column(server_default=func.now())

    user: Mapped[User] = relationship()


class PasswordReset(Model):
    """A user's latest emailed reset code."""

    __tablename__ = "password_resets"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default=text("0"))
