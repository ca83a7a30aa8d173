"""Listing, saving and deactivation, common to users, zones, stores, products, forms and surveys."""

from collections.abc import Callable, Mapping, Sequence
from http import HTTPStatus
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from sqlalchemy import Select, SQLColumnExpression, func, select

from vereda.authorization import Caller
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.etags import abort_if_unmodified
from vereda.models.base import CatalogueEntity, Entity
from vereda.pagination import ItemT, Page, PageQuery, paginate_entities, select_page
from vereda.schemas import UUID_PATTERN, Schema, ShortText, constrain_text
from vereda.scoping import get_visible_row, select_visible

# Keeps the request line within gunicorn's default limit of 4,094 bytes.
MAX_FILTER_ID_COUNT = 100

CatalogueEntityT = TypeVar("CatalogueEntityT", bound=CatalogueEntity)
EntityT = TypeVar("EntityT", bound=Entity)

# The customer's own identifier of a user or store. Blank becomes null, which may repeat.
Code = Annotated[
    Annotated[str, constrain_text(max_length=100)] | None, AfterValidator(lambda code: code or None)
]
CommaSeparatedIds = Annotated[
    str,
    Field(
        pattern=f"^({UUID_PATTERN}(,{UUID_PATTERN})*)?$",
        max_length=MAX_FILTER_ID_COUNT * len(f"{UUID(int=0)},"),
        description=f"Up to {MAX_FILTER_ID_COUNT} comma-separated ids.",
    ),
]


class CatalogueInput(Schema):
    id: UUID = Field(
        default_factory=uuid4,
        description="Makes the request safe to repeat: a row with this id is updated (200).",
    )


InputT = TypeVar("InputT", bound=CatalogueInput)


class CatalogueQuery(PageQuery):
    active: bool | None = None
    search: ShortText = ""
    ids: CommaSeparatedIds | None = None


def list_catalogue(
    model: type[CatalogueEntityT],
    query: CatalogueQuery,
    caller: Caller,
    *,
    name_column: SQLColumnExpression[str],
    extra_search_columns: Sequence[SQLColumnExpression[str | None]] = (),
    conditions: Sequence[SQLColumnExpression[bool]] = (),
) -> Page[CatalogueEntityT]:
    """List the rows that match `query` and `conditions`, ordered by name."""
    statement = select_catalogue(model, query, caller, [name_column, *extra_search_columns])
    return paginate_catalogue(model, statement.where(*conditions), query, name_column)


def select_catalogue(
    model: type[CatalogueEntityT],
    query: CatalogueQuery,
    caller: Caller,
    search_columns: Sequence[SQLColumnExpression[str | None]],
) -> Select[CatalogueEntityT]:
    statement = select_visible(model, caller).where(
        *build_search_conditions(query.search, search_columns)
    )
    if query.active is not None:
        statement = statement.where(model.active == query.active)
    if query.ids is not None:
        row_ids = [UUID(row_id) for row_id in query.ids.split(",") if row_id]
        statement = statement.where(model.id.in_(row_ids))
    return statement


def paginate_catalogue(
    model: type[CatalogueEntity],
    statement: Select[ItemT],
    query: PageQuery,
    name_column: SQLColumnExpression[str],
) -> Page[ItemT]:
    """Return a page ordered by name, or answer 304 if the client already has it."""
    sort_key = [name_column, model.id]
    abort_if_unmodified(model, select_page(statement, query, sort_key))
    return paginate_entities(statement, query, sort_key)


def build_search_conditions(
    search: str, columns: Sequence[SQLColumnExpression[str | None]]
) -> list[SQLColumnExpression[bool]]:
    """Require every word of `search` in one of `columns`, ignoring case and accents."""
    searched_text = _fold_text(func.concat_ws(" ", *columns))
    return [func.strpos(searched_text, _fold_text(word)) > 0 for word in search.split()]


def _fold_text(text: SQLColumnExpression[str] | str) -> SQLColumnExpression[str]:
    return func.lower(func.unaccent(text))


def lock_visible_row(model: type[EntityT], row_id: UUID, caller: Caller) -> EntityT:
    """Like `get_visible_row`, but wait for any concurrent edit and return its result."""
    db.session.scalar(
        select_visible(model, caller)
        .where(model.id == row_id)
        # FOR NO KEY UPDATE does not block the insertion of records that reference the row.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return get_visible_row(model, row_id, caller)


def upsert_row(
    model: type[EntityT],
    payload: InputT,
    caller: Caller,
    create_row: Callable[[InputT, Caller], EntityT],
    update_row: Callable[[UUID, Schema, Caller], EntityT],
) -> tuple[EntityT, int]:
    """Create the row (201), or update the one that an earlier request with its id created (200).

    Unlike a device record, the repeat may differ: the admin can keep editing after a lost reply.
    """
    # An advisory lock, because the row to wait for may not exist yet.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(payload.id)))))
    stored_org_id = db.session.scalar(select(model.org_id).where(model.id == payload.id))
    if stored_org_id is None:
        return create_row(payload, caller), HTTPStatus.CREATED
    if stored_org_id != caller.organisation.id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id: {payload.id} is already in use")
    return update_row(payload.id, payload, caller), HTTPStatus.OK


def has_content_changes(row: CatalogueEntity, values: Mapping[str, object]) -> bool:
    """Return whether saving `values` needs a new version. `active` is not content."""
    return any(getattr(row, name) != value for name, value in values.items() if name != "active")


def save_row(row: EntityT, values: Mapping[str, object]) -> EntityT:
    for name, value in values.items():
        setattr(row, name, value)
    db.session.add(row)
    db.session.flush()
    return row


def deactivate_row(model: type[CatalogueEntity], row_id: UUID, caller: Caller) -> None:
    get_visible_row(model, row_id, caller).active = False
