import {useCurrentLocation} from '../../../hooks/useCurrentLocation';
import {useWorkspace} from '../../../hooks/useWorkspace';
import type {LatLng} from '../../../types/geometry';
import {FIELD_ZOOM} from '../../../utils/map/camera';
import {MapToolbarButton} from '../MapToolbar';

/** Returns a function that centres the map on a position, zooming in to field level but never out. */
export function useCenterOnPosition() {
  const {mapStore} = useWorkspace();
  return ({lat, lng}: LatLng) => {
    const zoom = Math.max(FIELD_ZOOM, mapStore.getState().viewport?.zoom ?? 0);
    mapStore.setState({cameraTarget: {center: {lat, lng}, zoom}});
  };
}

export function LocateButton() {
  const {requestFix, isLocating} = useCurrentLocation();
  const centerOnPosition = useCenterOnPosition();

  async function locateUser() {
    const fix = isLocating ? null : await requestFix();
    if (fix) {
      centerOnPosition(fix);
    }
  }

  return (
    <MapToolbarButton
      label={isLocating ? 'Locating…' : 'Locate me'}
      icon={isLocating ? 'location-searching' : 'my-location'}
      onPress={locateUser}
    />
  );
}
