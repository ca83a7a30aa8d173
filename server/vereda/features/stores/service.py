from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    column,
    func,
    literal,
    select,
    update,
)

from vereda.authorization import Caller
from vereda.catalogue import (
    has_content_changes,
    lock_visible_row,
    paginate_catalogue,
    save_row,
    select_catalogue,
)
from vereda.database import db
from vereda.features.organisation.locking import lock_organisation
from vereda.features.route.materialization import rebuild_pending_stops_of_store
from vereda.features.stores.schemas import StoreInput, StoreQuery
from vereda.geometry import HasPosition
from vereda.models.base import JsonObject
from vereda.models.organisation import Organisation
from vereda.models.store import Store
from vereda.models.zone import WGS84_SRID, Zone
from vereda.pagination import Page, PageQuery, paginate_entities
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import build_scope_condition, require_visible_ids


def list_stores(query: StoreQuery, caller: Caller) -> Page[JsonObject]:
    conditions: list[SQLColumnExpression[bool]] = [
        Store.lat.between(query.min_lat, query.max_lat),
        Store.lng.between(query.min_lng, query.max_lng),
    ]
    if query.zone_id:
        require_visible_ids(Zone, [query.zone_id], caller, "zoneId")
        conditions.append(Store.zone_id == query.zone_id)
    if query.chain is not None:
        conditions.append(Store.chain == query.chain)
    search_columns = [Store.name, Store.code, Store.chain, Store.address, Store.city]
    statement = select_catalogue(Store, query, caller, search_columns).where(*conditions)
    # Every phone downloads every store, and a JSON object loads faster than an ORM instance.
    json_statement = statement.with_only_columns(func.to_json(column(Store.__tablename__)))
    return paginate_catalogue(Store, json_statement, query, Store.name)


def list_chains(query: PageQuery, caller: Caller) -> Page[str]:
    statement = select(Store.chain).where(build_scope_condition(Store, caller), Store.chain != "")
    return paginate_entities(statement.distinct(), query, [Store.chain])


def create_store(payload: StoreInput, caller: Caller) -> Store:
    if "zone_id" not in payload.model_fields_set:
        payload.zone_id = _find_covering_zone_id(payload, caller)
    return _save_store(Store(org_id=caller.organisation.id, version=0), payload, caller)


def update_store(store_id: UUID, patch: Schema, caller: Caller) -> Store:
    store = _lock_store(store_id, caller)
    payload = merge_patch(StoreInput, store, patch)
    position_changed = (payload.lat, payload.lng) != (store.lat, store.lng)
    if position_changed and "zone_id" not in patch.model_fields_set:
        payload.zone_id = _find_covering_zone_id(payload, caller)
    _save_store(store, payload, caller)
    rebuild_pending_stops_of_store(caller.organisation, store.id)
    return store


def deactivate_store(store_id: UUID, caller: Caller) -> None:
    _lock_store(store_id, caller).active = False
    rebuild_pending_stops_of_store(caller.organisation, store_id)


def select_covering_zone_id(
    org_id: UUID, lat: SQLColumnExpression[float] | float, lng: SQLColumnExpression[float] | float
) -> ScalarSelect[UUID]:
    """Build a subquery for the smallest active zone that covers the position, or NULL.

    `lat` and `lng` may be columns of the enclosing statement.
    """
    point = func.ST_SetSRID(func.ST_MakePoint(lng, lat), WGS84_SRID)
    return (
        select(Zone.id)
        .where(Zone.org_id == org_id, Zone.active, func.ST_Covers(Zone.boundary, point))
        .order_by(func.ST_Area(Zone.boundary), Zone.id)
        .limit(1)
        .correlate_except(Zone)
        .scalar_subquery()
    )


@contextmanager
def update_automatic_zones(organisation: Organisation) -> Iterator[None]:
    """Wrap a change of zones, so that stores still have the zone that covers their position.

    A store whose zone was not the covering one before the change keeps it, since it was chosen.
    """
    lock_organisation(organisation)
    covering_zone_id = select_covering_zone_id(organisation.id, Store.lat, Store.lng)
    mismatched_stores = select(Store.id).where(
        Store.org_id == organisation.id, Store.zone_id.is_distinct_from(covering_zone_id)
    )
    excluded_ids = db.session.scalars(mismatched_stores.where(Store.zone_id.is_not(None))).all()
    yield
    db.session.flush()
    excluded_stores = select(func.unnest(literal(excluded_ids, ARRAY(Uuid))))
    db.session.execute(
        update(Store)
        .where(Store.id.in_(mismatched_stores.except_(excluded_stores)))
        .values(zone_id=covering_zone_id, version=Store.version + 1)
    )


def _lock_store(store_id: UUID, caller: Caller) -> Store:
    lock_organisation(caller.organisation)
    return lock_visible_row(Store, store_id, caller)


def _find_covering_zone_id(position: HasPosition, caller: Caller) -> UUID | None:
    zone_id = select_covering_zone_id(caller.organisation.id, position.lat, position.lng)
    return db.session.scalar(select(zone_id))


def _save_store(store: Store, payload: StoreInput, caller: Caller) -> Store:
    require_visible_ids(Zone, [payload.zone_id], caller, "zoneId")
    values = dict(payload)
    if has_content_changes(store, values):
        store.version += 1
    return save_row(store, values)
