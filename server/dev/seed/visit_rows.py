"""Inserts visits and their submissions in bulk, and sets the status of their stops."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import insert, select

from dev.seed.shift import Shift, VisitRecords
from vereda.database import db
from vereda.features.fields.rules import collect_photo_urls
from vereda.features.route.rules import compute_stop_outcome
from vereda.features.submissions.schemas import CaptureInput, SubmissionInput, SurveyResponseInput
from vereda.features.submissions.versions import load_form_fields, load_survey_questions
from vereda.geometry import Position, compute_distance_m
from vereda.models.media import parse_media_url
from vereda.models.route import RouteStop
from vereda.models.visit import Capture, SurveyResponse, Visit, VisitStatus


def insert_visits(user_id: UUID, shifts: Sequence[Shift]) -> None:
    visits: list[Visit] = []
    captures: list[dict[str, Any]] = []
    responses: list[dict[str, Any]] = []
    for shift in shifts:
        for records in shift.visits:
            visits.append(_build_visit(records, shift))
            captures += [_build_capture_values(payload, shift) for payload in records.captures]
            responses += [_build_response_values(payload, shift) for payload in records.responses]

    visits_by_stop = _group_by_stop(user_id, visits)
    planned_ids = {visit.id for stop_visits in visits_by_stop.values() for visit in stop_visits}
    for visit in visits:
        visit.planned = visit.id in planned_ids
    db.session.add_all(visits)
    db.session.flush()

    # Only pending stops are assigned, so these have no earlier visit or skip.
    for stop, stop_visits in visits_by_stop.items():
        outcome = compute_stop_outcome(stop_visits, skips=[])
        stop.status, stop.visit_id = outcome.status, outcome.visit_id
    if captures:
        db.session.execute(insert(Capture), captures)
    if responses:
        db.session.execute(insert(SurveyResponse), responses)


def _group_by_stop(user_id: UUID, visits: Sequence[Visit]) -> dict[RouteStop, list[Visit]]:
    dates = {visit.date for visit in visits}
    statement = select(RouteStop).where(RouteStop.user_id == user_id, RouteStop.date.in_(dates))
    stop_by_key = {(stop.date, stop.store_id): stop for stop in db.session.scalars(statement)}
    visits_by_stop = defaultdict(list)
    for visit in visits:
        if stop := stop_by_key.get((visit.date, visit.store_id)):
            visits_by_stop[stop].append(visit)
    return visits_by_stop


def _build_visit(records: VisitRecords, shift: Shift) -> Visit:
    payload, check_in_at = records.check_in, records.check_in.check_in_at
    position = Position(payload.check_in_lat, payload.check_in_lng)
    distance_m = round(compute_distance_m(position, records.store), 2)
    values = shift.build_record_values(payload, check_in_at)
    del values["store_version"]
    timing = shift.assess_timing(check_in_at)
    return Visit(
        **values,
        store_chain=records.store.chain,
        date=shift.assignment.date,
        status=VisitStatus.COMPLETED if records.check_out_at else VisitStatus.IN_PROGRESS,
        clock_skewed=timing.clock_skewed,
        synced_late=timing.synced_late,
        distance_m=distance_m,
        far=distance_m > records.store.radius_m,
        check_out_at=records.check_out_at,
    )


def _build_capture_values(payload: CaptureInput, shift: Shift) -> dict[str, Any]:
    org_id = shift.assignment.caller.organisation.id
    fields = load_form_fields(org_id, payload.form_id, payload.form_version)
    return _build_submission_values(payload, collect_photo_urls(fields, payload.values), shift)


def _build_response_values(payload: SurveyResponseInput, shift: Shift) -> dict[str, Any]:
    org_id = shift.assignment.caller.organisation.id
    questions = load_survey_questions(org_id, payload.survey_id, payload.survey_version)
    return _build_submission_values(payload, collect_photo_urls(questions, payload.answers), shift)


def _build_submission_values(
    payload: SubmissionInput, photo_urls: list[str], shift: Shift
) -> dict[str, Any]:
    photo_ids = [parse_media_url(url) for url in photo_urls]
    return shift.build_record_values(payload, payload.created_at) | {"photo_ids": photo_ids}
