"""One blueprint, and so one cache tag: a rating, a favourite or a block changes every list."""

from spokeway.accounts.authentication import get_optional_user
from spokeway.api import Blueprint
from spokeway.database import db
from spokeway.live_updates import notify_user

blueprint = Blueprint("tours", __name__)


def get_viewer_id() -> str | None:
    user = get_optional_user()
    return user.id if user else None


def commit_and_notify(user_id: str) -> None:
    """Commit the session and tell the user's other devices to fetch their tours again."""
    db.session.commit()
    notify_user(user_id, blueprint.name)
