import datetime as dt
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from vereda.models.ping import TrackingMode
from vereda.pagination import PageSchema
from vereda.schemas import Schema


class DutyState(StrEnum):
    NOT_STARTED = "not_started"
    ON_DUTY = "on_duty"
    OFF_DUTY = "off_duty"


class TeamMemberPosition(Schema):
    """The fields of a `TeamMember` that a ping changes."""

    user_id: UUID
    at: dt.datetime | None = Field(description="Last seen. It is never in the future.")
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    in_zone: bool | None
    inconclusive: bool | None = Field(description="Too inaccurate to rely on `inZone`.")
    location_mocked: bool | None
    tracking_mode: TrackingMode | None


class TeamMember(TeamMemberPosition):
    """A field worker today. Off duty, the position is that of the clock-out, if it had one."""

    name: str
    zone_id: UUID | None
    duty_state: DutyState
    clock_in_at: dt.datetime | None
    clock_out_at: dt.datetime | None
    breach_start_at: dt.datetime | None = Field(description="The start of the open breach.")
    visited_count: int
    total_count: int


class TeamMemberPage(PageSchema[TeamMember]):
    pass


class UserDayEvent(Schema):
    user_id: UUID
    date: dt.date = Field(description="The day that changed, which a late upload puts in the past.")


class LivePingEvent(UserDayEvent):
    type: Literal["ping"]
    member: TeamMemberPosition


class LiveAttendanceEvent(UserDayEvent):
    type: Literal["attendance"]
    member: TeamMember


class LiveVisitEvent(UserDayEvent):
    type: Literal["visit"]
    visit_id: UUID
    member: TeamMember


class LiveCaptureEvent(UserDayEvent):
    """A capture or survey response was saved or deleted."""

    type: Literal["capture"]
    visit_id: UUID


class LiveBreachEvent(UserDayEvent):
    """Breaches opened, closed, changed their times or were disproved by late pings."""

    type: Literal["breach"]
    breach_ids: list[UUID]
    member: TeamMember


AnyLiveEvent = (
    LivePingEvent | LiveAttendanceEvent | LiveVisitEvent | LiveCaptureEvent | LiveBreachEvent
)


class LiveEvent(RootModel[AnyLiveEvent]):
    """The data of the server-sent event named `type`. Merge `member` into the person's row."""
