import datetime as dt
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.models.base import Entity, UserScoped
from vereda.models.user import User


class RouteSchedule(Entity, UserScoped):
    __tablename__ = "route_schedule"
    __table_args__ = (Index(None, "org_id", "creation_order"), Index(None, "user_id"))

    # ISO weekdays: 1 is Monday.
    weekdays: Mapped[list[int]]
    store_ids: Mapped[list[UUID]]
    valid_from: Mapped[dt.date]
    valid_to: Mapped[dt.date | None]
    # Where schedules overlap, the stops of the older one come first.
    creation_order: Mapped[int] = mapped_column(BigInteger, Identity())

    user: Mapped[User] = relationship()

    @property
    def user_name(self) -> str:
        return self.user.name
