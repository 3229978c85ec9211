"""Production defaults, which gunicorn reads from the working directory."""

import gc
import os

from flask import Flask
from gunicorn.arbiter import Arbiter
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker
from sqlalchemy.exc import OperationalError

from spokeway import create_app
from spokeway.database import dispose_engines
from spokeway.errors import ApiError
from spokeway.geocoding.service import search
from spokeway.logs import redact_record
from spokeway.routing.service import warm_up

wsgi_app = "spokeway:create_app()"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", 4))
threads = 8
# A worker that starts after a new import loads the graph itself.
timeout = 120

accesslog = "-"
# %(U)s is the path without the query string, which can hold a home address.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(b)s %(M)sms"


def on_starting(arbiter: Arbiter) -> None:
    """Load the code, the graph and the name indexes once, so that the workers share them.

    `preload_app` would also share one Socket.IO host id, and a worker ignores events with its own.
    """
    app = create_app()
    warm_up_app(app, arbiter.log)
    with app.app_context():
        dispose_engines()
    # A full collection would pause a request to traverse these objects, and unshare their pages.
    gc.freeze()


def post_worker_init(worker: Worker) -> None:
    """Connect to the database, and load what has changed since the master started."""
    # gunicorn logs the whole URL of a malformed or failed request.
    worker.log.error_log.addFilter(redact_record)
    warm_up_app(worker.wsgi, worker.log)


def warm_up_app(app: Flask, log: Logger) -> None:
    with app.app_context():
        try:
            warm_up()
            # Any text without a house number loads every name index.
            search("a", origin=None)
        except (ApiError, OperationalError) as error:
            log.warning("Starting without a loaded region: %s", type(error).__name__)
