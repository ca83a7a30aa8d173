from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import CatalogueQuery, deactivate_row, upsert_row
from vereda.etags import add_etag
from vereda.features.forms import service
from vereda.features.forms.schemas import (
    FormInput,
    FormPage,
    FormPatch,
    FormSchema,
    FormVersionSchema,
)
from vereda.models.form import MetricForm, MetricFormVersion
from vereda.models.user import Role
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("forms", __name__, url_prefix="/forms")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(CatalogueQuery, location="query", arg_name="query")
@blueprint.output(FormPage)
def list_forms(query: CatalogueQuery) -> Page[MetricForm]:
    return service.list_forms(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(FormInput, arg_name="payload")
@blueprint.output(FormSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_form(payload: FormInput) -> tuple[MetricForm, int]:
    return upsert_row(MetricForm, payload, get_caller(), service.create_form, service.update_form)


@blueprint.get("/<uuid:id>")
@blueprint.output(FormSchema)
def get_form(id: UUID) -> MetricForm:
    return get_visible_row(MetricForm, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(FormPatch, arg_name="patch")
@blueprint.output(FormSchema)
def update_form(id: UUID, patch: Schema) -> MetricForm:
    return service.update_form(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_form(id: UUID) -> None:
    deactivate_row(MetricForm, id, get_caller())


@blueprint.get("/<uuid:id>/versions/<int:version>")
@blueprint.output(FormVersionSchema)
def get_form_version(id: UUID, version: int) -> MetricFormVersion:
    return service.get_form_version(id, version, get_caller())
