"""Gives each request an id, which its log records and its reply carry, and logs its outcome."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = logging.getLogger(__name__)


def init_request_logging(app: Flask) -> None:
    """Call it before any other hook is registered, so that a refused request has an id too."""
    app.before_request(_start_request)
    app.after_request(_log_response)
    app.teardown_request(lambda error: clear_contextvars())


def _start_request() -> None:
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex
    g.request_start_time = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    bind_contextvars(
        method=request.method,
        # The route's pattern instead of the URL, whose query string may hold a position.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
        client_address=request.remote_addr,
    )
    logger.info("Request completed")
    return response
