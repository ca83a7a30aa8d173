"""The fields of form and survey versions. Versions are immutable, so each process caches them."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, select

from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.fields.schemas import FormFieldSchema
from vereda.models.base import JsonObject
from vereda.models.form import MetricFormVersion
from vereda.models.survey import SurveyVersion

CACHED_VERSION_COUNT = 256

Fields = tuple[FormFieldSchema, ...]


@lru_cache(maxsize=CACHED_VERSION_COUNT)
def load_form_fields(org_id: UUID, form_id: UUID, version: int) -> Fields:
    statement = select(MetricFormVersion.fields).filter_by(
        org_id=org_id, form_id=form_id, version=version
    )
    return _load_fields(statement, "formId", f"no form has id {form_id} and version {version}")


@lru_cache(maxsize=CACHED_VERSION_COUNT)
def load_survey_questions(org_id: UUID, survey_id: UUID, version: int) -> Fields:
    statement = select(SurveyVersion.questions).filter_by(
        org_id=org_id, survey_id=survey_id, version=version
    )
    return _load_fields(
        statement, "surveyId", f"no survey has id {survey_id} and version {version}"
    )


def _load_fields(
    statement: Select[list[JsonObject]], parameter: str, not_found_message: str
) -> Fields:
    stored_fields = db.session.scalar(statement)
    if stored_fields is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"{parameter}: {not_found_message}", {"parameter": parameter}
        )
    return tuple(FormFieldSchema.model_validate(field) for field in stored_fields)
