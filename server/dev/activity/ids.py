"""Reproducible ids of generated records."""

from random import Random
from uuid import UUID, uuid5

SHELF_PHOTO_COUNT = 3


def generate_id(random: Random) -> UUID:
    return UUID(int=random.getrandbits(128), version=4)


def list_shelf_photo_ids(user_id: UUID) -> list[UUID]:
    """Each worker has their own photos, because access to an image follows its uploader."""
    return [uuid5(user_id, f"shelf-{index}") for index in range(SHELF_PHOTO_COUNT)]


def get_selfie_id(user_id: UUID) -> UUID:
    return uuid5(user_id, "selfie")
