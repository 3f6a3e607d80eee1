import {randomUUID} from 'expo-crypto';
import type {Attachment} from '../../types/media';
import {findSizeError} from '../../utils/mediaRules';
import {ApiError, hasErrorCode} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {findMedia, uploadMedia} from '../api/media';
import type {FileTransfers} from '../files/fileTransfers';
import {RejectedFileError, type AttachmentServices} from './attachmentFiles';

export type UploadPhase = 'compressing' | 'uploading';

export interface UploadServices extends AttachmentServices {
  api: ApiClient;
  fileTransfers: FileTransfers;
}

export interface UploadOptions {
  signal: AbortSignal;
  onProgress(phase: UploadPhase, fraction: number): void;
  /** Receives each new state of the attachment, so that a draft can store it. */
  onChange(attachment: Attachment): void;
}

/** Replaces the local copy with a smaller one, and resolves to its size. */
async function compressAttachment(
  {files, compression}: UploadServices,
  {kind, path, isCompressed}: Attachment,
  {signal, onProgress}: UploadOptions,
): Promise<number> {
  const original = await files.findFile(path);
  if (!original) {
    throw new RejectedFileError('This file is no longer on the phone.');
  }
  if (kind === 'file' || isCompressed) {
    return original.sizeBytes;
  }
  onProgress('compressing', 0);
  const uri = files.getUri(path);
  const result =
    kind === 'image'
      ? compression.compressImage(uri)
      : compression.compressVideo(uri, {
          signal,
          onProgress: fraction => onProgress('compressing', fraction),
        });
  // The server reads formats that the phone cannot, and names a damaged file.
  const compressedUri = await result.catch(() => null);
  if (signal.aborted) {
    throw new ApiError('cancelled', `Compression of path=${path} was aborted.`);
  }
  return compressedUri
    ? (await files.moveFile(compressedUri, path)).sizeBytes
    : original.sizeBytes;
}

function convertRefusal(error: unknown): unknown {
  if (!(error instanceof ApiError)) {
    return error;
  }
  const isTooLarge = hasErrorCode(error, 'payload_too_large');
  const reason =
    error.fieldErrors.file ?? (isTooLarge && 'This is too large to send.');
  return reason ? new RejectedFileError(reason) : error;
}

/**
 * Resolves to the attachment once the server holds it under its `id`. It is
 * not sent again when an earlier attempt arrived, even one whose response was lost.
 */
export async function uploadAttachment(
  services: UploadServices,
  initialAttachment: Attachment,
  options: UploadOptions,
): Promise<Attachment> {
  const {signal, onProgress, onChange} = options;
  let attachment = initialAttachment;

  function updateAttachment(changes: Partial<Attachment>): Attachment {
    attachment = {...attachment, ...changes};
    onChange(attachment);
    return attachment;
  }

  function sendFile() {
    onProgress('uploading', 0);
    return uploadMedia(services.fileTransfers, attachment, {
      signal,
      onProgress: fraction => onProgress('uploading', fraction),
    });
  }

  if (await findMedia(services.api, attachment.id, signal)) {
    return updateAttachment({isUploaded: true});
  }
  if (attachment.isUploaded) {
    // The server has expired the upload, and never reuses an id.
    updateAttachment({id: randomUUID(), isUploaded: false});
  }
  const sizeBytes = await compressAttachment(services, attachment, options);
  updateAttachment({sizeBytes, isCompressed: true});
  const sizeError = findSizeError(attachment.kind, sizeBytes);
  if (sizeError) {
    throw new RejectedFileError(sizeError);
  }
  try {
    await sendFile();
  } catch (error) {
    if (!hasErrorCode(error, 'id_conflict')) {
      throw convertRefusal(error);
    }
    // An upload whose response was lost has expired since.
    updateAttachment({id: randomUUID()});
    await sendFile();
  }
  return updateAttachment({isUploaded: true});
}
