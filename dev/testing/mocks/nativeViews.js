/* global jest */
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import {UIManager} from 'react-native';

// Jest has no layout, so views report a fixed size. Menus and lists need one.
nativeMethods.measure.mockImplementation(callback =>
  callback(0, 0, 44, 44, 0, 0),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = {x: 0, y: 0, width: 390, height: 844};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({...listLayout, height: 60}),
  };
});

// Test views have no native handle, which a scrollable in a sheet warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// react-native-maps renders its children once the test has fired `mapReady`.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
UIManager.hasViewManagerConfig.mockImplementation(
  name => name === 'AIRGoogleMap' || name === 'AndroidDrawerLayout',
);
