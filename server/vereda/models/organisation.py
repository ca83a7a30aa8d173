import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import Base


class Organisation(Base):
    __tablename__ = "organisation"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    timezone: Mapped[str]
    workday_start: Mapped[dt.time] = mapped_column(default=dt.time(9, 0))
    late_tolerance_min: Mapped[int] = mapped_column(default=10)
    average_speed_kmh: Mapped[int] = mapped_column(default=20)
    ping_retention_days: Mapped[int] = mapped_column(default=365)
    # The last date for which `route_stop` rows have been written.
    stops_materialized_through: Mapped[dt.date]
