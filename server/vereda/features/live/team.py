"""Reads today's state of each field worker in one statement.

The stop counts are right only after `materialize_route_stops`, which a write must call before it
takes the user's lock.
"""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, Label, bindparam, case, func, select, true

from vereda.clock import get_current_date, get_current_time
from vereda.database import db
from vereda.features.live.schemas import DutyState, TeamMember
from vereda.models.attendance import WorkDay
from vereda.models.breach import GeofenceBreach
from vereda.models.organisation import Organisation
from vereda.models.ping import LatestPosition
from vereda.models.route import RouteStop, StopStatus
from vereda.models.user import Role, User
from vereda.pagination import AnySelect

POSITION_COLUMNS = (
    LatestPosition.at,
    LatestPosition.lat,
    LatestPosition.lng,
    LatestPosition.accuracy_m,
    LatestPosition.in_zone,
    LatestPosition.inconclusive,
    LatestPosition.location_mocked,
)


def find_team_member(user: User, organisation: Organisation) -> TeamMember | None:
    """Return None unless `user` is an active field worker."""
    parameters = _build_time_parameters(organisation) | {"user_id": user.id}
    row = db.session.execute(_build_member_statement(), parameters).first()
    return TeamMember.model_validate(row._asdict()) if row else None


def select_team_members(organisation: Organisation) -> AnySelect:
    """Select the fields of `TeamMember`. The caller restricts the users."""
    return _build_team_statement().params(_build_time_parameters(organisation))


def _build_time_parameters(organisation: Organisation) -> dict[str, object]:
    return {"now": get_current_time(), "today": get_current_date(organisation)}


@cache
def _build_member_statement() -> AnySelect:
    """Cached, because building the statement takes longer than running it."""
    return _build_team_statement().where(User.id == bindparam("user_id"))


def _build_team_statement() -> AnySelect:
    now = bindparam("now", type_=DateTime(timezone=True))
    today = bindparam("today", type_=Date())
    clocked_out = WorkDay.clock_out_at.is_not(None)
    on_duty = WorkDay.build_on_duty_condition(now)
    duty_state = case(
        (WorkDay.date.is_(None), DutyState.NOT_STARTED.value),
        (on_duty, DutyState.ON_DUTY.value),
        else_=DutyState.OFF_DUTY.value,
    )
    stop_counts = (
        select(
            func.count().filter(RouteStop.status == StopStatus.VISITED).label("visited_count"),
            func.count().label("total_count"),
        )
        .where(RouteStop.user_id == User.id, RouteStop.date == today)
        .lateral()
    )
    return (
        select(
            User.id.label("user_id"),
            User.name,
            User.zone_id,
            duty_state.label("duty_state"),
            WorkDay.clock_in_at,
            WorkDay.clock_out_at,
            GeofenceBreach.start_at.label("breach_start_at"),
            LatestPosition.tracking_mode,
            *_select_position_if((LatestPosition.date == today) & (on_duty | clocked_out)),
            *stop_counts.columns,
        )
        .select_from(User)
        .outerjoin(WorkDay, (WorkDay.user_id == User.id) & (WorkDay.date == today))
        .outerjoin(LatestPosition, LatestPosition.user_id == User.id)
        .outerjoin(
            GeofenceBreach,
            (GeofenceBreach.user_id == User.id)
            & (GeofenceBreach.date == today)
            & GeofenceBreach.build_open_condition(now),
        )
        .join(stop_counts, true())
        .where(User.role == Role.WORKER, User.active)
    )


def _select_position_if(visible: ColumnElement[bool]) -> list[Label[Any]]:
    return [case((visible, column)).label(column.key) for column in POSITION_COLUMNS]
