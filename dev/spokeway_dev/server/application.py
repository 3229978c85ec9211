"""The production application with in-process fakes handed in."""

import os
from functools import partial

from flask import Flask
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from spokeway import create_app
from spokeway_dev import fake_mail, fake_social_provider
from spokeway_dev.fake_efa import create_fake_efa_app
from spokeway_dev.fake_efa.region_stops import find_region_stop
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
            "EFA_URL": os.environ.get("EFA_URL") or f"http://127.0.0.1:{settings.port}/dev/efa",
            "PRIVACY_URL": "https://spokeway.example/privacy",
            "TERMS_URL": "https://spokeway.example/terms",
            **fake_mail.FAKE_MAIL_CONFIG,
            **fake_social_provider.build_fake_social_config(f"http://127.0.0.1:{settings.port}"),
        }
    )
    fake_mail.mount_fake_mail(app)
    app.register_blueprint(fake_social_provider.blueprint)
    efa_app = create_fake_efa_app(partial(find_region_stop, app))
    app.wsgi_app = DispatcherMiddleware(app.wsgi_app, {"/dev/efa": efa_app})  # type: ignore[method-assign]
    return app
