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
from spokeway.logs import redact_record
from spokeway.places.cities import load_cached_city_index
from spokeway.region.service import get_current_region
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

# These requests load the name indexes and the markers, and compile the SQL of the first screens.
WARM_UP_PATHS = (
    "/geocode?q=station+a",
    "/feed",
    "/tours?kind=official",
    "/places?category=sight",
    "/places/markers",
)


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
            load_cached_city_index(get_current_region().import_id)
        except (ApiError, OperationalError) as error:
            log.warning("Starting without a loaded region: %s", type(error).__name__)
            return
    for path in WARM_UP_PATHS:
        app.test_client().get(path)
