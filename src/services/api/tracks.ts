import type {Page, Schemas} from '../../types/api';
import type {RecordedPoint} from '../../utils/tracking/recording';
import type {ApiClient} from './client';

export type Track = Schemas['Track'];
export type TrackPoint = Schemas['TrackPoint'];

export const MAX_BATCH_POINT_COUNT = 1000;

export function toTrackPoint({timestamp, ...point}: RecordedPoint): TrackPoint {
  return {...point, t: new Date(timestamp).toISOString()};
}

export function createTrack(api: ApiClient, track: Schemas['TrackCreate']) {
  return api<Track>({method: 'POST', url: '/tracks', data: track});
}

export function fetchTracks(api: ApiClient, cursor: string | null) {
  return api<Page<Track>>({url: '/tracks', params: {cursor}});
}

export function updateTrack(
  api: ApiClient,
  trackId: string,
  changes: Schemas['TrackUpdate'],
) {
  return api<Track>({
    method: 'PATCH',
    url: `/tracks/${trackId}`,
    data: changes,
  });
}

export function deleteTrack(api: ApiClient, trackId: string) {
  return api({method: 'DELETE', url: `/tracks/${trackId}`});
}

export function addTrackPoints(
  api: ApiClient,
  trackId: string,
  points: TrackPoint[],
) {
  return api<Track>({
    method: 'POST',
    url: `/tracks/${trackId}/points`,
    data: {points},
  });
}

export function fetchTrackPoints(
  api: ApiClient,
  trackId: string,
  cursor: string | null,
) {
  return api<Page<TrackPoint>>({
    url: `/tracks/${trackId}/points`,
    params: {cursor},
  });
}

export function getTrackGpxUrl(trackId: string): string {
  return `/tracks/${trackId}/gpx`;
}
