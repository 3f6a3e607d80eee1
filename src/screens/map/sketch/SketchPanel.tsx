import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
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
import type {PointCreate} from '../../../types/api';
import {MAX_POINT_NAME_LENGTH} from '../../../utils/pointRules';
import {findCrossing} from '../../../utils/sketch/crossing';
import {
  createAreaGeometry,
  createSpotGeometry,
  measureOutline,
  MIN_RING_VERTEX_COUNT,
} from '../../../utils/sketch/outline';
import {MapPanel, MapPanelActions, MapPanelContent} from '../MapPanel';
import {AdjustTool} from './AdjustTool';
import {DrawTool} from './DrawTool';
import {SketchNotice} from './SketchNotice';
import {ToolButton} from './ToolRow';
import {WalkTool} from './WalkTool';

export function SketchPanel({sketch}: {sketch: Sketch}) {
  const {tool, outline, original} = sketch;
  const {confirmAction} = useDialogs();
  const {closeSketch, showCrossing} = useSketchActions();
  const {getMapCenter} = useMapActions();
  const {formatArea} = useFormatters();
  const saving = useSketchSaving(sketch);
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

  const notice = (
    <SketchNotice
      tool={tool}
      error={kind === 'area' && !isNaming ? saving.error : null}
      onRetry={finishSketch}
    />
  );
  const doneButton = (
    <Button
      label="Done"
      variant="outline"
      shape="compact"
      isDisabled={vertexCount < MIN_RING_VERTEX_COUNT}
      isBusy={saving.isPending}
      onPress={finishSketch}
    />
  );
  const toolProps = {outline, notice, doneButton};
  return (
    <MapPanel accessibilityLabel="Shape editor">
      <SheetHeader
        title={`${original ? 'Edit' : 'New'} ${kind}`}
        onClose={cancelSketch}
      />
      {tool === 'place' && (
        <>
          <MapPanelContent>{notice}</MapPanelContent>
          <MapPanelActions>
            <ToolButton
              label="Save spot here"
              isDisabled={!isMapReady}
              isBusy={saving.isPending}
              onPress={finishSketch}
            />
          </MapPanelActions>
        </>
      )}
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
