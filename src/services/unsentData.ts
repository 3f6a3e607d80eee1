import type {Workspace} from './workspace';

export interface UnsentCount {
  noun: string;
  count: number;
}

/** Sends what may be sent without a tap, and counts what still exists only on this phone. */
export async function flushUnsentData(
  workspace: Workspace,
): Promise<UnsentCount[]> {
  const draftCount = Object.keys(workspace.drafts.store.getState()).length;
  return [
    {noun: 'track', count: await workspace.tracking.flushTracks()},
    {noun: 'draft', count: draftCount},
  ].filter(({count}) => count > 0);
}
