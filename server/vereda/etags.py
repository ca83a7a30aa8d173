"""Conditional GET requests."""

from http import HTTPStatus

from flask import Response, abort, g, request
from sqlalchemy import func, literal_column, select
from werkzeug.http import generate_etag

from vereda.database import db
from vereda.models.base import Entity
from vereda.openapi import API_VERSION
from vereda.pagination import AnySelect


def abort_if_unmodified(model: type[Entity], statement: AnySelect) -> None:
    """Answer 304, without loading the rows of `statement`, if the client already has them.

    Every phone revalidates every catalogue page several times an hour. The reply must depend only
    on these rows of `model`.
    """
    # PostgreSQL's `xmin` identifies the transaction that last wrote the row.
    row_version = func.concat(model.id, literal_column("xmin")).label("row_version")
    rows = statement.with_only_columns(row_version).subquery()
    digest = db.session.scalar(select(func.md5(func.string_agg(rows.c.row_version, ","))))
    # An upgrade can change the reply without writing a row.
    reply_format = (API_VERSION, model.__table__.columns.keys())
    g.etag = generate_etag(f"{reply_format}{digest}".encode())
    if request.if_none_match.contains_weak(g.etag):
        abort(Response(status=HTTPStatus.NOT_MODIFIED))


def add_etag(response: Response) -> Response:
    """An `after_request` handler. Without a tag from `abort_if_unmodified`, it hashes the body."""
    if request.method == "GET" and response.status_code in (HTTPStatus.OK, HTTPStatus.NOT_MODIFIED):
        response.set_etag(g.pop("etag", None) or generate_etag(response.get_data()))
        response.cache_control.private = True
        response.cache_control.no_cache = True
        response.make_conditional(request)
    return response
