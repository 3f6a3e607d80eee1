import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {ApiError} from '../services/api/apiError';
import type {ApiClient} from '../services/api/client';
import {findMedia, getMediaRoute} from '../services/api/media';
import {cacheMediaFile} from '../services/media/mediaCache';
import {showErrorToast} from '../services/toast';
import {selectSession} from '../store/sessionStore';
import type {ThumbnailSize} from '../types/media';
import {buildQueryKey} from './queryKeys';
import {useDevice, useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

function buildMediaQuery(api: ApiClient, mediaId: string) {
  return {
    queryKey: buildQueryKey('media', mediaId),
    staleTime: Infinity,
    meta: {isPersisted: true},
    async queryFn() {
      const media = await findMedia(api, mediaId);
      if (!media) {
        throw new ApiError('not_found', `No media has id=${mediaId}.`, 404);
      }
      return media;
    },
  };
}

/** Returns the name, size and type of saved media. */
export function useMedia(mediaId: string) {
  return useQuery(buildMediaQuery(useWorkspace().api, mediaId));
}

/**
 * Returns the source of an original, or of a thumbnail when `size` is given,
 * for a view that sends its own requests. It changes with the access token.
 */
export function useMediaSource(mediaId: string, size?: ThumbnailSize) {
  const {device, sessions} = useRuntime();
  const {userId, authorize} = useWorkspace();
  const accessToken = useStore(
    sessions.store,
    state => selectSession(state)?.accessToken,
  );
  return useMemo(() => {
    const route = getMediaRoute(mediaId, size);
    return {
      source: {
        uri: `${device.httpDefaults.baseURL}${route}`,
        headers: {Authorization: `Bearer ${accessToken}`},
        cacheKey: `${userId}${route}`,
      },
      /** Call it when loading fails, since the view cannot refresh an expired token. */
      renewToken: () => authorize(async () => undefined).catch(() => undefined),
    };
  }, [device, userId, authorize, accessToken, mediaId, size]);
}

/** Downloads saved media and opens the share sheet, from which it can be viewed or kept. */
export function useMediaSharing() {
  const workspace = useWorkspace();
  const {sharing} = useDevice();
  const queryClient = useQueryClient();
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareMedia(mediaId: string): Promise<void> {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setFraction(0);
    try {
      const query = buildMediaQuery(workspace.api, mediaId);
      const media = await queryClient.fetchQuery(query);
      const options = {signal, onProgress: setFraction};
      const path = await cacheMediaFile(workspace, media, options);
      setFraction(null);
      await sharing.shareFile(path);
    } catch (error) {
      setFraction(null);
      if (!signal.aborted) {
        showErrorToast(error, () => shareMedia(mediaId));
      }
    }
  }

  return {
    /** Null while nothing is downloading. */
    fraction,
    shareMedia,
    cancelDownload: () => controllerRef.current?.abort(),
  };
}
