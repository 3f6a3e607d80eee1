import math

import shapely
from pydantic import TypeAdapter
from shapely.geometry.base import BaseGeometry

from hedgerow.points.geometry import Geometry

# The number of overlays that the phone's map draws smoothly.
MAX_OUTLINE_COUNT = 500
MAX_OUTLINE_VERTEX_COUNT = 200
# Relative to the outline's own width or height.
SIMPLIFICATION_TOLERANCE = 0.02
OUTLINE_DECIMALS = 6
GEOMETRY_ADAPTER: TypeAdapter[Geometry] = TypeAdapter(Geometry)


def build_outlines(shapes: list[BaseGeometry]) -> list[Geometry]:
    """Return an evenly spaced sample of `shapes`, small enough for a weak connection."""
    step = math.ceil(len(shapes) / MAX_OUTLINE_COUNT)
    outlines = [_simplify_shape(shape) for shape in shapes[::step]]
    return [GEOMETRY_ADAPTER.validate_json(shapely.to_geojson(outline)) for outline in outlines]


def _simplify_shape(shape: BaseGeometry) -> BaseGeometry:
    west, south, east, north = shape.bounds
    outline = shape.simplify(max(east - west, north - south) * SIMPLIFICATION_TOLERANCE)
    if shapely.get_num_coordinates(outline) > MAX_OUTLINE_VERTEX_COUNT:
        outline = outline.convex_hull
    return shapely.transform(outline, lambda coordinates: coordinates.round(OUTLINE_DECIMALS))
