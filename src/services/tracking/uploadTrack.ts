import {randomUUID} from 'expo-crypto';
import {getDurationMs, getLastActivityAt} from '../../utils/tracking/recording';
import {ApiError, hasErrorCode, ignoreNotFound} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {
  addTrackPoints,
  createTrack,
  deleteTrack,
  MAX_BATCH_POINT_COUNT,
  toTrackPoint,
  updateTrack,
  type Track,
} from '../api/tracks';
import type {LocalTrack, LocalTrackRepository} from './localTracks';
import type {ServerTrackCache} from './serverTracks';

export interface TrackStorage {
  api: ApiClient;
  localTracks: LocalTrackRepository;
  serverTracks: ServerTrackCache;
}

function toIsoTime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Deletes the server's copy of a track, if it has one, and the cached one. */
export async function removeServerTrack(
  {api, serverTracks}: TrackStorage,
  trackId: string,
): Promise<void> {
  await deleteTrack(api, trackId).catch(ignoreNotFound);
  await serverTracks.removeTrack(trackId);
}

async function sendPoints(
  {api, localTracks}: TrackStorage,
  {id, initialName, recording, uploadedCount}: LocalTrack,
): Promise<void> {
  if (uploadedCount === 0) {
    const startedAt = toIsoTime(recording.startedAt);
    await createTrack(api, {id, name: initialName, startedAt});
  }
  let seq = uploadedCount;
  while (seq < recording.pointCount) {
    const limit = Math.min(MAX_BATCH_POINT_COUNT, recording.pointCount - seq);
    const points = await localTracks.readPoints(id, seq, limit);
    await addTrackPoints(api, id, points.map(toTrackPoint));
    seq += limit;
    await localTracks.setUploadedCount(id, seq);
  }
}

function sendSummary(api: ApiClient, {id, name, recording}: LocalTrack) {
  const durationMs = getDurationMs(recording, getLastActivityAt(recording));
  const durationSec = Math.floor(durationMs / 1000);
  return updateTrack(
    api,
    id,
    recording.state === 'saved'
      ? {
          name,
          state: 'saved',
          endedAt: toIsoTime(recording.endedAt),
          durationSec,
        }
      : {state: recording.state, durationSec},
  );
}

/** Prepares a complete new upload when the server has lost the track or points that it acknowledged. */
async function sendTrack(
  storage: TrackStorage,
  track: LocalTrack,
): Promise<Track> {
  try {
    await sendPoints(storage, track);
    const serverTrack = await sendSummary(storage.api, track);
    if (serverTrack.pointCount < track.recording.pointCount) {
      throw new ApiError(
        'points_missing',
        `The server has pointCount=${serverTrack.pointCount} of ${track.recording.pointCount}.`,
      );
    }
    return serverTrack;
  } catch (error) {
    if (hasErrorCode(error, 'not_found', 'points_missing')) {
      await storage.localTracks.setUploadedCount(track.id, 0);
    }
    // Another phone deleted the unfinished track, and a deleted id cannot be used again.
    if (hasErrorCode(error, 'id_conflict')) {
      await storage.localTracks.replaceId(track.id, randomUUID());
    }
    throw error;
  }
}

/**
 * Sends what the server lacks of `track`; each step can be repeated safely.
 * A saved track leaves the phone's local tracks once the server holds every point.
 */
export async function uploadTrack(
  storage: TrackStorage,
  track: LocalTrack,
): Promise<void> {
  const {localTracks, serverTracks} = storage;
  if (track.isDeleted) {
    await removeServerTrack(storage, track.id);
    await localTracks.removeIfUnchanged(track);
    return;
  }
  const serverTrack = await sendTrack(storage, track);
  if (track.recording.state === 'saved') {
    await serverTracks.saveTrack(serverTrack);
    await serverTracks.saveRoute(
      serverTrack,
      await localTracks.readRoute(track),
    );
    await localTracks.removeIfUnchanged(track);
  }
}
