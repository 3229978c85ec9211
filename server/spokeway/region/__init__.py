"""The served region: its configuration, its import and the record of the current import."""

from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    # Imported here because the importers of other packages depend on this package's modules.
    from spokeway.region import commands, views

    api.register_blueprint(views.blueprint)
    app.cli.add_command(commands.region_commands)
