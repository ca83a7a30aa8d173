from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import upsert_row
from vereda.etags import add_etag
from vereda.features.schedules import service
from vereda.features.schedules.schemas import (
    ScheduleInput,
    SchedulePage,
    SchedulePatch,
    ScheduleQuery,
    ScheduleSchema,
)
from vereda.models.schedule import RouteSchedule
from vereda.models.user import Role
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("schedules", __name__, url_prefix="/schedules")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(ScheduleQuery, location="query", arg_name="query")
@blueprint.output(SchedulePage)
def list_schedules(query: ScheduleQuery) -> Page[RouteSchedule]:
    return service.list_schedules(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(ScheduleInput, arg_name="payload")
@blueprint.output(ScheduleSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_schedule(payload: ScheduleInput) -> tuple[RouteSchedule, int]:
    return upsert_row(
        RouteSchedule, payload, get_caller(), service.create_schedule, service.update_schedule
    )


@blueprint.get("/<uuid:id>")
@blueprint.output(ScheduleSchema)
def get_schedule(id: UUID) -> RouteSchedule:
    return get_visible_row(RouteSchedule, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(SchedulePatch, arg_name="patch")
@blueprint.output(ScheduleSchema)
def update_schedule(id: UUID, patch: Schema) -> RouteSchedule:
    return service.update_schedule(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def delete_schedule(id: UUID) -> None:
    service.delete_schedule(id, get_caller())
