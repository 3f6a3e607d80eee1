import {Image} from 'react-native';
import {ApiError} from '../api/apiError';
import {REQUEST_TIMEOUT_MS} from '../api/client';
import type {DownloadRequest, FileService} from '../device/types/files';
import {runWithInactivityTimeout} from '../files/fileTransfers';

/** How tile servers say that their imagery does not cover a tile. */
const NO_TILE_STATUSES = [204, 404];

function checkIsImage(uri: string): Promise<boolean> {
  return new Promise(resolve => {
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    );
  });
}

/**
 * Downloads a tile image to `path`, and resolves to false when the server has
 * none. Rejects with the ApiError cancelled, tile_server_failed or tile_invalid.
 */
export async function fetchTile(
  files: FileService,
  {url, path, signal}: DownloadRequest,
): Promise<boolean> {
  const {status} = await runWithInactivityTimeout(
    options => files.downloadFile({url, path, ...options}),
    {signal},
    REQUEST_TIMEOUT_MS,
  ).catch((error: ApiError) => {
    throw signal?.aborted
      ? error
      : new ApiError('tile_server_failed', error.message);
  });
  if (NO_TILE_STATUSES.includes(status)) {
    return false;
  }
  if (status >= 300) {
    throw new ApiError('tile_server_failed', `Tile status=${status}.`, status);
  }
  // The phone reports an empty 204 as a finished download.
  if (!(await files.findFile(path))?.sizeBytes) {
    return false;
  }
  // A Wi-Fi sign-in page also answers 200.
  if (!(await checkIsImage(files.getUri(path)))) {
    throw new ApiError('tile_invalid', 'The tile response is not an image.');
  }
  return true;
}
