"""Writes the position that the live map shows."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from vereda.clock import get_current_time
from vereda.database import db
from vereda.models.attendance import AttendanceEvent
from vereda.models.ping import LatestPosition
from vereda.models.user import User


@dataclass
class PingRow:
    """The columns of a `LocationPing`, without the cost of an ORM instance per ping."""

    org_id: UUID
    user_id: UUID
    date: dt.date
    at: dt.datetime
    lat: float
    lng: float
    accuracy_m: float
    zone_id: UUID | None
    in_zone: bool
    inconclusive: bool
    location_mocked: bool | None


def create_latest_position(user: User) -> LatestPosition:
    latest_position = LatestPosition(org_id=user.org_id, user_id=user.id)
    db.session.add(latest_position)
    return latest_position


def set_position(latest_position: LatestPosition, source: PingRow | AttendanceEvent) -> None:
    latest_position.date = source.date
    latest_position.device_at = source.at
    latest_position.at = min(source.at, get_current_time())
    latest_position.lat = source.lat
    latest_position.lng = source.lng
    latest_position.accuracy_m = source.accuracy_m
    latest_position.in_zone = source.in_zone
    latest_position.inconclusive = isinstance(source, PingRow) and source.inconclusive
    latest_position.location_mocked = source.location_mocked


def clear_position(latest_position: LatestPosition) -> None:
    latest_position.date = latest_position.device_at = latest_position.at = None
    latest_position.lat = latest_position.lng = latest_position.accuracy_m = None
    latest_position.in_zone = latest_position.inconclusive = latest_position.location_mocked = None
