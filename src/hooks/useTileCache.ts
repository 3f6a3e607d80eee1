import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  cacheViewedTiles,
  saveTilesOffline,
} from '../services/tiles/tileDownloads';
import type {Viewport} from '../types/geometry';
import type {TileLayer} from '../types/tiles';
import type {LayerTile} from '../utils/tiles/tileGrid';
import {useMapState} from './useMap';
import {useIsOnline} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Lets a run of pans end before tiles are downloaded. */
const CACHING_DELAY_MS = 400;

/** Caches the layer's tiles wherever the camera rests, and records whether its server fails. */
export function useViewedTileCaching(layer: TileLayer): void {
  const {tileCache, mapStore} = useWorkspace();
  const viewport = useMapState(state => state.viewport);
  const isOnline = useIsOnline();

  const cacheTiles = useEffectEvent(
    async (viewed: Viewport, signal: AbortSignal) => {
      const hasFailed = await cacheViewedTiles(tileCache, layer, viewed, signal)
        .then(() => false)
        .catch(() => true);
      if (!signal.aborted) {
        mapStore.setState(({hasFailedByLayerId}) => ({
          hasFailedByLayerId: {...hasFailedByLayerId, [layer.id]: hasFailed},
        }));
      }
    },
  );

  useEffect(() => {
    if (!viewport || !isOnline) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(
      () => cacheTiles(viewport, controller.signal),
      CACHING_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [viewport, isOnline, layer.urlTemplate, layer.minZoom, layer.maxZoom]);
}

/** Downloads tiles for offline use. Unmounting cancels the download. */
export function useOfflineTileDownload() {
  const {tileCache} = useWorkspace();
  const [finishedCount, setFinishedCount] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  const download = useMutation({
    mutationFn(targets: LayerTile[]) {
      controller.current = new AbortController();
      return saveTilesOffline(tileCache, targets, {
        signal: controller.current.signal,
        onProgress: setFinishedCount,
      });
    },
  });
  return {...download, finishedCount};
}
