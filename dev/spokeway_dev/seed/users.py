"""The test logins, and authors who cannot sign in."""

from datetime import UTC, datetime

from spokeway.accounts.models import Role, User
from spokeway.accounts.passwords import hash_password
from spokeway.database import db

RIDER_EMAIL = "rider@spokeway.test"
EDITOR_EMAIL = "editor@spokeway.test"
PASSWORD = "spokeway-dev"

AUTHOR_NAMES = (
    "Marit",
    "Jonas K.",
    "Aylin",
    "Henning",
    "Priya",
    "Tomasz",
    "Greta & Paul",
    "Malik",
    "Sünje",
    "Bernd on a tandem",
    "Chiara",
    "Wiebke",
    "Noah",
    "The Okafors",
)


def add_users() -> tuple[User, list[User]]:
    """Return the rider and the authors."""
    password_hash = hash_password(PASSWORD)
    rider = User(display_name="Robin", email=RIDER_EMAIL, password_hash=password_hash)
    editor = User(
        display_name="Edda", email=EDITOR_EMAIL, password_hash=password_hash, role=Role.EDITOR
    )
    now = datetime.now(UTC)
    authors = [User(display_name=name, terms_accepted_at=now) for name in AUTHOR_NAMES]
    db.session.add_all([rider, editor, *authors])
    db.session.flush()
    return rider, authors
