import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Banner, ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {NameDialog} from '../../../components/NameDialog';
import {SheetHeader} from '../../../components/Sheet';
import {useBackButton} from '../../../hooks/useBackButton';
import {useDialogs} from '../../../hooks/useDialogs';
import {useMapState} from '../../../hooks/useMap';
import {useSketchActions, useSketchState} from '../../../hooks/useSketch';
import {useSketchSaving} from '../../../hooks/useSketchSaving';
import type {Sketch} from '../../../store/sketchStore';
import {BAR_MAX_FONT_SCALE} from '../../../styles/theme';
import {MAX_POINT_NAME_LENGTH} from '../../../utils/pointRules';
import {findCrossing} from '../../../utils/sketch/crossing';
import {MIN_RING_VERTEX_COUNT} from '../../../utils/sketch/outline';
import {MapPanel} from '../MapPanel';
import {AdjustTool} from './AdjustTool';
import {DrawTool} from './DrawTool';
import {PlaceTool} from './PlaceTool';
import {WalkTool} from './WalkTool';

const HINTS: Record<Sketch['tool'], string> = {
  place: 'Move the map until the crosshair is on the spot.',
  draw: 'Move the map to put the crosshair on each corner.',
  walk: 'Start at a corner and walk around the edge.',
  adjust: 'Put the crosshair on a corner to move or remove it.',
};

export function SketchPanel({sketch}: {sketch: Sketch}) {
  const {tool, outline, original} = sketch;
  const {confirmAction} = useDialogs();
  const {closeSketch, showCrossing} = useSketchActions();
  const saving = useSketchSaving(sketch);
  const hasCrossing = useSketchState(state => state.crossing !== null);
  const isAdjusted = useSketchState(state => state.undoStack.length > 0);
  const isMapReady = useMapState(state => state.center !== null);
  const [isNaming, setIsNaming] = useState(false);
  const kind = tool === 'place' ? 'spot' : 'area';
  const vertexCount = outline[0]?.vertices.length ?? 0;

  async function cancelSketch(): Promise<void> {
    const hasChanges = original ? isAdjusted : vertexCount > 0;
    const isConfirmed =
      !hasChanges ||
      (await confirmAction({
        title: 'Discard this outline?',
        message: "The corners that you placed haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      closeSketch();
    }
  }

  function finishSketch(): void {
    const crossing = kind === 'area' && findCrossing(outline);
    if (crossing) {
      showCrossing(crossing);
    } else if (original) {
      saving.mutate(original.name);
    } else {
      setIsNaming(true);
    }
  }

  useBackButton(useIsFocused(), cancelSketch);

  const doneButton = (
    <Button
      label={kind === 'spot' ? 'Save spot here' : 'Done'}
      variant={kind === 'spot' ? 'primary' : 'outline'}
      isDisabled={
        kind === 'spot' ? !isMapReady : vertexCount < MIN_RING_VERTEX_COUNT
      }
      isBusy={saving.isPending}
      onPress={finishSketch}
    />
  );
  const toolProps = {outline, doneButton};
  return (
    <MapPanel
      accessibilityLabel="Shape editor"
      header={
        <SheetHeader
          title={`${original ? 'Edit' : 'New'} ${kind}`}
          onClose={cancelSketch}
        />
      }>
      {hasCrossing ? (
        <Banner
          icon="error-outline"
          tone="error"
          message="The outline crosses itself at the pin. Move or remove a corner next to it."
        />
      ) : (
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {HINTS[tool]}
        </AppText>
      )}
      {!isNaming && <ErrorBanner error={saving.error} onRetry={finishSketch} />}
      {tool === 'place' && <PlaceTool {...toolProps} />}
      {tool === 'draw' && <DrawTool {...toolProps} />}
      {tool === 'walk' && <WalkTool {...toolProps} isSuspended={isNaming} />}
      {tool === 'adjust' && <AdjustTool {...toolProps} />}
      {isNaming && (
        <NameDialog
          title={`Name this ${kind}`}
          initialName={saving.variables}
          maxLength={MAX_POINT_NAME_LENGTH}
          submitName={saving.mutateAsync}
          onClose={() => setIsNaming(false)}
        />
      )}
    </MapPanel>
  );
}
