import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import Entity, UserScoped


class GeofenceBreach(Entity, UserScoped):
    """A period outside the zone, derived from the pings of one work day."""

    __tablename__ = "geofence_breach"
    __table_args__ = (
        Index(None, "user_id", "date"),
        Index(None, "org_id", "start_at", "id"),
        Index(None, "org_id", "auto_close_at", postgresql_where=text("end_at IS NULL")),
    )

    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zone.id"))
    date: Mapped[dt.date]
    start_at: Mapped[dt.datetime]
    last_outside_at: Mapped[dt.datetime]
    # The time of the in-zone ping or clock-out. Without one, the breach ends at `auto_close_at`.
    end_at: Mapped[dt.datetime | None]
    auto_close_at: Mapped[dt.datetime]

    def is_open(self, now: dt.datetime) -> bool:
        return self.end_at is None and self.auto_close_at > now

    @classmethod
    def build_open_condition(
        cls, now: dt.datetime | ColumnElement[dt.datetime]
    ) -> ColumnElement[bool]:
        """Return the SQL equivalent of `is_open`."""
        return cls.end_at.is_(None) & (cls.auto_close_at > now)
