from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.clock import get_current_time
from vereda.etags import add_etag
from vereda.features.organisation import service, timezones
from vereda.features.organisation.schemas import (
    OrganisationPatch,
    OrganisationSchema,
    OrganisationSummary,
    TimezoneList,
    TimezoneQuery,
)
from vereda.models.organisation import Organisation
from vereda.models.user import Role
from vereda.schemas import Schema

blueprint = APIBlueprint("organisation", __name__, url_prefix="/organisation")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.output(OrganisationSchema)
def get_organisation() -> Organisation:
    return get_caller().organisation


@blueprint.patch("")
@allow_roles(Role.ADMIN)
@blueprint.input(OrganisationPatch, arg_name="patch")
@blueprint.output(OrganisationSchema)
def update_organisation(patch: Schema) -> Organisation:
    return service.update_organisation(patch, get_caller())


@blueprint.get("/summary")
@allow_roles(Role.ADMIN)
@blueprint.output(OrganisationSummary)
def get_organisation_summary() -> OrganisationSummary:
    """Count the active rows of each catalogue, and the schedules that have not ended."""
    return service.summarize_organisation(get_caller())


@blueprint.get("/timezones")
@allow_roles(Role.ADMIN)
@blueprint.input(TimezoneQuery, location="query", arg_name="query")
@blueprint.output(TimezoneList)
def list_timezones(query: TimezoneQuery) -> TimezoneList:
    return TimezoneList(timezones=timezones.list_timezones(query.language, get_current_time()))
