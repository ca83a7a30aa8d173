"""One worker's day: the work assigned, and the payloads that their phone would upload."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from dev.activity.scenario import Scenario
from vereda.authorization import Caller
from vereda.device_time import UploadTiming, assess_upload_timing
from vereda.features.attendance.schemas import AttendanceCorrectionInput, AttendanceEventInput
from vereda.features.forms.schemas import FormSchema
from vereda.features.pings.schemas import PingInput
from vereda.features.route.schemas import RouteSkipInput
from vereda.features.submissions.schemas import CaptureInput, SurveyResponseInput
from vereda.features.surveys.schemas import SurveySchema
from vereda.features.visits.schemas import VisitInput
from vereda.geometry import Position
from vereda.idempotency import RecordInput
from vereda.local_time import convert_to_instant, get_auto_close_time
from vereda.models.store import Store

# Keeps a generated shift within its date, whichever workday start an admin has set.
EARLIEST_START_TIME = dt.time(1)
LATEST_START_TIME = dt.time(14)


@dataclass(frozen=True)
class Assignment:
    caller: Caller
    scenario: Scenario
    date: dt.date
    # The stores of the pending stops, in route order.
    stores: list[Store]
    off_route_stores: list[Store]
    zone_vertices: list[Position] | None
    forms: list[FormSchema]
    surveys: list[SurveySchema]

    @property
    def required_form_ids(self) -> list[UUID]:
        return [form.id for form in self.forms if form.active and form.required]

    @property
    def workday_start_at(self) -> dt.datetime:
        organisation = self.caller.organisation
        start_time = min(max(organisation.workday_start, EARLIEST_START_TIME), LATEST_START_TIME)
        return convert_to_instant(self.date, start_time, organisation.timezone)

    @property
    def auto_close_at(self) -> dt.datetime:
        return get_auto_close_time(self.date, self.caller.organisation.timezone)


@dataclass
class VisitRecords:
    store: Store
    check_in: VisitInput
    check_out_at: dt.datetime | None = None
    captures: list[CaptureInput] = field(default_factory=list)
    responses: list[SurveyResponseInput] = field(default_factory=list)


@dataclass
class Shift:
    assignment: Assignment
    events: list[AttendanceEventInput] = field(default_factory=list)
    visits: list[VisitRecords] = field(default_factory=list)
    skip_by_time: dict[dt.datetime, RouteSkipInput] = field(default_factory=dict)
    pings: list[PingInput] = field(default_factory=list)
    correction: AttendanceCorrectionInput | None = None
    # The phone's clock minus the server's.
    clock_skew: dt.timedelta = dt.timedelta(0)
    offline_until: dt.datetime | None = None

    def get_device_upload_time(self, recorded_at: dt.datetime) -> dt.datetime:
        return max(recorded_at, self.offline_until or recorded_at)

    def get_server_upload_time(self, recorded_at: dt.datetime) -> dt.datetime:
        return self.get_device_upload_time(recorded_at) - self.clock_skew

    def assess_timing(self, recorded_at: dt.datetime) -> UploadTiming:
        device_time = self.get_device_upload_time(recorded_at)
        server_time = self.get_server_upload_time(recorded_at)
        return assess_upload_timing(recorded_at, device_time, server_time)

    def build_record_values(self, payload: RecordInput, recorded_at: dt.datetime) -> dict[str, Any]:
        """Return the fields of `payload` and the columns of `DeviceRecord`."""
        user = self.assignment.caller.user
        return dict(payload) | {
            "org_id": user.org_id,
            "user_id": user.id,
            "content_hash": payload.compute_content_hash(),
            "server_at": self.get_server_upload_time(recorded_at),
        }
