import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_field
from tests.support.records import clock_in, encode_image, save_capture, upload_media

TEN_MEGABYTES = 10 * 1024 * 1024
WHITE = (255, 255, 255)


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).data))


def store_image(client, content):
    """Upload `content` and return the image that the server then serves."""
    return download_image(client, upload_media(client, content).json["url"])


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.fixture
def run_during_next_storage_write(clients, monkeypatch):
    """Return a function that schedules a callback; its result is appended to the returned list."""
    storage = clients.object_storage
    put_object = storage.put_object

    def schedule_callback(callback):
        results = []

        def put_object_after_callback(*arguments):
            monkeypatch.setattr(storage, "put_object", put_object)
            results.extend(run_concurrently(callback))
            put_object(*arguments)

        monkeypatch.setattr(storage, "put_object", put_object_after_callback)
        return results

    return schedule_callback


def test_upload_returns_a_stable_url(worker_client):
    media_id = str(uuid4())

    response = upload_media(worker_client, media_id=media_id)

    assert response.status_code == 201
    assert response.json == {"id": media_id, "url": f"/media/{media_id}", "width": 64, "height": 48}


def test_rotated_photo_is_stored_upright_at_1600_px(worker_client):
    content = encode_image((4000, 3000), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert store_image(worker_client, content).size == (1200, 1600)


def test_malformed_exif_tag_does_not_prevent_rotation(worker_client):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Artist] = "text"
    # Renames the Artist tag to XResolution, which must hold a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    assert store_image(worker_client, encode_image(exif=malformed_exif)).size == (48, 64)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_orientation_tag_without_a_value_is_ignored(worker_client):
    exif = build_exif(ExifTags.Base.Orientation, 6).tobytes()
    # Changes the tag's type from SHORT to RATIONAL, whose value would lie past the end.
    malformed_exif = exif.replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    assert store_image(worker_client, encode_image(exif=malformed_exif)).size == (64, 48)


def test_narrow_image_keeps_at_least_one_pixel(worker_client):
    assert store_image(worker_client, encode_image((7000, 1))).size == (1600, 1)


def test_16_bit_image_keeps_its_brightness(worker_client):
    content = encode_image(mode="I;16", color=32768, image_format="PNG")

    assert store_image(worker_client, content).getpixel((0, 0)) == (128, 128, 128)


def test_metadata_is_removed(worker_client):
    exif = build_exif(ExifTags.Base.Artist, "private")
    media = upload_media(worker_client, encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in worker_client.get(media.json["url"]).data


def test_thumbnail_has_400_px_on_the_long_side(worker_client):
    url = upload_media(worker_client, encode_image((1600, 1200))).json["url"]

    assert download_image(worker_client, f"{url}?size=thumbnail").size == (400, 300)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparency_becomes_white(worker_client, image_format):
    content = encode_image(mode="RGBA", color=(0, 0, 0, 0), image_format=image_format)

    assert store_image(worker_client, content).getpixel((0, 0)) == WHITE


def test_download_is_privately_cacheable(worker_client):
    response = worker_client.get(upload_media(worker_client).json["url"])

    assert response.content_type == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image((800, 600))[:2000], encode_image(image_format="TIFF")],
    ids=["empty", "document", "truncated", "unsupported format"],
)
def test_file_that_is_not_a_supported_image_is_refused(worker_client, content):
    response = upload_media(worker_client, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


def test_missing_file_is_named(worker_client):
    response = worker_client.post("/media", data={"id": str(uuid4())})

    assert list(response.json["details"]["fields"]) == ["file"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(TEN_MEGABYTES, 201), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
def test_file_size_is_limited_to_ten_megabytes(worker_client, byte_count, expected_status):
    content = encode_image().ljust(byte_count, b"\0")

    assert upload_media(worker_client, content).status_code == expected_status


def test_image_with_too_many_pixels_is_refused(worker_client):
    content = encode_image((8000, 8000), color=0, mode="1", image_format="PNG")

    assert upload_media(worker_client, content).json["code"] == "too_large"


def test_upload_succeeds_after_a_storage_outage(worker_client, clients):
    media_id = uuid4()
    clients.object_storage.available = False
    assert upload_media(worker_client, media_id=media_id).status_code == 503

    clients.object_storage.available = True

    assert upload_media(worker_client, media_id=media_id).status_code == 201


def test_download_during_a_storage_outage_answers_503(worker_client, clients):
    url = upload_media(worker_client).json["url"]
    clients.object_storage.available = False

    assert worker_client.get(url).status_code == 503


def test_replay_needs_no_storage(worker_client, clients):
    media_id = upload_media(worker_client).json["id"]
    clients.object_storage.available = False

    assert upload_media(worker_client, media_id=media_id).status_code == 200


def test_concurrent_replays_store_one_image(worker_client):
    media_id = uuid4()

    responses = run_concurrently(*[lambda: upload_media(worker_client, media_id=media_id)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_same_id_with_different_bytes_is_a_conflict(worker_client):
    media_id = upload_media(worker_client).json["id"]

    response = upload_media(worker_client, encode_image(color="black"), media_id)

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_concurrent_conflicting_upload_keeps_the_stored_bytes(
    worker_client, run_during_next_storage_write
):
    media_id = uuid4()
    run_during_next_storage_write(
        lambda: upload_media(worker_client, encode_image(color="white"), media_id)
    )

    assert upload_media(worker_client, encode_image(color="black"), media_id).status_code == 409
    assert download_image(worker_client, f"/media/{media_id}").getpixel((0, 0)) == WHITE


def test_upload_holds_no_database_connection_while_it_uses_storage(
    worker_client, engine, run_during_next_storage_write
):
    connection_counts = run_during_next_storage_write(engine.pool.checkedout)

    upload_media(worker_client)

    assert connection_counts == [0]


def test_selfie_may_be_named_before_it_is_uploaded(worker_client):
    url = f"/media/{uuid4()}"

    assert clock_in(worker_client, selfieUrl=url).json["selfieUrl"] == url


def test_own_upload_is_accepted_as_a_selfie(worker_client):
    url = upload_media(worker_client).json["url"]

    assert clock_in(worker_client, selfieUrl=url).status_code == 201


def test_upload_of_another_user_is_refused_as_a_selfie(worker_client, other_worker_client):
    url = upload_media(other_worker_client).json["url"]

    assert clock_in(worker_client, selfieUrl=url).status_code == 404


def test_upload_of_another_user_is_refused_as_an_answer(
    worker_client, other_worker_client, factory, visit_id
):
    form = factory.create_form(fields=[build_field(key="shelf", type="photo")])
    url = upload_media(other_worker_client).json["url"]

    assert save_capture(worker_client, visit_id, form, {"shelf": [url]}).status_code == 404
