"""Identifies a file by its first bytes. Its name and declared type are never trusted."""

import re
from dataclasses import dataclass
from pathlib import Path

from hedgerow.media.schemas import MediaKind

HEADER_BYTES = 64
MAX_BOX_COUNT = 32


@dataclass(frozen=True)
class StoredFormat:
    """The format in which an upload is stored. `name` is Pillow's or FFmpeg's."""

    kind: MediaKind
    mime: str
    name: str = ""
    extensions: tuple[str, ...] = ()


@dataclass(frozen=True)
class Content:
    """What the stored bytes contain. Dimensions are as displayed."""

    format: StoredFormat
    width: int | None = None
    height: int | None = None
    duration_sec: float | None = None


JPEG = StoredFormat(MediaKind.IMAGE, "image/jpeg", "JPEG", (".jpg", ".jpeg"))
PNG = StoredFormat(MediaKind.IMAGE, "image/png", "PNG", (".png",))
GIF = StoredFormat(MediaKind.IMAGE, "image/gif", "GIF", (".gif",))
WEBP = StoredFormat(MediaKind.IMAGE, "image/webp", "WEBP", (".webp",))
MP4 = StoredFormat(MediaKind.VIDEO, "video/mp4", "mp4", (".mp4", ".m4v"))
QUICKTIME = StoredFormat(MediaKind.VIDEO, "video/quicktime", "mov", (".mov",))
WEBM = StoredFormat(MediaKind.VIDEO, "video/webm", "webm", (".webm",))
# Phones play neither, so they are accepted only as files.
MATROSKA = StoredFormat(MediaKind.FILE, "video/matroska", "matroska")
AVI = StoredFormat(MediaKind.FILE, "video/x-msvideo", "avi")
TIFF = StoredFormat(MediaKind.FILE, "image/tiff")
PDF = StoredFormat(MediaKind.FILE, "application/pdf")
BINARY = StoredFormat(MediaKind.FILE, "application/octet-stream")

FORMATS_BY_SIGNATURE = {
    rb"\xff\xd8\xff": JPEG,
    rb"....ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])": JPEG,
    rb"\x89PNG\r\n": PNG,
    rb"GIF8[79]a": GIF,
    rb"RIFF....WEBP": WEBP,
    rb"....ftypqt  |\x00...(moov|mdat|wide)": QUICKTIME,
    rb"....ftyp(iso|mp4|mmp4|avc1|M4V|3g[p2]|MSNV|XAVC|dash)": MP4,
    rb"\x1a\x45\xdf\xa3.*webm": WEBM,
    rb"\x1a\x45\xdf\xa3.*matroska": MATROSKA,
    rb"RIFF....AVI ": AVI,
    # The last two are an Olympus raw photo, which is a TIFF with its own version number.
    rb"II[*+]\x00|MM\x00[*+]|IIR[OS]\x08\x00|MMOR\x00\x00": TIFF,
    rb"%PDF-": PDF,
}
IMAGE_SEQUENCE_SIGNATURE = rb"....ftyp(avis|msf1|hev[cx])"


def detect_format(path: Path) -> StoredFormat:
    with path.open("rb") as file:
        header = file.read(HEADER_BYTES)
    for signature, stored_format in FORMATS_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return stored_format
    return BINARY


def is_image_sequence(path: Path) -> bool:
    """Whether the file is an animated AVIF or HEIF."""
    with path.open("rb") as file:
        return re.match(IMAGE_SEQUENCE_SIGNATURE, file.read(HEADER_BYTES), re.DOTALL) is not None


def is_media_box_truncated(path: Path) -> bool:
    """Whether an ISO base media file, such as HEIC, ends inside its `mdat` box."""
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        for _ in range(MAX_BOX_COUNT):
            file.seek(offset)
            header = file.read(16)
            box_size = int.from_bytes(header[:4])
            offset += int.from_bytes(header[8:]) if box_size == 1 else box_size
            if box_size == 0 or offset > file_size:
                return offset > file_size and header[4:8] == b"mdat"
    return False


def correct_extension(file_name: str, stored_format: StoredFormat) -> str:
    """Return `file_name` with the extension of the stored bytes, such as `.jpg` for `.heic`."""
    if not stored_format.extensions or file_name.lower().endswith(stored_format.extensions):
        return file_name
    return Path(file_name).stem + stored_format.extensions[0]
