"""Account deletion: the immediate effect, the notifications and the daily erase job."""

from contextlib import suppress
from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import delete, select

from spokeway.accounts import apple
from spokeway.accounts.mail_texts import ACCOUNT_DELETED_TEXTS
from spokeway.accounts.models import DeviceSession, Language, PasswordReset, User
from spokeway.accounts.sessions import commit_and_revoke_sessions
from spokeway.accounts.tokens import REFRESH_TOKEN_LIFETIME
from spokeway.database import db
from spokeway.jobs import enqueue_job
from spokeway.mail import MailDeliveryError, is_mail_configured, send_mail


def request_deletion(user: User, language: Language) -> None:
    user.deletion_requested_at = datetime.now(UTC)
    user.language = language
    # Without its credentials the row no longer blocks a new account of the same person.
    user.password_hash = user.social_subject = None
    commit_and_revoke_sessions(user.id)
    enqueue_job(confirm_deletion, user.id)


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=60, max_retries=5)
def confirm_deletion(user_id: str) -> None:
    if user := db.session.get(User, user_id):
        send_pending_notifications(user)


@shared_task
def erase_expired_data() -> None:
    """Erase deleted users, with all rows that reference them, and expired credentials."""
    deleted_users = select(User).where(User.deletion_requested_at.is_not(None))
    for user in db.session.scalars(deleted_users).all():
        # Still pending if Redis or the mail server was down at the time of the deletion.
        with suppress(MailDeliveryError):
            send_pending_notifications(user)
        db.session.delete(user)
        db.session.commit()

    now = datetime.now(UTC)
    db.session.execute(delete(PasswordReset).where(PasswordReset.expires_at < now))
    db.session.execute(
        delete(DeviceSession).where(DeviceSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
    )
    db.session.commit()


def send_pending_notifications(user: User) -> None:
    """Revoke the Apple token and send the confirmation. Each is cleared once it is done."""
    client_id, refresh_token = user.apple_client_id, user.apple_refresh_token
    if client_id and refresh_token and apple.revoke_refresh_token(client_id, refresh_token):
        user.apple_refresh_token = None
        db.session.commit()
    if user.email and is_mail_configured():
        send_mail(user.email, *ACCOUNT_DELETED_TEXTS[user.language])
        user.email = None
        db.session.commit()
