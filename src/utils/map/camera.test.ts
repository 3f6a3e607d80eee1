import {
  FIELD_ZOOM,
  getCameraOfBounds,
  getViewport,
  resolveCamera,
} from './camera';
import {getWorldSize, projectLatLng} from './mercator';

const FRAME = {width: 390, height: 780, insets: {top: 100, bottom: 440}};

function getScreenPoint(position, camera) {
  const [west, , , north] = getViewport(camera, FRAME).bounds;
  const origin = projectLatLng({lat: north, lng: west});
  const {x, y} = projectLatLng(position);
  const worldSize = getWorldSize(camera.zoom);
  return {x: (x - origin.x) * worldSize, y: (y - origin.y) * worldSize};
}

test('fitted bounds lie between the insets, with equal margins', () => {
  const camera = resolveCamera({bounds: [5, 52, 5.01, 52.01]}, FRAME, 10);

  expect(getScreenPoint({lat: 52.01, lng: 5}, camera).y).toBeCloseTo(128);
  expect(getScreenPoint({lat: 52, lng: 5}, camera).y).toBeCloseTo(312);
});

test('a single position is fitted at the field zoom', () => {
  const camera = resolveCamera({bounds: [5, 52, 5, 52]}, FRAME, 10);

  expect(camera.zoom).toBe(FIELD_ZOOM);
  expect(camera.center.lat).toBeCloseTo(52, 9);
});

test('a centre without a zoom keeps the current zoom', () => {
  const center = {lat: 52, lng: 5};

  expect(resolveCamera({center}, FRAME, 12.5)).toEqual({center, zoom: 12.5});
});

test('the bounds of a viewport give back its camera', () => {
  const frame = {...FRAME, insets: {top: 0, bottom: 0}};
  const {bounds} = getViewport({center: {lat: 66, lng: 179.9}, zoom: 6}, frame);

  const {center, zoom} = getCameraOfBounds(bounds, frame);

  expect(zoom).toBe(6);
  expect(center.lat).toBeCloseTo(66, 9);
  expect(center.lng).toBeCloseTo(179.9, 9);
});
