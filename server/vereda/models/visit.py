import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import DeviceRecord, JsonObject
from vereda.models.media import format_media_url


class VisitStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Visit(DeviceRecord):
    __tablename__ = "visit"
    __table_args__ = (
        Index(None, "user_id", "date"),
        Index(None, "org_id", "date", "check_in_at", "id"),
        Index(None, "store_id", "date"),
        Index("ix_visit_unplanned", "org_id", "date", "user_id", postgresql_where="NOT planned"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("store.id"))
    # The store's chain at check-in, so that editing the store leaves earlier reports unchanged.
    store_chain: Mapped[str] = mapped_column(default="")
    date: Mapped[dt.date]
    planned: Mapped[bool]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.IN_PROGRESS)
    check_in_at: Mapped[dt.datetime]
    check_in_lat: Mapped[float]
    check_in_lng: Mapped[float]
    check_in_accuracy_m: Mapped[float | None]
    location_mocked: Mapped[bool | None]
    clock_skewed: Mapped[bool] = mapped_column(default=False)
    synced_late: Mapped[bool] = mapped_column(default=False)
    distance_m: Mapped[float]
    # Whether `distance_m` exceeded the store's radius at check-in.
    far: Mapped[bool] = mapped_column(default=False)
    far_reason: Mapped[str | None]
    required_form_ids: Mapped[list[UUID]] = mapped_column(default=list)
    check_out_at: Mapped[dt.datetime | None]
    cancelled_at: Mapped[dt.datetime | None]
    cancel_reason: Mapped[str | None]


class Submission(DeviceRecord):
    """One save of a form or survey during a visit. Superseded saves are kept."""

    __abstract__ = True

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visit.id"), index=True)
    created_at: Mapped[dt.datetime]
    # True for the save that counts: the latest of its visit and form or survey, unless deleted.
    current: Mapped[bool] = mapped_column(default=True)
    # No foreign key: the images may be uploaded after the submission.
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)

    @property
    def photo_urls(self) -> list[str]:
        return [format_media_url(photo_id) for photo_id in self.photo_ids]


class Capture(Submission):
    __tablename__ = "capture"
    __table_args__ = (
        ForeignKeyConstraint(
            ["form_id", "form_version"],
            ["metric_form_version.form_id", "metric_form_version.version"],
        ),
    )

    form_id: Mapped[UUID]
    form_version: Mapped[int]
    values: Mapped[JsonObject]
    deleted_at: Mapped[dt.datetime | None]


class SurveyResponse(Submission):
    __tablename__ = "survey_response"
    __table_args__ = (
        ForeignKeyConstraint(
            ["survey_id", "survey_version"],
            ["survey_version.survey_id", "survey_version.version"],
        ),
    )

    survey_id: Mapped[UUID]
    survey_version: Mapped[int]
    answers: Mapped[JsonObject]
