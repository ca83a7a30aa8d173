from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import CatalogueEntity
from vereda.models.media import format_media_url


class Product(CatalogueEntity):
    __tablename__ = "product"
    __table_args__ = (UniqueConstraint("org_id", "sku"), Index(None, "org_id", "name", "id"))

    name: Mapped[str]
    sku: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)

    @property
    def image_url(self) -> str | None:
        return format_media_url(self.image_id) if self.image_id else None
