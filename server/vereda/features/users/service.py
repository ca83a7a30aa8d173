from uuid import UUID

from sqlalchemy import func, select, update

from vereda.authorization import Caller
from vereda.catalogue import list_catalogue, lock_visible_row, save_row
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.accounts.codes import revoke_code
from vereda.features.accounts.service import invite_users, set_password
from vereda.features.auth.service import revoke_user_sessions
from vereda.features.organisation.locking import lock_organisation
from vereda.features.route.materialization import rebuild_pending_stops
from vereda.features.users.schemas import DeactivationCheck, UserInput, UserQuery
from vereda.models.attendance import WorkDay
from vereda.models.user import Language, Role, User
from vereda.models.zone import Zone
from vereda.pagination import Page
from vereda.passwords import hash_password
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import get_visible_row, require_visible_ids


def list_users(query: UserQuery, caller: Caller) -> Page[User]:
    conditions = []
    if query.role:
        conditions.append(User.role == query.role)
    if query.can_supervise is not None:
        conditions.append((User.role != Role.WORKER) == query.can_supervise)
    return list_catalogue(
        User,
        query,
        caller,
        name_column=User.name,
        extra_search_columns=[User.email, User.code],
        conditions=conditions,
    )


def create_user(payload: UserInput, caller: Caller, default_language: Language) -> User:
    lock_organisation(caller.organisation)
    user = _save_user(User(org_id=caller.organisation.id), payload, caller)
    if payload.password:
        user.password_hash = hash_password(payload.password)
    else:
        invite_users(user.org_id, [user.id], payload.language or default_language)
    return user


def update_user(
    user_id: UUID, patch: Schema, caller: Caller, session_id: UUID, default_language: Language
) -> User:
    user = _lock_user(user_id, caller)
    payload = merge_patch(UserInput, user, patch)
    if not payload.active or payload.role is not Role.ADMIN:
        _require_another_admin(user)
    email_changed = payload.email != user.email
    _save_user(user, payload, caller)
    rebuild_pending_stops(caller.organisation, [user.id])
    if user.role is Role.WORKER:
        unassign_direct_reports([user.id])
    if not user.active:
        revoke_access(user.id)
    if payload.password:
        set_password(user, payload.password, current_session_id=session_id)
    elif email_changed:
        revoke_code(user.id)
        invite_users(user.org_id, [user.id], payload.language or default_language)
    return user


def deactivate_user(user_id: UUID, caller: Caller) -> None:
    user = _lock_user(user_id, caller)
    _require_another_admin(user)
    user.active = False
    rebuild_pending_stops(caller.organisation, [user.id])
    revoke_access(user.id)


def resend_invitation(user_id: UUID, language: Language, caller: Caller) -> None:
    user = get_visible_row(User, user_id, caller)
    if not (user.active and user.invitation_pending):
        raise ApiError(
            ErrorCode.INVITATION_NOT_PENDING, f"id: user {user_id} is deactivated or has a password"
        )
    if invite_users(user.org_id, [user.id], language) == 0:
        raise ApiError(
            ErrorCode.RATE_LIMITED, f"id: too many recent invitations for user {user_id}"
        )


def check_deactivation(user_id: UUID, caller: Caller) -> DeactivationCheck:
    user = get_visible_row(User, user_id, caller)
    last_day = db.session.scalar(
        select(WorkDay).where(WorkDay.user_id == user.id).order_by(WorkDay.date.desc()).limit(1)
    )
    direct_report_count = db.session.execute(
        select(func.count()).where(User.supervisor_id == user.id, User.active)
    ).scalar_one()
    return DeactivationCheck(
        open_work_date=last_day.date if last_day and last_day.clock_out_at is None else None,
        direct_report_count=direct_report_count,
    )


def _lock_user(user_id: UUID, caller: Caller) -> User:
    # The last-admin and supervisor checks read other users, so a row lock alone is not enough.
    lock_organisation(caller.organisation)
    return lock_visible_row(User, user_id, caller)


def _save_user(user: User, payload: UserInput, caller: Caller) -> User:
    require_visible_ids(Zone, [payload.zone_id], caller, "zoneId")
    if payload.supervisor_id:
        _validate_supervisor(user, payload.supervisor_id, caller)
    return save_row(user, payload.model_dump(by_alias=False, exclude={"password", "language"}))


def _validate_supervisor(user: User, supervisor_id: UUID, caller: Caller) -> None:
    supervisor = get_visible_row(User, supervisor_id, caller, "supervisorId")
    if supervisor.id == user.id or supervisor.role is Role.WORKER:
        raise ApiError(
            ErrorCode.INVALID_SUPERVISOR,
            f"supervisorId: {supervisor_id} must be another user with role supervisor or admin",
        )


def _require_another_admin(user: User) -> None:
    other_admins = select(User).where(
        User.org_id == user.org_id, User.role == Role.ADMIN, User.active, User.id != user.id
    )
    if not db.session.scalar(select(other_admins.exists())):
        raise ApiError(
            ErrorCode.LAST_ADMIN,
            f"id: {user.id} is the last active admin and cannot be deactivated or demoted",
        )


def revoke_access(user_id: UUID) -> None:
    """Keep only the password, so that reactivation needs a new sign-in and revives no token."""
    revoke_user_sessions(user_id)
    revoke_code(user_id)


def unassign_direct_reports(supervisor_ids: list[UUID]) -> None:
    db.session.execute(
        update(User).where(User.supervisor_id.in_(supervisor_ids)).values(supervisor_id=None)
    )
