import {useRef} from 'react';
import {useWorkspace} from '../../../hooks/useWorkspace';
import type {LatLng} from '../../../types/geometry';
import {getScreenDistance} from '../../../utils/map/mercator';
import {useCenterOnPosition} from './useCenterOnPosition';

/** In screen points from the camera's centre. */
const FOLLOW_RADIUS = 100;

/**
 * Returns a fix listener that centres the map on the first fix, and again when
 * the user walks out of its middle. A map that was panned elsewhere stays there.
 */
export function useFollowCamera(): (position: LatLng) => void {
  const {mapStore} = useWorkspace();
  const centerOnPosition = useCenterOnPosition();
  const previousPosition = useRef<LatLng | null>(null);

  return position => {
    const {viewport, sheet} = mapStore.getState();
    const previous = previousPosition.current;
    previousPosition.current = position;
    if (sheet) {
      return;
    }
    if (!previous || !viewport) {
      centerOnPosition(position);
      return;
    }
    const isNearCenter = (other: LatLng) =>
      getScreenDistance(viewport.center, other, viewport.zoom) <= FOLLOW_RADIUS;
    if (isNearCenter(previous) && !isNearCenter(position)) {
      mapStore.setState({cameraTarget: {center: position}});
    }
  };
}
