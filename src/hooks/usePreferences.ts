import {useStore} from 'zustand';
import type {Preferences} from '../store/preferencesStore';
import {useRuntime} from './useRuntime';

export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => void,
] {
  const {preferencesStore} = useRuntime();
  return [useStore(preferencesStore), preferencesStore.setState];
}
