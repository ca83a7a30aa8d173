"""Draws bottles, cans and cartons, each standing on `BASELINE_Y` of a transparent square."""

from collections.abc import Callable
from dataclasses import dataclass

from PIL import Image, ImageColor
from PIL.ImageDraw import ImageDraw

# Pillow does not antialias shapes, so they are drawn large and then scaled down.
CANVAS_SIDE_PX = 1000
BASELINE_Y = 900
LABEL_COLOR = "#fffdf7"
METAL_COLOR = "#b9bec7"


@dataclass(frozen=True)
class Package:
    draw_shape: Callable[[ImageDraw, str, str], None]
    body_color: str
    accent_color: str


def draw_package(package: Package) -> Image.Image:
    image = Image.new("RGBA", (CANVAS_SIDE_PX, CANVAS_SIDE_PX))
    package.draw_shape(ImageDraw(image), package.body_color, package.accent_color)
    return image


def mix_colors(color: str, other_color: str, ratio: float) -> tuple[int, ...]:
    channels = zip(ImageColor.getrgb(color), ImageColor.getrgb(other_color), strict=True)
    return tuple(round(first + (second - first) * ratio) for first, second in channels)


def _draw_bottle(draw: ImageDraw, body_color: str, accent_color: str) -> None:
    draw.polygon(
        [(452, 150), (548, 150), (556, 240), (622, 371), (378, 371), (444, 240)], body_color
    )
    draw.rounded_rectangle((365, 298, 635, 800), 134, body_color)
    draw.rounded_rectangle((365, 600, 635, BASELINE_Y), 55, body_color)
    draw.rounded_rectangle((396, 400, 420, 850), 12, mix_colors(body_color, "white", 0.35))
    draw.rounded_rectangle((440, 95, 560, 165), 16, accent_color)
    draw.rectangle((365, 490, 635, 710), LABEL_COLOR)
    _draw_emblem(draw, (500, 600), accent_color)


def _draw_can(draw: ImageDraw, body_color: str, accent_color: str) -> None:
    draw.rounded_rectangle((360, 250, 640, BASELINE_Y), 22, METAL_COLOR)
    draw.rounded_rectangle((335, 282, 665, 872), 48, body_color)
    draw.rounded_rectangle((360, 330, 382, 825), 11, mix_colors(body_color, "white", 0.35))
    draw.circle((510, 577), 108, LABEL_COLOR)
    _draw_emblem(draw, (510, 577), accent_color)


def _draw_carton(draw: ImageDraw, body_color: str, accent_color: str) -> None:
    shadow_color = mix_colors(body_color, "black", 0.2)
    roof_color = mix_colors(body_color, "white", 0.3)
    draw.rectangle((365, 125, 645, 170), shadow_color)
    draw.polygon([(365, 170), (645, 170), (590, 310), (310, 310)], roof_color)
    draw.polygon([(645, 170), (695, 295), (695, 870), (590, BASELINE_Y), (590, 310)], shadow_color)
    draw.rectangle((310, 310, 590, BASELINE_Y), body_color)
    draw.ellipse((435, 208, 520, 270), LABEL_COLOR)
    draw.rectangle((310, 470, 590, 730), LABEL_COLOR)
    _draw_emblem(draw, (450, 600), accent_color)


def _draw_emblem(draw: ImageDraw, center: tuple[int, int], color: str) -> None:
    x, y = center
    draw.circle(center, 78, color)
    draw.circle((x, y + 14), 32, LABEL_COLOR)
    draw.polygon([(x, y - 52), (x + 28, y - 2), (x - 28, y - 2)], LABEL_COLOR)


PACKAGE_BY_SKU = {
    "00412": Package(_draw_bottle, "#6b2a1a", "#d5372c"),
    "00418": Package(_draw_bottle, "#f5a028", "#e06c12"),
    "00421": Package(_draw_bottle, "#6dbb4a", "#24803f"),
    "00433": Package(_draw_can, "#26262c", "#d5372c"),
    "00437": Package(_draw_can, "#f0776c", "#c93f55"),
    "00520": Package(_draw_bottle, "#389fd9", "#1b5fa8"),
    "00526": Package(_draw_bottle, "#a3d6ee", "#2b8fc9"),
    "00611": Package(_draw_bottle, "#a51f52", "#6d1a46"),
    "00655": Package(_draw_can, "#7447c6", "#3c2a82"),
    "00702": Package(_draw_carton, "#f7b928", "#e8731a"),
    "00708": Package(_draw_carton, "#3f9f63", "#d5372c"),
    "00714": Package(_draw_carton, "#ee8aa0", "#4c9a4a"),
}
