"""Imports schedules from one row per stop. A route's key is its user, weekday and start date."""

import datetime as dt
import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError

from vereda.clock import get_current_date
from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.fields import SCHEDULE_FIELDS
from vereda.features.imports.parsing.dates import DateOrder, infer_date_order, parse_date
from vereda.features.imports.persistence import load_entities, write_changes
from vereda.features.imports.plan import ImportContext, ImportPlan
from vereda.features.imports.references import ReferenceIndex, build_user_index
from vereda.features.imports.resources.day_routes import DayRoute, RouteKey, build_schedule_changes
from vereda.features.imports.rows import MappedRow, parse_cell, parse_row, validate_values
from vereda.features.schedules.schemas import MAX_STOP_COUNT, ScheduleInput, SchedulePatch
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.user import User

DATE_FIELD_NAMES = ("validFrom", "validTo")


@dataclass(frozen=True)
class Stop:
    row: MappedRow
    user_id: UUID
    store_id: UUID
    seq: float
    weekdays: list[int]
    valid_from: dt.date | None = None
    valid_to: dt.date | None = None


class ScheduleImporter:
    def __init__(self, context: ImportContext) -> None:
        self.plan = ImportPlan[RouteSchedule](context.report_progress)
        self._caller = context.caller
        self._today = get_current_date(context.caller.organisation)
        self._route_by_key: dict[RouteKey, DayRoute] = {}
        self._dated_keys: set[RouteKey] = set()
        self._user_index = build_user_index(load_entities(User, context.caller))
        self._store_index = ReferenceIndex("store", "code", "name")
        for store in load_entities(Store, context.caller):
            if store.active:
                self._store_index.add_entity(store.id, code=store.code, name=store.name)
        self._schedules_by_user_day = defaultdict(list)
        for schedule in load_entities(RouteSchedule, context.caller):
            for weekday in schedule.weekdays:
                self._schedules_by_user_day[schedule.user_id, weekday].append(schedule)

    def plan_rows(self, rows: Sequence[MappedRow]) -> None:
        date_order = infer_date_order(
            row.texts[name] for row in rows for name in DATE_FIELD_NAMES if name in row.texts
        )
        stops: list[Stop] = []
        self.plan.process_rows(rows, lambda row: stops.append(self._parse_stop(row, date_order)))
        self._dated_keys = {
            RouteKey(stop.user_id, weekday, stop.valid_from)
            for stop in stops
            for weekday in stop.weekdays
            if stop.valid_from
        }
        for stop in stops:
            try:
                self._add_stop(stop)
            except RowError as error:
                self.plan.reject_row(stop.row, error)
        changes = build_schedule_changes(self._route_by_key.values())
        self.plan.change_by_id = {change.id: change for change in changes}

    def apply_plan(self) -> None:
        write_changes(RouteSchedule, self.plan.change_by_id.values(), self._caller)

    def _parse_stop(self, row: MappedRow, date_order: DateOrder | None) -> Stop:
        values = parse_row(row, SCHEDULE_FIELDS)
        for name in DATE_FIELD_NAMES:
            if name in values:
                values[name] = parse_cell(row, name, lambda text: parse_date(text, date_order))
        return Stop(
            row=row,
            user_id=self._user_index.resolve_id(row, "user"),
            store_id=self._store_index.resolve_id(row, "store"),
            seq=values.get("seq", math.inf),
            **validate_values(values, SchedulePatch),
        )

    def _add_stop(self, stop: Stop) -> None:
        routes = [self._get_route(stop, weekday) for weekday in stop.weekdays]
        for route in routes:
            _validate_stop(stop, route)
        for route in routes:
            route.seq_by_store_id.setdefault(stop.store_id, stop.seq)
            self._route_by_key[route.key] = route
        self.plan.created_row_count += all(route.stored is None for route in routes)

    def _get_route(self, stop: Stop, weekday: int) -> DayRoute:
        valid_from = stop.valid_from or self._find_start_date(stop.user_id, weekday)
        key = RouteKey(stop.user_id, weekday, valid_from)
        if key in self._route_by_key:
            return self._route_by_key[key]
        schedules = self._schedules_by_user_day[stop.user_id, weekday]
        stored = _get_only_schedule([item for item in schedules if item.valid_from == valid_from])
        return DayRoute(key, _get_end_date(stop, stored), stored)

    def _find_start_date(self, user_id: UUID, weekday: int) -> dt.date:
        """For a row without one: the start of the current schedule, else the next, else today."""
        schedules = [
            schedule
            for schedule in self._schedules_by_user_day[user_id, weekday]
            if (schedule.valid_to is None or schedule.valid_to >= self._today)
            and RouteKey(user_id, weekday, schedule.valid_from) not in self._dated_keys
        ]
        current_schedules = [item for item in schedules if item.valid_from <= self._today]
        schedule = _get_only_schedule(current_schedules or schedules)
        return schedule.valid_from if schedule else self._today


def _get_only_schedule(schedules: list[RouteSchedule]) -> RouteSchedule | None:
    if len(schedules) > 1:
        start_dates = ", ".join(sorted(str(schedule.valid_from) for schedule in schedules))
        raise RowError(
            ImportErrorCode.AMBIGUOUS_SCHEDULE,
            f"the user has several schedules on one of these weekdays, starting {start_dates}; "
            "select one with validFrom, or delete the others",
            "weekdays",
        )
    return schedules[0] if schedules else None


def _get_end_date(stop: Stop, stored: RouteSchedule | None) -> dt.date | None:
    return stop.valid_to or (stored.valid_to if stored else None)


def _validate_stop(stop: Stop, route: DayRoute) -> None:
    if _get_end_date(stop, route.stored) != route.valid_to:
        raise RowError(
            ImportErrorCode.CONFLICTING_END_DATE,
            f"an earlier row of this route has {route.valid_to or 'no end date'}",
            "validTo",
        )
    if len(route.seq_by_store_id) >= MAX_STOP_COUNT and stop.store_id not in route.seq_by_store_id:
        raise RowError(
            ImportErrorCode.TOO_MANY_STOPS, f"a route has at most {MAX_STOP_COUNT} stops", "store"
        )
    try:
        ScheduleInput(
            user_id=stop.user_id,
            weekdays=stop.weekdays,
            store_ids=[stop.store_id],
            valid_from=route.key.valid_from,
            valid_to=route.valid_to,
        )
    except ValidationError as error:
        # Each field has been validated, which leaves the rule that relates the two dates.
        message = error.errors()[0]["msg"]
        raise RowError(ImportErrorCode.INVALID_DATE_RANGE, message, "validTo") from error
