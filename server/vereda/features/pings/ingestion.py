"""Stores a batch of pings. This is the most frequent write, so its statements are built once."""

import datetime as dt
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from geoalchemy2.shape import to_shape
from pydantic_core import to_json
from shapely import Polygon
from sqlalchemy import bindparam, exists, select, text

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.features.breaches.lifecycle import update_breaches
from vereda.features.live import events
from vereda.features.pings.latest_position import PingRow, create_latest_position, set_position
from vereda.features.pings.retention import get_oldest_retained_date
from vereda.features.pings.rules import is_inconclusive, is_newer_position
from vereda.features.pings.schemas import PingBatch, PingBatchResult, PingInput
from vereda.features.route.materialization import materialize_route_stops
from vereda.geometry import is_inside_polygon
from vereda.idempotency import lock_user_records
from vereda.local_time import convert_to_local_date
from vereda.models.attendance import WorkDay
from vereda.models.breach import GeofenceBreach
from vereda.models.ping import LatestPosition
from vereda.models.user import User
from vereda.models.zone import Zone

# One row per work day that the batch spans, or one row with no work day.
SELECT_TRACKING_STATE = (
    select(
        LatestPosition,
        WorkDay,
        Zone.id.label("zone_id"),
        Zone.boundary,
        exists()
        .where(
            GeofenceBreach.user_id == WorkDay.user_id,
            GeofenceBreach.date == WorkDay.date,
            GeofenceBreach.end_at.is_(None) | (GeofenceBreach.end_at > bindparam("start_at")),
        )
        .label("has_affected_breach"),
    )
    .select_from(User)
    .outerjoin(LatestPosition, LatestPosition.user_id == User.id)
    .outerjoin(Zone, (Zone.id == User.zone_id) & Zone.active)
    .outerjoin(
        WorkDay,
        (WorkDay.user_id == User.id)
        & WorkDay.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .where(User.id == bindparam("user_id"))
)

INSERT_PINGS = text("""
    INSERT INTO location_ping
    SELECT * FROM json_populate_recordset(NULL::location_ping, :rows)
    ON CONFLICT (user_id, at) DO NOTHING
    RETURNING at
""")


@dataclass(frozen=True)
class TrackingState:
    latest_position: LatestPosition
    zone_id: UUID | None
    polygon: Polygon | None
    work_day_by_date: dict[dt.date, WorkDay]
    # The dates with a breach that had not ended before the batch's first ping.
    breach_dates: set[dt.date]


def store_pings(
    batch: PingBatch, device_time: dt.datetime | None, caller: Caller
) -> PingBatchResult:
    materialize_route_stops(caller.organisation)
    lock_user_records(caller.user.id)
    state = _load_tracking_state(batch.pings, caller)
    rows = _build_on_duty_rows(batch.pings, state, caller)
    new_rows = _insert_rows(rows) if rows else []

    if batch.tracking_mode and batch.tracking_mode != state.latest_position.tracking_mode:
        state.latest_position.tracking_mode = batch.tracking_mode
        events.publish_tracking_mode(caller.user, caller.organisation)
    if new_rows:
        _update_latest_position(new_rows, device_time, state, caller)
        _update_affected_breaches(new_rows, state, caller)
    return PingBatchResult(stored_count=len(rows), discarded_count=len(batch.pings) - len(rows))


def _load_tracking_state(pings: list[PingInput], caller: Caller) -> TrackingState:
    times = [ping.at for ping in pings] or [get_current_time()]
    timezone = caller.organisation.timezone
    first_date = convert_to_local_date(min(times), timezone)
    parameters = {
        "user_id": caller.user.id,
        "start_at": min(times),
        "start_date": max(first_date, get_oldest_retained_date(caller.organisation)),
        "end_date": convert_to_local_date(max(times), timezone),
    }
    rows = db.session.execute(SELECT_TRACKING_STATE, parameters).all()
    return TrackingState(
        latest_position=rows[0].LatestPosition or create_latest_position(caller.user),
        zone_id=rows[0].zone_id,
        polygon=cast(Polygon, to_shape(rows[0].boundary)) if rows[0].zone_id else None,
        work_day_by_date={row.WorkDay.date: row.WorkDay for row in rows if row.WorkDay},
        breach_dates={row.WorkDay.date for row in rows if row.has_affected_breach},
    )


def _build_on_duty_rows(
    pings: list[PingInput], state: TrackingState, caller: Caller
) -> list[PingRow]:
    rows = []
    for ping in pings:
        date = convert_to_local_date(ping.at, caller.organisation.timezone)
        work_day = state.work_day_by_date.get(date)
        if work_day is None or not work_day.clock_in_at <= ping.at <= work_day.duty_end_at:
            continue
        rows.append(
            PingRow(
                org_id=caller.organisation.id,
                user_id=caller.user.id,
                date=date,
                at=ping.at,
                lat=ping.lat,
                lng=ping.lng,
                accuracy_m=ping.accuracy_m,
                zone_id=state.zone_id,
                in_zone=state.polygon is None or is_inside_polygon(ping, state.polygon),
                inconclusive=state.polygon is not None and is_inconclusive(ping, state.polygon),
                location_mocked=ping.location_mocked,
            )
        )
    return rows


def _insert_rows(rows: list[PingRow]) -> list[PingRow]:
    """Return the rows whose time was not already stored."""
    inserted_times = set(db.session.scalars(INSERT_PINGS, {"rows": to_json(rows).decode()}).all())
    return [row for row in rows if row.at in inserted_times]


def _update_latest_position(
    new_rows: list[PingRow], device_time: dt.datetime | None, state: TrackingState, caller: Caller
) -> None:
    now = get_current_time()
    newest_row = max(new_rows, key=lambda row: row.at)
    if not state.work_day_by_date[newest_row.date].is_on_duty(now):
        return
    upload_time = max(now, device_time or now)
    if is_newer_position(newest_row.at, state.latest_position.device_at, upload_time):
        set_position(state.latest_position, newest_row)
        events.publish_position(caller.user, caller.organisation, state.latest_position)


def _update_affected_breaches(
    new_rows: list[PingRow], state: TrackingState, caller: Caller
) -> None:
    """Skip the dates where only in-zone pings arrived and there is no breach for them to end."""
    outside_dates = {row.date for row in new_rows if not row.in_zone and not row.inconclusive}
    for date in sorted(outside_dates | state.breach_dates):
        update_breaches(
            caller.user, caller.organisation, state.work_day_by_date[date], state.latest_position
        )
