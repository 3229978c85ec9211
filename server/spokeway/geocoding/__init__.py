"""Search by name, address or node number, and labels for positions."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.geocoding import views

    api.register_blueprint(views.blueprint)
