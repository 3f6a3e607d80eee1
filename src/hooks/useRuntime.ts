import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {DeviceServices} from '../services/device/types';
import type {Runtime} from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext.');
  }
  return runtime;
}

export function useDevice(): DeviceServices {
  return useRuntime().device;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().networkStore, state => state.isOnline);
}
