"""The push message that announces an open breach."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from vereda.database import db
from vereda.features.push.service import PushText, enqueue_push
from vereda.models.breach import GeofenceBreach
from vereda.models.organisation import Organisation
from vereda.models.user import Language, Role, User
from vereda.models.zone import Zone


def notify_supervisor(breach: GeofenceBreach, user: User, organisation: Organisation) -> None:
    zone_name = db.session.get_one(Zone, breach.zone_id).name
    start_time = f"{breach.start_at.astimezone(ZoneInfo(organisation.timezone)):%H:%M}"
    text_by_language = {
        Language.ENGLISH: PushText(
            title=f"{user.name} left their zone",
            body=f"Outside {zone_name} since {start_time}.",
        ),
        Language.SPANISH: PushText(
            title=f"{user.name} salió de su zona",
            body=f"Fuera de {zone_name} desde las {start_time}.",
        ),
    }
    data = {"breachId": str(breach.id), "userId": str(user.id), "date": breach.date.isoformat()}
    enqueue_push(_find_recipient_ids(user), text_by_language, data)


def _find_recipient_ids(user: User) -> Sequence[UUID]:
    """Return the user's supervisor or, without an active one, the admins."""
    supervisor = db.session.get(User, user.supervisor_id) if user.supervisor_id else None
    if supervisor and supervisor.active and supervisor.role is not Role.WORKER:
        return [supervisor.id]
    return db.session.scalars(
        select(User.id).where(User.org_id == user.org_id, User.role == Role.ADMIN, User.active)
    ).all()
