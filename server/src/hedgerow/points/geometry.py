"""GeoJSON geometry in WGS84 longitude, latitude: its schemas, validation and measurement."""

from itertools import pairwise
from typing import Annotated, Literal

import numpy as np
import shapely
from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pyproj import Geod

from hedgerow.core.schemas import Schema

MAX_VERTEX_COUNT = 50_000
SQUARE_METRES_PER_HECTARE = 10_000
WGS84 = Geod(ellps="WGS84")
DEFAULT_INVALID_AREA_MESSAGE = "The outline must enclose an area and must not cross itself."
# By the reason that GEOS reports.
INVALID_AREA_MESSAGES = {
    "Hole lies outside shell": "Each hole must stay inside the outline.",
    "Holes are nested": "One hole must not lie inside another.",
    "Nested shells": "One part of the area must not lie inside another.",
}

Longitude = Annotated[float, Field(strict=True, ge=-180, le=180, allow_inf_nan=False)]
Latitude = Annotated[float, Field(strict=True, ge=-90, le=90, allow_inf_nan=False)]
Position = tuple[Longitude, Latitude]
Ring = Annotated[list[Position], Field(min_length=4, fail_fast=True)]
Rings = Annotated[list[Ring], Field(min_length=1, fail_fast=True)]


class PointGeometry(Schema):
    type: Literal["Point"]
    coordinates: Position


class PolygonGeometry(Schema):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygonGeometry(Schema):
    type: Literal["MultiPolygon"]
    coordinates: Annotated[list[Rings], Field(min_length=1, fail_fast=True)]


AreaGeometry = PolygonGeometry | MultiPolygonGeometry
Geometry = Annotated[PointGeometry | AreaGeometry, Field(discriminator="type")]


def get_polygons(geometry: AreaGeometry) -> list[Rings]:
    return [geometry.coordinates] if geometry.type == "Polygon" else geometry.coordinates


def build_shape(geometry: AreaGeometry) -> shapely.MultiPolygon:
    # shapely copies an array at once, but a list one position at a time.
    polygons = [[np.array(ring) for ring in rings] for rings in get_polygons(geometry)]
    return shapely.MultiPolygon([(shell, holes) for shell, *holes in polygons])


def compute_bounds(geometry: Geometry) -> tuple[float, float, float, float]:
    """Return west, south, east and north."""
    if geometry.type == "Point":
        return (*geometry.coordinates, *geometry.coordinates)
    positions = [position for shell, *_ in get_polygons(geometry) for position in shell]
    longitudes, latitudes = zip(*positions, strict=True)
    return min(longitudes), min(latitudes), max(longitudes), max(latitudes)


def compute_area_m2(geometry: Geometry) -> float | None:
    """Return the geodesic area without holes, whichever way the rings wind."""
    if geometry.type == "Point":
        return None
    area_m2 = sum(
        _compute_ring_area_m2(shell) - sum(map(_compute_ring_area_m2, holes))
        for shell, *holes in get_polygons(geometry)
    )
    return round(area_m2, 2)


def _compute_ring_area_m2(ring: Ring) -> float:
    longitudes, latitudes = zip(*ring, strict=True)
    signed_area_m2, _ = WGS84.polygon_area_perimeter(longitudes, latitudes)
    return abs(signed_area_m2)


def _check_area(geometry: AreaGeometry) -> None:
    rings = [ring for polygon in get_polygons(geometry) for ring in polygon]
    # A ring's last position repeats its first and is not a vertex of its own.
    if sum(len(ring) - 1 for ring in rings) > MAX_VERTEX_COUNT:
        raise ValueError(f"An area can have at most {MAX_VERTEX_COUNT:,} corners.")
    if any(ring[0] != ring[-1] for ring in rings):
        raise ValueError("Each outline must end where it starts.")
    if any(abs(end[0] - start[0]) > 180 for ring in rings for start, end in pairwise(ring)):
        raise ValueError("The outline crosses the 180° meridian. Split it into two parts there.")
    shape = build_shape(geometry)
    if not shape.is_valid:
        reason = shapely.is_valid_reason(shape).partition("[")[0]
        raise ValueError(INVALID_AREA_MESSAGES.get(reason, DEFAULT_INVALID_AREA_MESSAGE))


def _validate_geometry(value: object, validate: ValidatorFunctionWrapHandler) -> Geometry:
    """Report any problem as one error on the geometry, instead of one for each coordinate."""
    try:
        geometry: Geometry = validate(value)
    except ValidationError:
        raise ValueError(
            "Use a Point, Polygon or MultiPolygon with at least three corners per outline, "
            "longitudes from -180 to 180 and latitudes from -90 to 90."
        ) from None
    if geometry.type != "Point":
        _check_area(geometry)
    return geometry


ValidGeometry = Annotated[Geometry, WrapValidator(_validate_geometry)]
