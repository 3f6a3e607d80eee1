import {randomUUID} from 'expo-crypto';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {MapState} from '../store/mapStore';
import {NO_SKETCH, type Sketch, type SketchState} from '../store/sketchStore';
import type {Point} from '../types/api';
import type {LatLng} from '../types/geometry';
import {
  createOutline,
  roundPosition,
  type Outline,
} from '../utils/sketch/outline';
import {
  appendVertex,
  moveVertex,
  removeLastVertex,
  type VertexIndex,
} from '../utils/sketch/vertices';
import {useMapState} from './useMap';
import {useWorkspace} from './useWorkspace';

export function useSketchState<Value>(
  select: (state: SketchState) => Value,
): Value {
  return useStore(useWorkspace().sketchStore, select);
}

export function useIsSketching(): boolean {
  return useSketchState(state => state.sketch !== null);
}

/** Returns `outline` with its held vertex, if it has one, at the selected position. */
export function useAdjustedOutline(
  outline: Outline,
  selectCursor: (state: MapState) => LatLng | null | undefined,
): Outline {
  const heldVertex = useSketchState(state => state.heldVertex);
  const cursor = useMapState(state => heldVertex && selectCursor(state));
  return useMemo(
    () =>
      heldVertex && cursor ? moveVertex(outline, heldVertex, cursor) : outline,
    [outline, heldVertex, cursor],
  );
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
      const {undoStack, previousTool} = sketchStore.getState();
      const outline = undoStack.at(-1);
      if (outline) {
        updateSketch(() => ({outline}), {undoStack: undoStack.slice(0, -1)});
      } else if (previousTool) {
        updateSketch(() => ({tool: previousTool}), {previousTool: null});
      }
    },

    /** Marks and centres the crossing, and switches to the tool that can remove it. */
    showCrossing(crossing: LatLng): void {
      const {sketch} = sketchStore.getState();
      updateSketch(
        () => ({tool: 'adjust'}),
        sketch?.tool === 'adjust'
          ? {crossing}
          : {crossing, previousTool: sketch?.tool},
      );
      mapStore.setState({cameraTarget: {center: crossing}});
    },
  };
}
