import type {LatLng} from '../../types/geometry';

/** The mean radius of the WGS84 ellipsoid. The server uses the same value. */
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the length of one degree of longitude at `lat`, as a fraction of one degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the haversine distance in metres. */
export function measureDistance(from: LatLng, to: LatLng): number {
  const halfLatDelta = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLngDelta = ((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2;
  const haversine =
    Math.sin(halfLatDelta) ** 2 +
    getLongitudeScale(from.lat) *
      getLongitudeScale(to.lat) *
      Math.sin(halfLngDelta) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing in degrees clockwise from north, from 0 to below 360. */
export function measureBearing(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
