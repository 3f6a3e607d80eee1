import {buildTileLayer} from '../../../dev/testing/tileServer';
import {getViewport} from '../map/camera';
import {
  listTiles,
  listViewedTiles,
  MAX_SAVED_TILE_COUNT,
  planOfflineTiles,
} from './tileGrid';

const FRAME = {width: 390, height: 780, insets: {top: 0, bottom: 0}};
const viewAt = zoom => getViewport({center: {lat: 52, lng: 5}, zoom}, FRAME);
const listLevels = tiles => [...new Set(tiles.map(tile => tile.z))];

test('listTiles finds the tile of a known position', () => {
  expect(listTiles([13.4, 52.52, 13.4, 52.52], 10)).toEqual([
    {z: 10, x: 550, y: 335},
  ]);
});

test('listTiles wraps at the antimeridian', () => {
  expect(listTiles([179, 10, 181, 11], 2).map(tile => tile.x)).toEqual([3, 0]);
});

test('the viewed tiles cover both nearby levels, within the zoom range', () => {
  const viewport = viewAt(14.7);

  expect(listLevels(listViewedTiles(viewport, buildTileLayer()))).toEqual([
    14, 15,
  ]);
  expect(listViewedTiles(viewport, buildTileLayer({minZoom: 16}))).toEqual([]);
});

test('an offline plan stops at the last whole level within the cap', () => {
  const {layerTiles, isCapped} = planOfflineTiles(
    [buildTileLayer()],
    viewAt(14),
  );

  expect(isCapped).toBe(true);
  expect(layerTiles.length).toBeLessThanOrEqual(MAX_SAVED_TILE_COUNT);
  expect(listLevels(layerTiles.map(({tile}) => tile))).toEqual([
    11, 12, 13, 14, 15, 16, 17, 18,
  ]);
});

test('a detailed layer over a whole continent is refused without listing its tiles', () => {
  const plan = planOfflineTiles([buildTileLayer({minZoom: 20})], viewAt(3));

  expect(plan).toEqual({layerTiles: [], isCapped: true});
});
