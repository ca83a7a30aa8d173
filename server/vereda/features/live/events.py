"""Publishes a field worker's changes to their supervisor and the admins, after the commit."""

import datetime as dt
from uuid import UUID

from vereda.clients import get_clients
from vereda.clock import get_current_date
from vereda.database import run_after_commit
from vereda.features.live.schemas import (
    AnyLiveEvent,
    LiveAttendanceEvent,
    LiveBreachEvent,
    LiveCaptureEvent,
    LivePingEvent,
    LiveVisitEvent,
    TeamMemberPosition,
)
from vereda.features.live.team import find_team_member
from vereda.models.organisation import Organisation
from vereda.models.user import Role, User
from vereda.models.visit import Visit


def format_organisation_channel(org_id: UUID) -> str:
    return f"live:organisation:{org_id}"


def format_team_channel(supervisor_id: UUID) -> str:
    return f"live:team:{supervisor_id}"


def publish_position(
    user: User, organisation: Organisation, date: dt.date, member: TeamMemberPosition
) -> None:
    """Publish the new position of a user who is on duty. It runs no query."""
    if user.role is Role.WORKER and date == get_current_date(organisation):
        _publish_event(user, LivePingEvent(type="ping", user_id=user.id, date=date, member=member))


def publish_tracking_mode(user: User, organisation: Organisation) -> None:
    today = get_current_date(organisation)
    if member := find_team_member(user, organisation):
        _publish_event(user, LivePingEvent(type="ping", user_id=user.id, date=today, member=member))


def publish_attendance(user: User, organisation: Organisation, date: dt.date) -> None:
    if member := find_team_member(user, organisation):
        event = LiveAttendanceEvent(type="attendance", user_id=user.id, date=date, member=member)
        _publish_event(user, event)


def publish_visit(user: User, organisation: Organisation, visit: Visit) -> None:
    if member := find_team_member(user, organisation):
        event = LiveVisitEvent(
            type="visit", user_id=user.id, date=visit.date, visit_id=visit.id, member=member
        )
        _publish_event(user, event)


def publish_capture(user: User, visit: Visit) -> None:
    event = LiveCaptureEvent(type="capture", user_id=user.id, date=visit.date, visit_id=visit.id)
    _publish_event(user, event)


def publish_breaches(
    user: User, organisation: Organisation, date: dt.date, breach_ids: list[UUID]
) -> None:
    if member := find_team_member(user, organisation):
        event = LiveBreachEvent(
            type="breach", user_id=user.id, date=date, breach_ids=breach_ids, member=member
        )
        _publish_event(user, event)


def _publish_event(user: User, event: AnyLiveEvent) -> None:
    channels = [format_organisation_channel(user.org_id)]
    if user.supervisor_id:
        channels.append(format_team_channel(user.supervisor_id))
    publisher = get_clients().event_publisher
    data = event.model_dump(mode="json")
    run_after_commit(lambda: publisher.publish_event(channels, event.type, data))
