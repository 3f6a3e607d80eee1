import {DEFAULT_POSITION} from '../../../dev/location/SimulatedLocation';
import {generateWalk, offsetPosition} from '../../../dev/location/walks';
import {measureDistance} from './haversine';
import {countVertices, extendRoute, ROUTE_VERTEX_LIMIT} from './route';

function buildPoint(northM, segmentIndex = 0) {
  return {...offsetPosition(DEFAULT_POSITION, northM), segmentIndex};
}

test('each segment is its own line, without repeated positions', () => {
  const points = [0, 0, 10].map(northM => buildPoint(northM));

  const route = extendRoute([], [...points, buildPoint(10, 1)]);

  expect(route.map(({vertices}) => vertices.length)).toEqual([2, 1]);
});

test('extending a route leaves the previous one unchanged', () => {
  const route = extendRoute([], [buildPoint(0)]);

  extendRoute(route, [buildPoint(10)]);

  expect(countVertices(route)).toBe(1);
});

test('a long walk stays under the vertex limit and keeps its ends and length', () => {
  const fixes = generateWalk({distanceM: 60_000, speedMPerSec: 6, meander: 70});
  let route = [];
  let maxVertexCount = 0;

  for (const fix of fixes) {
    route = extendRoute(route, [{...fix, segmentIndex: 0}]);
    maxVertexCount = Math.max(maxVertexCount, countVertices(route));
  }

  const [{vertices}] = route;
  const lengthM = vertices
    .slice(1)
    .reduce((sum, to, index) => sum + measureDistance(vertices[index], to), 0);
  expect(maxVertexCount).toBeLessThan(ROUTE_VERTEX_LIMIT);
  expect(fixes[0]).toMatchObject(vertices[0]);
  expect(fixes.at(-1)).toMatchObject(vertices.at(-1));
  expect(lengthM).toBeGreaterThan(0.95 * 60_000);
});

test('thousands of segments stay under the vertex limit', () => {
  const points = Array.from({length: 3000}, (_, index) => [
    buildPoint(index * 100, index),
    buildPoint(index * 100 + (index % 90) + 5, index),
  ]);

  const route = extendRoute([], points.flat());

  expect(countVertices(route)).toBeLessThan(ROUTE_VERTEX_LIMIT);
  expect(route.at(-1).segmentIndex).toBe(2999);
});
