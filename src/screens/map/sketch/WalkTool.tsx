import {useKeepAwake} from 'expo-keep-awake';
import {useRef, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {
  LOCATION_UNAVAILABLE_TITLE,
  useLocationAccess,
} from '../../../hooks/useLocationPermission';
import {useMapActions} from '../../../hooks/useMap';
import {useSketchActions} from '../../../hooks/useSketch';
import {useWatchedPosition} from '../../../hooks/useWatchedPosition';
import {FIELD_ZOOM} from '../../../utils/map/camera';
import {
  createSamplerState,
  MAX_ACCURACY_M,
  sampleFix,
  type SamplerState,
} from '../../../utils/tracking/sampler';
import {MapPanelContent} from '../MapPanel';
import {OutlineStats} from './OutlineStats';
import type {ToolProps} from './toolProps';
import {ToolButton, ToolRow} from './ToolRow';

/** While mounted, keeps the screen on and adds a corner each time the user has moved. */
function BoundaryRecorder() {
  const {addCorner} = useSketchActions();
  const {moveCamera} = useMapActions();
  const samplerState = useRef<SamplerState | null>(null);
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});

  const {fix, isUnavailable} = useWatchedPosition({
    onFix(newFix) {
      const {state, sample} = sampleFix(
        samplerState.current ?? createSamplerState(newFix.timestamp),
        newFix,
      );
      samplerState.current = state;
      if (sample && (sample.isSegmentStart || sample.stepM > 0)) {
        addCorner(sample);
        moveCamera({
          center: sample,
          zoom: sample.isSegmentStart ? FIELD_ZOOM : undefined,
        });
      }
    },
  });

  if (isUnavailable) {
    return (
      <Banner
        icon="gps-off"
        tone="warning"
        message={LOCATION_UNAVAILABLE_TITLE}
      />
    );
  }
  return fix && fix.accuracyM <= MAX_ACCURACY_M ? (
    <Banner
      icon="directions-walk"
      tone="accent"
      message="Keep Hedgerow open as you walk."
    />
  ) : (
    <Banner icon="gps-not-fixed" message="Waiting for a good GPS signal…" />
  );
}

interface WalkToolProps extends ToolProps {
  /** True while the outline is being named or sent. */
  isSuspended: boolean;
}

export function WalkTool({
  outline,
  notice,
  doneButton,
  isSuspended,
}: WalkToolProps) {
  const {removeLastCorner} = useSketchActions();
  const {requestAccess} = useLocationAccess();
  const [isWalking, setIsWalking] = useState(false);
  const hasCorners = Boolean(outline[0]?.vertices.length);
  const startLabel = hasCorners ? 'Resume' : 'Start';

  async function toggleWalking(): Promise<void> {
    setIsWalking(
      !isWalking && (await requestAccess({isPreciseRequired: true})),
    );
  }

  return (
    <>
      <MapPanelContent>
        {isWalking && !isSuspended ? <BoundaryRecorder /> : notice}
        <OutlineStats outline={outline} />
      </MapPanelContent>
      <ToolRow canUndo={hasCorners} onUndo={removeLastCorner}>
        <ToolButton
          label={isWalking ? 'Pause' : startLabel}
          icon={isWalking ? 'pause' : 'directions-walk'}
          onPress={toggleWalking}
        />
        {doneButton}
      </ToolRow>
    </>
  );
}
