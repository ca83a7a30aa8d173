"""Converts an uploaded image to upright JPEGs of bounded size, without metadata."""

import io
from contextlib import suppress
from dataclasses import dataclass

from PIL import ExifTags, Image, ImageOps

from vereda.errors import ApiError, ErrorCode
from vereda.features.media.schemas import MediaSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_CONTENT_TYPE = "image/jpeg"
JPEG_QUALITY = 85
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
FULL_SIDE_PX = 1600
THUMBNAIL_SIDE_PX = 400


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    content_by_size: dict[MediaSize, bytes]


def process_image(content: bytes) -> ProcessedImage:
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(
            ErrorCode.TOO_LARGE, f"file: {len(content)} bytes exceed the limit of {MAX_FILE_BYTES}"
        )
    image = _decode_image(content)
    thumbnail = _shrink_image(image, THUMBNAIL_SIDE_PX)
    return ProcessedImage(
        width=image.width,
        height=image.height,
        content_by_size={
            MediaSize.FULL: _encode_jpeg(image),
            MediaSize.THUMBNAIL: _encode_jpeg(thumbnail),
        },
    )


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Decodes a large JPEG at a reduced scale, which saves time and memory.
            image.draft(None, _compute_bounded_size(image, FULL_SIDE_PX))
            flattened = _flatten_image(_shrink_image(image, FULL_SIDE_PX))
            return _apply_orientation(flattened, image.getexif())
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.TOO_LARGE, f"file: the image has more than {MAX_PIXEL_COUNT} pixels"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file: expected a complete JPEG, PNG or WebP image"
        ) from error


def _compute_bounded_size(image: Image.Image, max_side_px: int) -> tuple[int, int]:
    scale = min(1, max_side_px / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _shrink_image(image: Image.Image, max_side_px: int) -> Image.Image:
    # `Image.thumbnail` can round the short side of a narrow image to 0.
    return image.resize(_compute_bounded_size(image, max_side_px))


def _apply_orientation(image: Image.Image, source_exif: Image.Exif) -> Image.Image:
    """Copy only the orientation, because `exif_transpose` fails on any other malformed tag."""
    # Pillow raises IndexError for an orientation tag that has no value.
    with suppress(IndexError):
        image.getexif()[ExifTags.Base.Orientation] = source_exif.get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(image)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which has neither transparency nor metadata."""
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    flattened = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        flattened.paste(foreground, mask=foreground)
    else:
        flattened.paste(image)
    return flattened


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
