"""Settings, read from the environment."""

import os
import re
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import orjson
from sqlalchemy import make_url

MAX_JSON_BODY_BYTES = 2_000_000
DATABASE_CONNECT_TIMEOUT_S = 5
REQUIRED_SETTINGS = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "DATA_DIRECTORY")
OPTIONAL_SETTINGS = (
    "APPLE_BUNDLE_ID",
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY",
    "APPLE_SERVICES_ID",
    "APPLE_TEAM_ID",
    "CONTACT_EMAIL",
    "EFA_URL",
    "GOOGLE_IOS_CLIENT_ID",
    "GOOGLE_WEB_CLIENT_ID",
    "MAIL_DEFAULT_SENDER",
    "MAIL_PASSWORD",
    "MAIL_SERVER",
    "MAIL_USERNAME",
    "PRIVACY_URL",
    "TERMS_URL",
)
# Each key enables a feature that also requires the listed settings.
DEPENDENT_SETTINGS = {
    "APPLE_BUNDLE_ID": ("APPLE_KEY_ID", "APPLE_PRIVATE_KEY", "APPLE_TEAM_ID"),
    "APPLE_SERVICES_ID": ("APPLE_BUNDLE_ID",),
    "GOOGLE_IOS_CLIENT_ID": ("GOOGLE_WEB_CLIENT_ID",),
    "MAIL_SERVER": ("MAIL_DEFAULT_SENDER",),
}
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
ORIGIN_PATTERN = re.compile(r"https?://[\w.-]+(:\d+)?")
# A Redis that stops responding holds a request's thread for this long per attempt.
REDIS_TIMEOUT_S = 0.5
REDIS_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_S, "socket_timeout": REDIS_TIMEOUT_S}
SMTP_STARTTLS_PORT = 587
SMTP_TLS_PORT = 465


class ConfigurationError(SystemExit):
    """Stops start-up with a one-line message and no traceback."""


def load_config(overrides: Mapping[str, object]) -> dict[str, Any]:
    """Return the Flask config. `overrides` may hold setting names and Flask config keys."""
    settings: dict[str, Any] = {**os.environ, **overrides}
    check_required_settings(settings)
    check_secret_key(settings["SECRET_KEY"])
    check_urls(settings)
    mail_port = read_integer(settings, "MAIL_PORT", default=SMTP_STARTTLS_PORT)

    return {
        **{name: settings.get(name) or None for name in OPTIONAL_SETTINGS},
        "API_TITLE": "Spokeway API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "APPLE_BASE_URL": "https://appleid.apple.com",
        "BCRYPT_ROUNDS": 12,
        "CORS_ORIGINS": parse_origins(os.environ.get("CORS_ORIGINS", "")),
        "GOOGLE_KEY_SET_URL": "https://www.googleapis.com/oauth2/v3/certs",
        "JWT_COOKIE_SECURE": True,
        "LIVE_UPDATES_QUEUE_URL": settings["REDIS_URL"],
        "MAIL_PORT": mail_port,
        "MAIL_USE_SSL": mail_port == SMTP_TLS_PORT,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_OPTIONS),
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "REDIS_URL": settings["REDIS_URL"],
        "SECRET_KEY": settings["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": make_url(settings["DATABASE_URL"]).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "json_serializer": orjson.dumps,
            "json_deserializer": orjson.loads,
            # Bound parameters hold coordinates and email addresses, which must not reach logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_S,
                # Starting the JIT compiler or parallel workers takes longer than a request's query.
                "options": "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0",
            },
        },
        "TRUSTED_PROXY_COUNT": read_integer(settings, "TRUSTED_PROXY_COUNT", default=0),
        **overrides,
        "DATA_DIRECTORY": Path(settings["DATA_DIRECTORY"]).resolve(),
    }


def check_required_settings(settings: Mapping[str, object]) -> None:
    required_names = list(REQUIRED_SETTINGS)
    for name, dependent_names in DEPENDENT_SETTINGS.items():
        if settings.get(name):
            required_names.extend(dependent_names)
    if missing_names := [name for name in required_names if not settings.get(name)]:
        raise ConfigurationError(f"Missing required settings: {', '.join(missing_names)}")


def check_secret_key(secret_key: str) -> None:
    if (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        raise ConfigurationError(
            f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters. "
            "Generate one with: openssl rand -hex 32"
        )


def check_urls(settings: Mapping[str, object]) -> None:
    for name, scheme in {"DATABASE_URL": "postgresql", "REDIS_URL": "redis"}.items():
        if "://" not in str(settings[name]):
            # The value can hold a password, which a library's own error would quote.
            raise ConfigurationError(f"{name} is not a URL such as {scheme}://host")


def read_integer(settings: Mapping[str, object], name: str, default: int) -> int:
    value = str(settings.get(name) or default)
    if not value.isdecimal():
        raise ConfigurationError(f"{name}={value!r} is not a non-negative integer")
    return int(value)


def parse_origins(comma_separated: str) -> list[str]:
    """Flask-CORS would read a wildcard as a pattern, and allow credentials from every match."""
    origins = [item.removesuffix("/") for item in comma_separated.replace(",", " ").split()]
    for origin in origins:
        if not ORIGIN_PATTERN.fullmatch(origin):
            raise ConfigurationError(
                f"CORS_ORIGINS has {origin!r}, expected an origin such as https://www.example.org"
            )
    return origins
