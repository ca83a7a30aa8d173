from uuid import UUID

from apiflask import APIBlueprint

from vereda.authorization import allow_roles, get_caller
from vereda.catalogue import upsert_row
from vereda.etags import add_etag
from vereda.features.stores import service
from vereda.features.stores.schemas import (
    ChainPage,
    StoreInput,
    StorePage,
    StorePatch,
    StoreQuery,
    StoreSchema,
)
from vereda.models.base import JsonObject
from vereda.models.store import Store
from vereda.models.user import Role
from vereda.pagination import Page, PageQuery
from vereda.schemas import Schema
from vereda.scoping import get_visible_row

blueprint = APIBlueprint("stores", __name__, url_prefix="/stores")
blueprint.after_request(add_etag)


@blueprint.get("")
@blueprint.input(StoreQuery, location="query", arg_name="query")
@blueprint.output(StorePage)
def list_stores(query: StoreQuery) -> Page[JsonObject]:
    return service.list_stores(query, get_caller())


@blueprint.post("")
@allow_roles(Role.ADMIN)
@blueprint.input(StoreInput, arg_name="payload")
@blueprint.output(StoreSchema, status_code=201)
@blueprint.doc(responses=[200])
def create_store(payload: StoreInput) -> tuple[Store, int]:
    """Create a store. When `zoneId` is omitted, the position determines the zone."""
    return upsert_row(Store, payload, get_caller(), service.create_store, service.update_store)


@blueprint.get("/<uuid:id>")
@blueprint.output(StoreSchema)
def get_store(id: UUID) -> Store:
    return get_visible_row(Store, id, get_caller())


@blueprint.patch("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.input(StorePatch, arg_name="patch")
@blueprint.output(StoreSchema)
def update_store(id: UUID, patch: Schema) -> Store:
    """Edit a store. When it moves and `zoneId` is omitted, the position determines the zone."""
    return service.update_store(id, patch, get_caller())


@blueprint.delete("/<uuid:id>")
@allow_roles(Role.ADMIN)
@blueprint.output({}, status_code=204)
def deactivate_store(id: UUID) -> None:
    service.deactivate_store(id, get_caller())


@blueprint.get("/chains")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ChainPage)
def list_chains(query: PageQuery) -> Page[str]:
    """List the distinct chains of active and deactivated stores."""
    return service.list_chains(query, get_caller())
