"""Fills in the forms and surveys of a visit."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from random import Random
from uuid import UUID

from dev.activity.answers import generate_answers
from dev.activity.ids import generate_id
from vereda.features.forms.schemas import FormSchema
from vereda.features.submissions.schemas import CaptureInput, SurveyResponseInput
from vereda.features.surveys.schemas import SurveySchema

OPTIONAL_FORM_PROBABILITY = 0.25
SURVEY_PROBABILITY = 0.1


@dataclass(frozen=True)
class SubmissionContext:
    visit_id: UUID
    user_id: UUID
    store_id: UUID
    required_form_ids: Sequence[UUID]
    date: dt.date
    created_at: dt.datetime


def generate_captures(
    forms: Sequence[FormSchema], context: SubmissionContext, random: Random
) -> list[CaptureInput]:
    return [
        CaptureInput(
            id=generate_id(random),
            visit_id=context.visit_id,
            created_at=context.created_at,
            form_id=form.id,
            form_version=form.version,
            values=generate_answers(form.fields, context.user_id, random),
        )
        for form in forms
        if form.id in context.required_form_ids
        or (form.active and random.random() < OPTIONAL_FORM_PROBABILITY)
    ]


def generate_responses(
    surveys: Sequence[SurveySchema], context: SubmissionContext, random: Random
) -> list[SurveyResponseInput]:
    return [
        SurveyResponseInput(
            id=generate_id(random),
            visit_id=context.visit_id,
            created_at=context.created_at,
            survey_id=survey.id,
            survey_version=survey.version,
            answers=generate_answers(survey.questions, context.user_id, random),
        )
        for survey in surveys
        if _is_offered(survey, context) and random.random() < SURVEY_PROBABILITY
    ]


def _is_offered(survey: SurveySchema, context: SubmissionContext) -> bool:
    covers_store = survey.store_ids is None or context.store_id in survey.store_ids
    return survey.active and covers_store and survey.active_from <= context.date <= survey.active_to
