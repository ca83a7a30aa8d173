"""Deletes location history that is older than the organisation's retention period."""

import datetime as dt

from sqlalchemy import delete, select, tuple_

from vereda.clock import get_current_date
from vereda.database import db
from vereda.features.pings.latest_position import clear_position
from vereda.models.organisation import Organisation
from vereda.models.ping import LatestPosition, LocationPing

DELETE_BATCH_SIZE = 10_000


def get_oldest_retained_date(organisation: Organisation) -> dt.date:
    return get_current_date(organisation) - dt.timedelta(days=organisation.ping_retention_days)


def delete_expired_pings() -> bool:
    """Delete at most `DELETE_BATCH_SIZE` pings, and return whether more may remain."""
    remaining_count = DELETE_BATCH_SIZE
    for organisation in db.session.scalars(select(Organisation)).all():
        remaining_count -= _delete_expired_batch(organisation, remaining_count)
        if remaining_count == 0:
            return True
        _clear_expired_positions(organisation)
    return False


def _delete_expired_batch(organisation: Organisation, max_count: int) -> int:
    expired_keys = (
        select(LocationPing.user_id, LocationPing.at)
        .where(
            LocationPing.org_id == organisation.id,
            LocationPing.date < get_oldest_retained_date(organisation),
        )
        .order_by(LocationPing.date)
        .limit(max_count)
    )
    deleted_times = db.session.scalars(
        delete(LocationPing)
        .where(tuple_(LocationPing.user_id, LocationPing.at).in_(expired_keys))
        .returning(LocationPing.at)
        .execution_options(synchronize_session=False)
    )
    return len(deleted_times.all())


def _clear_expired_positions(organisation: Organisation) -> None:
    expired_positions = db.session.scalars(
        select(LatestPosition)
        .where(
            LatestPosition.org_id == organisation.id,
            LatestPosition.date < get_oldest_retained_date(organisation),
        )
        .with_for_update(skip_locked=True)
    )
    for latest_position in expired_positions:
        clear_position(latest_position)
