import {useMemo} from 'react';
import {useMapActions, useMapState} from '../../../hooks/useMap';
import {useSketchActions} from '../../../hooks/useSketch';
import {appendVertex} from '../../../utils/sketch/vertices';
import {MapPanelContent} from '../MapPanel';
import {OutlineStats} from './OutlineStats';
import type {ToolProps} from './toolProps';
import {ToolButton, ToolRow} from './ToolRow';

export function DrawTool({outline, notice, doneButton}: ToolProps) {
  const {addCorner, removeLastCorner} = useSketchActions();
  const {getMapCenter} = useMapActions();
  const cursor = useMapState(state => state.viewport?.center);
  const drawnOutline = useMemo(
    () => (cursor ? appendVertex(outline, cursor) : outline),
    [outline, cursor],
  );
  return (
    <>
      <MapPanelContent>
        {notice}
        <OutlineStats outline={drawnOutline} />
      </MapPanelContent>
      <ToolRow
        canUndo={Boolean(outline[0]?.vertices.length)}
        onUndo={removeLastCorner}>
        <ToolButton
          label="Add corner"
          icon="add"
          isDisabled={!cursor}
          onPress={() => addCorner(getMapCenter()!)}
        />
        {doneButton}
      </ToolRow>
    </>
  );
}
