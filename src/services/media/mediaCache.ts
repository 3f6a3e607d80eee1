import {Image} from 'expo-image';
import type {Media} from '../../types/media';
import {downloadMedia} from '../api/media';
import type {QueryCache} from '../api/queryCache';
import type {
  FilePath,
  FileService,
  TransferOptions,
} from '../device/types/files';
import type {FileTransfers} from '../files/fileTransfers';
import {getUserPath, toSafeFileName} from '../files/userPaths';

interface MediaCacheServices {
  userId: string;
  files: FileService;
}

function getCacheDirectory(userId: string): FilePath {
  return getUserPath('cache', userId, 'media');
}

/** Resolves to the path of a local copy, which is downloaded unless it is cached. */
export async function cacheMediaFile(
  {
    userId,
    files,
    fileTransfers,
  }: MediaCacheServices & {fileTransfers: FileTransfers},
  {id, fileName}: Media,
  options: TransferOptions,
): Promise<FilePath> {
  const path: FilePath = `${getCacheDirectory(userId)}/${id}/${toSafeFileName(fileName)}`;
  if (!(await files.findFile(path))) {
    await downloadMedia(fileTransfers, id, path, options);
  }
  return path;
}

/** Deletes every cached image, file and file name. The image cache cannot delete single entries. */
export async function clearMediaCache({
  userId,
  files,
  queries,
}: MediaCacheServices & {queries: QueryCache}): Promise<void> {
  queries.client.removeQueries({queryKey: ['media']});
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  await files.removePath(getCacheDirectory(userId));
}
