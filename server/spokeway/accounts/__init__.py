"""Users, their sign-in methods and their device sessions."""

from celery.schedules import crontab
from flask import Flask
from flask_jwt_extended import JWTManager

from spokeway.api import SpokewayApi

ERASE_JOB_SCHEDULE_UTC = crontab(hour=2, minute=30)


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.accounts import apple, auth_views, authentication, commands, deletion, views

    if app.config["APPLE_PRIVATE_KEY"]:
        # An unusable key stops start-up, instead of failing the first sign-in.
        apple.load_private_key(app.config["APPLE_PRIVATE_KEY"])
    JWTManager(app)
    api.spec.components.security_scheme(
        authentication.SECURITY_SCHEME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for blueprint in (auth_views.blueprint, views.account_blueprint, views.config_blueprint):
        api.register_blueprint(blueprint)
    app.cli.add_command(commands.user_commands)
    app.extensions["celery"].conf.beat_schedule["erase-expired-data"] = {
        "task": deletion.erase_expired_data.name,
        "schedule": ERASE_JOB_SCHEDULE_UTC,
    }
