"""Users, their sign-in methods and their device sessions."""

from flask import Flask
from flask_jwt_extended import JWTManager

from spokeway.api import SpokewayApi


def init_app(app: Flask, api: SpokewayApi) -> None:
    from spokeway.accounts import authentication

    JWTManager(app)
    api.spec.components.security_scheme(
        authentication.SECURITY_SCHEME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
