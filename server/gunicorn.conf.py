"""Production defaults, which gunicorn reads from the working directory."""

import os

from gunicorn.workers.base import Worker

wsgi_app = "spokeway:create_app()"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", 4))
threads = 8
# The first start compiles the routing kernels; later starts load them from numba's cache.
timeout = 120

accesslog = "-"
# %(U)s is the path without the query string, which can hold a home address.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(b)s %(M)sms"


def post_worker_init(worker: Worker) -> None:
    """Load the graph and the compiled kernels before the worker accepts a request."""
    from spokeway.errors import RegionNotImportedError
    from spokeway.routing.service import warm_up

    with worker.wsgi.app_context():
        try:
            warm_up()
        except RegionNotImportedError as error:
            worker.log.warning(error.message)
