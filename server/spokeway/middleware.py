"""Behaviour that applies to every request: JSON encoding, compression, CORS and headers."""

from http import HTTPStatus
from typing import Any

import orjson
from flask import Flask, Response, abort, request
from flask.json.provider import JSONProvider
from flask_cors import CORS
from isal import igzip

JSON_OPTIONS = orjson.OPT_SERIALIZE_NUMPY | orjson.OPT_NON_STR_KEYS | orjson.OPT_UTC_Z
CORS_MAX_AGE_S = 7200
MIN_COMPRESSED_BYTES = 500


class OrjsonProvider(JSONProvider):
    """Serializes numpy arrays, dataclasses, enums and datetimes natively."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return orjson.dumps(obj, option=JSON_OPTIONS).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return orjson.loads(s)


def init_middleware(app: Flask) -> None:
    app.json = OrjsonProvider(app)
    CORS(app, supports_credentials=True, max_age=CORS_MAX_AGE_S)
    app.before_request(reject_nul_in_path)
    app.after_request(add_security_headers)
    app.after_request(compress_json)


def reject_nul_in_path() -> None:
    # No id contains NUL, and psycopg raises when one is bound as a parameter.
    if "\x00" in request.path:
        abort(404)


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def compress_json(response: Response) -> Response:
    """Use ISA-L, which writes gzip 4 times as fast as zlib."""
    if not response.is_json or response.is_streamed or response.content_encoding:
        return response
    if len(response.data) >= MIN_COMPRESSED_BYTES:
        response.vary.add("Accept-Encoding")
        # A 304 response still holds its body here, although that is never sent.
        if request.accept_encodings["gzip"] and response.status_code != HTTPStatus.NOT_MODIFIED:
            response.data = igzip.compress(response.data)
            response.content_encoding = "gzip"
    return response
