"""GeoJSON, read with `json` and shapely.

GDAL's driver is not used: it fetches a linked CRS, and it gives each property one type and one
position for the whole file, which would change an export on its way back in.
"""

import json
import re
from pathlib import Path
from typing import Any

from pydantic import ValidationError
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.reading.encoding import read_text
from hedgerow.imports.reading.source import (
    WGS84_CODE,
    SourceFeature,
    SourceLayer,
    check_feature_count,
)
from hedgerow.imports.schemas import FailureCode, ImportOptions, SkipReason
from hedgerow.points.interchange import DECLARATIONS_ADAPTER, DECLARATIONS_MEMBER

EPSG_NAME_PATTERN = re.compile(r"EPSG\b.*?([0-9]{4,6})$", re.IGNORECASE)
JsonObject = dict[str, Any]


def read_geojson(path: Path, options: ImportOptions) -> list[SourceLayer]:
    text = read_text(path, options)
    if not text.strip():
        raise UnreadableFileError(FailureCode.EMPTY)
    try:
        document = json.loads(text, strict=False)
        members = _list_features(document)
        check_feature_count(len(members))
        features = [_build_feature(member) for member in members]
        return [SourceLayer(features, _get_crs(document))]
    except (ValueError, TypeError, AttributeError, RecursionError, ValidationError) as error:
        raise UnreadableFileError(FailureCode.CORRUPT) from error


def _list_features(document: Any) -> list[JsonObject]:
    match document:
        case {"type": "FeatureCollection", "features": [*members]}:
            return members
        case [{"type": "Feature"}, *_]:
            return list(document)
        case {"type": "Feature"}:
            return [document]
        case {"type": str(), "coordinates": _} | {"type": "GeometryCollection"}:
            return [{"geometry": document}]
    raise UnreadableFileError(FailureCode.UNSUPPORTED)


def _get_crs(document: object) -> str | None:
    """Read the `crs` member of GeoJSON 2008, which some writers put in each geometry."""
    match document:
        case {"crs": {"type": "link" | "url" | "URL"}}:
            raise UnreadableFileError(FailureCode.EXTERNAL_REFERENCE)
        case {"crs": {"properties": {"name": str(name)}}} if name.endswith("CRS84"):
            return WGS84_CODE
        case {"crs": {"properties": {"name": str(name)}}}:
            epsg_match = EPSG_NAME_PATTERN.search(name)
            return f"EPSG:{epsg_match[1]}" if epsg_match else None
        case {"crs": {"properties": {"code": int(code)}}}:
            return f"EPSG:{code}"
        case {"features": [member, *_]} | [member, *_] | {"geometry": member}:
            return _get_crs(member)
    return WGS84_CODE


def _build_feature(member: JsonObject) -> SourceFeature:
    feature = SourceFeature(
        _build_geometry(member.get("geometry")), dict(member.get("properties") or {})
    )
    if DECLARATIONS_MEMBER in member:
        feature.declarations = DECLARATIONS_ADAPTER.validate_python(member[DECLARATIONS_MEMBER])
    return feature


def _build_geometry(geometry: JsonObject | None) -> BaseGeometry | SkipReason:
    if geometry is None:
        return SkipReason.NO_GEOMETRY
    try:
        return shape(_drop_extra_ordinates(geometry))
    except (ShapelyError, ValueError, TypeError, LookupError, AttributeError, OverflowError):
        return SkipReason.INVALID_GEOMETRY


def _drop_extra_ordinates(node: Any) -> Any:
    """Cut each position to x and y: shapely refuses a fourth ordinate, and a mix of 2D and 3D."""
    if isinstance(node, dict):
        return {key: _drop_extra_ordinates(value) for key, value in node.items()}
    if not isinstance(node, list) or not node:
        return node
    is_position = not isinstance(node[0], list | dict)
    return node[:2] if is_position else [_drop_extra_ordinates(child) for child in node]
