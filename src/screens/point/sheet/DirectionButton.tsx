import {useIsFocused} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {useCurrentLocation} from '../../../hooks/useCurrentLocation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMapActions} from '../../../hooks/useMap';
import {useWatchedPosition} from '../../../hooks/useWatchedPosition';
import type {PointGeometry} from '../../../types/geometry';
import {
  getGeometryBounds,
  getPathBounds,
  mergeBounds,
} from '../../../utils/map/bounds';
import {
  getDirection,
  type CompassPoint,
} from '../../../utils/tracking/direction';
import {MAX_ACCURACY_M} from '../../../utils/tracking/sampler';

/** Converts north-east to NE. */
function abbreviateCompassPoint(compassPoint: CompassPoint): string {
  return compassPoint.replace(/(\w)\w*-?/g, '$1').toUpperCase();
}

function useDirectionContent(geometry: PointGeometry) {
  const {formatDistance} = useFormatters();
  const {fix, isUnavailable} = useWatchedPosition({isEnabled: useIsFocused()});
  if (!fix || isUnavailable) {
    return {label: 'Distance', icon: 'near-me'} as const;
  }
  const isRough = fix.accuracyM > MAX_ACCURACY_M;
  const direction = getDirection(fix, geometry);
  if (!direction || direction.distanceM <= fix.accuracyM) {
    return {
      label: isRough ? 'Nearby' : "You're here",
      icon: 'my-location',
    } as const;
  }
  const {distanceM, compassPoint} = direction;
  const distance = `${isRough ? 'About ' : ''}${formatDistance(distanceM)}`;
  return {
    label: `${distance} ${abbreviateCompassPoint(compassPoint)}`,
    icon: compassPoint,
    accessibilityLabel: `${distance} ${compassPoint} of you`,
  };
}

/** The live distance and direction to a point. A press shows the user and the point together. */
export function DirectionButton({geometry}: {geometry: PointGeometry}) {
  const content = useDirectionContent(geometry);
  const {requestFix, isLocating} = useCurrentLocation();
  const {moveCamera} = useMapActions();

  async function showUserAndPoint() {
    const fix = await requestFix();
    if (fix) {
      moveCamera({
        bounds: mergeBounds([
          getPathBounds([fix]),
          getGeometryBounds(geometry),
        ]),
      });
    }
  }

  return (
    <Button
      {...content}
      variant="outline"
      shape="pill"
      isBusy={isLocating}
      onPress={showUserAndPoint}
    />
  );
}
