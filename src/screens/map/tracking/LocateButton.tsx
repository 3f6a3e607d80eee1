import {useCurrentLocation} from '../../../hooks/useCurrentLocation';
import {MapToolbarButton} from '../MapToolbar';
import {useCenterOnPosition} from './useCenterOnPosition';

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
