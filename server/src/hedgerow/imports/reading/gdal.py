"""Shapefile, GeoPackage, KML and GPX, read with pyogrio."""

from collections.abc import Callable
from pathlib import Path
from typing import Any

import numpy as np
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from shapely.geometry.base import BaseGeometry

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.reading.archive import is_archive_member
from hedgerow.imports.reading.descriptions import parse_description
from hedgerow.imports.reading.encoding import build_encoding_error
from hedgerow.imports.reading.source import (
    MAX_COLUMN_LENGTH,
    MAX_FEATURE_COUNT,
    SourceFeature,
    SourceLayer,
    check_feature_count,
)
from hedgerow.imports.reading.xml_filter import KML_DATA_PREFIX, write_filtered_xml
from hedgerow.imports.schemas import FailureCode, ImportOptions, SkipReason
from hedgerow.points.labels import LabelSet

GPX_LAYERS = ["waypoints", "routes", "tracks"]
GPX_COLUMN_LABELS = {"ele": "Elevation", "cmt": "Comment", "sym": "Symbol"}
DESCRIPTION_COLUMNS = {"description", "desc"}
DESCRIPTION_LABEL = "Description"
# A ground overlay is a picture, whose frame the driver would otherwise read as a polygon.
KML_OPTIONS = {"LIBKML_LAUNDER_FIELD_NAMES": False, "LIBKML_READ_GROUND_OVERLAY": False}
KML_STYLE_COLUMNS = {
    "id",
    "altitudeMode",
    "tessellate",
    "extrude",
    "visibility",
    "drawOrder",
    "icon",
}
# Undefined systems of the GeoPackage standard, as GDAL names them.
UNDEFINED_CRS_MARKER = '["Undefined '
MAX_EXACT_FLOAT = 2**53


def read_shapefile(path: Path, options: ImportOptions) -> list[SourceLayer]:
    pyogrio.set_gdal_config_options({"SHAPE_RESTORE_SHX": not path.with_suffix(".shx").exists()})
    # GDAL reports UTF-8 when the file declares an encoding, and otherwise assumes ISO-8859-1.
    is_declared = _call_gdal(pyogrio.read_info, path)["encoding"] == "UTF-8"
    return [_read_layer(path, encoding=None if is_declared else options.encoding or "UTF-8")]


def read_geopackage(path: Path, options: ImportOptions) -> list[SourceLayer]:
    layers = []
    for name, geometry_type in _call_gdal(pyogrio.list_layers, path):
        if geometry_type is not None:
            layers.append(_read_layer(path, layer=name))
            check_feature_count(sum(len(layer.features) for layer in layers))
    return layers


def read_xml(path: Path, options: ImportOptions) -> list[SourceLayer]:
    pyogrio.set_gdal_config_options(KML_OPTIONS)
    filtered_path = path.with_name("filtered")
    root_name = write_filtered_xml(path, filtered_path, is_archive_member(path))
    filtered_path = filtered_path.replace(filtered_path.with_suffix(f".{root_name}"))
    layer_names = [name for name, _ in _call_gdal(pyogrio.list_layers, filtered_path)]
    layers = [
        _read_layer(filtered_path, layer=name)
        for name in (GPX_LAYERS if root_name == "gpx" else layer_names)
    ]
    for layer in layers:
        layer.has_typed_values = root_name == "gpx"
        for feature in layer.features:
            feature.attributes = _select_xml_attributes(feature.attributes)
    return layers


def _select_xml_attributes(attributes: dict[str, object]) -> dict[str, object]:
    """Drop the columns that the driver adds but this feature does not use, and read its HTML."""
    columns = LabelSet(MAX_COLUMN_LENGTH)
    selected: dict[str, object] = {}
    description = ""
    for column, value in attributes.items():
        if column in DESCRIPTION_COLUMNS:
            description = str(value or "")
        elif value is not None and column not in KML_STYLE_COLUMNS:
            label = GPX_COLUMN_LABELS.get(column, column).removeprefix(KML_DATA_PREFIX)
            selected[columns.add_label(label)] = value
    text, table = parse_description(description, selected)
    if text:
        selected[columns.add_label(DESCRIPTION_LABEL)] = text
    return selected | {columns.add_label(label): value for label, value in table.items()}


def _read_layer(path: Path, **read_options: object) -> SourceLayer:
    metadata, feature_ids, wkb_values, arrays = _call_gdal(
        pyogrio.raw.read,
        path,
        force_2d=True,
        return_fids=True,
        datetime_as_string=True,
        max_features=MAX_FEATURE_COUNT + 1,
        **read_options,
    )
    check_feature_count(len(feature_ids))
    columns = {}
    for name, dtype, array in zip(metadata["fields"], metadata["dtypes"], arrays, strict=True):
        if dtype == "int64" and array.dtype.kind == "f" and (abs(array) >= MAX_EXACT_FLOAT).any():
            columns[name] = _read_exact_integers(path, name, feature_ids, array, read_options)
        else:
            columns[name] = _convert_array(array, dtype)
    features = [
        SourceFeature(_build_geometry(wkb), {name: columns[name][index] for name in columns})
        for index, wkb in enumerate([] if wkb_values is None else wkb_values)
    ]
    crs = metadata["crs"]
    return SourceLayer(features, None if UNDEFINED_CRS_MARKER in (crs or "") else crs)


def _convert_array(array: Any, dtype: str) -> list[object]:
    """Return Python values. pyogrio turns integers and booleans into floats when one is null."""
    if array.dtype.kind != "f":
        return [item.tolist() if isinstance(item, np.ndarray) else item for item in array.tolist()]
    convert = bool if dtype == "bool" else lambda item: float(str(item))
    return [None if np.isnan(item) else convert(item) for item in array]


def _read_exact_integers(
    path: Path, column: str, feature_ids: Any, floats: Any, read_options: dict[str, object]
) -> list[object]:
    """Read the column again without its nulls, so that it stays an integer array."""
    filled_ids = feature_ids[~np.isnan(floats)]
    *_, (integers,) = _call_gdal(
        pyogrio.raw.read, path, columns=[column], fids=filled_ids, **read_options
    )
    integers_by_id = dict(zip(filled_ids.tolist(), integers.tolist(), strict=True))
    return [integers_by_id.get(feature_id) for feature_id in feature_ids.tolist()]


def _build_geometry(wkb: bytes | None) -> BaseGeometry | SkipReason:
    if wkb is None:
        return SkipReason.NO_GEOMETRY
    geometry = shapely.from_wkb(wkb, on_invalid="fix")
    return SkipReason.INVALID_GEOMETRY if geometry is None else geometry


def _call_gdal(function: Callable[..., Any], path: Path, **arguments: object) -> Any:
    try:
        return function(path, **arguments)
    except UnicodeDecodeError as error:
        if arguments.get("encoding") is None:
            raise UnreadableFileError(FailureCode.CORRUPT) from error
        raise build_encoding_error(error) from error
    except (DataSourceError, DataLayerError) as error:
        raise UnreadableFileError(FailureCode.CORRUPT) from error
