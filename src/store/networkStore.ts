import {createStore, type StoreApi} from 'zustand';
import type {NetworkService} from '../services/device/types/network';

export type NetworkStore = StoreApi<{isOnline: boolean}>;

export function createNetworkStore(network: NetworkService): NetworkStore {
  const store = createStore(() => ({isOnline: true}));
  network.subscribe(isOnline => store.setState({isOnline}));
  return store;
}
