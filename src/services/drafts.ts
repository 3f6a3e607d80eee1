import {createStore, type StoreApi} from 'zustand';
import type {Draft, EditDraft} from '../types/draft';
import {moveInput} from '../utils/pointForm';
import type {SqlDatabase} from './device/types/storage';

/** No point has this version, so a save merges with the point instead of replacing its media. */
const REDACTED_VERSION = 0;

export interface DraftRepository {
  /** The drafts by id. It changes before the database does. */
  store: StoreApi<Record<string, Draft>>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
}

export async function openDraftRepository(
  database: SqlDatabase,
): Promise<DraftRepository> {
  const rows = await database.queryRows<{id: string; json: string}>(
    'SELECT id, json FROM drafts',
  );
  const store = createStore<Record<string, Draft>>(() =>
    Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.json)])),
  );
  return {
    store,
    saveDraft(draft) {
      store.setState({[draft.id]: draft});
      return database.executeStatement(
        'INSERT OR REPLACE INTO drafts (id, json) VALUES (?, ?)',
        [draft.id, JSON.stringify(draft)],
      );
    },
    deleteDraft(draftId) {
      const {[draftId]: _deleted, ...remainingDrafts} = store.getState();
      store.setState(remainingDrafts, true);
      return database.executeStatement('DELETE FROM drafts WHERE id = ?', [
        draftId,
      ]);
    },
  };
}

/** Removes all but the user's own input, for a point that is no longer visible. */
export function redactEditDraft(draft: EditDraft): EditDraft {
  const {base, values, editedFieldIds} = draft;
  const fields = values.fields.filter(({id}) => editedFieldIds.includes(id));
  const inputs = Object.fromEntries(
    fields.map(({id}) => [id, moveInput(values.inputs[id])]),
  );
  return {
    ...draft,
    base: {...base, version: REDACTED_VERSION, fields: []},
    values: {...values, fields, inputs},
  };
}

export function redactEditDrafts(
  drafts: DraftRepository,
  pointIds: string[],
): void {
  for (const draft of Object.values(drafts.store.getState())) {
    if (draft.kind === 'edit' && pointIds.includes(draft.id)) {
      drafts.saveDraft(redactEditDraft(draft)).catch(console.error);
    }
  }
}
