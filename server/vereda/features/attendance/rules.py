"""A date's shift and late flag. `contracts/late-flag.json` keeps the app's flag equal."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass

from vereda.local_time import convert_to_instant
from vereda.models.attendance import AttendanceCorrection, AttendanceEvent, AttendanceType
from vereda.models.organisation import Organisation


@dataclass(frozen=True)
class Shift:
    clock_in_at: dt.datetime
    clock_out_at: dt.datetime | None
    in_zone: bool | None
    clock_skewed: bool
    synced_late: bool
    location_mocked: bool
    position_missing: bool
    corrected: bool


def compute_late_threshold(date: dt.date, organisation: Organisation) -> dt.datetime:
    """Return the last instant of `date` at which a clock-in is on time."""
    workday_start = convert_to_instant(date, organisation.workday_start, organisation.timezone)
    return workday_start + dt.timedelta(minutes=organisation.late_tolerance_min)


def compute_shift(
    events: Sequence[AttendanceEvent], corrections: Sequence[AttendanceCorrection]
) -> Shift | None:
    """Combine one user's records of one date, in any order. Without a clock-in, return None."""
    corrected_in_at, corrected_out_at = _find_corrected_times(corrections)
    clock_in = next((event for event in events if event.type is AttendanceType.CLOCK_IN), None)
    clock_in_at = corrected_in_at or (clock_in.at if clock_in else None)
    if clock_in_at is None:
        return None
    # A clock-in corrected to an earlier time keeps the clock-out that followed the recorded one.
    paired_clock_out = _find_clock_out(events, max(clock_in.at, clock_in_at)) if clock_in else None
    clock_out = paired_clock_out or _find_clock_out(events, clock_in_at)
    shift_events = [event for event in (clock_in, clock_out) if event]
    return Shift(
        clock_in_at=clock_in_at,
        clock_out_at=corrected_out_at or (clock_out.at if clock_out else None),
        in_zone=clock_in.in_zone if clock_in else None,
        clock_skewed=any(event.clock_skewed for event in shift_events),
        synced_late=any(event.synced_late for event in shift_events),
        location_mocked=any(event.location_mocked for event in shift_events),
        position_missing=any(event.in_zone is None for event in shift_events),
        corrected=bool(corrections),
    )


def _find_corrected_times(
    corrections: Sequence[AttendanceCorrection],
) -> tuple[dt.datetime | None, dt.datetime | None]:
    """Return the newest corrected clock-in and the newest corrected clock-out."""
    clock_in_at = clock_out_at = None
    for correction in sorted(corrections, key=lambda correction: correction.creation_order):
        clock_in_at = correction.clock_in_at or clock_in_at
        clock_out_at = correction.clock_out_at or clock_out_at
    return clock_in_at, clock_out_at


def _find_clock_out(
    events: Sequence[AttendanceEvent], start_at: dt.datetime
) -> AttendanceEvent | None:
    """Return the first clock-out from `start_at`. Any later one was made while off duty."""
    clock_outs = [
        event for event in events if event.type is AttendanceType.CLOCK_OUT and event.at >= start_at
    ]
    return min(clock_outs, key=lambda event: (event.at, event.id), default=None)
