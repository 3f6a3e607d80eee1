import type {
  Bounds,
  Camera,
  CameraTarget,
  MapInsets,
  Viewport,
} from '../../types/geometry';
import {getBoundsCenter, getProjectedSize} from './bounds';
import {offsetLatLng, TILE_SIZE} from './mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
/** Shows a few fields around a position. */
export const FIELD_ZOOM = 17;
/** Points left free around fitted bounds. */
const FIT_MARGIN = 28;
const MIN_FIT_SIZE = 48;

/** The map view's size in points, and the controls that cover it. */
export interface MapFrame {
  width: number;
  height: number;
  insets: MapInsets;
}

function getUncoveredHeight({height, insets}: MapFrame): number {
  return height - insets.top - insets.bottom;
}

/** Returns the zoom at which `worldFraction` of the world spans `size` points. */
function getZoomForSpan(worldFraction: number, size: number): number {
  return Math.log2(size / TILE_SIZE / worldFraction);
}

function getFitZoom(bounds: Bounds, frame: MapFrame): number {
  const {width, height} = getProjectedSize(bounds);
  const getFreeSize = (size: number) =>
    Math.max(size - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  return Math.min(
    getZoomForSpan(width, getFreeSize(frame.width)),
    getZoomForSpan(height, getFreeSize(getUncoveredHeight(frame))),
  );
}

/** Returns the camera that shows `target` between the insets of `frame`. */
export function resolveCamera(
  target: CameraTarget,
  frame: MapFrame,
  currentZoom: number,
): Camera {
  if ('center' in target) {
    return {center: target.center, zoom: target.zoom ?? currentZoom};
  }
  const {bounds, maxZoom = FIELD_ZOOM} = target;
  return {
    center: getBoundsCenter(bounds),
    zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, getFitZoom(bounds, frame))),
  };
}

/** Returns the camera that shows exactly `bounds` between the insets of `frame`. */
export function getCameraOfBounds(bounds: Bounds, frame: MapFrame): Camera {
  const zoom = getZoomForSpan(getProjectedSize(bounds).width, frame.width);
  // Rounding keeps a whole zoom level from reading as 15.999999.
  return {center: getBoundsCenter(bounds), zoom: Number(zoom.toFixed(3))};
}

export function getViewport({center, zoom}: Camera, frame: MapFrame): Viewport {
  const right = frame.width / 2;
  const up = getUncoveredHeight(frame) / 2 + frame.insets.top;
  const northWest = offsetLatLng(center, {right: -right, down: -up}, zoom);
  const southEast = offsetLatLng(
    center,
    {right, down: frame.height - up},
    zoom,
  );
  return {
    center,
    zoom,
    bounds: [northWest.lng, southEast.lat, southEast.lng, northWest.lat],
  };
}
