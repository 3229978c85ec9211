"""The Spokeway HTTP server."""

from collections.abc import Mapping

from flask import Flask

from spokeway import (
    accounts,
    backoffice,
    closures,
    geocoding,
    maps,
    photos,
    places,
    region,
    routing,
    tours,
    transit,
)
from spokeway.api import SpokewayApi
from spokeway.config import load_config
from spokeway.database import init_database
from spokeway.jobs import init_jobs
from spokeway.live_updates import init_live_updates
from spokeway.logs import redact_record
from spokeway.mail import init_mail
from spokeway.middleware import init_middleware
from spokeway.rate_limits import init_rate_limits

DOMAINS = (
    region,
    maps,
    places,
    geocoding,
    routing,
    transit,
    accounts,
    tours,
    closures,
    photos,
    backoffice,
)


def create_app(config_overrides: Mapping[str, object] | None = None) -> Flask:
    """Build the application from the environment; `config_overrides` take precedence."""
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config(config_overrides or {}))
    app.logger.addFilter(redact_record)
    init_database(app)
    init_middleware(app)
    init_rate_limits(app)
    init_live_updates(app)
    init_jobs(app)
    init_mail(app)
    api = SpokewayApi(app)
    for domain in DOMAINS:
        domain.init_app(app, api)
    return app
