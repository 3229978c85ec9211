"""Request rate limits, counted in Redis, or per process while Redis is down."""

import ipaddress
import math
import time
from collections.abc import Callable
from http import HTTPStatus
from typing import ParamSpec, TypeVar

from flask import Flask, Response, current_app, request
from flask_limiter import Limiter, RateLimitExceeded
from werkzeug.middleware.proxy_fix import ProxyFix

from spokeway.accounts.authentication import get_optional_user
from spokeway.api import build_error_response

# A subscriber controls a whole /64 network, so single IPv6 addresses are not counted apart.
IPV6_PREFIX_LENGTH = 64

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_client_key() -> str:
    if user := get_optional_user():
        return user.id
    try:
        address = ipaddress.IPv6Address(request.remote_addr)
    except ValueError:
        return str(request.remote_addr)
    return str(
        address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False)
    )


limiter = Limiter(get_client_key, in_memory_fallback_enabled=True)
limited_view_names: set[str] = set()


@limiter.request_filter
def is_unlimited_view() -> bool:
    """Exempt views without a limit, which would otherwise wait while Redis is checked."""
    return current_app.view_functions[request.endpoint or ""].__name__ not in limited_view_names


def limit_rate(
    rate: str, get_key: Callable[[], str] = get_client_key
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Reply 429 above `rate`, such as "10 per minute; 100 per day".

    Below an authentication decorator it counts per user, otherwise per client address.
    """

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        limited_view_names.add(view.__name__)
        return limiter.limit(rate, key_func=get_key)(view)

    return decorate_view


def init_rate_limits(app: Flask) -> None:
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit_exceeded)


def handle_rate_limit_exceeded(error: RateLimitExceeded) -> Response:
    assert limiter.current_limit is not None
    retry_after_s = max(1, math.ceil(limiter.current_limit.reset_at - time.time()))
    response = build_error_response(
        HTTPStatus.TOO_MANY_REQUESTS,
        "too_many_requests",
        f"The rate limit of {error.description} is exceeded",
        retry_after_s=retry_after_s,
    )
    response.headers["Retry-After"] = str(retry_after_s)
    return response
