import datetime as dt
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update

from vereda.authorization import SESSION_ID_CLAIM, Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.auth.schemas import Credentials, SessionSchema
from vereda.features.users.schemas import UserSchema
from vereda.models.user import AuthSession, User
from vereda.passwords import verify_password

ACCESS_TOKEN_LIFETIME = dt.timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = dt.timedelta(days=30)


def create_session(credentials: Credentials) -> SessionSchema:
    user = db.session.scalar(
        select(User)
        .where(User.email == credentials.email.lower(), User.active)
        # Without the lock, this session would escape a concurrent password change's revocation.
        .with_for_update(read=True)
    )
    password_matches = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not password_matches:
        raise ApiError(ErrorCode.WRONG_CREDENTIALS, "email and password match no active user")
    session_id = uuid4()
    db.session.add(
        AuthSession(
            id=session_id,
            org_id=user.org_id,
            user_id=user.id,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    return _issue_tokens(session_id, user)


def extend_session(session_id: UUID, caller: Caller) -> SessionSchema:
    """Issue new tokens. The previous refresh token stays valid, in case the reply is lost."""
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME)
    )
    return _issue_tokens(session_id, caller.user)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_user_sessions(user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(except_session_id)
        )
    )


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))


def _issue_tokens(session_id: UUID, user: User) -> SessionSchema:
    claims = {SESSION_ID_CLAIM: str(session_id), "role": user.role, "orgId": str(user.org_id)}
    return SessionSchema(
        access_token=create_access_token(
            str(user.id), additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=create_refresh_token(
            str(user.id), additional_claims=claims, expires_delta=REFRESH_TOKEN_LIFETIME
        ),
        user=UserSchema.model_validate(user),
    )
