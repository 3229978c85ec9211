"""The street map: its import, vector tiles, styles and glyphs."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.maps import views

    app.register_blueprint(views.blueprint)
