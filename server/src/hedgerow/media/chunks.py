"""Copies a PNG or WebP without its metadata. Nothing is decoded, so every frame and bit stays.

Pillow cannot do this: it encodes the frames again, and holds all of them in memory meanwhile.
"""

import struct
from pathlib import Path

from PIL import ExifTags, Image, PngImagePlugin

from hedgerow.media.limits import DamagedPhotoError

PNG_SIGNATURE_SIZE = 8
RIFF_HEADER_SIZE = 12
CHUNK_HEADER_SIZE = 8
PNG_CHECKSUM_SIZE = 4
# Pixels, animation, colour and resolution. Any other chunk can hold a location.
PNG_PIXEL_CHUNKS = {b"IHDR", b"PLTE", b"tRNS", b"IDAT", b"IEND", b"acTL", b"fcTL", b"fdAT"}
PNG_DISPLAY_CHUNKS = {b"iCCP", b"sRGB", b"gAMA", b"cHRM", b"cICP", b"sBIT", b"bKGD", b"pHYs"}
KEPT_PNG_CHUNKS = PNG_PIXEL_CHUNKS | PNG_DISPLAY_CHUNKS
KEPT_WEBP_CHUNKS = {b"VP8X", b"VP8 ", b"VP8L", b"ALPH", b"ANIM", b"ANMF", b"ICCP"}
WEBP_XMP_FLAG = 0b100
MAX_CHUNK_COUNT = 100_000


def copy_png(source_path: Path, output_path: Path) -> None:
    data = source_path.read_bytes()
    offset = PNG_SIGNATURE_SIZE
    with output_path.open("wb") as output:
        output.write(data[:offset])
        for _ in range(MAX_CHUNK_COUNT):
            size, name = struct.unpack(">I4s", _read_bytes(data, offset, CHUNK_HEADER_SIZE))
            chunk = _read_bytes(data, offset, CHUNK_HEADER_SIZE + size + PNG_CHECKSUM_SIZE)
            offset += len(chunk)
            if name in KEPT_PNG_CHUNKS:
                output.write(chunk)
            elif name == b"eXIf":
                exif = chunk[CHUNK_HEADER_SIZE:-PNG_CHECKSUM_SIZE]
                PngImagePlugin.putchunk(output, name, _keep_orientation(exif))
            if name == b"IEND":
                return
    raise DamagedPhotoError


def copy_webp(source_path: Path, output_path: Path) -> None:
    data = source_path.read_bytes()
    end_offset = CHUNK_HEADER_SIZE + int.from_bytes(data[4:8], "little")
    offset = RIFF_HEADER_SIZE
    body = bytearray(b"WEBP")
    for _ in range(MAX_CHUNK_COUNT):
        name, size = struct.unpack("<4sI", _read_bytes(data, offset, CHUNK_HEADER_SIZE))
        payload = _read_bytes(data, offset + CHUNK_HEADER_SIZE, size)
        offset += CHUNK_HEADER_SIZE + size + size % 2
        if name == b"VP8X" and payload:
            payload = bytes([payload[0] & ~WEBP_XMP_FLAG]) + payload[1:]
        if name in KEPT_WEBP_CHUNKS:
            body += _build_riff_chunk(name, payload)
        elif name == b"EXIF":
            body += _build_riff_chunk(name, _keep_orientation(payload))
        if offset >= end_offset:
            output_path.write_bytes(_build_riff_chunk(b"RIFF", bytes(body)))
            return
    raise DamagedPhotoError


def _read_bytes(data: bytes, offset: int, size: int) -> bytes:
    if offset + size > len(data):
        raise DamagedPhotoError
    return data[offset : offset + size]


def _build_riff_chunk(name: bytes, payload: bytes) -> bytes:
    return name + struct.pack("<I", len(payload)) + payload + bytes(len(payload) % 2)


def _keep_orientation(exif_data: bytes) -> bytes:
    """Return EXIF data that holds only the orientation of `exif_data`, if it is not upright."""
    source_exif, exif = Image.Exif(), Image.Exif()
    try:
        source_exif.load(exif_data)
        if (orientation := source_exif.get(ExifTags.Base.Orientation)) in range(2, 9):
            exif[ExifTags.Base.Orientation] = orientation
        return exif.tobytes().removeprefix(b"Exif\0\0")
    except (SyntaxError, ValueError, TypeError, IndexError, struct.error):
        raise DamagedPhotoError from None
