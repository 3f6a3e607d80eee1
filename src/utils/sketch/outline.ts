import {Geodesic} from 'geographiclib-geodesic';
import type {PointCreate} from '../../types/api';
import type {LatLng, PointGeometry} from '../../types/geometry';
import {listPolygons} from '../map/bounds';
import {toLatLng} from '../map/mercator';

/** One ring of an area. The first vertex is not repeated at the end. */
export interface OutlineRing {
  isHole: boolean;
  vertices: LatLng[];
}

/** The rings of an area: each outer ring, followed by its holes. */
export type Outline = OutlineRing[];

export const MIN_RING_VERTEX_COUNT = 3;

export function createOutline(geometry: PointGeometry): Outline {
  return listPolygons(geometry).flatMap(rings =>
    rings.map((ring, index) => ({
      isHole: index > 0,
      vertices: ring.slice(0, -1).map(toLatLng),
    })),
  );
}

/** Returns the closed GeoJSON rings of each polygon. */
export function listOutlinePolygons(outline: Outline): [number, number][][][] {
  const polygons: [number, number][][][] = [];
  for (const {isHole, vertices} of outline) {
    if (!isHole) {
      polygons.push([]);
    }
    const closedRing = [...vertices, ...vertices.slice(0, 1)];
    polygons.at(-1)?.push(closedRing.map(({lat, lng}) => [lng, lat]));
  }
  return polygons;
}

export function createAreaGeometry(outline: Outline): PointCreate['geometry'] {
  const polygons = listOutlinePolygons(outline);
  return polygons.length === 1
    ? {type: 'Polygon', coordinates: polygons[0]!}
    : {type: 'MultiPolygon', coordinates: polygons};
}

/** Rounds to 7 fractional digits, about a centimetre. */
export function roundPosition({lat, lng}: LatLng): LatLng {
  return {lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7))};
}

export function createSpotGeometry(position: LatLng): PointCreate['geometry'] {
  const {lat, lng} = roundPosition(position);
  return {type: 'Point', coordinates: [lng, lat]};
}

/** Returns the geodesic size without holes, and the length of the outer rings. */
export function measureOutline(outline: Outline) {
  let areaM2 = 0;
  let perimeterM = 0;
  for (const {isHole, vertices} of outline) {
    const isLine = vertices.length < MIN_RING_VERTEX_COUNT;
    const polygon = Geodesic.WGS84.Polygon(isLine);
    vertices.forEach(({lat, lng}) => polygon.AddPoint(lat, lng));
    const {area, perimeter} = polygon.Compute(false, true);
    areaM2 += Math.abs(area || 0) * (isHole ? -1 : 1);
    perimeterM += isHole ? 0 : perimeter;
  }
  return {areaM2, perimeterM};
}
