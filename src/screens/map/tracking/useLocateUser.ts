import {useCurrentLocation} from '../../../hooks/useCurrentLocation';
import {useCenterOnPosition} from './useCenterOnPosition';

export function useLocateUser() {
  const {requestFix, isLocating} = useCurrentLocation();
  const centerOnPosition = useCenterOnPosition();

  async function locateUser(): Promise<void> {
    const fix = isLocating ? null : await requestFix();
    if (fix) {
      centerOnPosition(fix);
    }
  }

  return {locateUser, isLocating};
}
