"""Keeps the stored breaches of a work day equal to those that its pings show."""

import datetime as dt
from uuid import uuid4

from sqlalchemy import select

from vereda.clock import get_current_time
from vereda.database import db
from vereda.features.breaches.notification import notify_supervisor
from vereda.features.breaches.rules import BreachPeriod, ZoneObservation, detect_breaches
from vereda.features.live.events import publish_breaches
from vereda.models.attendance import WorkDay
from vereda.models.breach import GeofenceBreach
from vereda.models.organisation import Organisation
from vereda.models.ping import LatestPosition, LocationPing
from vereda.models.user import User


def update_breaches(
    user: User, organisation: Organisation, work_day: WorkDay, latest_position: LatestPosition
) -> None:
    """Open, resize, close and delete breaches. The caller holds the user's lock."""
    observations = _load_observations(work_day)
    if not observations:
        # Breaches outlive the retention period of their pings.
        return
    end_at = _get_evaluation_end(work_day, latest_position)
    on_duty = [item for item in observations if work_day.clock_in_at <= item.at <= end_at]
    periods = detect_breaches(on_duty, work_day.clock_out_at)

    unmatched_breaches = list(
        db.session.scalars(select(GeofenceBreach).filter_by(user_id=user.id, date=work_day.date))
    )
    changed_ids = []
    # Newest first: when a late ping splits an open breach, the part that is still open keeps the
    # id and sends no second push.
    for period in reversed(periods):
        stored_breach = _pop_overlapping_breach(unmatched_breaches, period)
        breach = stored_breach or _create_breach(work_day)
        if (breach.start_at, breach.end_at) != (period.start_at, period.end_at):
            changed_ids.append(breach.id)
        _set_period(breach, period)
        if stored_breach is None and breach.is_open(get_current_time()):
            notify_supervisor(breach, user, organisation)
    for breach in unmatched_breaches:
        changed_ids.append(breach.id)
        db.session.delete(breach)
    if changed_ids:
        publish_breaches(user, organisation, work_day.date, changed_ids)


def _load_observations(work_day: WorkDay) -> list[ZoneObservation]:
    rows = db.session.execute(
        select(
            LocationPing.at, LocationPing.zone_id, LocationPing.in_zone, LocationPing.inconclusive
        )
        .filter_by(org_id=work_day.org_id, date=work_day.date, user_id=work_day.user_id)
        .order_by(LocationPing.at)
    )
    return [ZoneObservation(*row) for row in rows]


def _get_evaluation_end(work_day: WorkDay, latest_position: LatestPosition) -> dt.datetime:
    """Stop at the latest position while the shift lasts.

    A ping beyond it was stamped by a clock that has since been set back, and would end a breach
    that is still going on.
    """
    if work_day.is_on_duty(get_current_time()) and latest_position.date == work_day.date:
        return latest_position.device_at or work_day.duty_end_at
    return work_day.duty_end_at


def _pop_overlapping_breach(
    breaches: list[GeofenceBreach], period: BreachPeriod
) -> GeofenceBreach | None:
    """Remove and return the breach that shares an outside ping with `period`."""
    for breach in breaches:
        if breach.start_at <= period.last_outside_at and period.start_at <= breach.last_outside_at:
            breaches.remove(breach)
            return breach
    return None


def _create_breach(work_day: WorkDay) -> GeofenceBreach:
    breach = GeofenceBreach(
        id=uuid4(),
        org_id=work_day.org_id,
        user_id=work_day.user_id,
        date=work_day.date,
        auto_close_at=work_day.auto_close_at,
    )
    db.session.add(breach)
    return breach


def _set_period(breach: GeofenceBreach, period: BreachPeriod) -> None:
    breach.zone_id = period.zone_id
    breach.start_at = period.start_at
    breach.last_outside_at = period.last_outside_at
    breach.end_at = period.end_at
