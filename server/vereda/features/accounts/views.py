from apiflask import APIBlueprint
from flask import Response

from vereda.authorization import allow_anonymous, get_caller, get_session_id
from vereda.error_handlers import build_error_response
from vereda.errors import ApiError, ErrorCode
from vereda.features.accounts import service
from vereda.features.accounts.schemas import (
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
)
from vereda.language import get_request_language
from vereda.rate_limits import (
    limit_credential_failures,
    limit_password_change_failures,
    limit_reset_requests,
)

blueprint = APIBlueprint("accounts", __name__, url_prefix="/auth")


@blueprint.post("/password")
@blueprint.input(PasswordChange, arg_name="payload")
@blueprint.output({}, status_code=204)
@limit_password_change_failures
def change_password(payload: PasswordChange) -> None:
    """Change the caller's password and revoke their other sessions."""
    service.change_password(payload, get_caller(), get_session_id())


@blueprint.post("/password-reset")
@allow_anonymous
@blueprint.input(PasswordResetRequest, arg_name="payload")
@blueprint.output({}, status_code=204)
@limit_reset_requests
def request_password_reset(payload: PasswordResetRequest) -> None:
    """Mail an 8-digit code. An unknown or rate-limited address gets the same reply."""
    service.request_password_reset(payload.email, payload.language or get_request_language())


@blueprint.post("/password-reset/confirm")
@allow_anonymous
@blueprint.input(PasswordResetConfirmation, arg_name="payload")
@blueprint.output({}, status_code=204)
@limit_credential_failures
def confirm_password_reset(payload: PasswordResetConfirmation) -> Response | None:
    """Set the password with a reset code or an invitation code, and revoke every session."""
    if service.confirm_password_reset(payload):
        return None
    # Raising would roll back the transaction, and the failed attempt would not be counted.
    return build_error_response(
        ApiError(ErrorCode.INVALID_CODE, "code: wrong, expired, already used or out of attempts")
    )
