import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useTrackingLifecycle} from '../hooks/useRecording';
import {RecordingBar} from '../screens/tracks/RecordingBar';

/** The tab buttons, below the indicator of the active track. */
export function TabBar(props: BottomTabBarProps) {
  const {routes, index} = props.state;
  useTrackingLifecycle();
  return (
    <>
      <RecordingBar isMapTab={routes[index]?.name === 'MapTab'} />
      <BottomTabBar {...props} />
    </>
  );
}
