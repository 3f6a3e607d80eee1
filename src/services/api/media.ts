import type {Attachment, Media, ThumbnailSize} from '../../types/media';
import type {FilePath, TransferOptions} from '../device/types/files';
import type {FileTransfers} from '../files/fileTransfers';
import type {ApiClient} from './client';

/** Returns the route of the original, or of a thumbnail when `size` is given. */
export function getMediaRoute(mediaId: string, size?: ThumbnailSize): string {
  return size
    ? `/media/${mediaId}/thumbnail?size=${size}`
    : `/media/${mediaId}`;
}

/** Resolves to undefined when the media does not exist or is not readable. */
export async function findMedia(
  api: ApiClient,
  mediaId: string,
  signal?: AbortSignal,
): Promise<Media | undefined> {
  const params = {id: mediaId};
  return (await api<{items: Media[]}>({url: '/media', params, signal}))
    .items[0];
}

export function uploadMedia(
  transfers: FileTransfers,
  {id, kind, path, fileName}: Attachment,
  options: TransferOptions,
) {
  return transfers.uploadFile<Media>({
    url: `/media?kind=${kind}`,
    path,
    parameters: {id, fileName},
    ...options,
  });
}

export function downloadMedia(
  transfers: FileTransfers,
  mediaId: string,
  path: FilePath,
  options: TransferOptions,
) {
  return transfers.downloadFile({
    url: getMediaRoute(mediaId),
    path,
    ...options,
  });
}
