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
  const hasOutline = Boolean(
    workspace.sketchStore.getState().sketch?.outline.length,
  );
  return [
    {noun: 'track', count: await workspace.tracking.flushTracks()},
    {noun: 'draft', count: draftCount},
    {noun: 'outline', count: Number(hasOutline)},
  ].filter(({count}) => count > 0);
}
