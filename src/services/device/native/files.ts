import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths, UploadType} from 'expo-file-system';
import type {
  DirectoryPath,
  FilePath,
  FileService,
  StoredFile,
} from '../types/files';

// downloadFileAsync reports an HTTP status only in its error's message.
const STATUS_PATTERN = /response has status:? (\d{3})/;

function getUri(path: DirectoryPath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(
    root === 'cache' ? Paths.cache : Paths.document,
    ...segments,
  );
}

function describeFile(path: FilePath, file: File): StoredFile {
  return {path, sizeBytes: file.size};
}

function collectFiles(path: DirectoryPath, directory: Directory): StoredFile[] {
  return directory.list().flatMap(entry => {
    const entryPath = `${path}/${entry.name}` as const;
    return entry instanceof Directory
      ? collectFiles(entryPath, entry)
      : [describeFile(entryPath, entry)];
  });
}

function prepareDestination(path: FilePath): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
}

async function moveFile(sourceUri: string, path: FilePath) {
  await new File(sourceUri).move(prepareDestination(path), {overwrite: true});
  return describeFile(path, new File(getUri(path)));
}

async function removePath(path: FilePath) {
  const uri = getUri(path);
  const {exists, isDirectory} = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

export const nativeFiles: FileService = {
  getUri,
  moveFile,
  removePath,

  async findFile(path) {
    const file = new File(getUri(path));
    return file.exists ? describeFile(path, file) : null;
  },

  async listFiles(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? collectFiles(directoryPath, directory) : [];
  },

  async downloadFile({url, path, headers, signal, onProgress}) {
    // Android writes the destination while the body arrives.
    const partialPath = `cache/downloads/${randomUUID()}` as const;
    const partialFile = prepareDestination(partialPath);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({bytesWritten, totalBytes}) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      await moveFile(partialFile.uri, path);
      return {status: 200};
    } catch (error) {
      await removePath(partialPath);
      const match = STATUS_PATTERN.exec(String(error));
      if (!match) {
        throw error;
      }
      return {status: Number(match[1])};
    }
  },

  uploadFile: ({url, path, headers, parameters, signal, onProgress}) =>
    new File(getUri(path)).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      parameters,
      signal,
      onProgress: ({bytesSent, totalBytes}) =>
        onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
