"""Sights, transit stops, amenities and cities."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.places import views

    api.register_blueprint(views.blueprint)
