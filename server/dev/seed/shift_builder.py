"""Records a shift step by step, keeping its times, positions and pings consistent."""

import datetime as dt
from random import Random

from dev.activity.ids import generate_id, get_selfie_id
from dev.activity.movement import find_position_outside, interpolate_position, offset_position
from dev.activity.submissions import SubmissionContext, generate_captures, generate_responses
from dev.seed.shift import Assignment, Shift, VisitRecords
from vereda.features.attendance.schemas import AttendanceEventInput
from vereda.features.pings.schemas import PingInput
from vereda.features.route.schemas import RouteSkipInput
from vereda.features.visits.schemas import VisitInput
from vereda.geometry import HasPosition, compute_distance_m
from vereda.models.attendance import AttendanceType
from vereda.models.media import format_media_url
from vereda.models.store import Store

PING_INTERVAL = dt.timedelta(minutes=5)
MAX_GPS_ERROR_M = 12
SELFIE_PROBABILITY = 0.3
WEAK_GPS_REASON = "Weak GPS indoors"
WEAK_GPS_ACCURACY_M = 350
FAR_REASONS = ("Pin is in the wrong place", WEAK_GPS_REASON, "Met the manager at the depot")
SKIP_REASONS = ("Store closed", "Entry refused", "Stocktaking today", "Street closed for a march")


class ShiftBuilder:
    def __init__(
        self, assignment: Assignment, time: dt.datetime, position: HasPosition, random: Random
    ) -> None:
        self.shift = Shift(assignment)
        self.time = time
        self.random = random
        self._assignment = assignment
        self._position = position

    def record_attendance(self, event_type: AttendanceType) -> None:
        has_selfie = self.random.random() < SELFIE_PROBABILITY
        selfie_url = format_media_url(get_selfie_id(self._assignment.caller.user.id))
        self.shift.events.append(
            AttendanceEventInput(
                id=generate_id(self.random),
                type=event_type,
                at=self.time,
                lat=self._position.lat,
                lng=self._position.lng,
                accuracy_m=self.random.randint(6, 30),
                selfie_url=selfie_url if has_selfie else None,
            )
        )

    def move_to(self, destination: HasPosition, arrival_at: dt.datetime) -> None:
        """Advance to `arrival_at`, with a ping at each interval and one on arrival."""
        ping_at = self.time + PING_INTERVAL
        while ping_at < arrival_at:
            ratio = (ping_at - self.time) / (arrival_at - self.time)
            self._record_ping(interpolate_position(self._position, destination, ratio), ping_at)
            ping_at += PING_INTERVAL
        self._record_ping(destination, arrival_at)
        self.time, self._position = arrival_at, destination

    def wait_until(self, end_at: dt.datetime) -> None:
        self.move_to(self._position, end_at)

    def leave_zone(self, end_at: dt.datetime) -> None:
        """Walk out of the zone, if the worker has one, and stay there until `end_at`."""
        if vertices := self._assignment.zone_vertices:
            destination = find_position_outside(self._position, vertices)
            self.move_to(destination, self.time + (end_at - self.time) / 2)
        self.wait_until(end_at)

    def check_in(self, store: Store) -> None:
        is_far = compute_distance_m(self._position, store) > store.radius_m
        far_reason = self.random.choice(FAR_REASONS) if is_far else None
        accuracy_m = WEAK_GPS_ACCURACY_M if far_reason == WEAK_GPS_REASON else MAX_GPS_ERROR_M
        payload = VisitInput(
            id=generate_id(self.random),
            store_id=store.id,
            check_in_at=self.time,
            check_in_lat=self._position.lat,
            check_in_lng=self._position.lng,
            check_in_accuracy_m=accuracy_m,
            far_reason=far_reason,
            required_form_ids=self._assignment.required_form_ids,
        )
        self.shift.visits.append(VisitRecords(store, payload))

    def check_out(self) -> None:
        visit = self.shift.visits[-1]
        context = SubmissionContext(
            visit_id=visit.check_in.id,
            user_id=self._assignment.caller.user.id,
            store_id=visit.store.id,
            required_form_ids=self._assignment.required_form_ids,
            date=self._assignment.date,
            created_at=self.time - (self.time - visit.check_in.check_in_at) / 5,
        )
        visit.captures = generate_captures(self._assignment.forms, context, self.random)
        visit.responses = generate_responses(self._assignment.surveys, context, self.random)
        visit.check_out_at = self.time

    def skip_store(self, store: Store) -> None:
        self.shift.skip_by_time[self.time] = RouteSkipInput(
            id=generate_id(self.random),
            date=self._assignment.date,
            store_id=store.id,
            reason=self.random.choice(SKIP_REASONS),
        )

    def remove_pings(self, start_at: dt.datetime, end_at: dt.datetime) -> None:
        self.shift.pings = [ping for ping in self.shift.pings if not start_at < ping.at <= end_at]

    def _record_ping(self, position: HasPosition, at: dt.datetime) -> None:
        error_m = self.random.uniform(0, MAX_GPS_ERROR_M)
        fix = offset_position(position, error_m, self.random)
        accuracy_m = round(5 + 2 * error_m)
        self.shift.pings.append(PingInput(at=at, lat=fix.lat, lng=fix.lng, accuracy_m=accuracy_m))
