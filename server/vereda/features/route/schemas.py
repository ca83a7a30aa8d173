import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import model_validator

from vereda.idempotency import RecordInput
from vereda.models.route import StopStatus
from vereda.pagination import PageQuery, PageSchema
from vereda.schemas import Date, Latitude, Longitude, Reason, Schema


class RouteQuery(PageQuery):
    date: Date | None = None
    end_date: Date | None = None
    user_id: UUID | None = None


class RouteStopSchema(Schema):
    date: dt.date
    user_id: UUID
    store_id: UUID
    seq: int
    status: StopStatus
    skip_reason: str | None
    visit_id: UUID | None
    store_name: str
    store_address: str
    lat: float
    lng: float


class RouteStopPage(PageSchema[RouteStopSchema]):
    pass


class RouteEtaQuery(Schema):
    date: Date | None = None
    user_id: UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class StopEstimateSchema(Schema):
    """`distanceM` and `etaMinutes` accumulate over the preceding pending stops."""

    store_id: UUID
    seq: int
    leg_distance_m: float
    distance_m: float
    eta_minutes: int


class StopEstimatePage(PageSchema[StopEstimateSchema]):
    pass


class RouteSkipInput(RecordInput):
    date: Date
    store_id: UUID
    reason: Reason


class RouteSkipSchema(Schema):
    id: UUID
    user_id: UUID
    date: dt.date
    store_id: UUID
    reason: str
    server_at: dt.datetime


class RouteSkipPage(PageSchema[RouteSkipSchema]):
    pass
