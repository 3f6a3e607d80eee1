import {toCachedPoint} from '../../src/services/sync/cachedPoint';
import type {Point} from '../../src/types/api';
import type {CachedPoint} from '../../src/types/point';

export const GRID_ORIGIN = {lat: 52, lng: 5};
/** About 140 by 220 metres. */
const CELL_DEGREES = 0.002;
const VERTEX_COUNT = 24;

export function buildCachedPoint(
  id: string,
  geometry: CachedPoint['geometry'],
  values: Partial<Point> = {},
): CachedPoint {
  const isSpot = geometry.type === 'Point';
  const point: Point = {
    id,
    ownerId: 'owner',
    kind: isSpot ? 'spot' : 'area',
    name: id,
    geometry,
    areaM2: isSpot ? null : 20_000,
    version: 1,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    fields: [],
    ...values,
  };
  return toCachedPoint(point, 'owner');
}

/** Returns a closed, regular ring. */
export function buildRing(
  [lng, lat]: [number, number],
  radiusDegrees: number,
  vertexCount = VERTEX_COUNT,
): [number, number][] {
  return Array.from({length: vertexCount + 1}, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [
      Number((lng + radiusDegrees * Math.cos(angle)).toFixed(7)),
      Number((lat + radiusDegrees * Math.sin(angle)).toFixed(7)),
    ];
  });
}

/** Returns points at a constant density around GRID_ORIGIN. Every fourth is a spot; later areas are larger. */
export function buildPointGrid(pointCount: number): CachedPoint[] {
  const columnCount = Math.ceil(Math.sqrt(pointCount));
  const toOffset = (cell: number) =>
    (cell - Math.floor(columnCount / 2)) * CELL_DEGREES;
  return Array.from({length: pointCount}, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const center: [number, number] = [
      GRID_ORIGIN.lng + toOffset(column),
      GRID_ORIGIN.lat + toOffset(row),
    ];
    const id = `point-${index}`;
    return (column + row) % 4 === 0
      ? buildCachedPoint(id, {type: 'Point', coordinates: center})
      : buildCachedPoint(
          id,
          {
            type: 'Polygon',
            coordinates: [buildRing(center, CELL_DEGREES * 0.45)],
          },
          {areaM2: 20_000 + index},
        );
  });
}
