"""Uploads the demo images. Each upload commits, so an interrupted run leaves some missing."""

import io
from random import Random
from uuid import UUID

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from dev.activity.ids import get_selfie_id, list_shelf_photo_ids
from dev.activity.scenario import list_demo_workers
from dev.demo_data import DemoData, get_product_image_path
from dev.images.photos import draw_selfie, draw_shelf_photo
from vereda.authorization import Caller
from vereda.database import db
from vereda.features.media.schemas import MediaInput
from vereda.features.media.service import upload_media
from vereda.models.media import Media, parse_media_url
from vereda.models.organisation import Organisation
from vereda.models.product import Product
from vereda.models.user import Role, User


def upload_missing_images(demo: DemoData, organisation: Organisation) -> None:
    stored_ids = set(db.session.scalars(select(Media.id).filter_by(org_id=organisation.id)))
    admin = db.session.get_one(User, demo.get_login_user(Role.ADMIN).id)
    _upload_product_images(demo, stored_ids, Caller(admin, organisation))
    for worker in list_demo_workers():
        _upload_photos(stored_ids, Caller(db.session.get_one(User, worker.id), organisation))


def _upload_product_images(demo: DemoData, stored_ids: set[UUID], caller: Caller) -> None:
    for product in demo.products:
        image_id = parse_media_url(product.image_url) if product.image_url else None
        if image_id and image_id not in stored_ids:
            _upload_image(image_id, get_product_image_path(product.sku).read_bytes(), caller)
            db.session.get_one(Product, product.id).image_id = image_id


def _upload_photos(stored_ids: set[UUID], caller: Caller) -> None:
    draw_by_id = dict.fromkeys(list_shelf_photo_ids(caller.user.id), draw_shelf_photo)
    draw_by_id[get_selfie_id(caller.user.id)] = draw_selfie
    for photo_id, draw_photo in draw_by_id.items():
        if photo_id not in stored_ids:
            _upload_image(photo_id, draw_photo(Random(photo_id.int)), caller)


def _upload_image(media_id: UUID, content: bytes, caller: Caller) -> None:
    file = FileStorage(io.BytesIO(content))
    upload_media(MediaInput.model_validate({"id": media_id, "file": file}), caller)
