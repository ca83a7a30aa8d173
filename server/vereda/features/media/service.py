"""Uploads and downloads. Neither holds a lock or a database connection while it uses storage."""

import io
from collections.abc import Collection
from typing import IO
from uuid import UUID

from sqlalchemy import exists, select

from vereda.authorization import Caller
from vereda.clients import get_clients
from vereda.database import db, release_connection
from vereda.errors import ApiError, ErrorCode
from vereda.features.media.rules import STORED_CONTENT_TYPE, process_image
from vereda.features.media.schemas import MediaInput, MediaSize
from vereda.idempotency import WriteResult, create_record_once, find_replayed_record
from vereda.models.media import Media
from vereda.models.product import Product
from vereda.models.user import User
from vereda.scoping import get_visible_row


def upload_media(payload: MediaInput, caller: Caller) -> WriteResult[Media]:
    """Store the objects before the row, so that an acknowledged image always has its bytes."""
    if stored_media := find_replayed_record(Media, payload, caller.user):
        return WriteResult(stored_media, created=False)
    release_connection()
    image = process_image(payload.content)
    media = Media(
        id=payload.id,
        org_id=caller.organisation.id,
        content_hash=payload.compute_content_hash(),
        width=image.width,
        height=image.height,
    )
    storage = get_clients().object_storage
    for size, content in image.content_by_size.items():
        storage.put_object(build_object_key(media, size), io.BytesIO(content), STORED_CONTENT_TYPE)
    return create_record_once(Media, payload, caller.user, lambda: media)


def open_media(media_id: UUID, size: MediaSize, caller: Caller) -> IO[bytes]:
    media = _find_product_image(media_id, caller) or get_visible_row(Media, media_id, caller)
    release_connection()
    return get_clients().object_storage.open_object(build_object_key(media, size))


def build_object_key(media: Media, size: MediaSize) -> str:
    """Include the hash, so that concurrent uploads of one id never overwrite each other."""
    return f"media/{media.org_id}/{media.id}/{media.content_hash.hex()}-{size}.jpg"


def reject_foreign_media(media_ids: Collection[UUID], user: User, parameter: str) -> None:
    """Raise `not_found` if another user uploaded one of the ids. An unknown id may arrive later."""
    foreign_id = db.session.scalar(
        select(Media.id).where(Media.id.in_(media_ids), Media.user_id != user.id).limit(1)
    )
    if foreign_id:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"{parameter}: the caller has no Media with id {foreign_id}",
            {"parameter": parameter},
        )


def _find_product_image(media_id: UUID, caller: Caller) -> Media | None:
    return db.session.scalar(
        select(Media).where(
            Media.id == media_id,
            Media.org_id == caller.organisation.id,
            exists().where(Product.image_id == Media.id),
        )
    )
