from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import CatalogueQuery, deactivate_row, upsert_row
from vereda.etags import add_etag
from vereda.features.surveys import service
from vereda.features.surveys.schemas import (
    SurveyInput,
    SurveyPage,
    SurveyPatch,
    SurveySchema,
    SurveyVersionSchema,
)
from vereda.models.survey import Survey, SurveyVersion
from vereda.models.user import Role
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("surveys", __name__, url_prefix="/surveys")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(CatalogueQuery, location="query", arg_name="query")
@blueprint.output(SurveyPage)
def list_surveys(query: CatalogueQuery) -> Page[Survey]:
    return service.list_surveys(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(SurveyInput, arg_name="payload")
@blueprint.output(SurveySchema, status_code=201)
@blueprint.doc(responses=[200])
def create_survey(payload: SurveyInput) -> tuple[Survey, int]:
    return upsert_row(Survey, payload, get_caller(), service.create_survey, service.update_survey)


@blueprint.get("/<uuid:id>")
@blueprint.output(SurveySchema)
def get_survey(id: UUID) -> Survey:
    return get_visible_row(Survey, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(SurveyPatch, arg_name="patch")
@blueprint.output(SurveySchema)
def update_survey(id: UUID, patch: Schema) -> Survey:
    return service.update_survey(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_survey(id: UUID) -> None:
    deactivate_row(Survey, id, get_caller())


@blueprint.get("/<uuid:id>/versions/<int:version>")
@blueprint.output(SurveyVersionSchema)
def get_survey_version(id: UUID, version: int) -> SurveyVersion:
    return service.get_survey_version(id, version, get_caller())
