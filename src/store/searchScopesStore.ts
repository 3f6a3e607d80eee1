import type {SearchScopes} from '../types/search';
import {
  createPersistedStore,
  getUserStorageKey,
  type PersistedStore,
} from './persistedStore';

export async function openSearchScopesStore(
  userId: string,
): Promise<PersistedStore<SearchScopes>> {
  const store = createPersistedStore<SearchScopes>(
    getUserStorageKey(userId, 'search'),
    {textScope: 'both', ownerScope: 'all'},
  );
  await store.hydration;
  return store;
}
