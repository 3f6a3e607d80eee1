"""Moves a layer to WGS84 longitude and latitude."""

from contextlib import suppress

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError

from hedgerow.imports.errors import InputRequiredError, UnreadableFileError
from hedgerow.imports.reading.source import WGS84_CODE, SourceLayer
from hedgerow.imports.schemas import FailureCode, ImportOptions, ImportQuestion, QuestionKind

# About one millimetre. Coordinates that are already WGS84 are not rounded.
COORDINATE_DECIMALS = 8
WGS84_SEMI_MAJOR_METRES = 6_378_137
GRID_FILE_MARKERS = ("PARAMETERFILE", "nadgrids=/", "nadgrids=http", "+init=")


def reproject_layer(layer: SourceLayer, options: ImportOptions) -> str | None:
    """Transform the layer's geometries in place, and return the name of its coordinate system."""
    features = [item for item in layer.features if isinstance(item.geometry, shapely.Geometry)]
    geometries = np.array([feature.geometry for feature in features], dtype=object)
    coordinates = shapely.get_coordinates(geometries)
    coordinates = coordinates[np.isfinite(coordinates).all(axis=1)]
    if len(coordinates) == 0:
        return None
    x, y = np.median(coordinates, axis=0).tolist()
    if any(marker in (layer.crs or "") for marker in GRID_FILE_MARKERS):
        raise UnreadableFileError(FailureCode.EXTERNAL_REFERENCE)

    # The file's own system counts only if it puts the features on Earth.
    for definition in filter(None, (layer.crs, options.coordinate_system)):
        with suppress(ProjError):
            crs = _load_crs(definition)
            transformer = _create_transformer(crs)
            if is_valid_position(*transformer.transform(x, y)):
                transformed = _transform_geometries(geometries, transformer)
                for feature, geometry in zip(features, transformed, strict=True):
                    feature.geometry = geometry
                return crs.name
    raise InputRequiredError(ImportQuestion(kind=QuestionKind.COORDINATE_SYSTEM, position=(x, y)))


def is_valid_position(longitude: float, latitude: float) -> bool:
    return abs(longitude) <= 180 and abs(latitude) <= 90


def _load_crs(definition: str) -> CRS:
    """Prefer the registry's entry, since an ESRI definition lacks the datum shift."""
    crs = CRS(definition).to_2d()
    epsg_code = None if crs.is_bound else crs.to_epsg()
    return CRS.from_epsg(epsg_code) if epsg_code else crs


def _create_transformer(crs: CRS) -> Transformer:
    # Without a known datum shift, only a datum on the WGS84 or GRS80 ellipsoid is close enough.
    is_modern = bool(crs.ellipsoid and crs.ellipsoid.semi_major_metre == WGS84_SEMI_MAJOR_METRES)
    return Transformer.from_crs(crs, WGS84_CODE, always_xy=True, allow_ballpark=is_modern)


def _transform_geometries(
    geometries: NDArray[np.object_], transformer: Transformer
) -> NDArray[np.object_]:
    def transform_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
        if transformer.name == "noop":
            return coordinates
        positions = np.column_stack(transformer.transform(coordinates[:, 0], coordinates[:, 1]))
        return positions.round(COORDINATE_DECIMALS)

    return shapely.transform(geometries, transform_coordinates)
