import datetime as dt
from uuid import UUID

from sqlalchemy import select

from vereda.clients import get_clients
from vereda.database import db
from vereda.features.route.materialization import has_unmaterialized_dates, materialize_route_stops
from vereda.models.organisation import Organisation
from vereda.worker import register_task

ORGANISATION_TASK_NAME = "route.materialize_organisation_stops"


@register_task("route.materialize_stops", interval=dt.timedelta(minutes=5))
def materialize_stops() -> None:
    """Enqueue one task per organisation, so that no transaction locks several of them."""
    for organisation in db.session.scalars(select(Organisation)):
        if has_unmaterialized_dates(organisation):
            get_clients().task_queue.enqueue_task(ORGANISATION_TASK_NAME, str(organisation.id))


@register_task(ORGANISATION_TASK_NAME)
def materialize_organisation_stops(org_id: str) -> None:
    materialize_route_stops(db.session.get_one(Organisation, UUID(org_id)))
