import type {FilePath, FileService, RootDirectory} from '../device/types/files';

// 60 code points of up to 4 bytes fit the file systems' limit of 255 bytes.
const MAX_NAME_LENGTH = 60;

/** Returns a path that is removed with the user's data: `cache` on any sign-out, `documents` on a confirmed one. */
export function getUserPath(
  root: RootDirectory,
  userId: string,
  ...segments: string[]
): FilePath {
  return `${root}/${['users', userId, ...segments].join('/')}`;
}

export function removeUserFiles(
  files: FileService,
  root: RootDirectory,
  userId: string,
): Promise<void> {
  return files.removePath(getUserPath(root, userId));
}

/** Returns the extension of `fileName` with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,10}$/i.exec(fileName)?.[0] ?? '';
}

/**
 * Converts user text to one path segment, keeping its extension. Android's URI
 * parser rejects `[`, `]` and `^`, which expo-file-system does not encode.
 */
export function toSafeFileName(fileName: string): string {
  const extension = getExtension(fileName);
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^]/g, '_')
    .replace(/^[. ]+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_NAME_LENGTH).join('');
  return `${shortStem || 'file'}${extension}`;
}
