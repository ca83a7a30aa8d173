"""Presents a form with its captures and a survey with its responses in the same shape."""

from dataclasses import dataclass
from typing import cast
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Subquery, select

from vereda.authorization import Caller
from vereda.database import db
from vereda.features.answer_report.rules import FieldsByVersion
from vereda.features.answer_report.schemas import AnswerFilter
from vereda.features.fields.schemas import FormFieldSchema
from vereda.models.base import JsonObject
from vereda.models.form import MetricForm, MetricFormVersion
from vereda.models.product import Product
from vereda.models.store import Store
from vereda.models.survey import Survey, SurveyVersion
from vereda.models.visit import Capture, Submission, SurveyResponse, Visit, VisitStatus
from vereda.pagination import AnySelect
from vereda.record_filters import build_record_conditions
from vereda.scoping import get_visible_row, require_visible_ids


@dataclass(frozen=True)
class AnswerSource:
    name: str
    fields_by_version: FieldsByVersion
    # The current saves of completed visits that match the filters. Saves of a version created
    # after `fields_by_version` was loaded are excluded.
    submissions: Subquery


def load_answer_source(filters: AnswerFilter, caller: Caller) -> AnswerSource:
    if filters.form_id:
        return _load_form(filters.form_id, filters, caller)
    return _load_survey(cast(UUID, filters.survey_id), filters, caller)


def load_products(source: AnswerSource) -> dict[UUID, Product]:
    """Return the products that any version lists, by id."""
    product_ids = {
        product_id
        for fields in source.fields_by_version.values()
        for field in fields
        for product_id in field.product_ids
    }
    products = db.session.scalars(select(Product).where(Product.id.in_(product_ids)))
    return {product.id: product for product in products}


def _load_form(form_id: UUID, filters: AnswerFilter, caller: Caller) -> AnswerSource:
    form = get_visible_row(MetricForm, form_id, caller, "formId")
    fields_by_version = _load_versions(
        select(MetricFormVersion.version, MetricFormVersion.fields).filter_by(form_id=form_id)
    )
    submissions = _select_submissions(
        Capture, Capture.form_version, Capture.values, filters, caller
    ).where(Capture.form_id == form_id, Capture.form_version <= max(fields_by_version))
    return AnswerSource(form.name, fields_by_version, submissions.subquery())


def _load_survey(survey_id: UUID, filters: AnswerFilter, caller: Caller) -> AnswerSource:
    survey = get_visible_row(Survey, survey_id, caller, "surveyId")
    fields_by_version = _load_versions(
        select(SurveyVersion.version, SurveyVersion.questions).filter_by(survey_id=survey_id)
    )
    version = SurveyResponse.survey_version
    submissions = _select_submissions(
        SurveyResponse, version, SurveyResponse.answers, filters, caller
    ).where(SurveyResponse.survey_id == survey_id, version <= max(fields_by_version))
    return AnswerSource(survey.title, fields_by_version, submissions.subquery())


def _load_versions(statement: Select[int, list[JsonObject]]) -> FieldsByVersion:
    return {
        version: [FormFieldSchema.model_validate(field) for field in fields]
        for version, fields in db.session.execute(statement)
    }


def _select_submissions(
    model: type[Submission],
    version_column: SQLColumnExpression[int],
    answers_column: SQLColumnExpression[JsonObject],
    filters: AnswerFilter,
    caller: Caller,
) -> AnySelect:
    conditions = build_record_conditions(Visit, Visit.date, filters, caller)
    if filters.chain is not None:
        conditions.append(Visit.store_chain == filters.chain)
    if filters.store_id:
        require_visible_ids(Store, [filters.store_id], caller, "storeId")
        conditions.append(Visit.store_id == filters.store_id)
    return (
        select(
            model.id,
            model.visit_id,
            model.created_at,
            version_column.label("version"),
            answers_column.label("answers"),
            Visit.date,
            Visit.user_id,
            Visit.store_id,
            Visit.store_chain.label("chain"),
        )
        .join(Visit, Visit.id == model.visit_id)
        .where(model.current, Visit.status == VisitStatus.COMPLETED, *conditions)
    )
