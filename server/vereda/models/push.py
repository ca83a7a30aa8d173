import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import Base, UserScoped
from vereda.models.user import Language


class PushDevice(UserScoped):
    """A phone that receives push messages for as long as its session lasts."""

    __tablename__ = "push_device"
    __table_args__ = (Index(None, "user_id"),)

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_session.id", ondelete="CASCADE"), index=True
    )
    language: Mapped[Language]


class PushTicket(Base):
    """A message that the push service has accepted, and whose receipt has not been read."""

    __tablename__ = "push_ticket"

    id: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(
        ForeignKey("push_device.token", ondelete="CASCADE"), index=True
    )
    sent_at: Mapped[dt.datetime]
