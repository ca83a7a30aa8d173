"""Converts an uploaded image to upright JPEGs of bounded size, without metadata."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps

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
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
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
            image.thumbnail((FULL_SIDE_PX, FULL_SIDE_PX))
            return _flatten_image(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.TOO_LARGE, f"file: the image has more than {MAX_PIXEL_COUNT} pixels"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file: expected a complete JPEG, PNG or WebP image"
        ) from error


def _flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which has neither transparency nor metadata."""
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    return flattened


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
