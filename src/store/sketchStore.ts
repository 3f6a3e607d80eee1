import type {Point, PointCreate} from '../types/api';
import type {LatLng} from '../types/geometry';
import type {Outline} from '../utils/sketch/outline';
import type {VertexIndex} from '../utils/sketch/vertices';
import {
  createPersistedStore,
  getUserStorageKey,
  type PersistedStore,
} from './persistedStore';

/** A shape that the user is drawing or changing on the map. */
export interface Sketch {
  pointId: string;
  /** Null for a new point. */
  original: Pick<Point, 'name' | 'version' | 'geometry'> | null;
  /** `place` positions a spot; the other tools build or change an area's outline. */
  tool: 'place' | 'draw' | 'walk' | 'adjust';
  outline: Outline;
  /** The create request that may have reached the server. It is repeated unchanged. */
  sentBody: PointCreate | null;
}

export interface SketchState {
  sketch: Sketch | null;
  /** Earlier outlines of the `adjust` tool, oldest first. */
  undoStack: Outline[];
  /** The vertex that follows the crosshair. */
  heldVertex: VertexIndex | null;
  /** Where the outline crossed itself at the last attempt to save. */
  crossing: LatLng | null;
  /** The tool that a crossing replaced with `adjust`. The last Undo returns to it. */
  previousTool: Sketch['tool'] | null;
}

export const NO_SKETCH: SketchState = {
  sketch: null,
  undoStack: [],
  heldVertex: null,
  crossing: null,
  previousTool: null,
};

/** A new shape survives a restart. A changed one does not: it can exceed AsyncStorage's row limit. */
export async function openSketchStore(
  userId: string,
): Promise<PersistedStore<SketchState>> {
  const store = createPersistedStore(
    getUserStorageKey(userId, 'sketch'),
    NO_SKETCH,
    ({sketch}) => ({sketch: sketch?.original ? null : sketch}),
  );
  await store.hydration;
  return store;
}
