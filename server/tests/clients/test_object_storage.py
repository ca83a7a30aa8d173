import io
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer
from pydantic import ValidationError

from tests.support.loopback import run_loopback_server
from vereda.clients import object_storage
from vereda.clients.object_storage import S3ObjectStorage, S3Settings
from vereda.errors import ServiceUnavailableError


def create_storage(endpoint_url, bucket="vereda"):
    settings = S3Settings(
        endpoint_url=endpoint_url, bucket=bucket, access_key_id="test", secret_access_key="test"
    )
    return S3ObjectStorage(settings)


def put_photo(storage):
    storage.put_object("media/photo.jpg", io.BytesIO(b"content"), "image/jpeg")


@pytest.fixture(scope="module")
def s3_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def storage(s3_url):
    bucket = uuid4().hex
    credentials = {"aws_access_key_id": "test", "aws_secret_access_key": "test"}
    boto3.client("s3", "us-east-1", endpoint_url=s3_url, **credentials).create_bucket(Bucket=bucket)
    return create_storage(s3_url, bucket)


def test_stored_object_can_be_read(storage):
    put_photo(storage)

    with storage.open_object("media/photo.jpg") as file:
        assert file.read() == b"content"


def test_deleted_object_is_not_found(storage):
    put_photo(storage)

    storage.delete_object("media/photo.jpg")

    with pytest.raises(FileNotFoundError):
        storage.open_object("media/photo.jpg")


def test_missing_bucket_is_an_outage(s3_url):
    with pytest.raises(ServiceUnavailableError):
        create_storage(s3_url, "missing").open_object("media/photo.jpg")


def test_timeout_is_an_outage(monkeypatch):
    monkeypatch.setattr(object_storage, "READ_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(object_storage, "MAX_ATTEMPT_COUNT", 1)
    with run_loopback_server() as server:
        server.stall_replies()

        with pytest.raises(ServiceUnavailableError):
            create_storage(server.url).open_object("media/photo.jpg")


def test_upload_is_signed_with_version_4_and_has_no_optional_checksum():
    with run_loopback_server() as server:
        server.set_reply("")

        put_photo(create_storage(server.url))

    [request] = server.requests
    assert request.headers["Authorization"].startswith("AWS4-HMAC-SHA256 Credential=test/")
    assert "checksum" not in str(request.headers).lower()


def test_settings_require_explicit_credentials(monkeypatch):
    monkeypatch.setenv("S3_BUCKET", "vereda")
    monkeypatch.setenv("S3_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", "")

    with pytest.raises(ValidationError, match=r"1 validation error.*\nsecret_access_key"):
        S3Settings()
