from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from vereda.features.answer_report.schemas import validate_source_ids
from vereda.features.reports.schemas import ChainReportFilter
from vereda.features.visit_report.schemas import VisitOutcome
from vereda.jobs import JobSchema
from vereda.language import get_request_language
from vereda.models.user import Language


class ExportReport(StrEnum):
    ATTENDANCE = "attendance"
    ATTENDANCE_TOTALS = "attendance_totals"
    VISITS = "visits"
    ANSWERS = "answers"


class ExportFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"


class ExportInput(ChainReportFilter):
    """`language` defaults to that of the `Accept-Language` header."""

    report: ExportReport
    format: ExportFormat = ExportFormat.XLSX
    language: Language = Field(default_factory=get_request_language)
    outcome: VisitOutcome | None = None
    form_id: UUID | None = None
    survey_id: UUID | None = None
    store_id: UUID | None = None

    @model_validator(mode="after")
    def validate_filters(self) -> Self:
        is_visits = self.report is ExportReport.VISITS
        is_answers = self.report is ExportReport.ANSWERS
        for parameter, value, is_supported in (
            ("chain", self.chain, is_visits or is_answers),
            ("outcome", self.outcome, is_visits),
            ("formId", self.form_id, is_answers),
            ("surveyId", self.survey_id, is_answers),
            ("storeId", self.store_id, is_answers),
        ):
            if value is not None and not is_supported:
                raise ValueError(f"{parameter} does not apply to report '{self.report}'")
        if is_answers:
            validate_source_ids(self.form_id, self.survey_id)
        return self


class ExportJobSchema(JobSchema):
    file_name: str
    content_type: str
    # Null until the job has completed.
    file_url: str | None
