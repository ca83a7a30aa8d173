from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import CatalogueQuery, upsert_row
from vereda.etags import add_etag
from vereda.features.zones import service
from vereda.features.zones.schemas import ZoneInput, ZonePage, ZonePatch, ZoneSchema
from vereda.models.user import Role
from vereda.models.zone import Zone
from vereda.pagination import Page
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("zones", __name__, url_prefix="/zones")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(CatalogueQuery, location="query", arg_name="query")
@blueprint.output(ZonePage)
def list_zones(query: CatalogueQuery) -> Page[Zone]:
    return service.list_zones(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(ZoneInput, arg_name="payload")
@blueprint.output(ZoneSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_zone(payload: ZoneInput) -> tuple[Zone, int]:
    return upsert_row(Zone, payload, get_caller(), service.create_zone, service.update_zone)


@blueprint.get("/<uuid:id>")
@blueprint.output(ZoneSchema)
def get_zone(id: UUID) -> Zone:
    return get_visible_row(Zone, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(ZonePatch, arg_name="patch")
@blueprint.output(ZoneSchema)
def update_zone(id: UUID, patch: Schema) -> Zone:
    return service.update_zone(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_zone(id: UUID) -> None:
    service.deactivate_zone(id, get_caller())
