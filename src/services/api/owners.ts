import type {Schemas} from '../../types/api';
import type {ApiClient} from './client';

export type Owner = Schemas['Owner'];
export type SyncPage = Schemas['SyncPage'];

/** A page can hold megabytes, which a weak connection cannot deliver in the default timeout. */
const PAGE_TIMEOUT_MS = 120_000;

export async function fetchOwners(api: ApiClient, signal: AbortSignal) {
  const {items} = await api<{items: Owner[]}>({url: '/owners', signal});
  return items;
}

export function fetchSyncPage(
  api: ApiClient,
  ownerId: string,
  cursor: string | null,
  signal: AbortSignal,
) {
  return api<SyncPage>({
    url: `/owners/${ownerId}/points`,
    params: {cursor},
    timeout: PAGE_TIMEOUT_MS,
    signal,
  });
}
