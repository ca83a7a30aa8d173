from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, select, true

from vereda.authorization import Caller
from vereda.models.store import Store
from vereda.models.user import User
from vereda.pagination import AnySelect
from vereda.scoping import build_scope_condition

PERSON_COLUMNS = (User.name.label("user_name"), User.code.label("user_code"))
STORE_COLUMNS = (Store.name.label("store_name"), Store.code.label("store_code"))


def aggregate_per_person(
    statement: AnySelect, user_id: ColumnElement[UUID], caller: Caller
) -> AnySelect:
    """Group the aggregates of `statement` by `user_id`, and add the person's name and code."""
    # With a lateral join, a page aggregates only the people on it.
    aggregates = (
        statement.add_columns(user_id)
        .where(user_id == User.id)
        .group_by(user_id)
        .correlate(User)
        .lateral()
    )
    return (
        select(*PERSON_COLUMNS, aggregates)
        .join_from(User, aggregates, true())
        .where(build_scope_condition(User, caller))
    )


def join_person_and_store(statement: AnySelect, records: Subquery) -> AnySelect:
    """Add the names and codes for the `user_id` and `store_id` columns of `records`."""
    return (
        statement.add_columns(*PERSON_COLUMNS, *STORE_COLUMNS)
        .join_from(records, User, User.id == records.c.user_id)
        .join(Store, Store.id == records.c.store_id)
    )
