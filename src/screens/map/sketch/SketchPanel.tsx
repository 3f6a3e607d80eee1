import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Banner, ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {NameDialog} from '../../../components/NameDialog';
import {SheetHeader} from '../../../components/Sheet';
import {useBackButton} from '../../../hooks/useBackButton';
import {useDialogs} from '../../../hooks/useDialogs';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMapActions, useMapState} from '../../../hooks/useMap';
import {useSketchActions, useSketchState} from '../../../hooks/useSketch';
import {useSketchSaving} from '../../../hooks/useSketchSaving';
import {showErrorToast} from '../../../services/toast';
import type {Sketch} from '../../../store/sketchStore';
import {BAR_MAX_FONT_SCALE} from '../../../styles/theme';
import type {PointCreate} from '../../../types/api';
import {MAX_POINT_NAME_LENGTH} from '../../../utils/pointRules';
import {findCrossing} from '../../../utils/sketch/crossing';
import {
  createAreaGeometry,
  createSpotGeometry,
  measureOutline,
  MIN_RING_VERTEX_COUNT,
} from '../../../utils/sketch/outline';
import {MapPanel} from '../MapPanel';
import {AdjustTool} from './AdjustTool';
import {DrawTool} from './DrawTool';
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
  const {getMapCenter} = useMapActions();
  const {formatArea} = useFormatters();
  const saving = useSketchSaving(sketch);
  const hasCrossing = useSketchState(state => state.crossing !== null);
  const isAdjusted = useSketchState(state => state.undoStack.length > 0);
  const isMapReady = useMapState(state => state.center !== null);
  // Fixed when the dialog opens, because a keyboard can shift the map's centre.
  const [unnamedGeometry, setUnnamedGeometry] = useState<
    PointCreate['geometry'] | null
  >(null);
  const isNaming = unnamedGeometry !== null;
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
      return;
    }
    const geometry =
      kind === 'spot'
        ? createSpotGeometry(getMapCenter()!)
        : createAreaGeometry(outline);
    if (original) {
      // A banner would resize the panel, and move the crosshair off a spot.
      const onError = (error: Error) =>
        kind === 'spot' && showErrorToast(error);
      saving.mutate({name: original.name, geometry}, {onError});
    } else {
      setUnnamedGeometry(geometry);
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
      {kind === 'area' && !isNaming && (
        <ErrorBanner error={saving.error} onRetry={finishSketch} />
      )}
      {tool === 'place' && doneButton}
      {tool === 'draw' && <DrawTool {...toolProps} />}
      {tool === 'walk' && <WalkTool {...toolProps} isSuspended={isNaming} />}
      {tool === 'adjust' && <AdjustTool {...toolProps} />}
      {isNaming && (
        <NameDialog
          title={`Name this ${kind}`}
          message={
            kind === 'area'
              ? `Size: ${formatArea(measureOutline(outline).areaM2)}`
              : undefined
          }
          initialName={saving.variables?.name}
          maxLength={MAX_POINT_NAME_LENGTH}
          submitName={name =>
            saving.mutateAsync({name, geometry: unnamedGeometry})
          }
          onClose={() => setUnnamedGeometry(null)}
        />
      )}
    </MapPanel>
  );
}
