import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import CatalogueEntity, JsonObject, OrganisationScoped


class Survey(CatalogueEntity):
    """A survey in its current version."""

    __tablename__ = "survey"
    __table_args__ = (Index(None, "org_id", "title", "id"),)

    title: Mapped[str]
    questions: Mapped[list[JsonObject]]
    active_from: Mapped[dt.date]
    active_to: Mapped[dt.date]
    # Null means every store.
    store_ids: Mapped[list[UUID] | None]
    version: Mapped[int] = mapped_column(default=1)


class SurveyVersion(OrganisationScoped):
    """An immutable snapshot of a survey. Every version has one, the current version included."""

    __tablename__ = "survey_version"

    survey_id: Mapped[UUID] = mapped_column(ForeignKey("survey.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    questions: Mapped[list[JsonObject]]
