from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from vereda.models.base import JsonObject
from vereda.models.job import Job
from vereda.models.user import Language


class ImportResourceType(StrEnum):
    STORES = "stores"
    PRODUCTS = "products"
    USERS = "users"
    SCHEDULES = "schedules"


class ImportJob(Job):
    """The import of one file. Its mapped rows are in object storage, as JSON."""

    __tablename__ = "import_job"

    resource_type: Mapped[ImportResourceType]
    column_mapping: Mapped[JsonObject]
    # The language of the invitations that the import sends.
    language: Mapped[Language]
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    error_count: Mapped[int] = mapped_column(default=0)
    errors: Mapped[list[JsonObject]] = mapped_column(default=list)
