from flask import Flask

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    """Register this package's blueprints and commands."""
