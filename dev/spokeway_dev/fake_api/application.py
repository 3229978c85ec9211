import time
from enum import StrEnum
from functools import partial
from http import HTTPStatus

from flask import Flask, Response, jsonify, request
from flask_cors import CORS
from marshmallow import ValidationError, fields, validate

from spokeway.api import build_error_response
from spokeway.schemas import RequestSchema
from spokeway_dev.fake_api.canned_responses import CannedResponse, list_canned_responses
from spokeway_dev.server.application import LOCAL_ORIGINS

SWITCH_PATH = "/fake/switch"
DEFAULT_DELAY_S = 5.0


class Mode(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    DOWN = "down"
    UNAUTHORIZED = "unauthorized"


class SwitchSchema(RequestSchema):
    mode = fields.Enum(Mode, by_value=True, required=True)
    # The mode applies to the paths that start with this text.
    path_prefix = fields.String(load_default="/")
    delay_s = fields.Float(load_default=DEFAULT_DELAY_S, validate=validate.Range(0, 300))


def create_fake_api(mode: Mode = Mode.NORMAL) -> Flask:
    app = Flask(__name__, static_folder=None)
    CORS(app, origins=[LOCAL_ORIGINS], supports_credentials=True)
    switch = SwitchSchema().load({"mode": mode})

    @app.put(SWITCH_PATH)
    def set_switch() -> Response:
        try:
            switch.update(SwitchSchema().load(request.get_json(force=True)))
        except ValidationError as error:
            message = f"Invalid json: {error.messages}"
            return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)
        return Response(status=HTTPStatus.NO_CONTENT)

    def send_response(canned: CannedResponse, **_path_parameters: str) -> Response:
        mode = switch["mode"] if request.path.startswith(switch["path_prefix"]) else Mode.NORMAL
        if mode is Mode.DOWN:
            return build_error_response(
                HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "The fake has mode=down"
            )
        if mode is Mode.UNAUTHORIZED and (has_token() or needs_user()):
            return build_error_response(
                HTTPStatus.UNAUTHORIZED, "unauthorized", "The fake has mode=unauthorized"
            )
        if mode is Mode.SLOW:
            time.sleep(switch["delay_s"])
        response = jsonify(canned.body)
        response.status_code = canned.status
        return response

    for canned in list_canned_responses():
        endpoint = f"{canned.method} {canned.rule}"
        app.add_url_rule(
            canned.rule, endpoint, partial(send_response, canned), methods=[canned.method]
        )
    return app


def needs_user() -> bool:
    """Return whether the real server refuses the request without a token."""
    changes_tour = request.path.startswith("/tours") and request.method != "GET"
    return changes_tour or request.path.startswith("/me")


def has_token() -> bool:
    """Signing in again and browsing signed out send no token, so they still work."""
    return request.path == "/auth/refresh" or (
        request.authorization is not None and not request.path.startswith("/auth/")
    )
