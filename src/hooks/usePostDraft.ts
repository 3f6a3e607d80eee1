import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {showErrorToast} from '../services/toast';
import type {PostDraft} from '../types/draft';
import type {NewPostParams} from '../types/navigation';
import {hasPostContent} from '../utils/postRules';
import {useWorkspace} from './useWorkspace';

function createDraft(pointId?: string): PostDraft {
  return {
    kind: 'post',
    id: randomUUID(),
    updatedAt: Date.now(),
    caption: '',
    attachments: [],
    target: pointId ? {type: 'point', pointId} : null,
    sentBody: null,
  };
}

/** The composer's draft. It is stored on every change, so it survives the end of the process. */
export function usePostDraft({draftId = '', pointId}: NewPostParams) {
  const {drafts} = useWorkspace();
  const [store] = useState(() => {
    const storedDraft = drafts.store.getState()[draftId];
    return createStore<PostDraft>(() =>
      storedDraft?.kind === 'post' ? storedDraft : createDraft(pointId),
    );
  });

  useEffect(() => {
    drafts.saveDraft(store.getState()).catch(showErrorToast);
    return () => {
      if (!hasPostContent(store.getState())) {
        drafts.deleteDraft(store.getState().id).catch(showErrorToast);
      }
    };
  }, [drafts, store]);

  /** Rejects when the write fails. A draft that was deleted meanwhile stays deleted. */
  async function saveChanges(changes: Partial<PostDraft>): Promise<void> {
    store.setState({...changes, updatedAt: Date.now()});
    const draft = store.getState();
    if (draft.id in drafts.store.getState()) {
      await drafts.saveDraft(draft);
    }
  }

  return {
    draft: useStore(store),
    getDraft: store.getState,
    saveChanges,
    updateDraft: (changes: Partial<PostDraft>) =>
      void saveChanges(changes).catch(showErrorToast),
  };
}
