"""Stores generated shifts as their upload would.

The services take minutes for five weeks of records, so visits and earlier attendance are inserted
in bulk, with the services' rules. A test replays shifts through the API and compares the rows.
"""

import datetime as dt
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, replace

from flask import current_app

from dev.seed.attendance_rows import insert_attendance
from dev.seed.shift import Shift
from dev.seed.visit_rows import insert_visits
from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.database import db
from vereda.features.attendance.corrections import create_correction
from vereda.features.attendance.service import create_event
from vereda.features.pings.ingestion import store_pings
from vereda.features.pings.schemas import MAX_BATCH_SIZE, PingBatch
from vereda.features.route.service import create_skip
from vereda.models.ping import TrackingMode
from vereda.models.user import User


@dataclass(frozen=True)
class FixedClock:
    time: dt.datetime

    def get_time(self) -> dt.datetime:
        return self.time


@contextmanager
def freeze_clock(time: dt.datetime) -> Iterator[None]:
    clients = get_clients()
    current_app.extensions["clients"] = replace(clients, clock=FixedClock(time))
    try:
        yield
    finally:
        current_app.extensions["clients"] = clients


def upload_shifts(shifts: Sequence[Shift], tracking_mode: TrackingMode, caller: Caller) -> None:
    """Store the caller's `shifts`, which are in date order."""
    if not shifts:
        return
    *earlier_shifts, latest_shift = shifts
    insert_attendance(earlier_shifts, caller)
    _upload_other_records(earlier_shifts, tracking_mode, caller)
    # The latest shift determines the latest position, which only the service sets.
    _upload_attendance(latest_shift, caller)
    _upload_other_records([latest_shift], tracking_mode, caller)


def _upload_other_records(
    shifts: Sequence[Shift], tracking_mode: TrackingMode, caller: Caller
) -> None:
    _upload_pings(shifts, tracking_mode, caller)
    for shift in shifts:
        _upload_skips(shift, caller)
        _upload_correction(shift, caller)
    insert_visits(caller.user.id, shifts)


def _upload_pings(shifts: Sequence[Shift], tracking_mode: TrackingMode, caller: Caller) -> None:
    pings = [ping for shift in shifts for ping in shift.pings]
    for index in range(0, len(pings), MAX_BATCH_SIZE):
        batch = PingBatch(pings=pings[index : index + MAX_BATCH_SIZE], tracking_mode=tracking_mode)
        store_pings(batch, None, caller)


def _upload_attendance(shift: Shift, caller: Caller) -> None:
    for event in shift.events:
        with freeze_clock(shift.get_server_upload_time(event.at)):
            create_event(event, caller, shift.get_device_upload_time(event.at))


def _upload_skips(shift: Shift, caller: Caller) -> None:
    for skipped_at, skip in shift.skip_by_time.items():
        with freeze_clock(shift.get_server_upload_time(skipped_at)):
            create_skip(skip, caller)


def _upload_correction(shift: Shift, caller: Caller) -> None:
    if shift.correction and caller.user.supervisor_id:
        supervisor = db.session.get_one(User, caller.user.supervisor_id)
        with freeze_clock(shift.assignment.auto_close_at):
            create_correction(shift.correction, Caller(supervisor, caller.organisation))
