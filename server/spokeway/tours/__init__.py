"""Saved and published tours, with their experiences, moderation and the Discover feed."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    # Importing a views module adds its routes to the shared blueprint.
    import spokeway.tours.blueprint
    import spokeway.tours.experiences.views
    import spokeway.tours.feed.views
    import spokeway.tours.moderation.views
    import spokeway.tours.views

    api.register_blueprint(spokeway.tours.blueprint.blueprint)
