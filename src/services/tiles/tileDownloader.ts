import type {LayerTile} from '../../utils/tiles/tileGrid';
import {ApiError} from '../api/apiError';
import type {TileCache} from './tileCache';

/**
 * Downloads the tiles of one view. Storage buckets answer 403 for a tile outside
 * the imagery, so a 403 is a failure only when the layer serves no tile at all.
 */
export function createTileDownloader(cache: TileCache, signal: AbortSignal) {
  const forbiddenErrorsByLayerId = new Map<string, ApiError>();
  const servedLayerIds = new Set<string>();
  return {
    /** Resolves to the tile's size, or to 0 when the server has none or answers 403. */
    async downloadTile(target: LayerTile): Promise<number> {
      try {
        const sizeBytes = await cache.downloadTile(target, signal);
        if (sizeBytes > 0) {
          servedLayerIds.add(target.layer.id);
        }
        return sizeBytes;
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 403)) {
          throw error;
        }
        forbiddenErrorsByLayerId.set(target.layer.id, error);
        return 0;
      }
    },

    /** Rejects when a layer answered only 403, and does not serve one of `cachedTargets` either. */
    async verifyAccess(cachedTargets: LayerTile[] = []): Promise<void> {
      for (const [layerId, error] of forbiddenErrorsByLayerId) {
        if (!servedLayerIds.has(layerId)) {
          const probe = cachedTargets.find(({layer}) => layer.id === layerId);
          if (!probe) {
            throw error;
          }
          await cache.downloadTile(probe, signal);
        }
      }
    },
  };
}
