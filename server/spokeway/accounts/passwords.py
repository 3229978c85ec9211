"""Password hashing with bcrypt."""

import base64
import hashlib
import unicodedata

import bcrypt
from flask import current_app

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(current_app.config["BCRYPT_ROUNDS"])
    return bcrypt.hashpw(digest_password(password), salt).decode()


def check_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # The same work as a real check, so that the response time discloses no account.
        hash_password(password)
        return False
    return bcrypt.checkpw(digest_password(password), password_hash.encode())


def digest_password(password: str) -> bytes:
    """bcrypt reads at most 72 bytes, so it receives a fixed-length digest of the password."""
    # Keyboards differ in whether they compose an accented letter from one code point or two.
    normalized = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(normalized.encode(errors="surrogatepass")).digest())
