"""Reads visits together with their person, store and current submissions."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from vereda.authorization import Caller
from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.submissions.schemas import CaptureSchema, SurveyResponseSchema
from vereda.features.visits.schemas import (
    CaptureDetailSchema,
    SurveyResponseDetailSchema,
    VisitDetailSchema,
    VisitQuery,
    VisitSchema,
)
from vereda.models.form import MetricFormVersion
from vereda.models.store import Store
from vereda.models.survey import SurveyVersion
from vereda.models.user import User
from vereda.models.visit import Capture, Submission, SurveyResponse, Visit, VisitStatus
from vereda.pagination import AnyRow, AnySelect, Page, PageQuery, paginate_rows
from vereda.record_filters import build_record_conditions
from vereda.scoping import require_visible_ids


def list_visits(query: VisitQuery, caller: Caller) -> Page[AnyRow]:
    conditions = build_record_conditions(Visit, Visit.date, query, caller)
    if query.store_id:
        require_visible_ids(Store, [query.store_id], caller, "storeId")
        conditions.append(Visit.store_id == query.store_id)
    if query.status:
        conditions.append(Visit.status == query.status)
    sort_key = (Visit.date, Visit.check_in_at, Visit.id)
    return paginate_rows(_select_visits().where(*conditions), query, sort_key)


def list_previous_visits(query: PageQuery, caller: Caller) -> Page[AnyRow]:
    latest_visit_ids = (
        select(Visit.id)
        .ext(distinct_on(Visit.store_id))
        .where(
            Visit.user_id == caller.user.id,
            Visit.date < get_current_date(caller.organisation),
            Visit.status == VisitStatus.COMPLETED,
        )
        .order_by(Visit.store_id, Visit.check_in_at.desc())
        .correlate(None)
    )
    statement = _select_visits().where(Visit.id.in_(latest_visit_ids))
    return paginate_rows(statement, query, [Visit.store_id])


def summarize_visit(visit_id: UUID) -> VisitSchema:
    """Return the list item of a visit whose scope has already been checked."""
    row = db.session.execute(_select_visits().where(Visit.id == visit_id)).one()
    return VisitSchema.model_validate(row)


def get_visit_detail(visit_id: UUID, caller: Caller) -> VisitDetailSchema:
    require_visible_ids(Visit, [visit_id], caller, "id")
    statement = _select_visits().add_columns(
        Store.address.label("store_address"),
        Store.lat.label("store_lat"),
        Store.lng.label("store_lng"),
        Store.radius_m.label("store_radius_m"),
    )
    row = db.session.execute(statement.where(Visit.id == visit_id)).one()
    return VisitDetailSchema(
        **row._asdict(), captures=_list_captures(visit_id), responses=_list_responses(visit_id)
    )


def _select_visits() -> AnySelect:
    return (
        select(
            *Visit.__table__.columns,
            User.name.label("user_name"),
            Store.name.label("store_name"),
            _aggregate_submissions(Capture, func.count()).label("capture_count"),
            _aggregate_submissions(SurveyResponse, func.count()).label("response_count"),
            (_count_photos(Capture) + _count_photos(SurveyResponse)).label("photo_count"),
        )
        .join_from(Visit, User, User.id == Visit.user_id)
        .join(Store, Store.id == Visit.store_id)
    )


def _aggregate_submissions(
    model: type[Submission], aggregate: ColumnElement[int]
) -> ScalarSelect[int]:
    return select(aggregate).where(model.visit_id == Visit.id, model.current).scalar_subquery()


def _count_photos(model: type[Submission]) -> ScalarSelect[int]:
    photo_count = func.coalesce(func.sum(func.cardinality(model.photo_ids)), 0)
    return _aggregate_submissions(model, photo_count)


def _list_captures(visit_id: UUID) -> list[CaptureDetailSchema]:
    rows = db.session.execute(
        select(Capture, MetricFormVersion)
        .join_from(Capture, MetricFormVersion)
        .where(Capture.visit_id == visit_id, Capture.current)
        .order_by(Capture.created_at, Capture.id)
    )
    return [
        CaptureDetailSchema(
            **dict(CaptureSchema.model_validate(capture)),
            form_name=version.name,
            fields=version.fields,
        )
        for capture, version in rows
    ]


def _list_responses(visit_id: UUID) -> list[SurveyResponseDetailSchema]:
    rows = db.session.execute(
        select(SurveyResponse, SurveyVersion)
        .join_from(SurveyResponse, SurveyVersion)
        .where(SurveyResponse.visit_id == visit_id, SurveyResponse.current)
        .order_by(SurveyResponse.created_at, SurveyResponse.id)
    )
    return [
        SurveyResponseDetailSchema(
            **dict(SurveyResponseSchema.model_validate(response)),
            survey_title=version.title,
            questions=version.questions,
        )
        for response, version in rows
    ]
