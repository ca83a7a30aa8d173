"""Stops and completed unplanned visits, selected with the same columns and called entries."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    Subquery,
    Text,
    case,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)

from vereda.authorization import Caller
from vereda.clock import get_current_date
from vereda.features.reports.queries import aggregate_per_person, join_person_and_store
from vereda.features.reports.schemas import ChainReportFilter
from vereda.features.route.queries import build_stop_status
from vereda.features.visit_report.schemas import VisitOutcome
from vereda.models.route import RouteStop, StopStatus
from vereda.models.visit import Visit, VisitStatus
from vereda.pagination import AnySelect
from vereda.record_filters import build_record_conditions


def select_items(
    filters: ChainReportFilter, outcome: VisitOutcome | None, caller: Caller
) -> AnySelect:
    """Select the entries with `outcome`, or all the stops without one."""
    if outcome is VisitOutcome.UNPLANNED:
        return _join_details(_select_unplanned_visits(filters, caller).subquery())
    stops = _select_stops(filters, caller).subquery()
    statement = _join_details(stops)
    if outcome is VisitOutcome.PENDING:
        # Redundant, but it spares a scan of the dates that have ended.
        statement = statement.where(stops.c.date == get_current_date(caller.organisation))
    return statement.where(stops.c.outcome == outcome) if outcome else statement


def select_all_items(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    return _join_details(_select_entries(filters, caller))


def select_counts(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    return select(*_build_counts(_select_entries(filters, caller)))


def select_counts_by_chain(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    entries = _select_entries(filters, caller)
    return select(entries.c.chain, *_build_counts(entries)).group_by(entries.c.chain)


def select_counts_by_person(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    entries = _select_entries(filters, caller)
    return aggregate_per_person(select(*_build_counts(entries)), entries.c.user_id, caller)


def _select_entries(filters: ChainReportFilter, caller: Caller) -> Subquery:
    return union_all(
        _select_stops(filters, caller), _select_unplanned_visits(filters, caller)
    ).subquery()


def _select_stops(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    status = build_stop_status(caller.organisation)
    outcome = case(
        {
            StopStatus.VISITED.value: VisitOutcome.VISITED.value,
            StopStatus.SKIPPED.value: VisitOutcome.UNVISITED.value,
        },
        value=status,
        else_=VisitOutcome.PENDING.value,
    )
    return select(
        RouteStop.date,
        RouteStop.user_id,
        RouteStop.seq,
        RouteStop.store_id,
        RouteStop.store_chain.label("chain"),
        RouteStop.visit_id,
        outcome.label("outcome"),
        status.label("status"),
        RouteStop.skip_reason.label("reason"),
    ).where(*_build_conditions(RouteStop, filters, caller))


def _select_unplanned_visits(filters: ChainReportFilter, caller: Caller) -> AnySelect:
    return select(
        Visit.date,
        Visit.user_id,
        cast(null(), Integer).label("seq"),
        Visit.store_id,
        Visit.store_chain.label("chain"),
        Visit.id.label("visit_id"),
        literal(VisitOutcome.UNPLANNED.value).label("outcome"),
        literal(StopStatus.VISITED.value).label("status"),
        cast(null(), Text).label("reason"),
    ).where(
        ~Visit.planned,
        Visit.status == VisitStatus.COMPLETED,
        *_build_conditions(Visit, filters, caller),
    )


def _build_conditions(
    model: type[RouteStop] | type[Visit], filters: ChainReportFilter, caller: Caller
) -> list[ColumnElement[bool]]:
    conditions = build_record_conditions(model, model.date, filters, caller)
    conditions.append(model.date <= get_current_date(caller.organisation))
    if filters.chain is not None:
        conditions.append(model.store_chain == filters.chain)
    return conditions


def _join_details(entries: Subquery) -> AnySelect:
    flags = (Visit.far, Visit.location_mocked, Visit.clock_skewed, Visit.synced_late)
    statement = select(
        entries,
        Visit.check_in_at,
        Visit.check_out_at,
        Visit.distance_m,
        Visit.far_reason,
        *(flag.is_(True).label(flag.key) for flag in flags),
    )
    return join_person_and_store(statement, entries).outerjoin(
        Visit, Visit.id == entries.c.visit_id
    )


def _build_counts(entries: Subquery) -> list[Label[Any]]:
    return [
        func.count().filter(entries.c.outcome == outcome.value).label(f"{outcome}_count")
        for outcome in VisitOutcome
    ]
