import {getLocales} from 'expo-localization';
import type {UnitSystem} from '../utils/formatting';
import {createPersistedStore, type PersistedStore} from './persistedStore';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  units: UnitSystem;
}

export type PreferencesStore = PersistedStore<Preferences>;

export function createPreferencesStore(): PreferencesStore {
  return createPersistedStore<Preferences>('preferences', {
    theme: 'system',
    units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  });
}
