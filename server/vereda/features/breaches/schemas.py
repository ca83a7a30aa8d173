import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vereda.pagination import PageSchema
from vereda.record_filters import RecordQuery
from vereda.schemas import Schema


class BreachState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class BreachQuery(RecordQuery):
    state: BreachState | None = None


class BreachSchema(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    zone_id: UUID
    zone_name: str
    date: dt.date
    state: BreachState
    start_at: dt.datetime
    end_at: dt.datetime | None
    duration_seconds: int = Field(description="Up to the time of the request while it is open.")
    auto_closed: bool = Field(description="The day ended before a return or a clock-out.")


class BreachPage(PageSchema[BreachSchema]):
    pass


class BreachCount(Schema):
    open_count: int
