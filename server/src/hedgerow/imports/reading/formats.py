"""Chooses the reader for an uploaded file, or for each dataset in an archive."""

from collections.abc import Callable
from pathlib import Path

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.reading.archive import SHAPEFILE_SUFFIXES, extract_datasets
from hedgerow.imports.reading.csv_table import read_csv
from hedgerow.imports.reading.gdal import read_geopackage, read_shapefile, read_xml
from hedgerow.imports.reading.geojson import read_geojson
from hedgerow.imports.reading.source import SourceLayer, check_feature_count
from hedgerow.imports.schemas import FailureCode, ImportOptions

ARCHIVE_SUFFIXES = {".zip", ".kmz"}
READERS: dict[str, Callable[[Path, ImportOptions], list[SourceLayer]]] = {
    ".geojson": read_geojson,
    ".json": read_geojson,
    ".csv": read_csv,
    ".tsv": read_csv,
    ".txt": read_csv,
    ".kml": read_xml,
    ".gpx": read_xml,
    ".xml": read_xml,
    ".shp": read_shapefile,
    ".gpkg": read_geopackage,
}


def read_layers(path: Path, options: ImportOptions) -> tuple[list[SourceLayer], int]:
    """Return the layers and the number of ignored archive members.

    `path` has the upload's lower-case suffix and is alone in a scratch directory.
    """
    dataset_paths, ignored_count = _find_datasets(path)
    layers: list[SourceLayer] = []
    for dataset_path in dataset_paths:
        layers += READERS[dataset_path.suffix](dataset_path, options)
        check_feature_count(sum(len(layer.features) for layer in layers))
    return [layer for layer in layers if layer.features], ignored_count


def _find_datasets(path: Path) -> tuple[list[Path], int]:
    if path.stat().st_size == 0:
        raise UnreadableFileError(FailureCode.EMPTY)
    if path.suffix in ARCHIVE_SUFFIXES:
        return extract_datasets(path)
    if path.suffix in SHAPEFILE_SUFFIXES:
        raise UnreadableFileError(FailureCode.SHAPEFILE_INCOMPLETE)
    if path.suffix == ".vrt":
        raise UnreadableFileError(FailureCode.EXTERNAL_REFERENCE)
    if path.suffix not in READERS:
        raise UnreadableFileError(FailureCode.UNSUPPORTED)
    return [path], 0
