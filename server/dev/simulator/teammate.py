"""The behaviour of one simulated worker."""

import datetime as dt
from random import Random

from dev.activity.movement import find_position_outside, interpolate_position, offset_position
from dev.activity.scenario import Scenario
from dev.simulator import records
from dev.simulator.api import ApiClient
from dev.simulator.day import Day, fetch_day
from vereda.features.live.schemas import DutyState
from vereda.features.visits.schemas import VisitSchema
from vereda.geometry import HasPosition, compute_distance_m
from vereda.models.attendance import AttendanceType

STEP_INTERVAL = dt.timedelta(seconds=20)
STEP_DISTANCE_M = 45
ARRIVAL_DISTANCE_M = 15
CLOCK_IN_DISTANCE_M = 300
STATIONARY_PING_INTERVAL = dt.timedelta(minutes=2)
NO_SIGNAL_DURATION = dt.timedelta(minutes=90)
EXCURSION_DURATION = dt.timedelta(minutes=25)
VISIT_MINUTES_RANGE = (6, 18)
EXTRA_VISIT_PROBABILITY = 0.25


class Teammate:
    def __init__(self, api: ApiClient, scenario: Scenario, random: Random) -> None:
        self._api = api
        self._scenario = scenario
        self._random = random
        self._day: Day | None = None

    def run_step(self, now: dt.datetime) -> bool:
        """Do one `STEP_INTERVAL` of work. Return False when there is none to do."""
        # Cleared first, so that the step after a failed request starts from the server's state.
        day, self._day = self._day, None
        if day is None or now >= day.auto_close_at:
            day = fetch_day(self._api, now)
        if day is None or day.duty_state is DutyState.OFF_DUTY:
            return False
        if day.duty_state is DutyState.NOT_STARTED:
            self._clock_in(day, now)
        elif self._scenario is Scenario.NO_SIGNAL:
            self._send_ping_if_due(day, NO_SIGNAL_DURATION, now)
        else:
            self._continue_work(day, now)
        self._day = day
        return True

    def _clock_in(self, day: Day, now: dt.datetime) -> None:
        day.position = offset_position(day.position, CLOCK_IN_DISTANCE_M, self._random)
        records.upload_attendance(self._api, AttendanceType.CLOCK_IN, day.position, now)
        day.duty_state = DutyState.ON_DUTY

    def _continue_work(self, day: Day, now: dt.datetime) -> None:
        if day.open_visit:
            self._continue_visit(day, day.open_visit, now)
        elif day.excursion_start_at and now - day.excursion_start_at < EXCURSION_DURATION:
            self._walk_towards(day, find_position_outside(day.position, day.zone.polygon), now)
        elif day.pending_stores:
            self._approach_next_stop(day, now)
        elif self._scenario is Scenario.CLOCKED_OUT or not day.zone_stores:
            records.upload_attendance(self._api, AttendanceType.CLOCK_OUT, day.position, now)
            day.duty_state = DutyState.OFF_DUTY
        else:
            self._walk_between_stores(day, now)
        self._send_ping_if_due(day, STATIONARY_PING_INTERVAL, now)

    def _continue_visit(self, day: Day, visit: VisitSchema, now: dt.datetime) -> None:
        # Derived from the id, so that a restart does not change the visit's duration.
        duration = dt.timedelta(minutes=Random(visit.id.int).uniform(*VISIT_MINUTES_RANGE))
        if now - visit.check_in_at < duration:
            return
        records.complete_visit(self._api, visit, now, self._random)
        day.open_visit = None
        if self._scenario is Scenario.OUTSIDE_ZONE:
            day.excursion_start_at = now

    def _approach_next_stop(self, day: Day, now: dt.datetime) -> None:
        if self._walk_towards(day, day.pending_stores[0], now):
            store = day.pending_stores.pop(0)
            day.open_visit = records.start_visit(self._api, store, day.position, now)

    def _walk_between_stores(self, day: Day, now: dt.datetime) -> None:
        """Keep moving once the route is done, with an occasional extra visit."""
        if self._walk_towards(day, day.zone_stores[0], now):
            if self._random.random() < EXTRA_VISIT_PROBABILITY:
                day.pending_stores.append(day.zone_stores[0])
            self._random.shuffle(day.zone_stores)

    def _walk_towards(self, day: Day, destination: HasPosition, now: dt.datetime) -> bool:
        """Return True at `destination`. Elsewhere, take one step and report the new position."""
        distance_m = compute_distance_m(day.position, destination)
        if distance_m <= ARRIVAL_DISTANCE_M:
            return True
        ratio = min(1, STEP_DISTANCE_M / distance_m)
        position = interpolate_position(day.position, destination, ratio)
        day.position = offset_position(position, ARRIVAL_DISTANCE_M / 2, self._random)
        self._send_ping(day, now)
        return False

    def _send_ping_if_due(self, day: Day, interval: dt.timedelta, now: dt.datetime) -> None:
        if now - day.last_ping_at >= interval:
            self._send_ping(day, now)

    def _send_ping(self, day: Day, now: dt.datetime) -> None:
        records.upload_ping(self._api, self._scenario.tracking_mode, day.position, now)
        day.last_ping_at = now
