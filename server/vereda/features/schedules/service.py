from uuid import UUID

from sqlalchemy.orm import contains_eager

from vereda.authorization import Caller
from vereda.catalogue import build_search_conditions, lock_visible_row, save_row
from vereda.database import db
from vereda.features.organisation.locking import lock_organisation
from vereda.features.route.materialization import rebuild_pending_stops
from vereda.features.schedules.schemas import ScheduleInput, ScheduleQuery
from vereda.models.schedule import RouteSchedule
from vereda.models.store import Store
from vereda.models.user import User
from vereda.pagination import Page, paginate_entities
from vereda.patching import merge_patch
from vereda.schemas import Schema
from vereda.scoping import get_visible_row, require_visible_ids, select_visible


def list_schedules(query: ScheduleQuery, caller: Caller) -> Page[RouteSchedule]:
    """List schedules by their user's name, oldest first."""
    statement = (
        select_visible(RouteSchedule, caller)
        .join(RouteSchedule.user)
        .options(contains_eager(RouteSchedule.user))
        .where(*build_search_conditions(query.search, [User.name, User.code]))
    )
    if query.user_id:
        require_visible_ids(User, [query.user_id], caller, "userId")
        statement = statement.where(RouteSchedule.user_id == query.user_id)
    return paginate_entities(statement, query, [User.name, RouteSchedule.creation_order])


def create_schedule(payload: ScheduleInput, caller: Caller) -> RouteSchedule:
    lock_organisation(caller.organisation)
    schedule = _save_schedule(RouteSchedule(org_id=caller.organisation.id), payload, caller)
    rebuild_pending_stops(caller.organisation, [schedule.user_id])
    return schedule


def update_schedule(schedule_id: UUID, patch: Schema, caller: Caller) -> RouteSchedule:
    schedule = _lock_schedule(schedule_id, caller)
    previous_user_id = schedule.user_id
    _save_schedule(schedule, merge_patch(ScheduleInput, schedule, patch), caller)
    rebuild_pending_stops(caller.organisation, [previous_user_id, schedule.user_id])
    return schedule


def delete_schedule(schedule_id: UUID, caller: Caller) -> None:
    schedule = _lock_schedule(schedule_id, caller)
    db.session.delete(schedule)
    rebuild_pending_stops(caller.organisation, [schedule.user_id])


def _lock_schedule(schedule_id: UUID, caller: Caller) -> RouteSchedule:
    lock_organisation(caller.organisation)
    return lock_visible_row(RouteSchedule, schedule_id, caller)


def _save_schedule(
    schedule: RouteSchedule, payload: ScheduleInput, caller: Caller
) -> RouteSchedule:
    user = get_visible_row(User, payload.user_id, caller, "userId")
    require_visible_ids(Store, payload.store_ids, caller, "storeIds")
    return save_row(schedule, dict(payload) | {"user": user})
