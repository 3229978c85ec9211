"""Live departures from the region's EFA service."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.transit import views

    api.register_blueprint(views.blueprint)
