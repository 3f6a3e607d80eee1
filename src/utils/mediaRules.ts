import type {MediaKind} from '../types/media';

export const MAX_MEDIA_PER_FIELD = 20;
export const MAX_VIDEO_DURATION_SEC = 180;

const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES: Record<MediaKind, number> = {
  image: 20,
  video: 200,
  file: 50,
};

export const MEDIA_NOUNS: Record<MediaKind, string> = {
  image: 'photo',
  video: 'video',
  file: 'file',
};

export function findSizeError(kind: MediaKind, sizeBytes: number) {
  if (sizeBytes === 0) {
    return 'This file is empty.';
  }
  return sizeBytes > MAX_MEGABYTES[kind] * MEGABYTE
    ? `This is over the limit of ${MAX_MEGABYTES[kind]} MB.`
    : undefined;
}

export function findDurationError(durationSec: number | null) {
  return Math.round(durationSec ?? 0) > MAX_VIDEO_DURATION_SEC
    ? `This is over the limit of ${MAX_VIDEO_DURATION_SEC / 60} minutes.`
    : undefined;
}

export function isMediaKind(fieldType: string): fieldType is MediaKind {
  return fieldType in MEDIA_NOUNS;
}
