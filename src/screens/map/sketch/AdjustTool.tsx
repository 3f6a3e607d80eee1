import {useMemo} from 'react';
import {IconButton} from '../../../components/IconButton';
import {useMapActions, useMapState} from '../../../hooks/useMap';
import {
  useAdjustedOutline,
  useSketchActions,
  useSketchState,
} from '../../../hooks/useSketch';
import {
  MIN_RING_VERTEX_COUNT,
  roundPosition,
} from '../../../utils/sketch/outline';
import {
  findVertexAt,
  insertVertex,
  moveVertex,
  removeVertex,
} from '../../../utils/sketch/vertices';
import {MapPanelContent} from '../MapPanel';
import {OutlineStats} from './OutlineStats';
import type {ToolProps} from './toolProps';
import {ToolButton, ToolRow} from './ToolRow';

/** Offers Move and Remove for the vertex under the crosshair, and Add anywhere else. */
function VertexButtons({outline, doneButton}: ToolProps) {
  const {holdVertex, replaceOutline} = useSketchActions();
  const {getMapCenter} = useMapActions();
  const heldVertex = useSketchState(state => state.heldVertex);
  const viewport = useMapState(state => state.viewport);
  const vertex = useMemo(
    () => viewport && findVertexAt(outline, viewport.center, viewport.zoom),
    [outline, viewport],
  );
  const getCursor = () => roundPosition(getMapCenter()!);

  if (heldVertex) {
    return (
      <ToolButton
        label="Place corner"
        icon="check"
        onPress={() =>
          replaceOutline(outline, moveVertex(outline, heldVertex, getCursor()))
        }
      />
    );
  }
  if (!vertex) {
    return (
      <>
        <ToolButton
          label="Add corner"
          icon="add"
          isDisabled={!viewport}
          onPress={() =>
            replaceOutline(outline, insertVertex(outline, getCursor()))
          }
        />
        {doneButton}
      </>
    );
  }
  return (
    <>
      <IconButton
        icon="delete-outline"
        accessibilityLabel="Remove corner"
        variant="muted"
        isDisabled={
          outline[vertex.ringIndex]!.vertices.length <= MIN_RING_VERTEX_COUNT
        }
        onPress={() => replaceOutline(outline, removeVertex(outline, vertex))}
      />
      <ToolButton
        label="Move"
        accessibilityLabel="Move corner"
        icon="open-with"
        onPress={() => holdVertex(vertex)}
      />
      {doneButton}
    </>
  );
}

export function AdjustTool(props: ToolProps) {
  const {holdVertex, undoAdjustment} = useSketchActions();
  const isHolding = useSketchState(state => state.heldVertex !== null);
  const hasHistory = useSketchState(
    state => state.undoStack.length > 0 || state.previousTool !== null,
  );
  const adjustedOutline = useAdjustedOutline(
    props.outline,
    state => state.viewport?.center,
  );
  return (
    <>
      <MapPanelContent>
        {props.notice}
        <OutlineStats outline={adjustedOutline} />
      </MapPanelContent>
      <ToolRow
        canUndo={isHolding || hasHistory}
        onUndo={isHolding ? () => holdVertex(null) : undoAdjustment}>
        <VertexButtons {...props} />
      </ToolRow>
    </>
  );
}
