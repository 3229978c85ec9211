"""Tells a user's other signed-in devices, over Socket.IO, which data to fetch again."""

from collections.abc import Sequence

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from sqlalchemy import select

from spokeway.accounts.authentication import authenticate_access_token, get_current_session_id
from spokeway.accounts.errors import UnauthorizedError
from spokeway.accounts.models import DeviceSession
from spokeway.config import REDIS_OPTIONS
from spokeway.database import db

CHANGE_EVENT = "changed"
MAX_MESSAGE_BYTES = 10_000


def init_live_updates(app: Flask) -> None:
    queue_url = app.config["LIVE_UPDATES_QUEUE_URL"]
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="threading",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        client_manager=RedisManager(queue_url, redis_options=REDIS_OPTIONS) if queue_url else None,
        # A connection is authenticated by a token, never by a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", join_session_room)


def join_session_room(auth: object = None) -> bool:
    """Returning False refuses the connection."""
    access_token = auth.get("accessToken") if isinstance(auth, dict) else None
    try:
        authenticate_access_token(access_token if isinstance(access_token, str) else "")
    except UnauthorizedError:
        return False
    join_room(str(get_current_session_id()))
    return True


def notify_user(user_id: str, event: str) -> None:
    """Call after the commit. `event` is a blueprint's name: the cache tag that clients invalidate.

    Delivery is best effort. With Redis down, the failure is logged and the request succeeds.
    """
    other_sessions = select(DeviceSession.id).where(
        DeviceSession.user_id == user_id, DeviceSession.id != get_current_session_id()
    )
    notify_sessions(db.session.scalars(other_sessions).all(), event)


def notify_sessions(session_ids: Sequence[str], event: str) -> None:
    # Socket.IO broadcasts to every client when the list of rooms is empty.
    if session_ids:
        current_app.extensions["socketio"].emit(CHANGE_EVENT, event, to=list(session_ids))
