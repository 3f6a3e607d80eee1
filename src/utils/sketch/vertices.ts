import type {LatLng} from '../../types/geometry';
import {getScreenDistance, projectLatLng} from '../map/mercator';
import type {Outline} from './outline';

/** A vertex this many screen points from the crosshair, or nearer, is under it. */
const PICK_RADIUS = 20;

export interface VertexIndex {
  ringIndex: number;
  vertexIndex: number;
}

/** The edge that starts at the indexed vertex. */
export interface Edge extends VertexIndex {
  start: LatLng;
  end: LatLng;
}

export function listEdges(outline: Outline): Edge[] {
  return outline.flatMap(({vertices}, ringIndex) =>
    vertices.map((start, vertexIndex) => ({
      ringIndex,
      vertexIndex,
      start,
      end: vertices[(vertexIndex + 1) % vertices.length]!,
    })),
  );
}

function findNearestEdge(
  outline: Outline,
  getDistance: (edge: Edge) => number,
) {
  let nearest: {edge: Edge; distance: number} | null = null;
  for (const edge of listEdges(outline)) {
    const distance = getDistance(edge);
    if (!nearest || distance < nearest.distance) {
      nearest = {edge, distance};
    }
  }
  return nearest;
}

/** Returns the edge that starts at the vertex under `position`, or null. */
export function findVertexAt(
  outline: Outline,
  position: LatLng,
  zoom: number,
): Edge | null {
  const nearest = findNearestEdge(outline, ({start}) =>
    getScreenDistance(start, position, zoom),
  );
  return nearest && nearest.distance <= PICK_RADIUS ? nearest.edge : null;
}

function getDistanceToEdge(position: LatLng, edge: Edge): number {
  const point = projectLatLng(position);
  const start = projectLatLng(edge.start);
  const end = projectLatLng(edge.end);
  const [edgeX, edgeY] = [end.x - start.x, end.y - start.y];
  const [pointX, pointY] = [point.x - start.x, point.y - start.y];
  const projection =
    (pointX * edgeX + pointY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(pointX - fraction * edgeX, pointY - fraction * edgeY);
}

function spliceVertices(
  outline: Outline,
  {ringIndex, vertexIndex}: VertexIndex,
  deleteCount: number,
  ...insertedVertices: LatLng[]
): Outline {
  return outline.map((ring, index) => {
    if (index !== ringIndex) {
      return ring;
    }
    const vertices = [...ring.vertices];
    vertices.splice(vertexIndex, deleteCount, ...insertedVertices);
    return {...ring, vertices};
  });
}

export function moveVertex(
  outline: Outline,
  index: VertexIndex,
  position: LatLng,
): Outline {
  return spliceVertices(outline, index, 1, position);
}

export function removeVertex(outline: Outline, index: VertexIndex): Outline {
  return spliceVertices(outline, index, 1);
}

/** Splits the edge nearest to `position` with a vertex there. */
export function insertVertex(outline: Outline, position: LatLng): Outline {
  const nearest = findNearestEdge(outline, edge =>
    getDistanceToEdge(position, edge),
  );
  if (!nearest) {
    return outline;
  }
  const {ringIndex, vertexIndex} = nearest.edge;
  return spliceVertices(
    outline,
    {ringIndex, vertexIndex: vertexIndex + 1},
    0,
    position,
  );
}

/** Adds a vertex to a one-ring outline, unless it repeats the first or the last one. */
export function appendVertex(outline: Outline, position: LatLng): Outline {
  const vertices = outline[0]?.vertices ?? [];
  const isRepeat = [vertices[0], vertices.at(-1)].some(
    vertex => vertex?.lat === position.lat && vertex.lng === position.lng,
  );
  return isRepeat
    ? outline
    : [{isHole: false, vertices: [...vertices, position]}];
}

export function removeLastVertex(outline: Outline): Outline {
  return spliceVertices(outline, {ringIndex: 0, vertexIndex: -1}, 1);
}
