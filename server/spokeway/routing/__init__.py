"""The routing graph, its import, and the routes and network nodes served from it."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.routing import views
    from spokeway.routing.loops import views as loop_views
    from spokeway.routing.matching import views as matching_views

    api.register_blueprint(views.blueprint)
    api.register_blueprint(views.node_blueprint)
    api.register_blueprint(loop_views.blueprint)
    api.register_blueprint(matching_views.blueprint)
