"""Photos that editors upload, stored under DATA_DIRECTORY."""

from celery.schedules import crontab
from flask import Flask

from spokeway.api import SpokewayApi

CLEANUP_JOB_SCHEDULE_UTC = crontab(hour=3, minute=0)


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.photos import storage, views

    api.register_blueprint(views.upload_blueprint)
    app.register_blueprint(views.file_blueprint)
    app.extensions["celery"].conf.beat_schedule["delete-unused-photos"] = {
        "task": storage.delete_unused_photos.name,
        "schedule": CLEANUP_JOB_SCHEDULE_UTC,
    }
