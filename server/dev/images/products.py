"""Redraws the committed product images: `python -m dev.images.products`."""

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.demo_data import get_product_image_path
from dev.images.packages import BASELINE_Y, PACKAGE_BY_SKU, Package, draw_package

IMAGE_SIDE_PX = 400
BACKGROUND_COLOR = "#f3f2ed"
SHADOW_COLOR = "#dfddd5"


def draw_product_image(package: Package) -> Image.Image:
    foreground = draw_package(package)
    image = Image.new("RGB", foreground.size, BACKGROUND_COLOR)
    ImageDraw(image).ellipse((260, BASELINE_Y - 38, 740, BASELINE_Y + 26), SHADOW_COLOR)
    image.paste(foreground, mask=foreground)
    return image.resize((IMAGE_SIDE_PX, IMAGE_SIDE_PX), Image.Resampling.HAMMING)


def write_product_images() -> None:
    for sku, package in PACKAGE_BY_SKU.items():
        draw_product_image(package).save(get_product_image_path(sku), optimize=True)


if __name__ == "__main__":
    write_product_images()
