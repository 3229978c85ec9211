"""Live departures from the region's EFA service."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.transit import views
    from spokeway.transit.efa_client import EfaClient

    app.extensions["efa_client"] = EfaClient()
    api.register_blueprint(views.blueprint)
