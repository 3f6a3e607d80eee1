import Flatbush from 'flatbush';
import type {LatLng} from '../../types/geometry';
import {getPathBounds} from '../map/bounds';
import type {Outline} from './outline';
import {listEdges, type Edge} from './vertices';

/** Positive to the left of the edge, negative to its right, and 0 on its line. */
function getSide({start, end}: Edge, {lat, lng}: LatLng): number {
  return (
    (end.lng - start.lng) * (lat - start.lat) -
    (end.lat - start.lat) * (lng - start.lng)
  );
}

/** Edges that only touch do not cross. */
function intersectEdges(first: Edge, second: Edge): LatLng | null {
  const startSide = getSide(second, first.start);
  const endSide = getSide(second, first.end);
  const isCrossing =
    startSide * endSide < 0 &&
    getSide(first, second.start) * getSide(first, second.end) < 0;
  if (!isCrossing) {
    return null;
  }
  const fraction = startSide / (startSide - endSide);
  return {
    lat: first.start.lat + fraction * (first.end.lat - first.start.lat),
    lng: first.start.lng + fraction * (first.end.lng - first.start.lng),
  };
}

/** Returns a position where two edges of a non-empty `outline` cross, or null. */
export function findCrossing(outline: Outline): LatLng | null {
  const edges = listEdges(outline);
  const getEdgeBounds = ({start, end}: Edge) => getPathBounds([start, end]);
  const index = new Flatbush(edges.length);
  edges.forEach(edge => index.add(...getEdgeBounds(edge)));
  index.finish();
  for (const edge of edges) {
    for (const otherIndex of index.search(...getEdgeBounds(edge))) {
      const crossing = intersectEdges(edge, edges[otherIndex]!);
      if (crossing) {
        return crossing;
      }
    }
  }
  return null;
}
