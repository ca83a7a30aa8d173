"""The error catalogue. Codes are stable, because the app and integrations depend on them."""

from enum import StrEnum
from http import HTTPStatus
from typing import Any, Self


class ErrorCode(StrEnum):
    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    # Any endpoint
    INVALID_TOKEN = "invalid_token", HTTPStatus.UNAUTHORIZED
    FORBIDDEN = "forbidden", HTTPStatus.FORBIDDEN
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    METHOD_NOT_ALLOWED = "method_not_allowed", HTTPStatus.METHOD_NOT_ALLOWED
    ID_CONFLICT = "id_conflict", HTTPStatus.CONFLICT
    TOO_LARGE = "too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    INVALID_INPUT = "invalid_input", HTTPStatus.UNPROCESSABLE_ENTITY
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    # Accounts
    WRONG_CREDENTIALS = "wrong_credentials", HTTPStatus.UNAUTHORIZED
    # Not 401, which would make the app refresh its tokens and sign out.
    WRONG_PASSWORD = "wrong_password", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_CODE = "invalid_code", HTTPStatus.UNPROCESSABLE_ENTITY
    INVITATION_NOT_PENDING = "invitation_not_pending", HTTPStatus.CONFLICT

    # Catalogues
    DUPLICATE_EMAIL = "duplicate_email", HTTPStatus.CONFLICT
    DUPLICATE_CODE = "duplicate_code", HTTPStatus.CONFLICT
    DUPLICATE_SKU = "duplicate_sku", HTTPStatus.CONFLICT
    LAST_ADMIN = "last_admin", HTTPStatus.CONFLICT
    INVALID_SUPERVISOR = "invalid_supervisor", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_POLYGON = "invalid_polygon", HTTPStatus.UNPROCESSABLE_ENTITY

    # Geocoding
    ADDRESS_NOT_FOUND = "address_not_found", HTTPStatus.UNPROCESSABLE_ENTITY
    GEOCODER_NOT_CONFIGURED = "geocoder_not_configured", HTTPStatus.SERVICE_UNAVAILABLE

    # Field records
    ALREADY_CLOCKED_IN = "already_clocked_in", HTTPStatus.CONFLICT
    FAR_REASON_REQUIRED = "far_reason_required", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_ANSWERS = "invalid_answers", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_CORRECTION = "invalid_correction", HTTPStatus.UNPROCESSABLE_ENTITY
    INVALID_IMAGE = "invalid_image", HTTPStatus.UNPROCESSABLE_ENTITY
    REQUIRED_FORM_MISSING = "required_form_missing", HTTPStatus.UNPROCESSABLE_ENTITY
    VISIT_CLOSED = "visit_closed", HTTPStatus.CONFLICT

    # Reports
    RANGE_TOO_LONG = "range_too_long", HTTPStatus.UNPROCESSABLE_ENTITY
    EXCEL_LIMIT_EXCEEDED = "excel_limit_exceeded", HTTPStatus.UNPROCESSABLE_ENTITY

    # Imports
    UNREADABLE_FILE = "unreadable_file", HTTPStatus.UNPROCESSABLE_ENTITY


class ApiError(Exception):
    """An expected failure, answered as `{code, message, details}` with the code's status."""

    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class ServiceUnavailableError(ApiError):
    """A dependency did not answer. The same request may succeed later."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)
