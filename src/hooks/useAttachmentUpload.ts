import {useEffect, useMemo, useRef, useState} from 'react';
import {hasErrorCode} from '../services/api/apiError';
import {
  deleteAttachmentFiles,
  RejectedFileError,
} from '../services/media/attachmentFiles';
import {
  uploadAttachment,
  type UploadPhase,
} from '../services/media/attachmentUpload';
import type {Attachment} from '../types/media';
import {useDevice} from './useRuntime';
import {useWorkspace} from './useWorkspace';

export interface UploadProgressState {
  path: string;
  index: number;
  totalCount: number;
  phase: UploadPhase;
  fraction: number;
}

export interface UploadFailure {
  path: string;
  message: string;
}

/** Sends one form's attachments, in order. Leaving the form cancels. */
export function useAttachmentUpload() {
  const workspace = useWorkspace();
  const {compression} = useDevice();
  const [progress, setProgress] = useState<UploadProgressState | null>(null);
  const [failure, setFailure] = useState<UploadFailure | null>(null);
  const [pickerId, setPickerId] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMemo(() => {
    /**
     * Resolves to the attachments with their final ids, or to null when the
     * user cancels. Called again after a failure, it continues at the failed one.
     */
    async function uploadAll(
      attachments: Attachment[],
      onChange: (attachment: Attachment) => void,
    ): Promise<Attachment[] | null> {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      const services = {...workspace, compression};
      const uploaded: Attachment[] = [];
      setFailure(null);
      try {
        for (const [index, attachment] of attachments.entries()) {
          const {path} = attachment;
          const totalCount = attachments.length;
          const onProgress = (phase: UploadPhase, fraction: number) =>
            setProgress({path, index, totalCount, phase, fraction});
          onProgress('uploading', 0);
          const options = {signal, onProgress, onChange};
          uploaded.push(await uploadAttachment(services, attachment, options));
        }
        return uploaded;
      } catch (error) {
        if (signal.aborted) {
          return null;
        }
        if (!hasErrorCode(error, 'offline')) {
          setFailure(describeFailure(attachments[uploaded.length]!, error));
        }
        throw error;
      } finally {
        setProgress(null);
      }
    }

    return {
      progress,
      failure,
      /** The picker whose files are still arriving. A submit meanwhile would omit them. */
      pickerId,
      setPickerId,
      isPicking: pickerId !== null,
      uploadAll,
      cancelUpload: () => controllerRef.current?.abort(),
      /** Call it once the form is saved. A file that stays is pruned at the next start. */
      deleteLocalFiles: (attachments: Attachment[]) =>
        void deleteAttachmentFiles(workspace.files, attachments).catch(
          console.error,
        ),
    };
  }, [workspace, compression, progress, failure, pickerId]);
}

export type AttachmentUpload = ReturnType<typeof useAttachmentUpload>;

function describeFailure({path, fileName}: Attachment, error: unknown) {
  const reason = error instanceof RejectedFileError ? ` ${error.reason}` : '';
  return {path, message: `“${fileName}” wasn't sent.${reason}`};
}
