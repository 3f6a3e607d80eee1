import {DEFAULT_POSITION} from '../../../dev/location/SimulatedLocation';
import {offsetPosition} from '../../../dev/location/walks';
import {toPosition} from '../map/mercator';
import {getDirection} from './direction';

function buildPosition(northM, eastM) {
  return toPosition(offsetPosition(DEFAULT_POSITION, northM, eastM));
}

function buildRing(southM, westM, sizeM) {
  const corners = [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ];
  return corners.map(([north, east]) =>
    buildPosition(southM + north * sizeM, westM + east * sizeM),
  );
}

function expectDirection(geometry, distanceM, compassPoint) {
  expect(getDirection(DEFAULT_POSITION, geometry)).toEqual({
    distanceM: expect.closeTo(distanceM, 1),
    compassPoint,
  });
}

test.each([
  [100, -1, 100, 'north'],
  [-30, 40, 50, 'south-east'],
  [0, -240, 240, 'west'],
])('a spot at %d, %d is %d m %s', (northM, eastM, distanceM, compassPoint) => {
  const spot = {type: 'Point', coordinates: buildPosition(northM, eastM)};

  expectDirection(spot, distanceM, compassPoint);
});

test('an area is as far as the nearest edge of its nearest part', () => {
  const coordinates = [[buildRing(500, 0, 100)], [buildRing(-50, 80, 400)]];

  expectDirection({type: 'MultiPolygon', coordinates}, 80, 'east');
});

test('inside an area there is no direction', () => {
  const area = {type: 'Polygon', coordinates: [buildRing(-50, -50, 100)]};

  expect(getDirection(DEFAULT_POSITION, area)).toBeNull();
});

test('a hole is outside the area', () => {
  const coordinates = [buildRing(-100, -100, 200), buildRing(-10, -20, 40)];

  expectDirection({type: 'Polygon', coordinates}, 10, 'south');
});
