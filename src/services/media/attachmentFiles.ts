import {randomUUID} from 'expo-crypto';
import type {Attachment, MediaKind} from '../../types/media';
import {findDurationError, findSizeError} from '../../utils/mediaRules';
import {ApiError} from '../api/apiError';
import type {FilePath, FileService} from '../device/types/files';
import type {CompressionService, PickedFile} from '../device/types/media';
import {getExtension, getUserPath} from '../files/userPaths';

/** A file that can never be sent. `reason` is shown to the user. */
export class RejectedFileError extends ApiError {
  constructor(readonly reason: string) {
    super('file_rejected', reason);
  }
}

export interface AttachmentServices {
  userId: string;
  files: FileService;
  compression: CompressionService;
}

function getAttachmentDirectory(userId: string): FilePath {
  return getUserPath('documents', userId, 'attachments');
}

/** A video without a poster shows an icon until the server has made one. */
async function storePoster(
  {files, compression}: AttachmentServices,
  videoPath: FilePath,
): Promise<FilePath | null> {
  try {
    const uri = await compression.createPoster(files.getUri(videoPath));
    return (await files.moveFile(uri, `${videoPath}.jpg`)).path;
  } catch {
    return null;
  }
}

/** Moves a picked file to where it survives a restart, or throws RejectedFileError. */
export async function createAttachment(
  services: AttachmentServices,
  {uri, fileName, durationSec}: PickedFile,
  kind: MediaKind,
): Promise<Attachment> {
  const {files, userId} = services;
  const id = randomUUID();
  const {path, sizeBytes} = await files.moveFile(
    uri,
    `${getAttachmentDirectory(userId)}/${id}${getExtension(fileName)}`,
  );
  // The size of a photo or video is checked after compression.
  const reason =
    kind === 'file'
      ? findSizeError(kind, sizeBytes)
      : findDurationError(durationSec);
  if (reason) {
    await files.removePath(path);
    throw new RejectedFileError(reason);
  }
  return {
    id,
    path,
    posterPath: kind === 'video' ? await storePoster(services, path) : null,
    kind,
    fileName,
    sizeBytes,
    durationSec,
    isCompressed: false,
    isUploaded: false,
  };
}

export async function deleteAttachmentFiles(
  files: FileService,
  attachments: Attachment[],
): Promise<void> {
  for (const {path, posterPath} of attachments) {
    await files.removePath(path);
    if (posterPath) {
      await files.removePath(posterPath);
    }
  }
}

/** Deletes the local copies that no draft names. Call it while no form is open. */
export async function pruneAttachmentFiles(
  files: FileService,
  userId: string,
  drafts: object,
): Promise<void> {
  const draftsJson = JSON.stringify(drafts);
  for (const {path} of await files.listFiles(getAttachmentDirectory(userId))) {
    if (!draftsJson.includes(path)) {
      await files.removePath(path);
    }
  }
}
