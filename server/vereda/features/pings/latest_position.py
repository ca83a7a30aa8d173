"""Writes the position that the live map shows."""

import datetime as dt
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, update

from vereda.clock import get_current_time
from vereda.database import db, execute_core_statement
from vereda.models.attendance import AttendanceEvent
from vereda.models.ping import LatestPosition
from vereda.models.user import User

# The parameters of each execution name the columns to set.
UPDATE_LATEST_POSITION = update(LatestPosition).where(
    LatestPosition.user_id == bindparam("owner_id")
)


@dataclass
class PingRow:
    """The columns of a `LocationPing` that vary within a batch, without the ORM's overhead."""

    date: dt.date
    at: dt.datetime
    lat: float
    lng: float
    accuracy_m: float
    in_zone: bool
    inconclusive: bool
    location_mocked: bool | None


def create_latest_position(user: User) -> LatestPosition:
    latest_position = LatestPosition(org_id=user.org_id, user_id=user.id)
    db.session.add(latest_position)
    return latest_position


def build_position_values(source: PingRow | AttendanceEvent) -> dict[str, Any]:
    return {
        "date": source.date,
        "device_at": source.at,
        "at": min(source.at, get_current_time()),
        "lat": source.lat,
        "lng": source.lng,
        "accuracy_m": source.accuracy_m,
        "in_zone": source.in_zone,
        "inconclusive": isinstance(source, PingRow) and source.inconclusive,
        "location_mocked": source.location_mocked,
    }


def update_latest_position(user_id: UUID, values: dict[str, Any]) -> None:
    """Write `values` without the unit of work. A loaded `LatestPosition` is not refreshed."""
    execute_core_statement(UPDATE_LATEST_POSITION, {"owner_id": user_id, **values})


def set_position(latest_position: LatestPosition, event: AttendanceEvent) -> None:
    for name, value in build_position_values(event).items():
        setattr(latest_position, name, value)


def clear_position(latest_position: LatestPosition) -> None:
    latest_position.date = latest_position.device_at = latest_position.at = None
    latest_position.lat = latest_position.lng = latest_position.accuracy_m = None
    latest_position.in_zone = latest_position.inconclusive = latest_position.location_mocked = None
