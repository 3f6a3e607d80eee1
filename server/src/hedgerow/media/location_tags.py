"""Overwrites the location in images that are stored without conversion.

No offset changes, so pixels, animation, raw sensor data and a GeoTIFF's georeferencing stay valid.
"""

import mmap
from pathlib import Path
from typing import Literal

from PIL.ExifTags import IFD

from hedgerow.media.limits import DamagedPhotoError

XMP_START = b"<rdf:RDF"
XMP_END = b"</rdf:RDF>"
BIG_TIFF_VERSION = 43
# Also ends a cyclic chain of directories.
MAX_ENTRY_COUNT = 100_000
# The bytes of one value, by TIFF type code. The other types have one byte.
VALUE_SIZES = {3: 2, 4: 4, 5: 8, 8: 2, 9: 4, 10: 8, 11: 4, 12: 8, 13: 4, 16: 8, 17: 8, 18: 8}


def erase_xmp(path: Path) -> None:
    """Replace the properties of each XMP packet with spaces."""
    with path.open("r+b") as file, mmap.mmap(file.fileno(), 0) as data:
        end = 0
        while (start := data.find(XMP_START, end)) >= 0 and (end := data.find(XMP_END, start)) >= 0:
            end += len(XMP_END)
            data[start:end] = b" " * (end - start)


def erase_tiff_gps(path: Path) -> None:
    """Empty the GPS directory of each page of a TIFF, or of a raw photo such as DNG."""
    with path.open("r+b") as file, mmap.mmap(file.fileno(), 0) as data:
        for byte_range in _TiffReader(data).find_gps_ranges():
            data[byte_range] = bytes(byte_range.stop - byte_range.start)


class _TiffReader:
    """Finds byte ranges. Pillow reads the tags' values, but does not tell their offsets."""

    def __init__(self, data: mmap.mmap) -> None:
        self.data = data
        self.byte_order: Literal["little", "big"] = "little" if data[:2] == b"II" else "big"
        is_big_tiff = self._read_integer(2, 2) == BIG_TIFF_VERSION
        self.offset_size = 8 if is_big_tiff else 4
        self.count_size = 8 if is_big_tiff else 2
        self.entry_size = 4 + 2 * self.offset_size
        self.total_entry_count = 0

    def find_gps_ranges(self) -> list[slice]:
        ranges = []
        page_offset = self._read_offset(self.offset_size)
        while page_offset:
            entry_offsets = self._list_entry_offsets(page_offset)
            for entry_offset in entry_offsets:
                if self._read_integer(entry_offset, 2) == IFD.GPSInfo:
                    ranges += self._find_directory_ranges(entry_offset)
            page_offset = self._read_offset(entry_offsets.stop)
        # Values do not overlap, so a larger sum would only make the erasure slow.
        if sum(byte_range.stop - byte_range.start for byte_range in ranges) > 2 * len(self.data):
            raise DamagedPhotoError
        return ranges

    def _find_directory_ranges(self, pointer_entry_offset: int) -> list[slice]:
        """Return the entries and values of the directory that an entry points to."""
        pointer = self._find_value_range(pointer_entry_offset)
        offset = self._read_integer(pointer.start, min(pointer.stop - pointer.start, 8))
        if offset == 0:
            return []
        entry_offsets = self._list_entry_offsets(offset)
        directory_range = self._build_range(offset, entry_offsets.stop - offset)
        return [directory_range, *map(self._find_value_range, entry_offsets)]

    def _list_entry_offsets(self, directory_offset: int) -> range:
        entry_count = self._read_integer(directory_offset, self.count_size)
        self.total_entry_count += entry_count + 1
        if self.total_entry_count > MAX_ENTRY_COUNT:
            raise DamagedPhotoError
        start = directory_offset + self.count_size
        return range(start, start + entry_count * self.entry_size, self.entry_size)

    def _find_value_range(self, entry_offset: int) -> slice:
        """An entry holds a tag, a type, a count, and either its values or their offset."""
        value_size = VALUE_SIZES.get(self._read_integer(entry_offset + 2, 2), 1)
        size = value_size * self._read_offset(entry_offset + 4)
        inline_offset = entry_offset + 4 + self.offset_size
        is_inline = size <= self.offset_size
        return self._build_range(
            inline_offset if is_inline else self._read_offset(inline_offset), size
        )

    def _read_offset(self, offset: int) -> int:
        return self._read_integer(offset, self.offset_size)

    def _read_integer(self, offset: int, size: int) -> int:
        return int.from_bytes(self.data[self._build_range(offset, size)], self.byte_order)

    def _build_range(self, offset: int, size: int) -> slice:
        if offset + size > len(self.data):
            raise DamagedPhotoError
        return slice(offset, offset + size)
