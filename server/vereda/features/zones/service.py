from uuid import UUID

from shapely import is_valid_reason

from vereda.authorization import Caller
from vereda.catalogue import CatalogueQuery, deactivate_row, list_catalogue
from vereda.database import db
from vereda.errors import ApiError, ErrorCode
from vereda.features.stores.service import update_automatic_zones
from vereda.features.zones.schemas import ZoneInput
from vereda.geometry import Position, build_polygon
from vereda.models.user import User
from vereda.models.zone import Zone
from vereda.pagination import Page
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import get_visible_row


def list_zones(query: CatalogueQuery, caller: Caller) -> Page[Zone]:
    return list_catalogue(Zone, query, caller, name_column=Zone.name)


def create_zone(payload: ZoneInput, caller: Caller) -> Zone:
    with update_automatic_zones(caller.organisation):
        return _save_zone(Zone(id=payload.id, org_id=caller.organisation.id), payload)


def update_zone(zone_id: UUID, patch: Schema, caller: Caller) -> Zone:
    with update_automatic_zones(caller.organisation):
        zone = get_visible_row(Zone, zone_id, caller)
        return _save_zone(zone, merge_patch(ZoneInput, zone, patch))


def deactivate_zone(zone_id: UUID, caller: Caller) -> None:
    with update_automatic_zones(caller.organisation):
        deactivate_row(Zone, zone_id, caller)


def find_assigned_zone(user: User) -> Zone | None:
    """Return the user's geofence. A user without an active zone is always in zone."""
    zone = db.session.get(Zone, user.zone_id) if user.zone_id else None
    return zone if zone and zone.active else None


def _save_zone(zone: Zone, payload: ZoneInput) -> Zone:
    polygon = build_polygon(payload.polygon)
    if not polygon.is_valid:
        raise ApiError(ErrorCode.INVALID_POLYGON, f"polygon: {is_valid_reason(polygon)}")
    zone.name = payload.name
    zone.polygon = [Position(vertex.lat, vertex.lng) for vertex in payload.polygon]
    zone.active = payload.active
    db.session.add(zone)
    db.session.flush()
    return zone
