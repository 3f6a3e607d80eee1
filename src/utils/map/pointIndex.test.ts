import {
  buildCachedPoint,
  buildPointGrid,
  buildRing,
} from '../../../dev/testing/pointGrid';
import {PointIndex} from './pointIndex';

const WORLD = [-180, -85, 180, 85];

function createIndex(points) {
  const index = new PointIndex();
  points.forEach(point => index.setPoint(point));
  return index;
}

const buildSpot = (id, coordinates) =>
  buildCachedPoint(id, {type: 'Point', coordinates});
const searchIds = (index, bounds) =>
  index.searchBounds(bounds).map(entry => entry.point.id);

test('a point that moves after the tree was built is found only at its new position', () => {
  const index = createIndex([
    ...buildPointGrid(300),
    buildSpot('gate', [1, 1]),
  ]);
  expect(searchIds(index, [0, 0, 2, 2])).toEqual(['gate']);

  index.setPoint(buildSpot('gate', [20, 20]));

  expect(searchIds(index, [0, 0, 2, 2])).toEqual([]);
  expect(searchIds(index, [19, 19, 21, 21])).toEqual(['gate']);
  expect(index.getCountsByOwner()).toEqual({owner: 301});
});

test('a deleted point leaves the search results and the counts', () => {
  const points = buildPointGrid(300);
  const index = createIndex(points);
  expect(searchIds(index, WORLD)).toHaveLength(300);

  points.forEach(point => index.deletePoint(point.id));

  expect(searchIds(index, WORLD)).toEqual([]);
  expect(index.getCountsByOwner()).toEqual({});
});

test('a search crosses the antimeridian', () => {
  const index = createIndex([
    buildSpot('west', [179.5, -17]),
    buildSpot('east', [-179.5, -17]),
    buildSpot('far', [0, -17]),
  ]);

  expect(searchIds(index, [179, -18, 181, -16])).toEqual(['west', 'east']);
});

test('findAreasAt lists the smallest area first and excludes holes', () => {
  const buildArea = (id, areaM2, ...radii) =>
    buildCachedPoint(
      id,
      {
        type: 'Polygon',
        coordinates: radii.map(radius => buildRing([5, 52], radius)),
      },
      {areaM2},
    );
  const index = createIndex([
    buildArea('farm', 900, 0.03),
    buildArea('around the pond', 300, 0.02, 0.005),
    buildArea('field', 100, 0.01),
  ]);

  const areas = index.findAreasAt({lat: 52, lng: 5});

  expect(areas.map(area => area.id)).toEqual(['field', 'farm']);
});
