"""Applications on temporary databases."""

import os
import uuid
from contextlib import contextmanager

import flask_migrate
from sqlalchemy import NullPool, create_engine, make_url, text

from spokeway import create_app
from spokeway.database import dispose_engines

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres")).set(
    drivername="postgresql+psycopg", database="postgres"
)


def execute_on_server(statement):
    engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database(template_url=None):
    name = f"spokeway_test_{uuid.uuid4().hex[:12]}"
    template = make_url(template_url).database if template_url else "template0"
    execute_on_server(f"CREATE DATABASE {name} TEMPLATE {template} ENCODING 'UTF8'")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_test_app(database_url, data_directory, **config_overrides):
    app = create_app(
        {
            "TESTING": True,
            "DATABASE_URL": database_url,
            "DATA_DIRECTORY": data_directory,
            "BCRYPT_ROUNDS": 4,
            "CELERY": {"task_always_eager": True},
            "LIVE_UPDATES_QUEUE_URL": None,
            "MAIL_DEFAULT_SENDER": "mail@spokeway.example",
            "MAIL_SERVER": "unused.invalid",
            "REDIS_URL": "memory://",
            "SECRET_KEY": "test-secret-key-with-at-least-32-characters",
            **config_overrides,
        }
    )
    try:
        yield app
    finally:
        with app.app_context():
            dispose_engines()


def migrate_database(database_url, data_directory):
    with create_test_app(database_url, data_directory) as app, app.app_context():
        flask_migrate.upgrade()


def run_region_import(app, config_path):
    """Run `flask region import` and return the click result."""
    return app.test_cli_runner().invoke(
        args=["region", "import", str(config_path)], catch_exceptions=False
    )
