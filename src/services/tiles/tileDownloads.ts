import {millisecondsInWeek} from 'date-fns/constants';
import type {Viewport} from '../../types/geometry';
import type {TileLayer} from '../../types/tiles';
import {listViewedTiles, type LayerTile} from '../../utils/tiles/tileGrid';
import {ApiError} from '../api/apiError';
import type {TileCache} from './tileCache';
import {createTileDownloader} from './tileDownloader';

const PARALLEL_DOWNLOAD_COUNT = 4;
const MAX_TILE_AGE_MS = millisecondsInWeek;

/** Runs `download` on a few targets at a time. After a failure it starts no more, and rethrows. */
async function downloadInParallel(
  targets: LayerTile[],
  download: (target: LayerTile) => Promise<void>,
): Promise<void> {
  const pending = [...targets].reverse();
  const errors: unknown[] = [];
  async function runWorker() {
    while (pending.length > 0 && errors.length === 0) {
      await download(pending.pop()!).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({length: PARALLEL_DOWNLOAD_COUNT}, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

function isFresh(downloadedAt: number | undefined): boolean {
  return Date.now() - (downloadedAt ?? -Infinity) < MAX_TILE_AGE_MS;
}

/**
 * Caches the layer's tiles in `viewport`, and rejects when its server fails.
 * The native map reports no tile errors, so one cached tile is always requested again.
 */
export async function cacheViewedTiles(
  cache: TileCache,
  layer: TileLayer,
  viewport: Viewport,
  signal: AbortSignal,
): Promise<void> {
  const targets = listViewedTiles(viewport, layer).map(tile => ({layer, tile}));
  const downloadTimes = await cache.touchTiles(targets, {isSaved: false});
  const probe = targets.find((_, index) => downloadTimes[index] !== undefined);
  const outdated = targets.filter(
    (target, index) => target === probe || !isFresh(downloadTimes[index]),
  );
  const downloader = createTileDownloader(cache, signal);
  try {
    await downloadInParallel(outdated, async target => {
      const sizeBytes = await downloader.downloadTile(target);
      if (target === probe && sizeBytes === 0) {
        throw new ApiError('tile_server_failed', 'A cached tile is gone.');
      }
    });
    await downloader.verifyAccess();
  } finally {
    await cache.evictTiles();
  }
}

interface SaveOptions {
  signal: AbortSignal;
  onProgress(finishedCount: number): void;
}

/**
 * Downloads `targets` and protects them from eviction. A retry skips what is
 * already cached. Resolves to the number of tiles that the servers have.
 */
export async function saveTilesOffline(
  cache: TileCache,
  targets: LayerTile[],
  {signal, onProgress}: SaveOptions,
): Promise<number> {
  const downloadTimes = await cache.touchTiles(targets, {isSaved: true});
  const outdated = targets.filter((_, index) => !isFresh(downloadTimes[index]));
  const fresh = targets.filter((_, index) => isFresh(downloadTimes[index]));
  const downloader = createTileDownloader(cache, signal);
  let finishedCount = fresh.length;
  let savedCount = finishedCount;
  let {savedBytes} = await cache.measureUsage();
  onProgress(finishedCount);
  try {
    await downloadInParallel(outdated, async target => {
      if (savedBytes >= cache.limitBytes) {
        throw new ApiError('tile_storage_full', `savedBytes=${savedBytes}.`);
      }
      const sizeBytes = await downloader.downloadTile(target);
      await cache.touchTiles([target], {isSaved: true});
      savedBytes += sizeBytes;
      savedCount += sizeBytes > 0 ? 1 : 0;
      onProgress(++finishedCount);
    });
    await downloader.verifyAccess(fresh);
  } finally {
    await cache.evictTiles();
  }
  return savedCount;
}
