import {findCrossing} from './crossing';
import {createAreaGeometry, createOutline, measureOutline} from './outline';
import {appendVertex, findVertexAt, insertVertex} from './vertices';

function createRing(...positions) {
  return {isHole: false, vertices: positions.map(([lng, lat]) => ({lat, lng}))};
}

const square = createRing([0, 0], [0.002, 0], [0.002, 0.002], [0, 0.002]);
const hole = {
  ...createRing(
    [0.0005, 0.0005],
    [0.0015, 0.0005],
    [0.0015, 0.0015],
    [0.0005, 0.0015],
  ),
  isHole: true,
};

test('a multi-part area with a hole converts to GeoJSON and back', () => {
  const outline = [square, hole, createRing([1, 1], [2, 1], [2, 2])];
  expect(createOutline(createAreaGeometry(outline))).toEqual(outline);
});

test('size is geodesic and excludes holes', () => {
  // At the equator 0.001 degrees span 111.319 m east and 110.574 m north.
  expect(measureOutline([square, hole]).areaM2).toBeCloseTo(
    3 * 111.319 * 110.574,
    0,
  );
});

test('two vertices have a length and no size', () => {
  expect(measureOutline([createRing([0, 0], [0.001, 0])])).toEqual({
    areaM2: 0,
    perimeterM: expect.closeTo(111.319),
  });
});

test('a simple outline has no crossing', () => {
  expect(findCrossing([square, hole])).toBeNull();
});

test('a self-intersecting outline crosses at its intersection', () => {
  expect(findCrossing([createRing([0, 0], [2, 2], [2, 0], [0, 2])])).toEqual({
    lat: 1,
    lng: 1,
  });
});

test('a vertex is inserted into the nearest edge', () => {
  const position = {lat: 0.001, lng: 0.0025};
  expect(insertVertex([square], position)[0].vertices[2]).toBe(position);
});

test('a repeated vertex is not appended', () => {
  expect(appendVertex([square], {lat: 0, lng: 0})).toEqual([square]);
});

test('a vertex is picked only within reach of the crosshair', () => {
  const position = {lat: 0.002, lng: 0.0021};
  expect(findVertexAt([square], position, 17)).toMatchObject({vertexIndex: 2});
  expect(findVertexAt([square], position, 20)).toBeNull();
});
