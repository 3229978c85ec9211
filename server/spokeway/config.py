"""Settings, read from the environment."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

MAX_JSON_BODY_BYTES = 2_000_000
DATABASE_CONNECT_TIMEOUT_S = 5
REQUIRED_SETTINGS = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "DATA_DIRECTORY")


class ConfigurationError(SystemExit):
    """Stops start-up with a one-line message and no traceback."""


def load_config(overrides: Mapping[str, object]) -> dict[str, Any]:
    """Return the Flask config. `overrides` may hold setting names and Flask config keys."""
    settings: dict[str, Any] = {**os.environ, **overrides}
    missing_names = [name for name in REQUIRED_SETTINGS if not settings.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing required settings: {', '.join(missing_names)}")

    return {
        "API_TITLE": "Spokeway API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "CORS_ORIGINS": split_list(settings.get("CORS_ORIGINS", "")),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "REDIS_URL": settings["REDIS_URL"],
        "SECRET_KEY": settings["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": make_url(settings["DATABASE_URL"]).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Bound parameters hold coordinates and email addresses, which must not reach logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_S,
                "options": "-c timezone=UTC -c jit=off",
            },
        },
        **overrides,
        "DATA_DIRECTORY": Path(settings["DATA_DIRECTORY"]).resolve(),
    }


def split_list(comma_separated: str) -> list[str]:
    return [item.strip() for item in comma_separated.split(",") if item.strip()]
