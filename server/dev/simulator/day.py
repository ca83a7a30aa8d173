"""What a simulated phone knows about today. It is always restored from the server."""

import datetime as dt
from dataclasses import dataclass

from dev.simulator.api import ApiClient
from vereda.features.live.schemas import DutyState, TeamMember
from vereda.features.organisation.schemas import OrganisationSchema
from vereda.features.route.schemas import RouteStopSchema
from vereda.features.stores.schemas import StoreSchema
from vereda.features.visits.schemas import VisitSchema
from vereda.features.zones.schemas import ZoneSchema
from vereda.geometry import HasPosition, Position, build_polygon
from vereda.local_time import convert_to_local_date, get_auto_close_time
from vereda.models.route import StopStatus
from vereda.models.visit import VisitStatus


@dataclass
class Day:
    auto_close_at: dt.datetime
    zone: ZoneSchema
    zone_stores: list[StoreSchema]
    pending_stores: list[StoreSchema]
    duty_state: DutyState
    position: HasPosition
    last_ping_at: dt.datetime
    open_visit: VisitSchema | None
    excursion_start_at: dt.datetime | None


def fetch_day(api: ApiClient, now: dt.datetime) -> Day | None:
    """Return None unless the user is a worker with a zone, a route and a shift that is not over."""
    member = next(iter(api.fetch_items("/pings/latest", TeamMember)), None)
    if member is None or member.zone_id is None:
        return None
    if member.total_count == 0 or member.duty_state is DutyState.OFF_DUTY:
        return None
    timezone = api.fetch_item("/organisation", OrganisationSchema).timezone
    date = convert_to_local_date(now, timezone)
    zone = api.fetch_item(f"/zones/{member.zone_id}", ZoneSchema)
    stores = api.fetch_items("/stores", StoreSchema)
    store_by_id = {store.id: store for store in stores}
    stops = api.fetch_items("/route", RouteStopSchema, date=date)
    visits = api.fetch_items("/visits", VisitSchema, startDate=date, status=VisitStatus.IN_PROGRESS)
    return Day(
        auto_close_at=get_auto_close_time(date, timezone),
        zone=zone,
        zone_stores=[store for store in stores if store.active and store.zone_id == zone.id],
        pending_stores=[
            store_by_id[stop.store_id] for stop in stops if stop.status is StopStatus.PENDING
        ],
        duty_state=member.duty_state,
        position=_get_position(member, zone),
        last_ping_at=member.at or now,
        open_visit=visits[0] if visits else None,
        excursion_start_at=member.breach_start_at,
    )


def _get_position(member: TeamMember, zone: ZoneSchema) -> Position:
    if member.lat is not None and member.lng is not None:
        return Position(member.lat, member.lng)
    point = build_polygon(zone.polygon).representative_point()
    return Position(point.y, point.x)
