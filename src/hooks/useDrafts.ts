import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Draft} from '../types/draft';
import {useWorkspace} from './useWorkspace';

/** Returns the unsent drafts, newest first. */
export function useDrafts(): Draft[] {
  return useStore(
    useWorkspace().drafts.store,
    useShallow(drafts =>
      Object.values(drafts).sort(
        (first, second) => second.updatedAt - first.updatedAt,
      ),
    ),
  );
}

export function useHasDraft(draftId: string): boolean {
  return useStore(useWorkspace().drafts.store, drafts => draftId in drafts);
}
