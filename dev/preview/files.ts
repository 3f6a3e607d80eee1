import {createStore, del, entries, set} from 'idb-keyval';
import type {
  FilePath,
  SharingService,
} from '../../src/services/device/types/files';
import {createBlobFiles, type BlobEntry} from './blobFiles';

const database = createStore('hedgerow-files', 'files');
const blobs = new Map<FilePath, BlobEntry>();
const objectUrls = new WeakMap<Blob, string>();

const loadedBlobs = entries<FilePath, BlobEntry>(database).then(stored => {
  stored.forEach(([path, entry]) => blobs.set(path, entry));
  return blobs;
});

function getUri(path: FilePath): string {
  const blob = blobs.get(path)?.blob;
  if (!blob) {
    return `file:///${path}`;
  }
  const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
  objectUrls.set(blob, url);
  return url;
}

/** Files persist in IndexedDB, so that drafts survive a reload. */
export const previewFiles = createBlobFiles({
  getUri,
  loadEntries: () => loadedBlobs,
  persistEntry: (path, entry) =>
    entry ? set(path, entry, database) : del(path, database),
  readUri: async uri => (await fetch(uri)).blob(),
});

/** Shares a file as a browser download. */
export const previewSharing: SharingService = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
