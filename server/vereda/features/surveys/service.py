from uuid import UUID

from vereda.authorization import Caller
from vereda.catalogue import (
    CatalogueQuery,
    has_content_changes,
    list_catalogue,
    lock_visible_row,
    save_row,
)
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.fields.definitions import require_visible_products, serialize_fields
from vereda.features.surveys.schemas import SurveyInput
from vereda.models.store import Store
from vereda.models.survey import Survey, SurveyVersion
from vereda.pagination import Page
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import require_visible_ids, select_visible


def list_surveys(query: CatalogueQuery, caller: Caller) -> Page[Survey]:
    return list_catalogue(Survey, query, caller, name_column=Survey.title)


def create_survey(payload: SurveyInput, caller: Caller) -> Survey:
    return _save_survey(Survey(org_id=caller.organisation.id, version=0), payload, caller)


def update_survey(survey_id: UUID, patch: Schema, caller: Caller) -> Survey:
    survey = lock_visible_row(Survey, survey_id, caller)
    return _save_survey(survey, merge_patch(SurveyInput, survey, patch), caller)


def get_survey_version(survey_id: UUID, version: int, caller: Caller) -> SurveyVersion:
    survey_version = db.session.scalar(
        select_visible(SurveyVersion, caller).filter_by(survey_id=survey_id, version=version)
    )
    if survey_version is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No survey has id {survey_id} and version {version}")
    return survey_version


def _save_survey(survey: Survey, payload: SurveyInput, caller: Caller) -> Survey:
    require_visible_products(payload.questions, caller)
    require_visible_ids(Store, payload.store_ids or [], caller, "storeIds")
    values = dict(payload) | {"questions": serialize_fields(payload.questions)}
    if not has_content_changes(survey, values):
        return save_row(survey, values)
    save_row(survey, values | {"version": survey.version + 1})
    db.session.add(
        SurveyVersion(
            org_id=survey.org_id,
            survey_id=survey.id,
            version=survey.version,
            title=survey.title,
            questions=survey.questions,
        )
    )
    return survey
