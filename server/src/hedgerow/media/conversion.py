"""Checks an upload's bytes and writes the version that is served."""

import os
from pathlib import Path

from hedgerow.core.uploads import Upload, check_upload_size
from hedgerow.media.chunks import copy_png, copy_webp
from hedgerow.media.formats import (
    GIF,
    JPEG,
    PNG,
    TIFF,
    WEBP,
    Content,
    StoredFormat,
    detect_format,
    is_image_sequence,
)
from hedgerow.media.images import convert_image
from hedgerow.media.limits import MAX_BYTES, MAX_DURATION_SEC, RejectedFileError
from hedgerow.media.location_tags import erase_tiff_gps, erase_xmp
from hedgerow.media.schemas import MediaKind
from hedgerow.media.videos import convert_video

MISMATCH_REASONS = {
    MediaKind.IMAGE: "This isn't a photo. Use JPEG, HEIC, PNG, WebP or GIF.",
    MediaKind.VIDEO: "This isn't a video. Use MP4, MOV or WebM.",
}


def convert_upload(
    upload: Upload, declared_kind: MediaKind | None, output_path: Path
) -> tuple[MediaKind, Content]:
    """Write `output_path` and return what it holds.

    A photo or video that is declared as a file has a file's limits, and still loses its location.
    """
    stored_format = detect_format(upload.path)
    check_upload_size(upload.size_bytes, MAX_BYTES[declared_kind or stored_format.kind])

    if MediaKind.FILE in (declared_kind, stored_format.kind):
        content = _convert_file(upload.path, output_path, stored_format)
    elif stored_format.kind == MediaKind.IMAGE:
        content = convert_image(upload.path, output_path, stored_format)
    else:
        content = convert_video(upload.path, output_path, stored_format, keeps_all_sound=False)

    kind = declared_kind or content.format.kind
    _check_content(upload, kind, content)
    if not output_path.exists():
        upload.path.rename(output_path)
    with output_path.open("rb") as output:
        os.fsync(output.fileno())
    return kind, content


def _convert_file(source_path: Path, output_path: Path, stored_format: StoredFormat) -> Content:
    """Remove the location and keep every frame. Some formats are changed in `source_path`."""
    if is_image_sequence(source_path):
        raise RejectedFileError("This animation can't be kept whole. Save it as MP4, GIF or WebP.")
    if stored_format == JPEG:
        return convert_image(source_path, output_path, stored_format)
    if stored_format.mime.startswith("video/"):
        return convert_video(source_path, output_path, stored_format, keeps_all_sound=True)
    if stored_format == PNG:
        copy_png(source_path, output_path)
    elif stored_format == WEBP:
        copy_webp(source_path, output_path)
    elif stored_format == GIF:
        erase_xmp(source_path)
    elif stored_format == TIFF:
        erase_tiff_gps(source_path)
        erase_xmp(source_path)
    return Content(stored_format)


def _check_content(upload: Upload, kind: MediaKind, content: Content) -> None:
    if kind not in (MediaKind.FILE, content.format.kind):
        raise RejectedFileError(MISMATCH_REASONS[kind])
    check_upload_size(upload.size_bytes, MAX_BYTES[kind])
    if kind == MediaKind.VIDEO and round(content.duration_sec or 0) > MAX_DURATION_SEC:
        raise RejectedFileError(f"This is over the limit of {MAX_DURATION_SEC // 60} minutes.")
