import type {Bounds, LatLng, Viewport} from '../../types/geometry';
import type {Tile, TileLayer, TileSource} from '../../types/tiles';
import {projectLatLng} from '../map/mercator';

/** The most tiles that one "Save offline" downloads. */
export const MAX_SAVED_TILE_COUNT = 2000;
/** Levels above the current one that are saved too, so that zooming out still shows the layer. */
const OVERVIEW_LEVEL_COUNT = 3;

type ZoomRange = Pick<TileSource, 'minZoom' | 'maxZoom'>;

/** `x` is not wrapped, so that a range can cross the antimeridian. */
function locateTile(position: LatLng, z: number): Tile {
  const {x, y} = projectLatLng(position);
  const size = 2 ** z;
  return {
    z,
    x: Math.floor(x * size),
    y: Math.max(0, Math.min(size - 1, Math.floor(y * size))),
  };
}

function getTileRange([west, south, east, north]: Bounds, z: number) {
  const first = locateTile({lat: north, lng: west}, z);
  const last = locateTile({lat: south, lng: east}, z);
  const columnCount = Math.min(last.x - first.x + 1, 2 ** z);
  return {first, columnCount, count: columnCount * (last.y - first.y + 1)};
}

export function listTiles(bounds: Bounds, z: number): Tile[] {
  const {first, columnCount, count} = getTileRange(bounds, z);
  return Array.from({length: count}, (_, index) => ({
    z,
    x: (first.x + (index % columnCount) + 2 ** z) % 2 ** z,
    y: first.y + Math.floor(index / columnCount),
  }));
}

/** Returns the tile under the camera, at the nearest level in the zoom range. */
export function getCenterTile(
  {center, zoom}: Pick<Viewport, 'center' | 'zoom'>,
  {minZoom, maxZoom}: ZoomRange,
): Tile {
  const z = Math.max(minZoom, Math.min(maxZoom, Math.floor(zoom)));
  return locateTile(center, z);
}

/** Returns the tiles that a map may draw: between two levels, it picks either. */
export function listViewedTiles(
  {bounds, zoom}: Viewport,
  {minZoom, maxZoom}: ZoomRange,
): Tile[] {
  return [...new Set([Math.floor(zoom), Math.round(zoom)])]
    .filter(z => z >= minZoom && z <= maxZoom)
    .flatMap(z => listTiles(bounds, z));
}

export interface LayerTile {
  layer: TileLayer;
  tile: Tile;
}

export interface OfflinePlan {
  layerTiles: LayerTile[];
  /** True when MAX_SAVED_TILE_COUNT left out the closest zoom levels. */
  isCapped: boolean;
}

/** Lists the tiles of `layers` in the viewport, in whole zoom levels, as deep as the cap allows. */
export function planOfflineTiles(
  layers: TileLayer[],
  {bounds, zoom}: Viewport,
): OfflinePlan {
  const layerTiles: LayerTile[] = [];
  const lastZoom = Math.max(...layers.map(layer => layer.maxZoom));
  const firstZoom = Math.max(0, Math.floor(zoom) - OVERVIEW_LEVEL_COUNT);
  for (let z = firstZoom; z <= lastZoom; z++) {
    const levelLayers = layers.filter(
      ({minZoom, maxZoom}) => z >= minZoom && z <= maxZoom,
    );
    const tileCount = getTileRange(bounds, z).count * levelLayers.length;
    if (layerTiles.length + tileCount > MAX_SAVED_TILE_COUNT) {
      return {layerTiles, isCapped: true};
    }
    for (const layer of levelLayers) {
      layerTiles.push(...listTiles(bounds, z).map(tile => ({layer, tile})));
    }
  }
  return {layerTiles, isCapped: false};
}
