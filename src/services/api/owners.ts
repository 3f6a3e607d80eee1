import type {Schemas} from '../../types/api';
import {BULK_REQUEST_TIMEOUT_MS, type ApiClient} from './client';

export type Owner = Schemas['Owner'];
export type SyncPage = Schemas['SyncPage'];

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
    timeout: BULK_REQUEST_TIMEOUT_MS,
    signal,
  });
}
