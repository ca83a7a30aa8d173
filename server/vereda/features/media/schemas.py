import hashlib
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from apiflask.fields import UploadFile

from vereda.idempotency import RecordInput
from vereda.schemas import Schema


class MediaSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class MediaInput(RecordInput):
    file: UploadFile

    @cached_property
    def content(self) -> bytes:
        return self.file.stream.read()

    def compute_content_hash(self) -> bytes:
        """Hash only the bytes, since the file name may differ between attempts."""
        return hashlib.sha256(self.content).digest()


class MediaQuery(Schema):
    size: MediaSize = MediaSize.FULL


class MediaSchema(Schema):
    id: UUID
    url: str
    width: int
    height: int
