import {readFileSync} from 'node:fs';
import path from 'node:path';
import {uploadBlob} from '../testing/mediaSeeding';
import type {TestUser} from '../testing/seeding';

/** The files that pictures/generate.py draws. */
export type PictureName =
  | `${'bales' | 'flood' | 'gate' | 'rapeseed' | 'sheep' | 'tractor' | 'wheat'}.jpg`
  | 'ploughing.mp4';

export function getPicturePath(name: PictureName): string {
  return path.join(__dirname, 'pictures', name);
}

/** Resolves to the new media id. */
export async function uploadPicture(user: TestUser, name: PictureName) {
  const type = name.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
  const blob = new Blob([readFileSync(getPicturePath(name))], {type});
  return (await uploadBlob(user, blob, {fileName: name})).id;
}

export function uploadPictures(user: TestUser, names: PictureName[]) {
  return Promise.all(names.map(name => uploadPicture(user, name)));
}
