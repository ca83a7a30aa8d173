import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vereda.features.fields.schemas import FormFieldSchema
from vereda.features.submissions.schemas import CaptureSchema, SurveyResponseSchema
from vereda.idempotency import RecordInput
from vereda.models.visit import VisitStatus
from vereda.pagination import PageSchema
from vereda.record_filters import RecordQuery
from vereda.schemas import (
    MAX_REASON_LENGTH,
    Latitude,
    Longitude,
    Reason,
    Schema,
    Timestamp,
    Version,
    constrain_text,
)

MAX_REQUIRED_FORM_COUNT = 500


class VisitInput(RecordInput):
    """`storeVersion` and `requiredFormIds` state what the phone held; the default is current."""

    store_id: UUID
    check_in_at: Timestamp
    check_in_lat: Latitude
    check_in_lng: Longitude
    check_in_accuracy_m: Annotated[float, Field(ge=0)] | None = None
    location_mocked: bool | None = None
    far_reason: Annotated[str, constrain_text(max_length=MAX_REASON_LENGTH)] | None = None
    store_version: Version | None = None
    required_form_ids: Annotated[list[UUID], Field(max_length=MAX_REQUIRED_FORM_COUNT)] | None = (
        None
    )


class CheckOutInput(Schema):
    check_out_at: Timestamp


class CancellationInput(Schema):
    cancelled_at: Timestamp
    reason: Reason


class VisitQuery(RecordQuery):
    store_id: UUID | None = None
    status: VisitStatus | None = None


class VisitSchema(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    store_id: UUID
    store_name: str
    store_chain: str
    date: dt.date
    planned: bool
    status: VisitStatus
    check_in_at: dt.datetime
    check_in_lat: float
    check_in_lng: float
    check_in_accuracy_m: float | None
    distance_m: float
    far: bool
    far_reason: str | None
    location_mocked: bool | None
    clock_skewed: bool
    synced_late: bool
    required_form_ids: list[UUID]
    check_out_at: dt.datetime | None
    cancelled_at: dt.datetime | None
    cancel_reason: str | None
    server_at: dt.datetime
    capture_count: int
    response_count: int
    photo_count: int


class VisitPage(PageSchema[VisitSchema]):
    pass


class CaptureDetailSchema(CaptureSchema):
    """A capture with the name and fields of the form version that it answers."""

    form_name: str
    fields: list[FormFieldSchema]


class SurveyResponseDetailSchema(SurveyResponseSchema):
    """A response with the title and questions of the survey version that it answers."""

    survey_title: str
    questions: list[FormFieldSchema]


class VisitDetailSchema(VisitSchema):
    store_address: str
    store_lat: float
    store_lng: float
    store_radius_m: int
    captures: list[CaptureDetailSchema]
    responses: list[SurveyResponseDetailSchema]
