"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, SQLColumnExpression, literal, tuple_

from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.schemas import Schema

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 1000

ItemT = TypeVar("ItemT")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
SortKey = Sequence[SQLColumnExpression[Any]]


class PageQuery(Schema):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    cursor: Annotated[str, Field(max_length=4000)] | None = None


class PageSchema(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def paginate_entities(
    statement: Select[ItemT], query: PageQuery, sort_key: SortKey, *, descending: bool = False
) -> Page[ItemT]:
    """Like `paginate_rows`, for a statement that selects one entity."""
    page = paginate_rows(statement, query, sort_key, descending=descending)
    return Page(items=[row[0] for row in page.items], next_cursor=page.next_cursor)


def paginate_rows(
    statement: AnySelect, query: PageQuery, sort_key: SortKey, *, descending: bool = False
) -> Page[AnyRow]:
    """Return one page of `statement`. `sort_key` must be unique per row and never null.

    The columns of `sort_key` are appended to each returned row.
    """
    statement = statement.add_columns(*(column.label(None) for column in sort_key))
    rows = db.session.execute(select_page(statement, query, sort_key, descending=descending)).all()
    items = list(rows[: query.limit])
    if len(rows) == len(items):
        return Page(items=items, next_cursor=None)
    return Page(items=items, next_cursor=_encode_cursor(items[-1][-len(sort_key) :]))


def select_page(
    statement: AnySelect, query: PageQuery, sort_key: SortKey, *, descending: bool = False
) -> AnySelect:
    """Restrict `statement` to the page and one more row, which shows that another page follows."""
    if query.cursor:
        row_key = tuple_(*sort_key)
        cursor_key = tuple_(*_decode_cursor(query.cursor, sort_key))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    order = (column.desc() if descending else column.asc() for column in sort_key)
    return statement.order_by(*order).limit(query.limit + 1)


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, sort_key: SortKey) -> SortKey:
    column_types = [column.type for column in tuple_(*sort_key).clauses]
    try:
        raw_values = from_json(base64.urlsafe_b64decode(cursor))
        if any("\0" in str(value) for value in raw_values):
            raise ValueError("PostgreSQL text cannot contain NUL")
        return [
            literal(TypeAdapter(column_type.python_type).validate_python(value), column_type)
            for column_type, value in zip(column_types, raw_values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise ApiError(
            ErrorCode.INVALID_INPUT, f"cursor: {cursor!r} is not a nextCursor of this list"
        ) from error
