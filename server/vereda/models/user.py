import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import CatalogueEntity, Entity, UserScoped


class Role(StrEnum):
    WORKER = "worker"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class User(CatalogueEntity):
    __tablename__ = "app_user"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        UniqueConstraint("org_id", "code"),
        Index(None, "org_id", "name", "id"),
    )

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    code: Mapped[str | None]
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zone.id"))
    supervisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id"), index=True)
    # Null until an invited user chooses a password.
    password_hash: Mapped[str | None]

    @property
    def invitation_pending(self) -> bool:
        return self.password_hash is None


class AuthSession(Entity, UserScoped):
    """One sign-in. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_session"
    __table_args__ = (Index(None, "user_id"),)

    expires_at: Mapped[dt.datetime]
