from sqlalchemy.orm import Mapped

from vereda.models.base import JsonObject
from vereda.models.job import Job, JobStatus
from vereda.models.user import Role


class ExportJob(Job):
    __tablename__ = "export_job"

    parameters: Mapped[JsonObject]
    # The role that determined the file's scope. A change of role revokes the download.
    requester_role: Mapped[Role]
    file_name: Mapped[str]
    content_type: Mapped[str]

    @property
    def file_url(self) -> str | None:
        return f"/exports/{self.id}/file" if self.status is JobStatus.COMPLETED else None
