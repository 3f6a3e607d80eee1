import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getTrackGpxUrl} from '../services/api/tracks';
import {getUserPath, toSafeFileName} from '../services/files/userPaths';
import {showErrorToast} from '../services/toast';
import {
  summarizeTracks,
  type TrackSummary,
} from '../services/tracking/trackSummaries';
import {buildQueryKey} from './queryKeys';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Returns the tracks stored on the phone, newest first. */
export function useTracks(): TrackSummary[] {
  const {localTracks, serverTracks, sync} = useWorkspace().tracking;
  const local = useStore(localTracks.store, state => state.tracks);
  const server = useStore(serverTracks.store, state => state.tracks);
  const uploadState = useStore(sync.store);
  return useMemo(
    () => summarizeTracks(local, server, uploadState),
    [local, server, uploadState],
  );
}

/** Brings the list of `useTracks` up to date with the server. Its data is only a success flag. */
export function useTrackRefresh() {
  const {sync} = useWorkspace().tracking;
  return useQuery({
    queryKey: buildQueryKey('tracks'),
    queryFn: () => sync.refreshTracks().then(() => true),
    meta: {isPersisted: true},
  });
}

export function useTrackRoute({id, pointCount}: TrackSummary) {
  const {sync} = useWorkspace().tracking;
  return useQuery({
    queryKey: buildQueryKey('trackRoute', id, pointCount),
    queryFn: () => sync.loadRoute(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Opens the share sheet with the server's GPX file, after uploading what it lacks. */
export function useShareTrack() {
  const {userId, tracking, fileTransfers} = useWorkspace();
  const {sharing} = useDevice();
  const mutation = useMutation({
    async mutationFn({id, name}: TrackSummary) {
      await tracking.sync.ensureUploaded(id);
      const fileName = toSafeFileName(`${name}.gpx`);
      const path = getUserPath('cache', userId, 'exports', fileName);
      await fileTransfers.downloadFile({url: getTrackGpxUrl(id), path});
      await sharing.shareFile(path, 'application/gpx+xml');
    },
    onError: (error, track): void =>
      showErrorToast(error, () => mutation.mutate(track)),
  });
  return mutation;
}
