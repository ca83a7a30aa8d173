"""Limits the guessing of passwords and codes. The counters are in Redis.

While Redis is down each process counts in its own memory, so sign-in keeps working.
"""

import hashlib
import ipaddress
import time
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import ParamSpec, TypeVar

from flask import Flask, Response, g, request
from flask_limiter import Limiter, RateLimitExceeded
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import select

from vereda.authorization import get_caller
from vereda.config import Settings
from vereda.database import db
from vereda.error_handlers import build_error_response
from vereda.errors import ApiError, ErrorCode
from vereda.models.user import User

FAILURES_PER_ACCOUNT_AND_NETWORK = "10 per 15 minutes"
# Refused requests are not counted, so locking another person out takes ten networks.
FAILURES_PER_ACCOUNT = "100 per 15 minutes"
# An office or a mobile carrier puts a whole team behind one address.
FAILURES_PER_NETWORK = "1000 per 15 minutes"
RESET_REQUESTS_PER_NETWORK = "1000 per 15 minutes"
PASSWORD_CHANGE_FAILURES_PER_USER = "10 per 15 minutes"

# A subscriber controls every address of an IPv6 /64.
IPV6_PREFIX_LENGTH = 64
REDIS_TIMEOUT_SECONDS = 0.5

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def _get_network_key() -> str:
    try:
        address = ipaddress.IPv6Address(request.remote_addr)
    except ipaddress.AddressValueError:
        return request.remote_addr or "unknown"
    network = ipaddress.IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _load_account_key() -> str:
    """Hash the body's `email`, so that neither Redis nor the log holds it.

    The key includes the account's password hash, so a new password starts new counters.
    """
    email = request.get_json(force=True)["email"].strip().lower()
    password_hash = db.session.scalar(select(User.password_hash).where(User.email == email))
    return hashlib.sha256(f"{email}/{password_hash}".encode()).hexdigest()


def _get_account_key() -> str:
    return str(g.account_key)


def _get_account_and_network_key() -> str:
    return f"{_get_account_key()}/{_get_network_key()}"


def _is_failure(response: Response) -> bool:
    return response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.UNPROCESSABLE_ENTITY)


limiter = Limiter(_get_network_key, in_memory_fallback_enabled=True, swallow_errors=True)

limit_reset_requests = limiter.limit(RESET_REQUESTS_PER_NETWORK)
limit_password_change_failures = limiter.limit(
    PASSWORD_CHANGE_FAILURES_PER_USER,
    key_func=lambda: str(get_caller().user.id),
    deduct_when=_is_failure,
)


def limit_credential_failures(
    view: Callable[ParametersT, ResultT],
) -> Callable[ParametersT, ResultT]:
    """Limit a public view whose body has `email`. Apply it below `input`, which validates that."""
    for limit, get_key in (
        (FAILURES_PER_ACCOUNT_AND_NETWORK, _get_account_and_network_key),
        (FAILURES_PER_ACCOUNT, _get_account_key),
        (FAILURES_PER_NETWORK, _get_network_key),
    ):
        view = limiter.limit(limit, key_func=get_key, deduct_when=_is_failure)(view)

    @wraps(view)
    def call_limited_view(*arguments: ParametersT.args, **options: ParametersT.kwargs) -> ResultT:
        # The limiter would treat a database error in a key function as a Redis outage.
        g.account_key = _load_account_key()
        return view(*arguments, **options)

    return call_limited_view


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url.get_secret_value(),
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_prefix}rate_limit",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "retry": Retry(NoBackoff(), retries=0),
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_exceeded_limit)


def _handle_exceeded_limit(error: RateLimitExceeded) -> Response:
    message = f"The attempts exceed the limit of {error.description}"
    response = build_error_response(ApiError(ErrorCode.RATE_LIMITED, message))
    if limit := limiter.current_limit:
        response.headers["Retry-After"] = max(1, round(limit.reset_at - time.time()))
    return response
