import {render, screen} from '@testing-library/react-native';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {NativeMapView} from './NativeMapView';
import {selectMapView} from './selectMapView';

test("a build with this platform's key gets the native map", () => {
  Constants.expoConfig.extra = {googleMapsKeys: {[Platform.OS]: 'maps-key'}};

  expect(selectMapView()).toBe(NativeMapView);
});

test('a build without a key names the missing setting', () => {
  Constants.expoConfig.extra = {googleMapsKeys: {}};
  const MapView = selectMapView();

  render(<MapView insets={{top: 0, bottom: 0}} />);

  const settingName = Platform.select({
    ios: /GOOGLE_MAPS_IOS_KEY/,
    android: /GOOGLE_MAPS_ANDROID_KEY/,
  });
  expect(screen.getByText(settingName)).toBeOnTheScreen();
});
