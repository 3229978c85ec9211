"""The routing graph, its import, and the routes and network nodes served from it."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.routing import views

    api.register_blueprint(views.blueprint)
    api.register_blueprint(views.node_blueprint)
