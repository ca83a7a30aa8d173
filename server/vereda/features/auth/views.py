from apiflask import APIBlueprint

from vereda.authorization import allow_anonymous, allow_token_types, get_caller, get_session_id
from vereda.features.auth import service
from vereda.features.auth.schemas import Credentials, SessionSchema
from vereda.features.users.schemas import UserSchema
from vereda.models.user import User
from vereda.rate_limits import limit_credential_failures

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/login")
@allow_anonymous
@blueprint.input(Credentials, arg_name="credentials")
@blueprint.output(SessionSchema)
@limit_credential_failures
def sign_in(credentials: Credentials) -> SessionSchema:
    return service.create_session(credentials)


@blueprint.post("/refresh")
@allow_token_types("refresh")
@blueprint.output(SessionSchema)
def refresh_session() -> SessionSchema:
    """Exchange the refresh token, sent as the bearer token, for new tokens."""
    return service.extend_session(get_session_id(), get_caller())


@blueprint.post("/logout")
@allow_token_types("access", "refresh")
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    """Revoke every token of the session. Accepts its access token or its refresh token."""
    service.revoke_session(get_session_id())


@blueprint.get("/me")
@blueprint.output(UserSchema)
def get_current_user() -> User:
    return get_caller().user
