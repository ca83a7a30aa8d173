import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from vereda.geometry import Position
from vereda.idempotency import RecordInput
from vereda.models.attendance import AttendanceType
from vereda.pagination import PageSchema
from vereda.schemas import Date, Latitude, Longitude, MediaUrl, Reason, Schema, Timestamp

MAX_ACCURACY_M = 100


class AttendanceEventInput(RecordInput):
    type: AttendanceType
    at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    selfie_url: MediaUrl | None = None
    location_mocked: bool | None = None

    @property
    def accurate_position(self) -> Position | None:
        """The position, unless it is absent or its accuracy is unknown or above the limit."""
        if self.lat is None or self.lng is None or self.accuracy_m is None:
            return None
        return Position(self.lat, self.lng) if self.accuracy_m <= MAX_ACCURACY_M else None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.type is AttendanceType.CLOCK_IN and self.accurate_position is None:
            raise ValueError(
                f"type clock_in needs lat, lng and an accuracyM of at most {MAX_ACCURACY_M} "
                f"(received accuracyM {self.accuracy_m})"
            )
        return self


class AttendanceEventSchema(Schema):
    id: UUID
    user_id: UUID
    type: AttendanceType
    date: dt.date
    at: dt.datetime
    server_at: dt.datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    in_zone: bool | None
    late: bool
    clock_skewed: bool
    synced_late: bool
    location_mocked: bool | None
    selfie_url: str | None


class AttendanceEventPage(PageSchema[AttendanceEventSchema]):
    pass


class AttendanceCorrectionInput(RecordInput):
    user_id: UUID
    date: Date
    clock_in_at: Timestamp | None = None
    clock_out_at: Timestamp | None = None
    reason: Reason

    @model_validator(mode="after")
    def require_one_time(self) -> Self:
        if self.clock_in_at is None and self.clock_out_at is None:
            raise ValueError("clockInAt or clockOutAt is required")
        return self


class AttendanceCorrectionSchema(Schema):
    id: UUID
    user_id: UUID
    date: dt.date
    clock_in_at: dt.datetime | None
    clock_out_at: dt.datetime | None
    reason: str
    author_id: UUID
    author_name: str
    server_at: dt.datetime


class AttendanceCorrectionPage(PageSchema[AttendanceCorrectionSchema]):
    pass
