"""Authenticates each request and enforces the access policy of its view.

A view without a decorator from this module requires an access token and accepts every role.
"""

import time
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, Literal, TypeVar
from uuid import UUID

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError
from sqlalchemy import bindparam, select
from structlog.contextvars import bind_contextvars

from vereda.config import Settings
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.models.organisation import Organisation
from vereda.models.user import AuthSession, Role, User

JWT_ALGORITHM = "HS256"
SESSION_ID_CLAIM = "sid"
CACHED_TOKEN_COUNT = 4096

SELECT_CALLER = (
    select(User, Organisation)
    .join(AuthSession, AuthSession.user_id == User.id)
    .join(Organisation, Organisation.id == User.org_id)
    .where(AuthSession.id == bindparam("session_id"), User.active)
)

TokenType = Literal["access", "refresh"]
ViewT = TypeVar("ViewT", bound=Callable[..., Any])


@dataclass(frozen=True)
class Caller:
    """The user on whose behalf a service runs."""

    user: User
    organisation: Organisation


@dataclass(frozen=True)
class TokenClaims:
    type: TokenType
    session_id: UUID
    # Seconds since the Unix epoch.
    expires_at: int


@dataclass(frozen=True)
class AccessPolicy:
    """Who may call a view. An instance is the decorator that attaches it to the view."""

    public: bool = False
    roles: tuple[Role, ...] = tuple(Role)
    token_types: tuple[TokenType, ...] = ("access",)

    def __call__(self, view: ViewT) -> ViewT:
        vars(view)["access_policy"] = self
        return view


allow_anonymous = AccessPolicy(public=True)


def allow_roles(*roles: Role) -> AccessPolicy:
    return AccessPolicy(roles=roles)


def allow_token_types(*token_types: TokenType) -> AccessPolicy:
    return AccessPolicy(token_types=token_types)


def get_access_policy(view: Callable[..., Any]) -> AccessPolicy:
    return getattr(view, "access_policy", AccessPolicy())


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_token_claims() -> TokenClaims:
    claims: TokenClaims = g.token_claims
    return claims


def get_session_id() -> UUID:
    """Return the id of the `AuthSession` that the request's token belongs to."""
    return get_token_claims().session_id


def init_authorization(app: Flask, settings: Settings) -> None:
    secret = settings.jwt_secret_key.get_secret_value()
    app.config.update(JWT_ALGORITHM=JWT_ALGORITHM, JWT_SECRET_KEY=Key.load(secret, JWT_ALGORITHM))
    JWTManager(app)
    # One cache per application, because a token is valid only under that application's secret.
    app.extensions["decode_claims"] = lru_cache(maxsize=CACHED_TOKEN_COUNT)(_decode_claims)
    app.before_request(_authorize_request)


def _authorize_request() -> None:
    # Flask answers unknown paths and OPTIONS itself, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    policy = get_access_policy(current_app.view_functions[request.endpoint])
    if policy.public:
        return
    claims = g.token_claims = _verify_token(policy.token_types)
    caller = _load_caller(claims.session_id)
    bind_contextvars(user_id=str(caller.user.id))
    if caller.user.role not in policy.roles:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"Role '{caller.user.role}' may not call {request.method} {request.path}",
        )
    g.caller = caller


def _verify_token(token_types: tuple[TokenType, ...]) -> TokenClaims:
    claims: TokenClaims = current_app.extensions["decode_claims"](_read_bearer_token())
    # A token can expire after its claims were cached.
    if claims.expires_at <= time.time():
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization: the token has expired")
    if claims.type not in token_types:
        raise ApiError(
            ErrorCode.INVALID_TOKEN, f"Authorization: token type '{claims.type}' is not accepted"
        )
    return claims


def _read_bearer_token() -> str:
    header = request.authorization
    if header is None or header.type != "bearer" or not header.token:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization: expected 'Bearer <token>'")
    return header.token


def _decode_claims(token: str) -> TokenClaims:
    """Verify the signature and the expiry. An invalid token raises, so it is never cached."""
    try:
        payload = decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"Authorization: {error}") from error
    return TokenClaims(
        type=payload["type"], session_id=UUID(payload[SESSION_ID_CLAIM]), expires_at=payload["exp"]
    )


def _load_caller(session_id: UUID) -> Caller:
    """Read the user on every request, so that revocation and role changes apply at once."""
    row = db.session.execute(SELECT_CALLER, {"session_id": session_id}).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization: the session has been revoked")
    return Caller(user=row.User, organisation=row.Organisation)
