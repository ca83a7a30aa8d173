"""Draws the photos that demo workers upload."""

import io
from functools import cache
from random import Random

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.images.packages import PACKAGE_BY_SKU, draw_package

SHELF_PHOTO_SIZE_PX = (800, 600)
SHELF_Y_POSITIONS = (180, 375, 570)
SPRITE_REDUCTION_FACTOR = 5
SKIN_COLORS = ("#e8b891", "#d19a6c", "#b57a4e", "#8f5a37")
HAIR_COLORS = ("#1f1a17", "#3b2618", "#5a3a22")
WALL_COLORS = ("#cfe0ea", "#f0dcc2", "#d8e6cf", "#ecd0d4")
UNIFORM_COLOR = "#c9372c"


def draw_shelf_photo(random: Random) -> bytes:
    image = Image.new("RGB", SHELF_PHOTO_SIZE_PX, "#dedbd2")
    draw = ImageDraw(image)
    for shelf_y in SHELF_Y_POSITIONS:
        draw.rectangle((0, shelf_y, image.width, shelf_y + 20), "#9b988f")
        draw.rectangle((0, shelf_y + 20, image.width, shelf_y + 30), "#c9c6bc")
        x = random.randint(-20, 16)
        while x < image.width:
            x = _draw_facings(image, x, shelf_y, random)
    return _encode_jpeg(image)


def draw_selfie(random: Random) -> bytes:
    image = Image.new("RGB", (720, 960), random.choice(WALL_COLORS))
    skin_color, hair_color = random.choice(SKIN_COLORS), random.choice(HAIR_COLORS)
    draw = ImageDraw(image)
    draw.ellipse((40, 700, 680, 1300), UNIFORM_COLOR)
    draw.ellipse((175, 190, 545, 560), hair_color)
    draw.rounded_rectangle((295, 560, 425, 770), 60, skin_color)
    draw.ellipse((200, 230, 520, 650), skin_color)
    draw.chord((180, 160, 540, 500), 180, 360, UNIFORM_COLOR)
    draw.rounded_rectangle((160, 312, 560, 352), 20, "#9d271f")
    draw.circle((298, 440), 15, hair_color)
    draw.circle((422, 440), 15, hair_color)
    draw.arc((295, 480, 425, 575), 25, 155, hair_color, 10)
    return _encode_jpeg(image.reduce(2))


def _draw_facings(image: Image.Image, x: int, shelf_y: int, random: Random) -> int:
    """Draw a row of one product with its price tag, and return the x at which the next starts."""
    sprite = random.choice(_draw_sprites())
    ImageDraw(image).rectangle((x + 8, shelf_y + 4, x + 48, shelf_y + 16), "#fff3b0")
    for _ in range(random.randint(2, 5)):
        is_in_stock = random.random() < 0.9
        if is_in_stock:
            image.paste(sprite, (x, shelf_y - sprite.height), sprite)
        x += sprite.width + 4
    return x + 10


@cache
def _draw_sprites() -> list[Image.Image]:
    images = [draw_package(package) for package in PACKAGE_BY_SKU.values()]
    return [image.crop(image.getbbox()).reduce(SPRITE_REDUCTION_FACTOR) for image in images]


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=95)
    return buffer.getvalue()
