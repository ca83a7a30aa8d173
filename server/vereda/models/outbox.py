import datetime as dt
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import Entity, JsonObject


class OutboxChannel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class OutboxMessage(Entity):
    """A message awaiting delivery. The row is deleted once it is delivered or has expired."""

    __tablename__ = "outbox_message"
    __table_args__ = (Index(None, "channel", "bulk", "next_attempt_at"),)

    channel: Mapped[OutboxChannel]
    payload: Mapped[JsonObject]
    # One of many messages added together. It is delivered after every due single message.
    bulk: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[dt.datetime]
    expires_at: Mapped[dt.datetime]
