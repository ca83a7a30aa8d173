import datetime as dt
from uuid import UUID

from vereda.features.fields.schemas import Answers
from vereda.idempotency import RecordInput
from vereda.pagination import PageSchema
from vereda.record_filters import RecordQuery
from vereda.schemas import Schema, Timestamp, Version


class SubmissionQuery(RecordQuery):
    visit_id: UUID | None = None


class SubmissionInput(RecordInput):
    visit_id: UUID
    created_at: Timestamp


class CaptureInput(SubmissionInput):
    form_id: UUID
    form_version: Version
    values: Answers


class SurveyResponseInput(SubmissionInput):
    survey_id: UUID
    survey_version: Version
    answers: Answers


class SubmissionSchema(Schema):
    id: UUID
    user_id: UUID
    visit_id: UUID
    created_at: dt.datetime
    server_at: dt.datetime
    current: bool
    photo_urls: list[str]


class CaptureSchema(SubmissionSchema):
    form_id: UUID
    form_version: int
    values: Answers


class CapturePage(PageSchema[CaptureSchema]):
    pass


class SurveyResponseSchema(SubmissionSchema):
    survey_id: UUID
    survey_version: int
    answers: Answers


class SurveyResponsePage(PageSchema[SurveyResponseSchema]):
    pass
