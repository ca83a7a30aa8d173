from uuid import UUID

from sqlalchemy.orm import Mapped

from vereda.models.base import DeviceRecord

MEDIA_URL_PREFIX = "/media/"


def format_media_url(media_id: UUID) -> str:
    return f"{MEDIA_URL_PREFIX}{media_id}"


def parse_media_url(media_url: str) -> UUID:
    return UUID(media_url.removeprefix(MEDIA_URL_PREFIX))


class Media(DeviceRecord):
    """An uploaded image. Its bytes are in object storage."""

    __tablename__ = "media"

    width: Mapped[int]
    height: Mapped[int]

    @property
    def url(self) -> str:
        return format_media_url(self.id)
