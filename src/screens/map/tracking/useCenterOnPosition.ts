import {useWorkspace} from '../../../hooks/useWorkspace';
import type {LatLng} from '../../../types/geometry';
import {FIELD_ZOOM} from '../../../utils/map/camera';

/** Returns a function that centres the map on a position, zooming in to field level but never out. */
export function useCenterOnPosition() {
  const {mapStore} = useWorkspace();
  return ({lat, lng}: LatLng) => {
    const zoom = Math.max(FIELD_ZOOM, mapStore.getState().viewport?.zoom ?? 0);
    mapStore.setState({cameraTarget: {center: {lat, lng}, zoom}});
  };
}
