"""A mail outbox. GET /dev/mail?to=ADDRESS lists the messages, newest first."""

from collections import deque

from flask import Flask, request
from flask_mail import Message, email_dispatched

OUTBOX_CAPACITY = 200

FAKE_MAIL_CONFIG = {
    "MAIL_SERVER": "unused.invalid",
    "MAIL_DEFAULT_SENDER": "Spokeway <mail@spokeway.example>",
    "MAIL_SUPPRESS_SEND": True,
}


def mount_fake_mail(app: Flask) -> None:
    outbox: deque[Message] = deque(maxlen=OUTBOX_CAPACITY)

    @email_dispatched.connect_via(app)
    def store_message(sender: Flask, message: Message) -> None:
        outbox.appendleft(message)

    @app.get("/dev/mail")
    def list_messages() -> list[dict[str, object]]:
        recipient = request.args.get("to")
        return [
            {"to": message.recipients, "subject": message.subject, "body": message.body}
            for message in list(outbox)
            if recipient is None or recipient in message.recipients
        ]
