import type {MultiPolygon, Point, Polygon, Position} from 'geojson';

export interface LatLng {
  lat: number;
  lng: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export type PointGeometry = Point | Polygon | MultiPolygon;

/** The outer ring of one polygon followed by its holes, as in GeoJSON. */
export type Rings = Position[][];

export interface Camera {
  center: LatLng;
  /** Web Mercator zoom level for 256-point tiles; may be fractional. */
  zoom: number;
}

/** What the camera should show. Without `zoom`, the current zoom stays. */
export type CameraTarget =
  {center: LatLng; zoom?: number} | {bounds: Bounds; maxZoom?: number};

/** Heights, in points, of the controls that cover the map's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface Viewport extends Camera {
  /** The whole map view, insets included. Longitudes may exceed ±180. */
  bounds: Bounds;
}
