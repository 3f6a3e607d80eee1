import {createStore, type StoreApi} from 'zustand';
import type {Camera, CameraTarget, LatLng, Viewport} from '../types/geometry';
import {
  createPersistedStore,
  getUserStorageKey,
  type PersistedStore,
} from './persistedStore';

/** The sheet over the map. A point is selected while its sheet is open. */
export type MapSheet =
  | {type: 'point'; pointId: string}
  | {type: 'overlap'; pointIds: string[]}
  | {type: 'owners'}
  | {type: 'layers'};

export interface SearchResultMarker {
  name: string;
  position: LatLng;
}

export interface MapState {
  sheet: MapSheet | null;
  /** The camera moves whenever this is a new object. Null until the first view is chosen. */
  cameraTarget: CameraTarget | null;
  /** Changes when the camera comes to rest. */
  viewport: Viewport | null;
  /** The middle of the uncovered map; changes on each frame of a movement. */
  center: LatLng | null;
  searchMarker: SearchResultMarker | null;
  /** While a track is active, its panel replaces the toolbar. */
  isRecordingPanelOpen: boolean;
  /** True for a tile layer whose server failed in the last view. */
  hasFailedByLayerId: Record<string, boolean>;
}

export type MapStore = StoreApi<MapState>;

export function createMapStore(lastCamera: Camera | null): MapStore {
  return createStore<MapState>(() => ({
    sheet: null,
    cameraTarget: lastCamera,
    viewport: null,
    center: null,
    searchMarker: null,
    isRecordingPanelOpen: true,
    hasFailedByLayerId: {},
  }));
}

export function selectPointId({sheet}: MapState): string | null {
  return sheet?.type === 'point' ? sheet.pointId : null;
}

export interface MapSettings {
  hiddenOwnerIds: string[];
  lastCamera: Camera | null;
}

export async function openMapSettingsStore(
  userId: string,
): Promise<PersistedStore<MapSettings>> {
  const store = createPersistedStore<MapSettings>(
    getUserStorageKey(userId, 'map'),
    {hiddenOwnerIds: [], lastCamera: null},
  );
  await store.hydration;
  return store;
}
