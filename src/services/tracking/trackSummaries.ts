import {hasErrorCode} from '../api/apiError';
import type {Track} from '../api/tracks';
import type {LocalTrack} from './localTracks';
import type {UploadState} from './trackSync';

export type TrackStatus =
  | {type: 'uploaded'}
  | {type: 'waiting'}
  | {type: 'uploading'; fraction: number}
  | {type: 'failed'; error: unknown}
  /** On the server, but never saved by the phone that recorded it. */
  | {type: 'unfinished'};

export interface TrackSummary {
  id: string;
  name: string;
  startedAt: number;
  distanceM: number;
  durationSec: number;
  pointCount: number;
  status: TrackStatus;
}

function getUploadStatus(
  {id, uploadedCount, recording}: LocalTrack,
  {uploadingTrackId, errors}: UploadState,
): TrackStatus {
  if (id === uploadingTrackId) {
    return {type: 'uploading', fraction: uploadedCount / recording.pointCount};
  }
  const error = errors[id];
  return error && !hasErrorCode(error, 'offline')
    ? {type: 'failed', error}
    : {type: 'waiting'};
}

function summarizeLocalTrack(
  track: LocalTrack,
  uploadState: UploadState,
): TrackSummary {
  const {startedAt, distanceM, elapsedMs, pointCount} = track.recording;
  return {
    id: track.id,
    name: track.name,
    startedAt,
    distanceM,
    durationSec: Math.floor(elapsedMs / 1000),
    pointCount,
    status: getUploadStatus(track, uploadState),
  };
}

function summarizeServerTrack(track: Track): TrackSummary {
  const {id, name, distanceM, durationSec, pointCount} = track;
  return {
    id,
    name,
    startedAt: Date.parse(track.startedAt),
    distanceM,
    durationSec,
    pointCount,
    status: {type: track.state === 'saved' ? 'uploaded' : 'unfinished'},
  };
}

/** Lists every track but the active one, newest first. A local track replaces its server copy. */
export function summarizeTracks(
  localTracks: LocalTrack[],
  serverTracks: Track[],
  uploadState: UploadState,
): TrackSummary[] {
  const localIds = new Set(localTracks.map(({id}) => id));
  return [
    ...localTracks
      .filter(track => !track.isDeleted && track.recording.state === 'saved')
      .map(track => summarizeLocalTrack(track, uploadState)),
    ...serverTracks
      .filter(({id}) => !localIds.has(id))
      .map(summarizeServerTrack),
  ].sort((first, second) => second.startedAt - first.startedAt);
}
