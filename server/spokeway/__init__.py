"""The Spokeway HTTP server."""

from collections.abc import Mapping

from flask import Flask

from spokeway import accounts, geocoding, maps, places, region, routing, tours, transit
from spokeway.api import SpokewayApi
from spokeway.config import load_config
from spokeway.database import init_database
from spokeway.middleware import init_middleware

DOMAINS = (region, maps, places, geocoding, routing, transit, accounts, tours)


def create_app(config_overrides: Mapping[str, object] | None = None) -> Flask:
    """Build the application from the environment; `config_overrides` take precedence."""
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config(config_overrides or {}))
    init_database(app)
    init_middleware(app)
    api = SpokewayApi(app)
    for domain in DOMAINS:
        domain.init_app(app, api)
    return app
