"""Writes the `route_stop` rows. A date that has ended keeps the stops that it had.

Planner statistics rarely include today's stops, so PostgreSQL expects one row and would join them
with the schedules in a quadratic nested loop. EXCEPT and FULL JOIN never use that plan.
"""

import datetime as dt
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Subquery,
    Tuple,
    delete,
    except_,
    exists,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.organisation.locking import lock_organisation
from vereda.features.route.queries import select_scheduled_stops
from vereda.features.route.rules import compute_stop_outcome
from vereda.idempotency import lock_user_records
from vereda.models.organisation import Organisation
from vereda.models.route import RouteSkip, RouteStop, StopStatus
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.user import User
from vereda.models.visit import Visit

STOP_KEY = tuple_(RouteStop.user_id, RouteStop.date, RouteStop.store_id)


def has_unmaterialized_dates(organisation: Organisation) -> bool:
    return organisation.stops_materialized_through < get_current_date(organisation)


def materialize_route_stops(organisation: Organisation) -> None:
    """Store the stops of every date up to today. Runs no query when they are already stored.

    Call it before changing a schedule, store or user, and before taking a user's record lock.
    """
    if not has_unmaterialized_dates(organisation):
        return
    lock_organisation(organisation)
    start_date = organisation.stops_materialized_through + dt.timedelta(days=1)
    end_date = get_current_date(organisation)
    if start_date > end_date:
        # A concurrent transaction stored them while this one waited for the lock.
        return
    scheduled = select_scheduled_stops(User.org_id == organisation.id, start_date, end_date)
    _insert_missing_stops(scheduled)
    _apply_existing_records((RouteStop.org_id == organisation.id) & (RouteStop.date >= start_date))
    organisation.stops_materialized_through = end_date
    db.session.flush()


def rebuild_pending_stops(
    organisation: Organisation, user_ids: Collection[UUID] | None = None
) -> None:
    """Align today's pending stops of `user_ids`, or of every user, with the current schedules."""
    lock_organisation(organisation)
    materialize_route_stops(organisation)
    # The dates differ only after a change of time zone has moved today backwards.
    start_date, end_date = get_current_date(organisation), organisation.stops_materialized_through
    user_condition = User.org_id == organisation.id
    stop_condition = (RouteStop.org_id == organisation.id) & (RouteStop.date >= start_date)
    if user_ids is not None:
        user_condition &= User.id.in_(user_ids)
        stop_condition &= RouteStop.user_id.in_(user_ids)
    scheduled = select_scheduled_stops(user_condition, start_date, end_date)
    _insert_missing_stops(scheduled)
    # This locks users, so it precedes the steps that lock the stops which uploads also lock.
    _apply_existing_records(stop_condition)
    _delete_unscheduled_stops(stop_condition, scheduled)
    _update_pending_chains(stop_condition)
    _renumber_stops(stop_condition, scheduled)


def rebuild_pending_stops_of_store(organisation: Organisation, store_id: UUID) -> None:
    """Rebuild today's pending stops of the users whose schedules contain the store."""
    lock_organisation(organisation)
    user_ids = db.session.scalars(
        select(RouteSchedule.user_id).where(
            RouteSchedule.org_id == organisation.id, RouteSchedule.store_ids.contains([store_id])
        )
    ).all()
    if user_ids:
        rebuild_pending_stops(organisation, user_ids)


def update_stop_outcome(user_id: UUID, date: dt.date, store_id: UUID) -> None:
    """Recompute the stop, if there is one, from its records, and mark its visits as planned."""
    key = {"user_id": user_id, "date": date, "store_id": store_id}
    # The row lock keeps a concurrent rebuild from deleting the stop as still pending.
    stop = db.session.get(RouteStop, key, with_for_update=True, populate_existing=True)
    if stop is None:
        return
    visits = db.session.scalars(select(Visit).filter_by(**key)).all()
    skips = db.session.scalars(select(RouteSkip).filter_by(**key)).all()
    outcome = compute_stop_outcome(visits, skips)
    stop.status = outcome.status
    stop.visit_id = outcome.visit_id
    stop.skip_reason = outcome.skip_reason
    for visit in visits:
        visit.planned = True
    db.session.flush()


def _get_key_columns(rows: FromClause) -> list[ColumnElement[Any]]:
    return [rows.c.user_id, rows.c.date, rows.c.store_id]


def _build_key(rows: FromClause) -> Tuple:
    return tuple_(*_get_key_columns(rows))


def _insert_missing_stops(scheduled: Subquery) -> None:
    statement = insert(RouteStop).from_select(scheduled.c.keys(), select(scheduled))
    db.session.execute(statement.on_conflict_do_nothing())


def _update_pending_chains(stop_condition: ColumnElement[bool]) -> None:
    chain = select(Store.chain).where(Store.id == RouteStop.store_id).scalar_subquery()
    db.session.execute(
        update(RouteStop)
        .where(
            stop_condition, RouteStop.status == StopStatus.PENDING, RouteStop.store_chain != chain
        )
        .values(store_chain=chain)
        .execution_options(synchronize_session=False)
    )


def _delete_unscheduled_stops(stop_condition: ColumnElement[bool], scheduled: Subquery) -> None:
    stored = select(RouteStop).where(stop_condition).subquery()
    unscheduled_keys = except_(
        select(*_get_key_columns(stored)), select(*_get_key_columns(scheduled))
    )
    db.session.execute(
        delete(RouteStop)
        .where(STOP_KEY.in_(unscheduled_keys), RouteStop.status == StopStatus.PENDING)
        .execution_options(synchronize_session=False)
    )


def _renumber_stops(stop_condition: ColumnElement[bool], scheduled: Subquery) -> None:
    """Number each route from 1: started stops that left the schedule, then the scheduled ones."""
    stored = select(RouteStop).where(stop_condition).subquery()
    seq = func.row_number().over(
        partition_by=[stored.c.user_id, stored.c.date],
        order_by=[scheduled.c.seq.nulls_first(), stored.c.seq],
    )
    numbered = (
        select(*_get_key_columns(stored), seq.label("seq"))
        .join_from(stored, scheduled, _build_key(stored) == _build_key(scheduled), full=True)
        .subquery()
    )
    db.session.execute(
        update(RouteStop)
        .where(_build_key(numbered) == STOP_KEY, RouteStop.seq != numbered.c.seq)
        .values(seq=numbered.c.seq)
        .execution_options(synchronize_session=False)
    )


def _apply_existing_records(stop_condition: ColumnElement[bool]) -> None:
    """Update the pending stops whose visit or skip was stored before the stop itself."""
    has_visit = exists().where(_build_key(Visit.__table__) == STOP_KEY)
    has_skip = exists().where(_build_key(RouteSkip.__table__) == STOP_KEY)
    keys = db.session.execute(
        select(RouteStop.user_id, RouteStop.date, RouteStop.store_id).where(
            stop_condition, RouteStop.status == StopStatus.PENDING, has_visit | has_skip
        )
    ).all()
    for user_id, date, store_id in keys:
        lock_user_records(user_id)
        update_stop_outcome(user_id, date, store_id)
