import {MapToolbarButton} from '../MapToolbar';
import {useLocateUser} from './useLocateUser';

export function LocateButton() {
  const {locateUser, isLocating} = useLocateUser();
  return (
    <MapToolbarButton
      label={isLocating ? 'Locating…' : 'Locate me'}
      icon={isLocating ? 'location-searching' : 'my-location'}
      onPress={locateUser}
    />
  );
}
