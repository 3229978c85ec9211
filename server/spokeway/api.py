"""flask-smorest, configured for this API's operation ids and error format."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any

import flask_smorest
from flask import Flask, Request, Response, current_app, jsonify, request
from marshmallow import Schema, missing
from sqlalchemy.exc import OperationalError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnsupportedMediaType

from spokeway.errors import ApiError, MalformedJsonError
from spokeway.schemas import ErrorSchema, to_camel_case


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        # webargs' own decoder bypasses the app's orjson and overflows the stack on deep nesting.
        if not req.get_data():
            return missing
        if not req.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json")
        try:
            return current_app.json.loads(req.get_data())
        except ValueError as error:
            raise MalformedJsonError(f"The request body is not valid JSON: {error}") from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """Uses each view function's name as its operationId, which names the generated client hook."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema_class: type[Schema], **options: Any) -> Any:
        # Given a class, webargs would instantiate it for every request.
        return super().arguments(schema_class(), **options)

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        documented_view = self.doc(operationId=to_camel_case(view_func.__name__))(view_func)
        super().add_url_rule(rule, endpoint, documented_view, **options)


class SpokewayApi(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(app)
        app.register_error_handler(ApiError, handle_api_error)
        app.register_error_handler(OperationalError, handle_database_error)

    def handle_http_exception(self, error: HTTPException) -> Response:
        status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
        if messages := getattr(error, "data", {}).get("messages"):
            # webargs nests messages under the argument location, such as "json" or "query".
            location, field_errors = next(iter(messages.items()))
            message = f"Invalid {location}: {field_errors}"
            if not isinstance(field_errors, dict):
                return build_error_response(status, "invalid_request", message)
            return build_error_response(
                status, "invalid_request", message, field_errors=field_errors
            )
        if isinstance(error, RequestEntityTooLarge):
            message = f"The request body exceeds the limit of {request.max_content_length} bytes"
            return build_error_response(status, "body_too_large", message)
        response = build_error_response(status, status.name.lower(), error.description or "")
        response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
        return response


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message, **error.details)


def handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database operation failed: %s", type(error.orig).__name__)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable"
    )


def build_error_response(status: int, code: str, message: str, **details: object) -> Response:
    fields = {to_camel_case(name): value for name, value in details.items()}
    response = jsonify(code=code, message=message, **fields)
    response.status_code = status
    return response
