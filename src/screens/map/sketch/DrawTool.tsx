import {useMemo} from 'react';
import {Button} from '../../../components/Button';
import {useMapActions, useMapState} from '../../../hooks/useMap';
import {useSketchActions} from '../../../hooks/useSketch';
import {appendVertex} from '../../../utils/sketch/vertices';
import {OutlineStats} from './OutlineStats';
import type {ToolProps} from './toolProps';
import {MAIN_BUTTON_STYLE, ToolRow} from './ToolRow';

export function DrawTool({outline, doneButton}: ToolProps) {
  const {addCorner, removeLastCorner} = useSketchActions();
  const {getMapCenter} = useMapActions();
  const cursor = useMapState(state => state.viewport?.center);
  const drawnOutline = useMemo(
    () => (cursor ? appendVertex(outline, cursor) : outline),
    [outline, cursor],
  );
  return (
    <>
      <OutlineStats outline={drawnOutline} />
      <ToolRow
        canUndo={Boolean(outline[0]?.vertices.length)}
        onUndo={removeLastCorner}>
        <Button
          label="Add corner"
          icon="add"
          isDisabled={!cursor}
          onPress={() => addCorner(getMapCenter()!)}
          style={MAIN_BUTTON_STYLE}
        />
        {doneButton}
      </ToolRow>
    </>
  );
}
