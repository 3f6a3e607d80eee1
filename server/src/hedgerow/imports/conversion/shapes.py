"""Reduces any geometry to what a point can have."""

from collections import Counter
from collections.abc import Iterator

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry

from hedgerow.imports.errors import SkippedFeatureError
from hedgerow.imports.schemas import NoteKind, SkipReason


def extract_shapes(
    geometry: BaseGeometry | SkipReason, notes: Counter[NoteKind]
) -> list[BaseGeometry]:
    """Return one valid area if `geometry` has polygons, and otherwise each of its points."""
    if isinstance(geometry, SkipReason):
        raise SkippedFeatureError(geometry)
    if geometry.is_empty:
        raise SkippedFeatureError(SkipReason.NO_GEOMETRY)
    if not (np.abs(shapely.get_coordinates(geometry)) <= (180, 90)).all():
        raise SkippedFeatureError(SkipReason.OUT_OF_RANGE)
    if isinstance(geometry, shapely.Polygon | shapely.MultiPolygon):
        return [_repair_area(geometry, notes)]

    parts = list(_list_parts(geometry))
    polygons = [part for part in parts if isinstance(part, shapely.Polygon)]
    points: list[BaseGeometry] = [part for part in parts if isinstance(part, shapely.Point)]
    if not polygons and not points:
        raise SkippedFeatureError(SkipReason.LINE)
    notes[NoteKind.PARTS_DROPPED] += len(polygons or points) < len(parts)
    if not polygons:
        return points
    area = polygons[0] if len(polygons) == 1 else shapely.MultiPolygon(polygons)
    return [_repair_area(area, notes)]


def _list_parts(geometry: BaseGeometry) -> Iterator[BaseGeometry]:
    if isinstance(geometry, BaseMultipartGeometry):
        for part in geometry.geoms:
            yield from _list_parts(part)
    elif not geometry.is_empty:
        yield geometry


def _repair_area(area: BaseGeometry, notes: Counter[NoteKind]) -> BaseGeometry:
    if area.is_valid:
        return area
    # `structure` merges overlapping parts, where the default would cut the overlap out.
    repaired_area = shapely.make_valid(area, method="structure", keep_collapsed=False)
    if repaired_area.is_empty:
        raise SkippedFeatureError(SkipReason.INVALID_GEOMETRY)
    notes[NoteKind.REPAIRED] += 1
    return repaired_area
