import {create as createAxios, type CreateAxiosDefaults} from 'axios';
import type {
  DirectoryPath,
  FilePath,
  FileService,
  StoredFile,
} from '../../src/services/device/types/files';

export interface BlobEntry {
  blob: Blob;
}

/** Where the blobs live: IndexedDB in the preview, memory in tests. */
export interface BlobStore {
  loadEntries(): Promise<Map<FilePath, BlobEntry>>;
  /** Persists a change to the loaded map; `entry` is null for a removal. */
  persistEntry(path: FilePath, entry: BlobEntry | null): Promise<void>;
  getUri(path: FilePath): string;
  readUri(uri: string): Promise<Blob>;
}

function describeEntry(path: FilePath, entry: BlobEntry): StoredFile {
  return {path, sizeBytes: entry.blob.size};
}

/** A FileService that keeps its files as blobs and transfers them with axios. */
export function createBlobFiles(
  store: BlobStore,
  httpDefaults: CreateAxiosDefaults = {},
): FileService {
  const axios = createAxios({...httpDefaults, validateStatus: () => true});

  async function writeBlob(path: FilePath, blob: Blob) {
    const entry = {blob};
    (await store.loadEntries()).set(path, entry);
    await store.persistEntry(path, entry);
    return describeEntry(path, entry);
  }

  async function listFiles(directoryPath: DirectoryPath) {
    return [...(await store.loadEntries())]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, entry]) => describeEntry(path, entry));
  }

  return {
    listFiles,
    getUri: store.getUri,

    async findFile(path) {
      const entry = (await store.loadEntries()).get(path);
      return entry ? describeEntry(path, entry) : null;
    },

    moveFile: async (sourceUri, path) =>
      writeBlob(path, await store.readUri(sourceUri)),

    async removePath(path) {
      const nestedPaths = (await listFiles(path)).map(file => file.path);
      for (const removedPath of [path, ...nestedPaths]) {
        (await store.loadEntries()).delete(removedPath);
        await store.persistEntry(removedPath, null);
      }
    },

    async downloadFile({url, path, headers, signal, onProgress}) {
      const response = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({progress = 0}) => onProgress?.(progress),
      });
      if (response.status < 300) {
        const type = String(response.headers['content-type'] ?? '');
        await writeBlob(path, new Blob([response.data], {type}));
      }
      return {status: response.status};
    },

    async uploadFile({url, path, headers, parameters, signal, onProgress}) {
      const entry = (await store.loadEntries()).get(path);
      if (!entry) {
        throw new Error(`No file at path=${path}.`);
      }
      const form = new FormData();
      Object.entries(parameters).forEach(part => form.append(...part));
      form.append('file', entry.blob, path.split('/').pop());
      const {status, data} = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        onUploadProgress: ({progress = 0}) => onProgress?.(progress),
      });
      return {status, body: data};
    },
  };
}
