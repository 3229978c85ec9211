"""Background and scheduled jobs, on Celery with Redis as the broker."""

from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from spokeway.config import REDIS_OPTIONS


def init_jobs(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        # A request that enqueues a job must fail quickly while Redis is down.
        broker_transport_options={"max_retries": 0, **REDIS_OPTIONS},
        task_publish_retry=False,
        task_ignore_result=True,
    )
    celery.conf.update(app.config.get("CELERY", {}))
    app.extensions["celery"] = celery


def enqueue_job(job: Task, *args: str) -> bool:
    """Return False when the broker is unreachable."""
    try:
        # `argsrepr` keeps the arguments, such as an email address, out of the worker's log.
        current_app.extensions["celery"].tasks[job.name].apply_async(args, argsrepr="(...)")
    except OperationalError:
        current_app.logger.error("Cannot enqueue job %s: the broker is unreachable", job.name)
        return False
    return True
