"""Password reset by an emailed, expiring, single-use code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from spokeway.accounts.errors import InvalidResetCodeError, MailUnavailableError
from spokeway.accounts.mail_texts import PASSWORD_RESET_TEXTS
from spokeway.accounts.models import Language, PasswordReset, User
from spokeway.accounts.passwords import hash_password
from spokeway.accounts.service import find_password_user
from spokeway.accounts.sessions import commit_and_revoke_sessions
from spokeway.database import db
from spokeway.jobs import enqueue_job
from spokeway.mail import MailDeliveryError, is_mail_configured, send_mail

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MIN = 15
MAX_ATTEMPT_COUNT = 5


def request_password_reset(email: str, language: Language) -> None:
    """The job looks up the account, so neither the response nor its timing discloses one."""
    if not is_mail_configured():
        raise MailUnavailableError("MAIL_SERVER is not set")
    if not enqueue_job(send_reset_code, email, language):
        raise MailUnavailableError("The job queue is unreachable")


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=10, max_retries=4)
def send_reset_code(email: str, language: str) -> None:
    user = find_password_user(email)
    if user is None or user.email is None:
        return
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    values = {
        "code_hash": hash_code(code),
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MIN),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    db.session.commit()
    text = PASSWORD_RESET_TEXTS[Language(language)]
    body = text.body.format(code=code, lifetime_min=CODE_LIFETIME_MIN)
    # `email` can be another mailbox that only equals the account's after lowercasing.
    send_mail(user.email, text.subject, body)


def reset_password(email: str, code: str, password: str) -> User:
    user = find_password_user(email)
    if user is None or not consume_code(user.id, code):
        raise InvalidResetCodeError(
            f"code is incorrect, used, expired, or past {MAX_ATTEMPT_COUNT} attempts"
        )
    user.password_hash = hash_password(password)
    commit_and_revoke_sessions(user.id)
    return user


def consume_code(user_id: str, code: str) -> bool:
    reset = db.session.get(PasswordReset, user_id, with_for_update=True)
    if (
        reset is None
        or reset.expires_at <= datetime.now(UTC)
        or reset.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return False
    if not hmac.compare_digest(reset.code_hash, hash_code(code)):
        reset.attempt_count += 1
        db.session.commit()
        return False
    db.session.delete(reset)
    return True


def hash_code(code: str) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, code.encode(), "sha256").hexdigest()
