from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import CatalogueEntity

DEFAULT_RADIUS_M = 150


class Store(CatalogueEntity):
    __tablename__ = "store"
    __table_args__ = (UniqueConstraint("org_id", "code"), Index(None, "org_id", "name", "id"))

    name: Mapped[str]
    code: Mapped[str | None]
    chain: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zone.id"))
    version: Mapped[int] = mapped_column(default=1)
