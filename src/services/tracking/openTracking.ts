import {
  createPersistedStore,
  getUserStorageKey,
} from '../../store/persistedStore';
import type {ApiClient} from '../api/client';
import type {LocationService} from '../device/types/location';
import type {SqlDatabase} from '../device/types/storage';
import {LocalTrackRepository} from './localTracks';
import {TrackRecorder} from './recorder';
import {ServerTrackCache} from './serverTracks';
import {TrackSync} from './trackSync';

interface TrackingOptions {
  userId: string;
  api: ApiClient;
  database: SqlDatabase;
  location: LocationService;
}

/** Opens one user's tracks. It starts no timer and sends no request by itself. */
export async function openTracking({
  userId,
  api,
  database,
  location,
}: TrackingOptions) {
  const abortController = new AbortController();
  const localTracks = new LocalTrackRepository(database);
  const serverTracks = new ServerTrackCache(database);
  const recorder = new TrackRecorder(userId, localTracks, location);
  const sync = new TrackSync({
    api: config => api({...config, signal: abortController.signal}),
    localTracks,
    serverTracks,
  });
  const settingsStore = createPersistedStore(
    getUserStorageKey(userId, 'tracking'),
    {hasOfferedAlwaysPermission: false},
  );
  await settingsStore.hydration;
  await localTracks.loadTracks();
  await serverTracks.loadTracks();

  return {
    localTracks,
    serverTracks,
    recorder,
    sync,
    settingsStore,

    /** Tries to upload, and resolves to the number of tracks that are unfinished or unsent. */
    async flushTracks(): Promise<number> {
      await sync.uploadTracks();
      const {tracks} = localTracks.store.getState();
      return tracks.filter(({isDeleted}) => !isDeleted).length;
    },

    /** Ends requests and pending writes. A recording continues in the user's next workspace. */
    async close(): Promise<void> {
      abortController.abort();
      await sync.waitUntilIdle();
      await recorder.waitUntilIdle();
    },
  };
}

export type Tracking = Awaited<ReturnType<typeof openTracking>>;
