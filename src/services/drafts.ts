import {createStore, type StoreApi} from 'zustand';
import type {Draft} from '../types/draft';
import {moveInput} from '../utils/pointForm';
import type {SqlDatabase} from './device/types/storage';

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

/** Removes all but the user's own input from the drafts of points that are no longer visible. */
export function redactEditDrafts(
  drafts: DraftRepository,
  pointIds: string[],
): void {
  for (const draft of Object.values(drafts.store.getState())) {
    if (draft.kind !== 'edit' || !pointIds.includes(draft.id)) {
      continue;
    }
    const {base, values, editedFieldIds} = draft;
    const fields = values.fields.filter(({id}) => editedFieldIds.includes(id));
    const inputs = Object.fromEntries(
      fields.map(({id}) => [id, moveInput(values.inputs[id])]),
    );
    drafts
      .saveDraft({
        ...draft,
        base: {...base, fields: []},
        values: {...values, fields, inputs},
      })
      .catch(console.error);
  }
}
