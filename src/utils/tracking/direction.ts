import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type {LatLng, PointGeometry} from '../../types/geometry';
import {listPolygons} from '../map/bounds';
import {toLatLng, toPosition, wrapLongitude} from '../map/mercator';
import {getLongitudeScale, measureBearing, measureDistance} from './haversine';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface Direction {
  distanceM: number;
  compassPoint: CompassPoint;
}

/** Searches each edge in a plane that is centred on `origin`. */
function findNearestBoundaryPosition(
  origin: LatLng,
  geometry: PointGeometry,
): LatLng {
  const longitudeScale = getLongitudeScale(origin.lat);
  let nearest = {x: Infinity, y: Infinity};
  for (const ring of listPolygons(geometry).flat()) {
    const vertices = ring.map(([lng = 0, lat = 0]) => ({
      x: wrapLongitude(lng - origin.lng) * longitudeScale,
      y: lat - origin.lat,
    }));
    vertices.slice(1).forEach((end, index) => {
      const start = vertices[index]!;
      const dx = end.x - start.x;
      const dy = end.y - start.y;
      const projection = -(start.x * dx + start.y * dy) / (dx ** 2 + dy ** 2);
      // An edge of zero length gives NaN.
      const fraction = Math.max(0, Math.min(1, projection || 0));
      const x = start.x + fraction * dx;
      const y = start.y + fraction * dy;
      if (x ** 2 + y ** 2 < nearest.x ** 2 + nearest.y ** 2) {
        nearest = {x, y};
      }
    });
  }
  return {
    lat: origin.lat + nearest.y,
    lng: origin.lng + nearest.x / longitudeScale,
  };
}

/** Returns the way to a spot, or to an area's nearest edge. Null when `origin` is inside the area. */
export function getDirection(
  origin: LatLng,
  geometry: PointGeometry,
): Direction | null {
  if (
    geometry.type !== 'Point' &&
    booleanPointInPolygon(toPosition(origin), geometry)
  ) {
    return null;
  }
  const target =
    geometry.type === 'Point'
      ? toLatLng(geometry.coordinates)
      : findNearestBoundaryPosition(origin, geometry);
  const index = Math.round(measureBearing(origin, target) / 45);
  return {
    distanceM: measureDistance(origin, target),
    compassPoint: COMPASS_POINTS[index % COMPASS_POINTS.length]!,
  };
}
