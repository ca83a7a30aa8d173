"""Writes the `route_stop` rows. A date that has ended keeps the stops that it had."""

import datetime as dt
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, delete, exists, func, select, tuple_, union, update
from sqlalchemy.dialects.postgresql import insert

from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.route.queries import select_scheduled_stops
from vereda.features.route.rules import compute_stop_outcome
from vereda.models.organisation import Organisation
from vereda.models.route import RouteSkip, RouteStop, StopStatus
from vereda.models.schedule import RouteSchedule
from vereda.models.user import User
from vereda.models.visit import Visit


def has_unmaterialized_dates(organisation: Organisation) -> bool:
    return organisation.stops_materialized_through < get_current_date(organisation)


def materialize_route_stops(organisation: Organisation) -> None:
    """Store the stops of every date up to today. Runs no query when they are already stored.

    Call it before changing a schedule, store or user, and before taking a user's record lock.
    """
    if not has_unmaterialized_dates(organisation):
        return
    _lock_organisation(organisation)
    start_date = organisation.stops_materialized_through + dt.timedelta(days=1)
    end_date = get_current_date(organisation)
    if start_date > end_date:
        # A concurrent transaction stored them while this one waited for the lock.
        return
    _upsert_stops(select_scheduled_stops(User.org_id == organisation.id, start_date, end_date))
    _apply_existing_records(organisation, start_date, end_date)
    organisation.stops_materialized_through = end_date
    db.session.flush()


def rebuild_pending_stops(
    organisation: Organisation, user_ids: Collection[UUID] | None = None
) -> None:
    """Align today's pending stops of `user_ids`, or of every user, with the current schedules."""
    _lock_organisation(organisation)
    materialize_route_stops(organisation)
    # The dates differ only after a change of time zone has moved today backwards.
    start_date, end_date = get_current_date(organisation), organisation.stops_materialized_through
    user_condition = User.org_id == organisation.id
    stop_condition = (RouteStop.org_id == organisation.id) & (RouteStop.date >= start_date)
    if user_ids is not None:
        user_condition &= User.id.in_(user_ids)
        stop_condition &= RouteStop.user_id.in_(user_ids)
    scheduled = select_scheduled_stops(user_condition, start_date, end_date)
    _delete_unscheduled_stops(stop_condition, scheduled)
    _upsert_stops(scheduled)
    _renumber_stops(stop_condition, scheduled)
    _apply_existing_records(organisation, start_date, end_date)


def rebuild_pending_stops_of_store(organisation: Organisation, store_id: UUID) -> None:
    """Rebuild today's pending stops of the users whose schedules contain the store."""
    _lock_organisation(organisation)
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


def _lock_organisation(organisation: Organisation) -> None:
    """Serialize the writers of the organisation's stops, and reload its row."""
    db.session.flush()
    db.session.refresh(organisation, with_for_update={"key_share": True})


def _build_same_stop_condition(stops: Subquery) -> ColumnElement[bool]:
    return (
        (RouteStop.user_id == stops.c.user_id)
        & (RouteStop.date == stops.c.date)
        & (RouteStop.store_id == stops.c.store_id)
    )


def _upsert_stops(scheduled: Subquery) -> None:
    statement = insert(RouteStop).from_select(scheduled.c.keys(), select(scheduled))
    store_chain = statement.excluded.store_chain
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[RouteStop.user_id, RouteStop.date, RouteStop.store_id],
            set_={"store_chain": store_chain},
            where=(RouteStop.status == StopStatus.PENDING) & (RouteStop.store_chain != store_chain),
        )
    )


def _delete_unscheduled_stops(stop_condition: ColumnElement[bool], scheduled: Subquery) -> None:
    is_scheduled = exists().where(_build_same_stop_condition(scheduled))
    db.session.execute(
        delete(RouteStop)
        .where(stop_condition, RouteStop.status == StopStatus.PENDING, ~is_scheduled)
        .execution_options(synchronize_session=False)
    )


def _renumber_stops(stop_condition: ColumnElement[bool], scheduled: Subquery) -> None:
    """Number each route from 1: started stops that left the schedule, then the scheduled ones."""
    seq = func.row_number().over(
        partition_by=[RouteStop.user_id, RouteStop.date],
        order_by=[scheduled.c.seq.nulls_first(), RouteStop.seq],
    )
    numbered = (
        select(RouteStop.user_id, RouteStop.date, RouteStop.store_id, seq.label("seq"))
        .outerjoin(scheduled, _build_same_stop_condition(scheduled))
        .where(stop_condition)
        .subquery()
    )
    db.session.execute(
        update(RouteStop)
        .where(_build_same_stop_condition(numbered), RouteStop.seq != numbered.c.seq)
        .values(seq=numbered.c.seq)
        .execution_options(synchronize_session=False)
    )


def _apply_existing_records(
    organisation: Organisation, start_date: dt.date, end_date: dt.date
) -> None:
    """Update the pending stops whose visit or skip was stored before the stop itself."""
    recorded_keys = union(
        *(
            select(model.user_id, model.date, model.store_id).where(
                model.org_id == organisation.id, model.date.between(start_date, end_date)
            )
            for model in (Visit, RouteSkip)
        )
    )
    key_columns = (RouteStop.user_id, RouteStop.date, RouteStop.store_id)
    keys = db.session.execute(
        select(*key_columns).where(
            tuple_(*key_columns).in_(recorded_keys), RouteStop.status == StopStatus.PENDING
        )
    ).all()
    for user_id, date, store_id in keys:
        update_stop_outcome(user_id, date, store_id)
