import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vereda.models.ping import TrackingMode
from vereda.pagination import PageSchema
from vereda.schemas import PositionSchema, Schema, Timestamp

MAX_BATCH_SIZE = 500


class PingInput(PositionSchema):
    at: Timestamp
    accuracy_m: Annotated[float, Field(ge=0)]
    location_mocked: bool | None = None


class PingBatch(Schema):
    pings: Annotated[list[PingInput], Field(max_length=MAX_BATCH_SIZE)]
    tracking_mode: TrackingMode | None = None


class PingBatchResult(Schema):
    """The two counts total the batch."""

    stored_count: int = Field(description="Pings that are now stored, including repeated ones.")
    discarded_count: int = Field(description="Pings outside duty hours or the retention period.")


class LocationPingSchema(Schema):
    user_id: UUID
    at: dt.datetime
    lat: float
    lng: float
    accuracy_m: float
    in_zone: bool
    inconclusive: bool = Field(description="The position is too inaccurate to rely on `inZone`.")
    location_mocked: bool | None


class LocationPingPage(PageSchema[LocationPingSchema]):
    pass
