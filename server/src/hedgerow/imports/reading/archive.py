"""Extracts ZIP and KMZ members under generated names, so that no member name becomes a path."""

import shutil
import zlib
from pathlib import Path, PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.schemas import FailureCode

MAX_UNPACKED_BYTES = 500 * 1024 * 1024
ENCRYPTED_FLAG = 0x1
MEMBER_PREFIX = "member_"
SHAPEFILE_SUFFIXES = (".shp", ".shx", ".dbf", ".prj", ".cpg")
SPATIAL_SUFFIXES = {".shp", ".gpkg", ".kml", ".gpx", ".geojson"}
# Beside a spatial file these are usually metadata or lookup tables.
GENERIC_SUFFIXES = {".csv", ".json"}
REPORTED_SUFFIXES = SPATIAL_SUFFIXES | GENERIC_SUFFIXES | {".zip", ".kmz", ".vrt"}

Members = dict[PurePosixPath, ZipInfo]


def extract_datasets(path: Path) -> tuple[list[Path], int]:
    """Extract each dataset beside `path`. Also return how many data files were left out."""
    try:
        with ZipFile(path) as archive:
            members = _list_members(archive)
            dataset_names = _select_datasets(members)
            dataset_paths = [
                _extract_dataset(archive, members, name, path.with_name(f"{MEMBER_PREFIX}{index}"))
                for index, name in enumerate(dataset_names)
            ]
    except (BadZipFile, zlib.error, EOFError, NotImplementedError, ValueError) as error:
        raise UnreadableFileError(FailureCode.CORRUPT) from error
    data_file_count = sum(name.suffix in REPORTED_SUFFIXES for name in members)
    return dataset_paths, data_file_count - len(dataset_paths)


def is_archive_member(path: Path) -> bool:
    return path.name.startswith(MEMBER_PREFIX)


def _list_members(archive: ZipFile) -> Members:
    # `zipfile` stops at a member's declared size, so the declared sizes bound the output.
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise UnreadableFileError(FailureCode.UNPACKED_TOO_LARGE)
    members = {
        PurePosixPath(member.filename.replace("\\", "/").lower()): member
        for member in archive.infolist()
        if not member.is_dir()
    }
    # macOS adds a binary `._name` metadata file for each file.
    return {name: member for name, member in members.items() if not name.name.startswith("._")}


def _select_datasets(members: Members) -> list[PurePosixPath]:
    suffixes = {name.suffix for name in members}
    for dataset_suffixes in (SPATIAL_SUFFIXES, GENERIC_SUFFIXES):
        if suffixes & dataset_suffixes:
            return [name for name in members if name.suffix in dataset_suffixes]
    if not members:
        raise UnreadableFileError(FailureCode.EMPTY)
    if ".vrt" in suffixes:
        raise UnreadableFileError(FailureCode.EXTERNAL_REFERENCE)
    if suffixes.intersection(SHAPEFILE_SUFFIXES):
        raise UnreadableFileError(FailureCode.SHAPEFILE_INCOMPLETE)
    raise UnreadableFileError(FailureCode.UNSUPPORTED)


def _extract_dataset(archive: ZipFile, members: Members, name: PurePosixPath, stem: Path) -> Path:
    for suffix in SHAPEFILE_SUFFIXES if name.suffix == ".shp" else [name.suffix]:
        if member := members.get(name.with_suffix(suffix)):
            _extract_member(archive, member, stem.with_suffix(suffix))
    return stem.with_suffix(name.suffix)


def _extract_member(archive: ZipFile, member: ZipInfo, destination: Path) -> None:
    if member.flag_bits & ENCRYPTED_FLAG:
        raise UnreadableFileError(FailureCode.ENCRYPTED)
    # The other methods decompress a whole block in memory, however large it is.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise UnreadableFileError(FailureCode.UNSUPPORTED)
    with archive.open(member) as source, destination.open("wb") as target:
        shutil.copyfileobj(source, target)
