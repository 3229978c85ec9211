"""The editors' endpoints for operator tours, sights, network nodes and reports."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.backoffice.nodes import views as node_views
    from spokeway.backoffice.reports import views as report_views
    from spokeway.backoffice.sights import views as sight_views
    from spokeway.backoffice.tours import views as tour_views

    for views in (tour_views, sight_views, node_views, report_views):
        api.register_blueprint(views.blueprint)
