from collections.abc import Collection
from uuid import UUID

from vereda.authorization import Caller
from vereda.errors import ApiError, ErrorCode
from vereda.features.accounts.codes import request_codes, revoke_code, verify_code
from vereda.features.accounts.schemas import PasswordChange, PasswordResetConfirmation
from vereda.features.auth.service import revoke_user_sessions
from vereda.models.user import Language, User
from vereda.passwords import hash_password, verify_password


def invite_users(org_id: UUID, user_ids: Collection[UUID], language: Language) -> int:
    """Invite those of `user_ids` who are active and have no password, and return the count."""
    is_invitee = (User.org_id == org_id) & User.id.in_(user_ids) & User.password_hash.is_(None)
    return request_codes(is_invitee, language)


def request_password_reset(email: str, language: Language) -> None:
    # An unknown and a rate-limited address run the same statement, so they take the same time.
    request_codes(User.email == email, language)


def confirm_password_reset(payload: PasswordResetConfirmation) -> bool:
    """Return whether the code was valid. Commit either way, to count the attempt."""
    user = verify_code(payload.email, payload.code)
    if user is None:
        return False
    set_password(user, payload.new_password)
    return True


def change_password(payload: PasswordChange, caller: Caller, session_id: UUID) -> None:
    if not verify_password(payload.current_password, caller.user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword: not the user's password")
    set_password(caller.user, payload.new_password, current_session_id=session_id)


def set_password(user: User, password: str, *, current_session_id: UUID | None = None) -> None:
    """Store the password, and revoke the user's code and every session but the current one."""
    user.password_hash = hash_password(password)
    revoke_code(user.id)
    revoke_user_sessions(user.id, except_session_id=current_session_id)
