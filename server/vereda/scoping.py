"""Restricts queries and payload ids to the rows that the caller may read.

Everyone reads their organisation's catalogues. Of users and their records, admins read all,
supervisors read their own and their direct reports', and workers read their own.
"""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from vereda.authorization import Caller
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.models.base import Entity, OrganisationScoped, UserScoped
from vereda.models.user import Role, User

ScopedT = TypeVar("ScopedT", bound=OrganisationScoped)
EntityT = TypeVar("EntityT", bound=Entity)


def build_scope_condition(model: type[OrganisationScoped], caller: Caller) -> ColumnElement[bool]:
    in_organisation = model.org_id == caller.organisation.id
    if caller.user.role is Role.ADMIN or not issubclass(model, User | UserScoped):
        return in_organisation
    owner_id = model.user_id if issubclass(model, UserScoped) else model.id
    if caller.user.role is Role.WORKER:
        return in_organisation & (owner_id == caller.user.id)
    team_user_ids = (
        select(User.id)
        .where((User.supervisor_id == caller.user.id) | (User.id == caller.user.id))
        .correlate(None)
    )
    return in_organisation & owner_id.in_(team_user_ids)


def select_visible(model: type[ScopedT], caller: Caller) -> Select[ScopedT]:
    return select(model).where(build_scope_condition(model, caller))


def get_visible_row(
    model: type[EntityT], row_id: UUID, caller: Caller, parameter: str = "id"
) -> EntityT:
    """Return the row, or raise `not_found` naming `parameter`."""
    row = db.session.scalar(select_visible(model, caller).where(model.id == row_id))
    if row is None:
        raise _build_not_found_error(model, row_id, parameter)
    return row


def require_visible_ids(
    model: type[Entity], row_ids: Iterable[UUID | None], caller: Caller, parameter: str
) -> None:
    """Raise `not_found` naming `parameter` unless every non-null id is a visible row."""
    expected_ids = {row_id for row_id in row_ids if row_id is not None}
    if not expected_ids:
        return
    visible_ids = db.session.scalars(
        select(model.id).where(build_scope_condition(model, caller), model.id.in_(expected_ids))
    )
    if missing_ids := expected_ids.difference(visible_ids):
        raise _build_not_found_error(model, min(missing_ids), parameter)


def _build_not_found_error(model: type[Entity], row_id: UUID, parameter: str) -> ApiError:
    return ApiError(
        ErrorCode.NOT_FOUND,
        f"{parameter}: no {model.__name__} has id {row_id}",
        {"parameter": parameter},
    )
