import {createBlobFiles} from '../preview/blobFiles';

const URI_PREFIX = 'file:///';

/** In-memory files. Transfers use `httpDefaults`, and so reach the fake backend. */
export function createTestFiles(httpDefaults) {
  const entries = new Map();
  const getUri = path => `${URI_PREFIX}${path}`;
  const files = createBlobFiles(
    {
      getUri,
      loadEntries: async () => entries,
      persistEntry: async () => undefined,
      readUri: async uri => entries.get(uri.slice(URI_PREFIX.length)).blob,
    },
    httpDefaults,
  );
  return {
    ...files,
    readText: path => entries.get(path).blob.text(),
    writeText: async (path, text) => {
      entries.set(path, {blob: new Blob([text])});
    },

    /** Returns what a picker resolves to for a file with this content. */
    createPickedFile({
      fileName = 'photo.jpg',
      mime = 'image/jpeg',
      content = fileName,
      durationSec = null,
    } = {}) {
      const path = `cache/picker/${entries.size}/${fileName}`;
      const blob = new Blob([content], {type: mime});
      entries.set(path, {blob});
      return {uri: getUri(path), fileName, mime, durationSec};
    },
  };
}
