"""Stretches of way that are closed for a period."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.closures import views

    api.register_blueprint(views.blueprint)
    api.register_blueprint(views.editor_blueprint)
