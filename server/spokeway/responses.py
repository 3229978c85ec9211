"""Responses that a view builds itself, because they are large or cacheable."""

import gzip

from flask import Response, request


def build_precompressed_response(gzip_body: bytes, mimetype: str) -> Response:
    response = Response(mimetype=mimetype, headers={"Vary": "Accept-Encoding"})
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
        response.data = gzip_body
    else:
        response.data = gzip.decompress(gzip_body)
    return response


def require_revalidation(response: Response) -> Response:
    """Let clients store `response`, and turn it into a 304 while its body is unchanged."""
    response.cache_control.no_cache = True
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response
