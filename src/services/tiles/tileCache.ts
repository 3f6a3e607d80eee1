import {randomUUID} from 'expo-crypto';
import type {TileLayer} from '../../types/tiles';
import {createSerialQueue} from '../../utils/serialQueue';
import {hashToIndex} from '../../utils/text';
import type {LayerTile} from '../../utils/tiles/tileGrid';
import {buildTileUrl} from '../../utils/tiles/tileTemplate';
import type {FilePath, FileService} from '../device/types/files';
import type {SqlDatabase} from '../device/types/storage';
import {getUserPath} from '../files/userPaths';
import {fetchTile} from './fetchTile';

const TILE_CACHE_LIMIT_BYTES = 500_000_000;
const TEMPLATE_HASH_RANGE = 1_000_000;
const PATH_LIST = '(SELECT value FROM json_each(?))';

interface TileCacheOptions {
  userId: string;
  database: SqlDatabase;
  files: FileService;
  limitBytes?: number;
}

/** Overlay tiles as {z}/{x}/{y} files, with their sizes and last use in SQLite. */
export function createTileCache({
  userId,
  database,
  files,
  limitBytes = TILE_CACHE_LIMIT_BYTES,
}: TileCacheOptions) {
  // The system may empty `cache`, which would lose the tiles saved for offline use.
  const rootPath = getUserPath('documents', userId, 'tiles');
  const enqueue = createSerialQueue();
  let isClosed = false;

  /** Each template has its own directory, so an edited layer never shows the old imagery. */
  function getDirectory({id, urlTemplate}: TileLayer): FilePath {
    return `${rootPath}/${id}/${hashToIndex(urlTemplate, TEMPLATE_HASH_RANGE)}`;
  }

  function getPath({layer, tile: {z, x, y}}: LayerTile): FilePath {
    return `${getDirectory(layer)}/${z}/${x}/${y}.png`;
  }

  async function storeFile(sourcePath: FilePath, target: LayerTile) {
    const {path, sizeBytes} = await files.moveFile(
      files.getUri(sourcePath),
      getPath(target),
    );
    await database.executeStatement(
      `INSERT INTO tiles (path, layer_id, size_bytes, downloaded_at, used_at)
       VALUES (?1, ?2, ?3, ?4, ?4)
       ON CONFLICT (path) DO UPDATE SET size_bytes = ?3, downloaded_at = ?4`,
      [path, target.layer.id, sizeBytes, Date.now()],
    );
    return sizeBytes;
  }

  async function measureUsage() {
    const [usage] = await database.queryRows<{
      totalBytes: number;
      savedBytes: number;
    }>(
      `SELECT total(size_bytes) AS totalBytes,
              total(size_bytes * is_saved) AS savedBytes FROM tiles`,
    );
    return usage ?? {totalBytes: 0, savedBytes: 0};
  }

  return {
    limitBytes,
    measureUsage,

    /** Returns the template of the layer's cached files. Its {y} counts from the north. */
    getFileTemplate: (layer: TileLayer) =>
      `${files.getUri(getDirectory(layer))}/{z}/{x}/{y}.png`,

    /** Marks the cached ones of `targets` as used, and returns each one's download time, if any. */
    async touchTiles(targets: LayerTile[], {isSaved}: {isSaved: boolean}) {
      const paths = targets.map(getPath);
      const rows = await database.queryRows<{path: string; time: number}>(
        `UPDATE tiles SET used_at = ?, is_saved = max(is_saved, ?)
         WHERE path IN ${PATH_LIST} RETURNING path, downloaded_at AS time`,
        [Date.now(), Number(isSaved), JSON.stringify(paths)],
      );
      const timesByPath = new Map(rows.map(row => [row.path, row.time]));
      return paths.map(path => timesByPath.get(path));
    },

    /** Resolves to the tile's size, or to 0 when the server has none. A failure keeps the cached file. */
    async downloadTile(target: LayerTile, signal: AbortSignal) {
      const url = buildTileUrl(target.layer.urlTemplate, target.tile);
      const path = getUserPath('cache', userId, `tile-${randomUUID()}.png`);
      try {
        const hasTile = await fetchTile(files, {url, path, signal});
        return await enqueue(async () =>
          hasTile && !isClosed && !signal.aborted ? storeFile(path, target) : 0,
        );
      } finally {
        await files.removePath(path);
      }
    },

    /** Deletes the least recently viewed tiles until the cache is within its limit. */
    evictTiles: () =>
      enqueue(async () => {
        const excessBytes = (await measureUsage()).totalBytes - limitBytes;
        if (excessBytes <= 0) {
          return;
        }
        const rows = await database.queryRows<{path: FilePath}>(
          `DELETE FROM tiles WHERE path IN (
             SELECT path FROM (
               SELECT path, sum(size_bytes) OVER (ORDER BY used_at, rowid)
                            - size_bytes AS older_bytes
               FROM tiles WHERE is_saved = 0
             ) WHERE older_bytes < ?
           ) RETURNING path`,
          [excessBytes],
        );
        for (const {path} of rows) {
          await files.removePath(path);
        }
      }),

    removeLayerTiles: (layerId: string) =>
      enqueue(async () => {
        await database.executeStatement(
          'DELETE FROM tiles WHERE layer_id = ?',
          [layerId],
        );
        await files.removePath(`${rootPath}/${layerId}`);
      }),

    clearTiles: () =>
      enqueue(async () => {
        await database.executeStatement('DELETE FROM tiles');
        await files.removePath(rootPath);
      }),

    /** Discards the downloads that finish later. */
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}

export type TileCache = ReturnType<typeof createTileCache>;
