"""The production application with in-process fakes handed in."""

import os

from flask import Flask

from spokeway import create_app
from spokeway_dev import fake_mail, fake_social_provider
from spokeway_dev.server.settings import DevSettings

LOCAL_ORIGINS = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(settings: DevSettings) -> Flask:
    app = create_app(
        {
            "DATABASE_URL": settings.database_url,
            "DATA_DIRECTORY": settings.data_directory,
            "REDIS_URL": "memory://",
            "SECRET_KEY": os.environ.get("SECRET_KEY", "development-only-secret-key-0123456789"),
            "CORS_ORIGINS": [LOCAL_ORIGINS],
            "CELERY": {"task_always_eager": True},
            "JWT_COOKIE_SECURE": False,
            "LIVE_UPDATES_QUEUE_URL": None,
            "RATELIMIT_ENABLED": False,
            "CONTACT_EMAIL": "hello@spokeway.example",
            "PRIVACY_URL": "https://spokeway.example/privacy",
            "TERMS_URL": "https://spokeway.example/terms",
            **fake_mail.FAKE_MAIL_CONFIG,
            **fake_social_provider.build_fake_social_config(f"http://127.0.0.1:{settings.port}"),
        }
    )
    fake_mail.mount_fake_mail(app)
    app.register_blueprint(fake_social_provider.blueprint)
    return app
