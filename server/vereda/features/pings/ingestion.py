"""Stores a batch of pings. This is the most frequent write, so its statements are built once."""

import datetime as dt
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from pydantic_core import to_json
from shapely import Polygon, from_wkb
from sqlalchemy import LargeBinary, bindparam, exists, func, select, text

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db, execute_core_statement
from vereda.features.breaches.lifecycle import update_breaches
from vereda.features.live import events
from vereda.features.live.schemas import TeamMemberPosition
from vereda.features.pings.latest_position import (
    PingRow,
    build_position_values,
    create_latest_position,
    update_latest_position,
)
from vereda.features.pings.retention import get_oldest_retained_date
from vereda.features.pings.rules import is_inconclusive, is_newer_position
from vereda.features.pings.schemas import PingBatch, PingBatchResult, PingInput
from vereda.features.route.materialization import materialize_route_stops
from vereda.geometry import compute_containment
from vereda.idempotency import lock_user_records
from vereda.local_time import convert_to_local_date
from vereda.models.attendance import WorkDay
from vereda.models.breach import GeofenceBreach
from vereda.models.ping import LatestPosition, TrackingMode
from vereda.models.user import User
from vereda.models.zone import Zone

# One row per work day that the batch spans, or one row with no work day.
SELECT_TRACKING_STATE = (
    select(
        LatestPosition.user_id.is_not(None).label("has_latest_position"),
        LatestPosition.tracking_mode,
        LatestPosition.device_at,
        Zone.id.label("zone_id"),
        func.ST_AsBinary(Zone.boundary, type_=LargeBinary).label("boundary"),
        WorkDay.date,
        WorkDay.clock_in_at,
        WorkDay.duty_end_at.label("duty_end_at"),
        WorkDay.build_on_duty_condition(bindparam("now")).label("on_duty"),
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
    INSERT INTO location_ping (org_id, user_id, zone_id, date, at, lat, lng, accuracy_m, in_zone,
                               inconclusive, location_mocked)
    SELECT :org_id, :user_id, :zone_id, date, at, lat, lng, accuracy_m, in_zone,
           inconclusive, location_mocked
    FROM json_populate_recordset(NULL::location_ping, :rows)
    ON CONFLICT (user_id, at) DO NOTHING
    RETURNING at
""")


@dataclass(frozen=True)
class Shift:
    start_at: dt.datetime
    end_at: dt.datetime
    in_progress: bool


@dataclass(frozen=True)
class TrackingState:
    has_latest_position: bool
    tracking_mode: TrackingMode | None
    latest_device_at: dt.datetime | None
    zone_id: UUID | None
    polygon: Polygon | None
    shift_by_date: dict[dt.date, Shift]
    # The dates with a breach that had not ended before the batch's first ping.
    breach_dates: set[dt.date]


def store_pings(
    batch: PingBatch, device_time: dt.datetime | None, caller: Caller
) -> PingBatchResult:
    materialize_route_stops(caller.organisation)
    lock_user_records(caller.user.id)
    state = _load_tracking_state(batch.pings, caller)
    rows = _build_on_duty_rows(batch.pings, state, caller)
    new_rows = _insert_rows(rows, caller.user, state.zone_id) if rows else []

    if not state.has_latest_position:
        create_latest_position(caller.user)
    tracking_mode = batch.tracking_mode or state.tracking_mode
    if tracking_mode != state.tracking_mode:
        update_latest_position(caller.user.id, {"tracking_mode": tracking_mode})
        events.publish_tracking_mode(caller.user, caller.organisation)
    if new_rows:
        newest_row = max(new_rows, key=lambda row: row.at)
        if _is_latest_position(newest_row, device_time, state):
            _store_latest_position(newest_row, tracking_mode, caller)
        _update_affected_breaches(new_rows, state, caller)
    return PingBatchResult(stored_count=len(rows), discarded_count=len(batch.pings) - len(rows))


def _load_tracking_state(pings: list[PingInput], caller: Caller) -> TrackingState:
    now = get_current_time()
    times = [ping.at for ping in pings] or [now]
    timezone = caller.organisation.timezone
    first_date = convert_to_local_date(min(times), timezone)
    parameters = {
        "user_id": caller.user.id,
        "now": now,
        "start_at": min(times),
        "start_date": max(first_date, get_oldest_retained_date(caller.organisation)),
        "end_date": convert_to_local_date(max(times), timezone),
    }
    rows = execute_core_statement(SELECT_TRACKING_STATE, parameters).all()
    first_row = rows[0]
    return TrackingState(
        has_latest_position=first_row.has_latest_position,
        tracking_mode=first_row.tracking_mode,
        latest_device_at=first_row.device_at,
        zone_id=first_row.zone_id,
        polygon=cast(Polygon, from_wkb(first_row.boundary)) if first_row.zone_id else None,
        shift_by_date={
            row.date: Shift(row.clock_in_at, row.duty_end_at, in_progress=row.on_duty)
            for row in rows
            if row.date
        },
        breach_dates={row.date for row in rows if row.has_affected_breach},
    )


def _build_on_duty_rows(
    pings: list[PingInput], state: TrackingState, caller: Caller
) -> list[PingRow]:
    timezone = caller.organisation.timezone
    polygon = state.polygon
    containment = [True] * len(pings) if polygon is None else compute_containment(pings, polygon)
    rows = []
    for ping, in_zone in zip(pings, containment, strict=True):
        date = convert_to_local_date(ping.at, timezone)
        shift = state.shift_by_date.get(date)
        if shift is None or not shift.start_at <= ping.at <= shift.end_at:
            continue
        rows.append(
            PingRow(
                date=date,
                at=ping.at,
                lat=ping.lat,
                lng=ping.lng,
                accuracy_m=ping.accuracy_m,
                in_zone=in_zone,
                inconclusive=polygon is not None and is_inconclusive(ping, polygon),
                location_mocked=ping.location_mocked,
            )
        )
    return rows


def _insert_rows(rows: list[PingRow], user: User, zone_id: UUID | None) -> list[PingRow]:
    """Return the rows whose time was not already stored."""
    parameters = {
        "org_id": user.org_id,
        "user_id": user.id,
        "zone_id": zone_id,
        "rows": to_json(rows).decode(),
    }
    inserted_times = set(execute_core_statement(INSERT_PINGS, parameters).scalars().all())
    return [row for row in rows if row.at in inserted_times]


def _is_latest_position(
    row: PingRow, device_time: dt.datetime | None, state: TrackingState
) -> bool:
    if not state.shift_by_date[row.date].in_progress:
        return False
    now = get_current_time()
    upload_time = max(now, device_time or now)
    return is_newer_position(row.at, state.latest_device_at, upload_time)


def _store_latest_position(
    row: PingRow, tracking_mode: TrackingMode | None, caller: Caller
) -> None:
    values = build_position_values(row)
    update_latest_position(caller.user.id, values)
    member = TeamMemberPosition(user_id=caller.user.id, tracking_mode=tracking_mode, **values)
    events.publish_position(caller.user, caller.organisation, row.date, member)


def _update_affected_breaches(
    new_rows: list[PingRow], state: TrackingState, caller: Caller
) -> None:
    """Skip the dates where only in-zone pings arrived and there is no breach for them to end."""
    outside_dates = {row.date for row in new_rows if not row.in_zone and not row.inconclusive}
    for date in sorted(outside_dates | state.breach_dates):
        work_day = db.session.get_one(WorkDay, (caller.user.id, date))
        latest_position = db.session.get_one(LatestPosition, caller.user.id, populate_existing=True)
        update_breaches(caller.user, caller.organisation, work_day, latest_position)
