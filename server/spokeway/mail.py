"""Outgoing plain-text mail. Only jobs send it, so no request waits for the mail server."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import BadHeaderError, Connection, Mail, Message

SMTP_TIMEOUT_S = 30


class MailDeliveryError(Exception):
    """Names the kind of failure only, because SMTP errors quote the recipient's address."""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection neither verifies the server's certificate nor times out."""

    def configure_host(self) -> smtplib.SMTP:
        mail, tls_context = self.mail, ssl.create_default_context()
        host: smtplib.SMTP
        if mail.use_ssl:
            host = smtplib.SMTP_SSL(
                mail.server, mail.port, timeout=SMTP_TIMEOUT_S, context=tls_context
            )
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_S)
            host.starttls(context=tls_context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def init_mail(app: Flask) -> None:
    Mail(app)


def is_mail_configured() -> bool:
    return bool(current_app.config["MAIL_SERVER"])


def send_mail(recipient: str, subject: str, body: str) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
    except (OSError, BadHeaderError, UnicodeError) as error:
        raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
