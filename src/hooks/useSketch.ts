import {randomUUID} from 'expo-crypto';
import {useStore} from 'zustand';
import {NO_SKETCH, type Sketch, type SketchState} from '../store/sketchStore';
import type {Point} from '../types/api';
import type {LatLng} from '../types/geometry';
import {getGeometryBounds} from '../utils/map/bounds';
import {
  createOutline,
  roundPosition,
  type Outline,
} from '../utils/sketch/outline';
import {
  appendVertex,
  removeLastVertex,
  type VertexIndex,
} from '../utils/sketch/vertices';
import {useWorkspace} from './useWorkspace';

const EDITING_MAX_ZOOM = 19;

export function useSketchState<Value>(
  select: (state: SketchState) => Value,
): Value {
  return useStore(useWorkspace().sketchStore, select);
}

export function useIsSketching(): boolean {
  return useSketchState(state => state.sketch !== null);
}

export function useSketchActions() {
  const {sketchStore, mapStore} = useWorkspace();

  function updateSketch(
    getChanges: (sketch: Sketch) => Partial<Sketch>,
    otherState: Partial<SketchState> = {},
  ): void {
    sketchStore.setState(({sketch}) => ({
      sketch: sketch && {...sketch, ...getChanges(sketch)},
      heldVertex: null,
      crossing: null,
      ...otherState,
    }));
  }

  function openSketch(sketch: Omit<Sketch, 'sentBody'>): void {
    mapStore.setState({sheet: null});
    sketchStore.setState({...NO_SKETCH, sketch: {...sketch, sentBody: null}});
  }

  return {
    startNewSketch: (tool: Sketch['tool']) =>
      openSketch({pointId: randomUUID(), original: null, tool, outline: []}),

    startEditSketch({id, kind, name, version, geometry}: Point): void {
      openSketch({
        pointId: id,
        original: {name, version, geometry},
        tool: kind === 'spot' ? 'place' : 'adjust',
        outline: createOutline(geometry),
      });
      const bounds = getGeometryBounds(geometry);
      mapStore.setState({cameraTarget: {bounds, maxZoom: EDITING_MAX_ZOOM}});
    },

    closeSketch: () => sketchStore.setState(NO_SKETCH),

    addCorner: (position: LatLng) =>
      updateSketch(({outline}) => ({
        outline: appendVertex(outline, roundPosition(position)),
      })),

    removeLastCorner: () =>
      updateSketch(({outline}) => ({outline: removeLastVertex(outline)})),

    holdVertex: (heldVertex: VertexIndex | null) =>
      sketchStore.setState({heldVertex}),

    replaceOutline(previousOutline: Outline, outline: Outline): void {
      const undoStack = [...sketchStore.getState().undoStack, previousOutline];
      updateSketch(() => ({outline}), {undoStack});
    },

    undoAdjustment(): void {
      const {undoStack} = sketchStore.getState();
      updateSketch(({outline}) => ({outline: undoStack.at(-1) ?? outline}), {
        undoStack: undoStack.slice(0, -1),
      });
    },

    /** Marks and centres the crossing, and switches to the tool that can remove it. */
    showCrossing(crossing: LatLng): void {
      updateSketch(() => ({tool: 'adjust'}), {crossing});
      mapStore.setState({cameraTarget: {center: crossing}});
    },
  };
}
