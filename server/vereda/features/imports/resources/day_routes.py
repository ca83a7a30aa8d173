"""Converts the routes of single weekdays to schedules, each of which covers several weekdays."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID, uuid4

from vereda.features.imports.plan import Change
from vereda.features.imports.rows import Values
from vereda.models.schedule import RouteSchedule


class RouteKey(NamedTuple):
    user_id: UUID
    weekday: int
    valid_from: dt.date


@dataclass
class DayRoute:
    """The stores that a file gives one user on one weekday."""

    key: RouteKey
    valid_to: dt.date | None
    # The schedule that holds this route before the import.
    stored: RouteSchedule | None
    seq_by_store_id: dict[UUID, float] = field(default_factory=dict)

    def list_store_ids(self) -> list[UUID]:
        """Order the stores by `seq`, then as in the file."""
        return sorted(self.seq_by_store_id, key=lambda store_id: self.seq_by_store_id[store_id])


def build_schedule_changes(routes: Iterable[DayRoute]) -> Iterator[Change[RouteSchedule]]:
    routes_by_schedule = defaultdict(list)
    for route in routes:
        routes_by_schedule[route.stored].append(route)
    for stored, schedule_routes in routes_by_schedule.items():
        changed_routes = [route for route in schedule_routes if _is_changed(route)]
        schedules = _merge_equal_routes(changed_routes)
        if stored and schedules:
            # The stored schedule keeps the weekdays that the file omits or leaves unchanged.
            kept_weekdays = set(stored.weekdays) - {route.key.weekday for route in changed_routes}
            values = {"weekdays": sorted(kept_weekdays)} if kept_weekdays else schedules.pop(0)
            yield Change(stored.id, stored, values)
        for values in schedules:
            yield Change(uuid4(), None, values)


def _is_changed(route: DayRoute) -> bool:
    return (
        route.stored is None
        or route.stored.store_ids != route.list_store_ids()
        or route.stored.valid_to != route.valid_to
    )


def _merge_equal_routes(routes: list[DayRoute]) -> list[Values]:
    """Return the values of one schedule for each set of routes that differ only in weekday."""
    weekdays_by_content = defaultdict(list)
    for route in routes:
        user_id, weekday, valid_from = route.key
        content = (user_id, tuple(route.list_store_ids()), valid_from, route.valid_to)
        weekdays_by_content[content].append(weekday)
    return [
        {
            "user_id": user_id,
            "weekdays": sorted(weekdays),
            "store_ids": list(store_ids),
            "valid_from": valid_from,
            "valid_to": valid_to,
        }
        for (user_id, store_ids, valid_from, valid_to), weekdays in weekdays_by_content.items()
    ]
