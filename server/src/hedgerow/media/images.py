from pathlib import Path
from typing import Any

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from hedgerow.media.formats import JPEG, Content, StoredFormat, is_media_box_truncated
from hedgerow.media.limits import (
    MAX_PIXEL_COUNT,
    DamagedPhotoError,
    TooManyPixelsError,
    check_pixel_count,
)

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT

DECODERS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF")
# Everything else, EXIF, XMP and comments included, can hold a location.
KEPT_INFO_KEYS = ("icc_profile", "transparency")
ENCODING_QUALITY = 88


def convert_image(source_path: Path, output_path: Path, stored_format: StoredFormat) -> Content:
    """Write the image's pixels upright and without metadata."""
    # The HEIC decoder fills missing tiles in without an error.
    if is_media_box_truncated(source_path):
        raise DamagedPhotoError
    try:
        with Image.open(source_path, formats=DECODERS) as source:
            check_pixel_count(*source.size)
            image = ImageOps.exif_transpose(source)
    except Image.DecompressionBombError:
        raise TooManyPixelsError from None
    except (OSError, SyntaxError, ValueError, IndexError, EOFError, RuntimeError):
        raise DamagedPhotoError from None

    # A JPEG's own quantization tables lose the least, and keep its size.
    tables = getattr(source, "quantization", None)
    options: dict[str, Any] = {"qtables": tables} if tables else {"quality": ENCODING_QUALITY}
    image.info = {key: image.info[key] for key in KEPT_INFO_KEYS if key in image.info}
    if stored_format == JPEG:
        image = convert_to_rgb(image)
    icc_profile = image.info.get("icc_profile")
    image.save(output_path, stored_format.name, icc_profile=icc_profile, **options)
    return Content(stored_format, image.width, image.height)


def read_image(path: Path, min_side: int) -> Image.Image:
    """Decode a stored image. A JPEG is reduced while decoding, to no less than `min_side`."""
    with Image.open(path, formats=DECODERS) as image:
        image.draft(None, (min_side, min_side))
        image.load()
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return an image that JPEG can hold. Transparent areas become white."""
    if image.mode == "RGB":
        return image
    if image.mode.startswith("I;16"):
        image = image.point(lambda level: level / 256)
    rgba_image = image.convert("RGBA")
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    return rgb_image
