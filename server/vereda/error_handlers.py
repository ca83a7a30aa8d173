"""Converts every exception to the API's error format."""

import logging
import reprlib

import psycopg2.errors
import pydantic
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic_core import ErrorDetails
from werkzeug.exceptions import ClientDisconnected, HTTPException

from vereda.errors import ApiError, ErrorCode, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
SECRET_PARAMETER_SUFFIXES = ("password", "token")

ERROR_CODE_BY_HTTP_STATUS = {
    400: ErrorCode.INVALID_INPUT,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.TOO_LARGE,
    416: ErrorCode.INVALID_INPUT,
    429: ErrorCode.RATE_LIMITED,
}

ERROR_CODE_BY_UNIQUE_CONSTRAINT = {
    "uq_app_user_email": ErrorCode.DUPLICATE_EMAIL,
    "uq_app_user_org_id_code": ErrorCode.DUPLICATE_CODE,
    "uq_store_org_id_code": ErrorCode.DUPLICATE_CODE,
    "uq_product_org_id_sku": ErrorCode.DUPLICATE_SKU,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPError, handle_input_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(sqlalchemy.exc.IntegrityError, handle_integrity_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy.exc.InterfaceError, handle_database_outage)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_exception)


def build_error_response(error: ApiError) -> Response:
    response = jsonify(code=error.code, message=error.message, details=error.details)
    response.status_code = error.code.status
    return response


def convert_validation_error(error: pydantic.ValidationError) -> ApiError:
    """Build an `invalid_input` error whose `details.fields` maps each parameter to its problem."""
    problems = dict(map(_describe_problem, error.errors()[:MAX_REPORTED_FIELD_COUNT]))
    message = "; ".join(f"{parameter}: {problem}" for parameter, problem in problems.items())
    return ApiError(ErrorCode.INVALID_INPUT, message, {"fields": problems})


def _describe_problem(problem: ErrorDetails) -> tuple[str, str]:
    parameter = ".".join(map(str, problem["loc"])) or "body"
    value = problem["input"]
    # An object is not echoed, because it may contain a secret.
    if isinstance(value, dict) or parameter.lower().endswith(SECRET_PARAMETER_SUFFIXES):
        return parameter, problem["msg"]
    return parameter, f"{problem['msg']} (received {reprlib.repr(value)})"


def handle_input_error(error: HTTPError) -> Response:
    """Handle the exception in which APIFlask wraps a pydantic failure of `input`."""
    if isinstance(error.__cause__, pydantic.ValidationError):
        return build_error_response(convert_validation_error(error.__cause__))
    return handle_unexpected_exception(error)


def handle_http_exception(error: HTTPException) -> Response:
    if isinstance(error, ClientDisconnected):
        # A truncated body is a network fault; a 4xx would make the app stop retrying.
        return build_error_response(ServiceUnavailableError("The request body was truncated"))
    if error.code not in ERROR_CODE_BY_HTTP_STATUS:
        return handle_unexpected_exception(error)
    code = ERROR_CODE_BY_HTTP_STATUS[error.code]
    response = build_error_response(ApiError(code, error.description or error.name))
    response.headers.extend(
        (name, value) for name, value in error.get_headers() if name != "Content-Type"
    )
    return response


def handle_integrity_error(error: sqlalchemy.exc.IntegrityError) -> Response:
    if isinstance(error.orig, psycopg2.errors.UniqueViolation):
        diagnostics = error.orig.diag
        code = ERROR_CODE_BY_UNIQUE_CONSTRAINT.get(diagnostics.constraint_name or "")
        if code:
            return build_error_response(ApiError(code, diagnostics.message_detail or code))
    return handle_unexpected_exception(error)


def handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable", exc_info=error)
    return build_error_response(ServiceUnavailableError("The database is unavailable"))


def handle_unexpected_exception(error: Exception) -> Response:
    logger.error("Unhandled exception", exc_info=error)
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))
