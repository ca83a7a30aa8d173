"""The date and user filters common to every list of field records."""

import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import ColumnElement, SQLColumnExpression

from vereda.authorization import Caller
from vereda.models.base import UserScoped
from vereda.models.user import User
from vereda.pagination import PageQuery
from vereda.schemas import Date, Schema
from vereda.scoping import build_scope_condition, require_visible_ids


class RecordFilter(Schema):
    start_date: Date | None = None
    end_date: Date | None = None
    user_id: UUID | None = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"startDate {self.start_date} is after endDate {self.end_date}")
        return self


class RecordQuery(RecordFilter, PageQuery):
    pass


def build_record_conditions(
    model: type[UserScoped],
    date_column: SQLColumnExpression[dt.date],
    query: RecordFilter,
    caller: Caller,
) -> list[ColumnElement[bool]]:
    """Return the caller's scope and the filters of `query`. Both dates are inclusive."""
    conditions = [build_scope_condition(model, caller)]
    if query.user_id:
        require_visible_ids(User, [query.user_id], caller, "userId")
        conditions.append(model.user_id == query.user_id)
    if query.start_date:
        conditions.append(date_column >= query.start_date)
    if query.end_date:
        conditions.append(date_column <= query.end_date)
    return conditions
