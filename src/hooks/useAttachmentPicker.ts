import {useId, useState} from 'react';
import type {PickedFile} from '../services/device/types/media';
import {
  createAttachment,
  RejectedFileError,
} from '../services/media/attachmentFiles';
import {showErrorToast} from '../services/toast';
import type {Attachment, MediaKind} from '../types/media';
import {MEDIA_NOUNS} from '../utils/mediaRules';
import type {AttachmentUpload} from './useAttachmentUpload';
import {useMediaSources} from './useMediaSources';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

function getPickedKind({mime}: PickedFile, kinds: MediaKind[]): MediaKind {
  return kinds.find(kind => mime.startsWith(`${kind}/`)) ?? kinds[0]!;
}

function describeRefusal({fileName}: PickedFile, error: unknown): string {
  const reason =
    error instanceof RejectedFileError
      ? error.reason
      : 'Check that your phone has free space.';
  return `“${fileName}” wasn't added. ${reason}`;
}

/** Picks files of `kinds` and keeps them on the phone. `pickError` names those that were refused. */
export function useAttachmentPicker(
  kinds: MediaKind[],
  upload: AttachmentUpload,
) {
  const {userId, files} = useWorkspace();
  const {compression} = useDevice();
  const pickFiles = useMediaSources();
  const pickerId = useId();
  const [pickError, setPickError] = useState<string>();
  const title = `Add ${kinds.map(kind => MEDIA_NOUNS[kind]).join(' or ')}`;

  async function storeFiles(pickedFiles: PickedFile[], maxCount: number) {
    const services = {userId, files, compression};
    const attachments: Attachment[] = [];
    const messages: string[] = [];
    for (const file of pickedFiles.slice(0, maxCount)) {
      try {
        const kind = getPickedKind(file, kinds);
        attachments.push(await createAttachment(services, file, kind));
      } catch (error) {
        messages.push(describeRefusal(file, error));
      }
    }
    if (pickedFiles.length > maxCount) {
      messages.push(`There was room for ${maxCount} of ${pickedFiles.length}.`);
    }
    setPickError(messages.join('\n') || undefined);
    return attachments;
  }

  async function pickAttachments(maxCount: number): Promise<Attachment[]> {
    upload.setPickerId(pickerId);
    try {
      const pickedFiles = await pickFiles({title, kinds, maxCount});
      return await storeFiles(pickedFiles, maxCount);
    } catch (error) {
      showErrorToast(error);
      return [];
    } finally {
      upload.setPickerId(null);
    }
  }

  return {
    title,
    pickAttachments,
    isPicking: upload.pickerId === pickerId,
    isDisabled: upload.isPicking || upload.progress !== null,
    pickError,
  };
}
