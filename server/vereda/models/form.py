from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import CatalogueEntity, JsonObject, OrganisationScoped


class MetricForm(CatalogueEntity):
    """A form in its current version."""

    __tablename__ = "metric_form"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    name: Mapped[str]
    required: Mapped[bool] = mapped_column(default=False)
    fields: Mapped[list[JsonObject]]
    version: Mapped[int] = mapped_column(default=1)


class MetricFormVersion(OrganisationScoped):
    """An immutable snapshot of a form. Every version has one, the current version included."""

    __tablename__ = "metric_form_version"

    form_id: Mapped[UUID] = mapped_column(ForeignKey("metric_form.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    fields: Mapped[list[JsonObject]]
