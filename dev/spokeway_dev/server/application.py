"""The production application with in-process fakes handed in."""

import os

from flask import Flask

from spokeway import create_app
from spokeway_dev.server.settings import DevSettings

LOCAL_ORIGINS = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(settings: DevSettings) -> Flask:
    return create_app(
        {
            "DATABASE_URL": settings.database_url,
            "DATA_DIRECTORY": settings.data_directory,
            "REDIS_URL": "memory://",
            "SECRET_KEY": os.environ.get("SECRET_KEY", "development-only-secret-key-0123456789"),
            "CORS_ORIGINS": [LOCAL_ORIGINS],
        }
    )
