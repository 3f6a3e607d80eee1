import simplify from 'simplify-js';
import type {LatLng} from '../../types/geometry';
import {getLongitudeScale, METRES_PER_DEGREE} from './haversine';

/** A route always has fewer vertices than this. */
export const ROUTE_VERTEX_LIMIT = 2000;
// The spare quarter spreads the cost of one simplification over 500 new vertices.
const SIMPLIFIED_VERTEX_COUNT = 1500;
const MIN_TOLERANCE_M = 0.5;
// Douglas-Peucker takes quadratic time on a zigzag, such as the rows of a field.
const EDGES_PER_CHUNK = 32;

export interface RouteSegment {
  segmentIndex: number;
  vertices: LatLng[];
}

/** The drawn form of a track: one line per segment, simplified to a bounded size. */
export type Route = RouteSegment[];

type RoutePoint = LatLng & {segmentIndex: number};

export function countVertices(route: Route): number {
  return route.reduce((count, {vertices}) => count + vertices.length, 0);
}

/** Simplifies each chunk on its own. Neighbouring chunks share an end vertex. */
function simplifyInChunks<Vertex extends {x: number; y: number}>(
  line: Vertex[],
  tolerance: number,
): Vertex[] {
  const kept = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += EDGES_PER_CHUNK) {
    const chunk = line.slice(start, start + EDGES_PER_CHUNK + 1);
    // simplify-js returns a subset of the objects that it receives.
    kept.push(...(simplify(chunk, tolerance, true).slice(1) as Vertex[]));
  }
  return kept;
}

/** Returns no vertices for a line that is smaller than `toleranceM`. */
function simplifyLine(vertices: LatLng[], toleranceM: number) {
  const longitudeScale = getLongitudeScale(vertices[0]!.lat);
  const projected = vertices.map(vertex => ({
    x: vertex.lng * METRES_PER_DEGREE * longitudeScale,
    y: vertex.lat * METRES_PER_DEGREE,
    vertex,
  }));
  const first = projected[0]!;
  const isVisible = projected.some(
    ({x, y}) => Math.hypot(x - first.x, y - first.y) > toleranceM,
  );
  return isVisible
    ? simplifyInChunks(projected, toleranceM).map(point => point.vertex)
    : [];
}

function simplifyRoute(route: Route): Route {
  for (let toleranceM = MIN_TOLERANCE_M; ; toleranceM *= 2) {
    const simplified = route
      .map(({segmentIndex, vertices}, index) => {
        const line = simplifyLine(vertices, toleranceM);
        // The last segment may still grow, from its last vertex.
        const isOpen = index === route.length - 1;
        return {
          segmentIndex,
          vertices: line.length === 0 && isOpen ? vertices.slice(-1) : line,
        };
      })
      .filter(({vertices}) => vertices.length > 0);
    if (countVertices(simplified) <= SIMPLIFIED_VERTEX_COUNT) {
      return simplified;
    }
  }
}

function appendPoint(route: Route, {lat, lng, segmentIndex}: RoutePoint) {
  const segment = route.at(-1);
  if (segment?.segmentIndex !== segmentIndex) {
    return [...route, {segmentIndex, vertices: [{lat, lng}]}];
  }
  const lastVertex = segment.vertices.at(-1)!;
  if (lastVertex.lat === lat && lastVertex.lng === lng) {
    return route;
  }
  const vertices = segment.vertices.concat({lat, lng});
  return [...route.slice(0, -1), {segmentIndex, vertices}];
}

/**
 * Appends `points`, in seq order. The cost of each point is bounded by
 * ROUTE_VERTEX_LIMIT, however long the track is. Unchanged segments keep their identity.
 */
export function extendRoute(route: Route, points: RoutePoint[]): Route {
  return points.reduce((previous, point) => {
    const extended = appendPoint(previous, point);
    return countVertices(extended) < ROUTE_VERTEX_LIMIT
      ? extended
      : simplifyRoute(extended);
  }, route);
}
