from collections.abc import Iterable
from itertools import pairwise
from math import asin, cos, radians, sin, sqrt

from hedgerow.tracks.schemas import TrackPoint

# The mean radius of the WGS84 ellipsoid. The app uses the same value.
EARTH_RADIUS_M = 6_371_008.8


def measure_haversine(start: TrackPoint, end: TrackPoint) -> float:
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(1.0, haversine)))


def measure_distance(points: Iterable[TrackPoint]) -> float:
    """Return the metres along `points` in `seq` order. No distance joins two segments."""
    return sum(
        measure_haversine(start, end)
        for start, end in pairwise(sorted(points, key=lambda point: point.seq))
        if start.segment_index == end.segment_index
    )
