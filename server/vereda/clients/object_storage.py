import logging
import shutil
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import SpooledTemporaryFile
from typing import IO, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from vereda.errors import ServiceUnavailableError

CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 20
MAX_ATTEMPT_COUNT = 2
MAX_IN_MEMORY_BYTES = 4 * 1024 * 1024

logger = logging.getLogger(__name__)


class ObjectStorage(Protocol):
    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        """Store `content` under `key`, replacing any existing object."""

    def open_object(self, key: str) -> IO[bytes]:
        """Return a stream of the object, or raise `FileNotFoundError`."""

    def delete_object(self, key: str) -> None:
        """Delete the object if it exists."""


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="S3_", env_ignore_empty=True, hide_input_in_errors=True
    )

    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"
    # The address of an S3-compatible service; None selects Amazon S3.
    endpoint_url: HttpUrl | None = None


class S3ObjectStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=str(settings.endpoint_url) if settings.endpoint_url else None,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
                # Several S3-compatible services reject the checksums that boto3 adds by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        with _convert_storage_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def open_object(self, key: str) -> IO[bytes]:
        """Download the whole object first, so that a failure precedes the response's status."""
        with _convert_storage_errors(), ExitStack() as cleanup:
            try:
                body = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
            except self._client.exceptions.NoSuchKey as error:
                raise FileNotFoundError(key) from error
            file = cleanup.enter_context(SpooledTemporaryFile(MAX_IN_MEMORY_BYTES))
            shutil.copyfileobj(body, file)
            file.seek(0)
            # The download succeeded, so the caller closes the file.
            cleanup.pop_all()
        return file

    def delete_object(self, key: str) -> None:
        with _convert_storage_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def _convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.exception("An object storage request failed")
        raise ServiceUnavailableError("The object storage is unavailable") from error
