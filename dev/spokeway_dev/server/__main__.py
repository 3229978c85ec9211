import dataclasses
import signal
import sys
import tempfile
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import click
from flask import Flask
from werkzeug.serving import WSGIRequestHandler, is_running_from_reloader, run_simple

from spokeway.routing.service import warm_up
from spokeway_dev.server.application import create_dev_app
from spokeway_dev.server.content import prepare_content
from spokeway_dev.server.database import drop_database, prepare_database
from spokeway_dev.server.settings import DevSettings, load_dev_settings


class FailureLoggingHandler(WSGIRequestHandler):
    """Logs failed requests only, without the query string, which can hold a home address."""

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        if str(code).startswith(("4", "5")):
            self.log("info", "%s %s %s", self.command, urlsplit(self.path).path, code)


@click.group()
def cli() -> None:
    """The development server."""


@cli.command()
def prepare() -> None:
    """Create, migrate, import and seed the development database, as far as needed."""
    prepare_app(load_dev_settings())


@cli.command()
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
def serve(reload: bool) -> None:
    """Serve the prepared development database."""
    settings = load_dev_settings()
    run_server(create_dev_app(settings), settings, reload=reload)


@cli.command()
def serve_temporary() -> None:
    """Prepare and serve a new database, and drop it on exit."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with use_temporary_storage(load_dev_settings()) as settings:
        run_server(prepare_app(settings), settings, reload=False)


def prepare_app(settings: DevSettings) -> Flask:
    is_own_database = prepare_database(settings.database_url)
    app = create_dev_app(settings)
    with app.app_context():
        prepare_content(settings, is_own_database=is_own_database)
    return app


def run_server(app: Flask, settings: DevSettings, *, reload: bool) -> None:
    # With the reloader, this process only watches files, and a child process serves.
    if not reload or is_running_from_reloader():
        with app.app_context():
            warm_up()
    run_simple(
        settings.host,
        settings.port,
        app,
        threaded=True,
        use_reloader=reload,
        exclude_patterns=["*/site-packages/*"],
        request_handler=FailureLoggingHandler,
    )


@contextmanager
def use_temporary_storage(settings: DevSettings) -> Iterator[DevSettings]:
    database_url = settings.database_url.set(database=f"spokeway_test_{uuid.uuid4().hex[:12]}")
    with tempfile.TemporaryDirectory(prefix="spokeway-") as data_directory:
        try:
            yield dataclasses.replace(
                settings, database_url=database_url, data_directory=Path(data_directory)
            )
        finally:
            drop_database(database_url)


cli()
