from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import get_caller
from vereda.features.submissions import service
from vereda.features.submissions.schemas import (
    CaptureInput,
    CapturePage,
    CaptureSchema,
    SubmissionQuery,
    SurveyResponseInput,
    SurveyResponsePage,
    SurveyResponseSchema,
)
from vereda.models.visit import Capture, SurveyResponse
from vereda.pagination import Page

blueprint = APIBlueprint("submissions", __name__)


@blueprint.post("/captures")
@blueprint.input(CaptureInput, arg_name="payload")
@blueprint.output(CaptureSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_capture(payload: CaptureInput) -> tuple[Capture, int]:
    """Save a form. Of a visit's saves of one form, the latest `createdAt` is current."""
    return service.create_capture(payload, get_caller()).to_response()


@blueprint.get("/captures")
@blueprint.input(SubmissionQuery, location="query", arg_name="query")
@blueprint.output(CapturePage)
def list_captures(query: SubmissionQuery) -> Page[Capture]:
    """List the current captures."""
    return service.list_submissions(Capture, query, get_caller())


@blueprint.delete("/captures/<uuid:id>")
@blueprint.output({}, status_code=204)
def delete_capture(id: UUID) -> None:
    """Delete the caller's own capture while its visit is in progress."""
    service.delete_capture(id, get_caller())


@blueprint.post("/responses")
@blueprint.input(SurveyResponseInput, arg_name="payload")
@blueprint.output(SurveyResponseSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_response(payload: SurveyResponseInput) -> tuple[SurveyResponse, int]:
    """Save a survey. Of a visit's saves of one survey, the latest `createdAt` is current."""
    return service.create_response(payload, get_caller()).to_response()


@blueprint.get("/responses")
@blueprint.input(SubmissionQuery, location="query", arg_name="query")
@blueprint.output(SurveyResponsePage)
def list_responses(query: SubmissionQuery) -> Page[SurveyResponse]:
    """List the current survey responses."""
    return service.list_submissions(SurveyResponse, query, get_caller())
