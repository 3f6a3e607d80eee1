import {deleteAttachmentFiles} from '../services/media/attachmentFiles';
import {showErrorToast} from '../services/toast';
import type {Draft} from '../types/draft';
import {listDraftAttachments} from '../utils/draftSummary';
import {useWorkspace} from './useWorkspace';

/** Returns a function that deletes a draft, and after it the local files that it names. */
export function useDiscardDraft() {
  const {drafts, files} = useWorkspace();
  return (draft: Draft): void => {
    drafts
      .deleteDraft(draft.id)
      .then(() => deleteAttachmentFiles(files, listDraftAttachments(draft)))
      .catch(showErrorToast);
  };
}
