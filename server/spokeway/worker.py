"""The entry point of `celery --app spokeway.worker worker` and `celery --app ... beat`."""

from celery.signals import worker_process_init

from spokeway import create_app
from spokeway.database import dispose_engines

flask_app = create_app()
celery = flask_app.extensions["celery"]


@worker_process_init.connect
def discard_inherited_connections(**_: object) -> None:
    with flask_app.app_context():
        dispose_engines(close=False)
