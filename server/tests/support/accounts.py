"""Signed-in users and their live update connections."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select, update

from spokeway.accounts.models import DeviceSession, User
from spokeway.accounts.tokens import create_access_token
from spokeway.database import db


@dataclass(frozen=True)
class SignedInUser:
    id: str
    access_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def create_user(app, **columns):
    """Insert a user with the given `User` columns and sign it in."""
    with app.app_context():
        defaults = {"display_name": "Alex", "email": f"{uuid.uuid4().hex}@example.com"}
        user = User(**(defaults | columns))
        db.session.add(user)
        db.session.commit()
        return sign_in_device(app, user.id)


def sign_in_device(app, user_id):
    with app.app_context():
        session = DeviceSession(user_id=user_id)
        db.session.add(session)
        db.session.commit()
        return SignedInUser(user_id, create_access_token(session))


def update_user(app, user_id, **columns):
    with app.app_context():
        db.session.execute(update(User).where(User.id == user_id).values(**columns))
        db.session.commit()


def list_user_ids(app):
    with app.app_context():
        return db.session.scalars(select(User.id)).all()


def run_job(app, job):
    app.extensions["celery"].tasks[job.name]()


def connect_live_updates(app, access_token):
    return app.extensions["socketio"].test_client(app, auth={"accessToken": access_token})


def get_received_events(connection):
    return [message["args"][0] for message in connection.get_received()]
