import type {Media} from '../../src/types/media';
import type {TestUser} from './seeding';

const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Uploads `blob`. Only the fake backend accepts bytes that differ from its type. */
export function uploadBlob(
  user: TestUser,
  blob: Blob,
  parameters: {fileName: string; id?: string},
) {
  const data = new FormData();
  Object.entries(parameters).forEach(part => data.append(...part));
  data.append('file', blob, 'upload');
  return user.api<Media>({method: 'POST', url: '/media', data});
}

export function uploadPhoto(user: TestUser, id?: string) {
  const blob = new Blob([PIXEL_PNG], {type: 'image/png'});
  return uploadBlob(user, blob, {fileName: 'photo.png', ...(id && {id})});
}

export function uploadDocument(user: TestUser, fileName = 'report.pdf') {
  const blob = new Blob(['%PDF-1.7 soil report'], {type: 'application/pdf'});
  return uploadBlob(user, blob, {fileName});
}
