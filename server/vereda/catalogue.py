"""Listing and deactivation, common to users, zones, stores, products, forms and surveys."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from flask import Response, request
from sqlalchemy import SQLColumnExpression, func

from vereda.authorization import Caller
from vereda.models.base import CatalogueEntity
from vereda.pagination import Page, PageQuery, paginate_entities
from vereda.schemas import ShortText
from vereda.scoping import get_visible_row, select_visible

CatalogueEntityT = TypeVar("CatalogueEntityT", bound=CatalogueEntity)


class CatalogueQuery(PageQuery):
    active: bool | None = None
    search: ShortText = ""


def list_catalogue(
    model: type[CatalogueEntityT],
    query: CatalogueQuery,
    caller: Caller,
    *,
    name_column: SQLColumnExpression[str],
    extra_search_columns: Sequence[SQLColumnExpression[str | None]] = (),
    conditions: Sequence[SQLColumnExpression[bool]] = (),
) -> Page[CatalogueEntityT]:
    """List rows by name. Every word of `query.search` must match, ignoring case and accents."""
    statement = select_visible(model, caller).where(*conditions)
    if query.active is not None:
        statement = statement.where(model.active == query.active)
    searched_text = _fold_text(func.concat_ws(" ", name_column, *extra_search_columns))
    for word in query.search.split():
        statement = statement.where(func.strpos(searched_text, _fold_text(word)) > 0)
    return paginate_entities(statement, query, [name_column, model.id])


def _fold_text(text: SQLColumnExpression[str] | str) -> SQLColumnExpression[str]:
    return func.lower(func.unaccent(text))


def deactivate_row(model: type[CatalogueEntity], row_id: UUID, caller: Caller) -> None:
    get_visible_row(model, row_id, caller).active = False


def add_etag(response: Response) -> Response:
    """An `after_request` handler that answers 304 when `If-None-Match` matches the body."""
    if request.method == "GET" and response.status_code == 200:
        response.add_etag()
        response.cache_control.private = True
        response.cache_control.no_cache = True
        response.make_conditional(request)
    return response
