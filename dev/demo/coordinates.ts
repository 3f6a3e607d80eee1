/** Metres east and north of the farm's centre. */
export type Offset = [east: number, north: number];
export type Position = [lng: number, lat: number];

export const FARM_CENTER = {lat: 52.215, lng: -0.615};

const METERS_PER_DEGREE = 111_320;
const LONGITUDE_SCALE = Math.cos((FARM_CENTER.lat * Math.PI) / 180);

export function convertToPosition([east, north]: Offset): Position {
  const lng = FARM_CENTER.lng + east / (METERS_PER_DEGREE * LONGITUDE_SCALE);
  const lat = FARM_CENTER.lat + north / METERS_PER_DEGREE;
  return [Number(lng.toFixed(7)), Number(lat.toFixed(7))];
}

export function buildSpotGeometry(offset: Offset) {
  return {type: 'Point' as const, coordinates: convertToPosition(offset)};
}

/** Builds a Polygon from open rings: the outline, then any holes. */
export function buildAreaGeometry(...rings: Offset[][]) {
  return {
    type: 'Polygon' as const,
    coordinates: rings.map(ring =>
      [...ring, ...ring.slice(0, 1)].map(convertToPosition),
    ),
  };
}
