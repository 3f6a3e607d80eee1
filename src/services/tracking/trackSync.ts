import {createStore} from 'zustand';
import {createSerialQueue} from '../../utils/serialQueue';
import {extendRoute, type Route} from '../../utils/tracking/route';
import {ApiError} from '../api/apiError';
import {
  fetchTrackPoints,
  fetchTracks,
  updateTrack,
  type Track,
} from '../api/tracks';
import type {LocalTrack} from './localTracks';
import {removeServerTrack, uploadTrack, type TrackStorage} from './uploadTrack';

export const UPLOAD_INTERVAL_MS = 60_000;

export interface UploadState {
  uploadingTrackId: string | null;
  /** Why the last upload of each track failed, by track id. */
  errors: Record<string, unknown>;
}

function needsUpload({isDeleted, recording, uploadedCount}: LocalTrack) {
  return (
    isDeleted ||
    recording.state === 'saved' ||
    uploadedCount < recording.pointCount
  );
}

/** Synchronises the phone's tracks with the server's, one operation at a time. */
export class TrackSync {
  readonly store = createStore<UploadState>(() => ({
    uploadingTrackId: null,
    errors: {},
  }));
  private readonly enqueue = createSerialQueue();
  private waitingUpload: Promise<void> | null = null;
  private lastUploadAt = Date.now();

  constructor(private readonly storage: TrackStorage) {}

  /** Tries each local track once. Never rejects: failures go to `store`. */
  uploadTracks(): Promise<void> {
    this.lastUploadAt = Date.now();
    this.waitingUpload ??= this.enqueue(async () => {
      this.waitingUpload = null;
      const {tracks} = this.storage.localTracks.store.getState();
      const errors: UploadState['errors'] = {};
      for (const track of tracks.filter(needsUpload)) {
        this.store.setState({uploadingTrackId: track.id});
        await uploadTrack(this.storage, track).catch(error => {
          errors[track.id] = error;
        });
      }
      this.store.setState({uploadingTrackId: null, errors});
    });
    return this.waitingUpload;
  }

  async uploadTracksIfDue(): Promise<void> {
    if (Date.now() - this.lastUploadAt >= UPLOAD_INTERVAL_MS) {
      await this.uploadTracks();
    }
  }

  /** Resolves once the server holds the whole track. Rejects with the reason why it does not. */
  async ensureUploaded(trackId: string): Promise<void> {
    if (this.storage.localTracks.getTrack(trackId)) {
      await this.uploadTracks();
      const error = this.store.getState().errors[trackId];
      if (error) {
        throw error;
      }
    }
  }

  /** Replaces the cached list with the server's. */
  refreshTracks(): Promise<void> {
    return this.enqueue(async () => {
      const tracks: Track[] = [];
      let cursor: string | null = null;
      do {
        const page = await fetchTracks(this.storage.api, cursor);
        tracks.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      await this.storage.serverTracks.replaceTracks(tracks);
    });
  }

  /** Works offline only for a track that has not been uploaded completely. */
  async renameTrack(trackId: string, name: string): Promise<void> {
    const {api, localTracks, serverTracks} = this.storage;
    await localTracks.renameTrack(trackId, name);
    if (localTracks.getTrack(trackId)) {
      this.uploadTracks();
      return;
    }
    await this.enqueue(async () =>
      serverTracks.saveTrack(await updateTrack(api, trackId, {name})),
    );
  }

  /** Works offline only for a track that has not been uploaded completely. */
  async deleteTrack(trackId: string): Promise<void> {
    const {localTracks} = this.storage;
    await localTracks.markDeleted(trackId);
    if (localTracks.getTrack(trackId)) {
      this.uploadTracks();
      return;
    }
    await this.enqueue(() => removeServerTrack(this.storage, trackId));
  }

  /** Reads the route from the phone, or else downloads and caches it. */
  async loadRoute(trackId: string): Promise<Route> {
    const {localTracks, serverTracks} = this.storage;
    const localTrack = localTracks.getTrack(trackId);
    const localRoute = localTrack && (await localTracks.readRoute(localTrack));
    // An upload that completes during the read removes the local points.
    if (localRoute && localTracks.getTrack(trackId)) {
      return localRoute;
    }
    const track = serverTracks.getTrack(trackId);
    if (!track) {
      throw new ApiError('not_found', `No track has trackId=${trackId}.`);
    }
    return (await serverTracks.readRoute(track)) ?? this.downloadRoute(track);
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  private async downloadRoute(track: Track): Promise<Route> {
    let route: Route = [];
    let cursor: string | null = null;
    do {
      const page = await fetchTrackPoints(this.storage.api, track.id, cursor);
      route = extendRoute(route, page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    await this.storage.serverTracks.saveRoute(track, route);
    return route;
  }
}
