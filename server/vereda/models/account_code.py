import datetime as dt
from uuid import UUID

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import UserScoped


class AccountCode(UserScoped):
    """The one-time code with which a user accepts an invitation or resets their password."""

    __tablename__ = "account_code"
    __table_args__ = (PrimaryKeyConstraint("user_id"),)

    # Identifies the latest request; the outbox message of an earlier one is not delivered.
    request_id: Mapped[UUID] = mapped_column(unique=True)
    requested_at: Mapped[dt.datetime]
    request_count: Mapped[int] = mapped_column(default=1)
    # Both are null until a code has been mailed.
    code_hash: Mapped[str | None]
    expires_at: Mapped[dt.datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
