from functools import partial
from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller, get_session_id
from vereda.catalogue import upsert_row
from vereda.etags import add_etag
from vereda.features.users import service
from vereda.features.users.schemas import (
    DeactivationCheck,
    InvitationQuery,
    UserInput,
    UserPage,
    UserPatch,
    UserQuery,
    UserSchema,
)
from vereda.language import get_request_language
from vereda.models.user import Role, User
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("users", __name__, url_prefix="/users")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(UserQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_users(query: UserQuery) -> Page[User]:
    return service.list_users(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(UserInput, arg_name="payload")
@blueprint.output(UserSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_user(payload: UserInput) -> tuple[User, int]:
    """Create a user. Without `password`, the user is invited by mail."""
    language = get_request_language()
    return upsert_row(
        User,
        payload,
        get_caller(),
        partial(service.create_user, default_language=language),
        partial(service.update_user, session_id=get_session_id(), default_language=language),
    )


@blueprint.get("/<uuid:id>")
@blueprint.output(UserSchema)
def get_user(id: UUID) -> User:
    return get_visible_row(User, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(UserPatch, arg_name="patch")
@blueprint.output(UserSchema)
def update_user(id: UUID, patch: Schema) -> User:
    return service.update_user(id, patch, get_caller(), get_session_id(), get_request_language())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_user(id: UUID) -> None:
    service.deactivate_user(id, get_caller())


@blueprint.post("/<uuid:id>/invitation")
@allow_roles(Role.ADMIN)
@blueprint.input(InvitationQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def resend_invitation(id: UUID, query: InvitationQuery) -> None:
    service.resend_invitation(id, query.language or get_request_language(), get_caller())


@blueprint.get("/<uuid:id>/deactivation-check")
@allow_roles(Role.ADMIN)
@blueprint.output(DeactivationCheck)
def check_user_deactivation(id: UUID) -> DeactivationCheck:
    """Report what an admin should be warned of before deactivating the user."""
    return service.check_deactivation(id, get_caller())
