import type {BaseMapType} from '../services/device/types/map';
import type {TileLayer} from '../types/tiles';
import {createPersistedStore, type PersistedStore} from './persistedStore';

export interface TileSettings {
  baseMapType: BaseMapType;
  /** In display order, topmost first. */
  layers: TileLayer[];
}

/** The key lies outside getUserStorageKey's prefix, so that the settings outlive a sign-out. */
export async function openTileSettingsStore(
  userId: string,
): Promise<PersistedStore<TileSettings>> {
  const store = createPersistedStore<TileSettings>(`tileSettings:${userId}`, {
    baseMapType: 'standard',
    layers: [],
  });
  await store.hydration;
  return store;
}
