from datetime import timedelta

from hedgerow.core.body_limit import MEGABYTE
from hedgerow.core.errors import ValidationFailedError
from hedgerow.media.schemas import MediaKind

MAX_BYTES = {
    MediaKind.IMAGE: 20 * MEGABYTE,
    MediaKind.VIDEO: 200 * MEGABYTE,
    MediaKind.FILE: 50 * MEGABYTE,
}
MAX_UPLOAD_BYTES = max(MAX_BYTES.values())
MAX_PIXEL_COUNT = 120_000_000
MAX_DURATION_SEC = 180
UNREFERENCED_LIFETIME = timedelta(hours=24)


class RejectedFileError(ValidationFailedError):
    """A 422 whose `reason` the app shows beside the file."""

    def __init__(self, reason: str) -> None:
        super().__init__({"file": reason})


class DamagedPhotoError(RejectedFileError):
    def __init__(self) -> None:
        super().__init__("This photo is damaged or incomplete.")


class TooManyPixelsError(RejectedFileError):
    def __init__(self) -> None:
        super().__init__(f"This is over the limit of {MAX_PIXEL_COUNT // 1_000_000} megapixels.")


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
