import type {Position} from 'geojson';
import type {LatLng} from '../../types/geometry';

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.05112878;

/** Web Mercator coordinates: 0 to 1 from the world's north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function toLatLng([lng = 0, lat = 0]: Position): LatLng {
  return {lat, lng};
}

export function toPosition({lat, lng}: LatLng): Position {
  return [lng, lat];
}

export function projectLatLng({lat, lng}: LatLng): WorldPoint {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {x: lng / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI)};
}

export function unprojectPoint({x, y}: WorldPoint): LatLng {
  const northing = (0.5 - y) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the width of the world at `zoom`, in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the position `right` and `down` screen points from `origin` at `zoom`. */
export function offsetLatLng(
  origin: LatLng,
  {right, down}: {right: number; down: number},
  zoom: number,
): LatLng {
  const {x, y} = projectLatLng(origin);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({x: x + right / worldSize, y: y + down / worldSize});
}

/** Returns the distance between two positions at `zoom`, in screen points. */
export function getScreenDistance(
  first: LatLng,
  second: LatLng,
  zoom: number,
): number {
  const from = projectLatLng(first);
  const to = projectLatLng(second);
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(zoom);
}

/** Returns the equivalent of `lng` from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
