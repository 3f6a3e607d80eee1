import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {useCurrentLocation} from '../../../hooks/useCurrentLocation';
import {useMapActions} from '../../../hooks/useMap';
import {FIELD_ZOOM} from '../../../utils/map/camera';

export function PlaceTool({doneButton}: {doneButton: ReactNode}) {
  const {requestFix, isLocating} = useCurrentLocation();
  const {moveCamera} = useMapActions();

  async function centerOnLocation(): Promise<void> {
    const fix = await requestFix();
    if (fix) {
      moveCamera({center: fix, zoom: FIELD_ZOOM});
    }
  }

  return (
    <>
      <Button
        label="Use my location"
        icon="my-location"
        variant="outline"
        isBusy={isLocating}
        onPress={centerOnLocation}
      />
      {doneButton}
    </>
  );
}
