import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {LocationDot} from '../../../components/map/LocationDot';
import {TrackLine} from '../../../components/map/TrackLine';
import {useRecorderState} from '../../../hooks/useRecording';
import {useWatchedPosition} from '../../../hooks/useWatchedPosition';

/** The phone's position and the line of the active track. */
export function LocationOverlays() {
  const {fix} = useWatchedPosition({isEnabled: useIsFocused()});
  const {route} = useRecorderState();
  const segments = useMemo(
    () => route?.map(segment => segment.vertices) ?? [],
    [route],
  );
  return (
    <>
      <TrackLine segments={segments} />
      {fix && <LocationDot position={fix} accuracyM={fix.accuracyM} />}
    </>
  );
}
