"""Captures and survey responses, which differ only in the definition that they answer."""

import datetime as dt
from collections.abc import Mapping
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db, execute_core_statement
from vereda.errors import ApiError, ErrorCode
from vereda.features.fields.rules import collect_photo_urls, remove_blank_answers, validate_answers
from vereda.features.fields.schemas import Answer
from vereda.features.live.events import publish_capture
from vereda.features.media.service import reject_foreign_media
from vereda.features.submissions.schemas import (
    CaptureInput,
    SubmissionInput,
    SubmissionQuery,
    SurveyResponseInput,
)
from vereda.features.submissions.versions import Fields, load_form_fields, load_survey_questions
from vereda.features.visits.service import build_visit_closed_error, get_own_visit
from vereda.idempotency import WriteResult, create_record_once, lock_user_records
from vereda.models.media import parse_media_url
from vereda.models.visit import Capture, Submission, SurveyResponse, Visit, VisitStatus
from vereda.pagination import Page, paginate_entities
from vereda.record_filters import build_record_conditions
from vereda.scoping import get_visible_row, require_visible_ids

SubmissionT = TypeVar("SubmissionT", bound=Submission)

DEFINITION_ID_COLUMN_BY_MODEL: dict[type[Submission], InstrumentedAttribute[UUID]] = {
    Capture: Capture.form_id,
    SurveyResponse: SurveyResponse.survey_id,
}


def create_capture(payload: CaptureInput, caller: Caller) -> WriteResult[Capture]:
    def build_capture() -> Capture:
        fields = load_form_fields(caller.organisation.id, payload.form_id, payload.form_version)
        _reject_invalid_answers(fields, payload.values, "values")
        capture = Capture(
            form_id=payload.form_id,
            form_version=payload.form_version,
            values=remove_blank_answers(payload.values),
            photo_ids=_resolve_photo_ids(fields, payload.values, caller, "values"),
        )
        return _attach_to_visit(capture, payload, payload.form_id, caller)

    return create_record_once(Capture, payload, caller.user, build_capture)


def create_response(payload: SurveyResponseInput, caller: Caller) -> WriteResult[SurveyResponse]:
    def build_response() -> SurveyResponse:
        survey_id = payload.survey_id
        fields = load_survey_questions(caller.organisation.id, survey_id, payload.survey_version)
        _reject_invalid_answers(fields, payload.answers, "answers")
        response = SurveyResponse(
            survey_id=survey_id,
            survey_version=payload.survey_version,
            answers=remove_blank_answers(payload.answers),
            photo_ids=_resolve_photo_ids(fields, payload.answers, caller, "answers"),
        )
        return _attach_to_visit(response, payload, survey_id, caller)

    return create_record_once(SurveyResponse, payload, caller.user, build_response)


def delete_capture(capture_id: UUID, caller: Caller) -> None:
    """Mark the save as deleted. The row stays, so that a replayed upload does not restore it."""
    lock_user_records(caller.user.id)
    capture = get_visible_row(Capture, capture_id, caller)
    visit = get_own_visit(capture.visit_id, caller)
    if capture.deleted_at:
        return
    if visit.status is not VisitStatus.IN_PROGRESS:
        raise build_visit_closed_error(visit)
    capture.deleted_at = get_current_time()
    capture.current = False
    publish_capture(caller.user, visit)


def list_submissions(
    model: type[SubmissionT], query: SubmissionQuery, caller: Caller
) -> Page[SubmissionT]:
    """List the current saves. The date filters apply to the date of the visit."""
    conditions = build_record_conditions(Visit, Visit.date, query, caller)
    if query.visit_id:
        require_visible_ids(Visit, [query.visit_id], caller, "visitId")
        conditions.append(Visit.id == query.visit_id)
    statement = (
        select(model).join(Visit, Visit.id == model.visit_id).where(model.current, *conditions)
    )
    return paginate_entities(statement, query, [Visit.date, model.created_at, model.id])


def _reject_invalid_answers(fields: Fields, answers: Mapping[str, Answer], parameter: str) -> None:
    if problems := validate_answers(fields, answers):
        message = "; ".join(f"{parameter}.{key}: {problem}" for key, problem in problems.items())
        raise ApiError(ErrorCode.INVALID_ANSWERS, message, {"fields": problems})


def _resolve_photo_ids(
    fields: Fields, answers: Mapping[str, Answer], caller: Caller, parameter: str
) -> list[UUID]:
    photo_ids = [parse_media_url(url) for url in collect_photo_urls(fields, answers)]
    if photo_ids:
        reject_foreign_media(photo_ids, caller.user, parameter)
    return photo_ids


def _attach_to_visit(
    submission: SubmissionT, payload: SubmissionInput, definition_id: UUID, caller: Caller
) -> SubmissionT:
    visit = get_own_visit(payload.visit_id, caller, "visitId")
    # A save made during the visit is accepted however late it arrives.
    closed_at = visit.check_out_at or visit.cancelled_at
    if closed_at and payload.created_at > closed_at:
        raise build_visit_closed_error(visit)
    submission.visit_id = visit.id
    submission.created_at = payload.created_at
    submission.current = _supersede_saves(submission, definition_id)
    publish_capture(caller.user, visit)
    return submission


def _supersede_saves(submission: Submission, definition_id: UUID) -> bool:
    """Supersede the visit's saves of the definition and return True, unless one is later.

    Deleted saves are compared too, so that an older save cannot undo a deletion.
    """
    model = type(submission)
    latest_created_at = execute_core_statement(
        _select_latest_created_at(model),
        {"visit_id": submission.visit_id, "definition_id": definition_id},
    ).scalar()
    if latest_created_at is None:
        return True
    if latest_created_at > submission.created_at:
        return False
    db.session.execute(
        update(model)
        .where(
            model.visit_id == submission.visit_id,
            DEFINITION_ID_COLUMN_BY_MODEL[model] == definition_id,
            model.current,
        )
        .values(current=False)
    )
    return True


@cache
def _select_latest_created_at(model: type[Submission]) -> Select[dt.datetime]:
    return select(func.max(model.created_at)).where(
        model.visit_id == bindparam("visit_id"),
        DEFINITION_ID_COLUMN_BY_MODEL[model] == bindparam("definition_id"),
    )
