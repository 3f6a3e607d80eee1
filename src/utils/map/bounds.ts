import type {Position} from 'geojson';
import type {Bounds, LatLng, PointGeometry, Rings} from '../../types/geometry';
import {
  projectLatLng,
  toPosition,
  unprojectPoint,
  wrapLongitude,
} from './mercator';

function getPositionBounds(positions: Position[]): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < positions.length; index++) {
    // Indexed access: destructuring is several times slower without a JIT.
    const lng = positions[index]![0]!;
    const lat = positions[index]![1]!;
    west = lng < west ? lng : west;
    east = lng > east ? lng : east;
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
  }
  return [west, south, east, north];
}

/** `path` must not be empty. */
export function getPathBounds(path: LatLng[]): Bounds {
  return getPositionBounds(path.map(toPosition));
}

/** `boundsList` must not be empty. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  return getPositionBounds(
    boundsList.flatMap(bounds => [bounds, bounds.slice(2)]),
  );
}

/** Returns the polygons of an area, and none for a spot. */
export function listPolygons(geometry: PointGeometry): Rings[] {
  switch (geometry.type) {
    case 'Point':
      return [];
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
  }
}

export function getPolygonBounds(rings: Rings): Bounds {
  return getPositionBounds(rings[0] ?? []);
}

export function getGeometryBounds(geometry: PointGeometry): Bounds {
  switch (geometry.type) {
    case 'Point':
      return getPositionBounds([geometry.coordinates]);
    case 'Polygon':
      return getPolygonBounds(geometry.coordinates);
    case 'MultiPolygon':
      return mergeBounds(geometry.coordinates.map(getPolygonBounds));
  }
}

/** Returns the width and height of `bounds` as fractions of the world's width. */
export function getProjectedSize([west, south, east, north]: Bounds) {
  const topLeft = projectLatLng({lat: north, lng: west});
  const bottomRight = projectLatLng({lat: south, lng: east});
  return {width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y};
}

/** Returns the position that appears in the middle of `bounds` on the map. */
export function getBoundsCenter([west, south, east, north]: Bounds): LatLng {
  const top = projectLatLng({lat: north, lng: west}).y;
  const bottom = projectLatLng({lat: south, lng: west}).y;
  return {
    lat: unprojectPoint({x: 0, y: (top + bottom) / 2}).lat,
    lng: wrapLongitude((west + east) / 2),
  };
}

/** Grows `bounds` on each side by `fraction` of its size. */
export function expandBounds(
  [west, south, east, north]: Bounds,
  fraction: number,
): Bounds {
  const lngMargin = (east - west) * fraction;
  const latMargin = (north - south) * fraction;
  return [
    west - lngMargin,
    south - latMargin,
    east + lngMargin,
    north + latMargin,
  ];
}

export function areBoundsIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    first[2] >= second[0] &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}

/** Returns one or two boxes within ±180° that cover `bounds`. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  if (east - west >= 360) {
    return [[-180, south, 180, north]];
  }
  const wrappedWest = wrapLongitude(west);
  const wrappedEast = wrapLongitude(east);
  return wrappedWest <= wrappedEast
    ? [[wrappedWest, south, wrappedEast, north]]
    : [
        [wrappedWest, south, 180, north],
        [-180, south, wrappedEast, north],
      ];
}
