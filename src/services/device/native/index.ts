import {openSettings} from 'expo-linking';
import {Appearance} from 'react-native';
import type {DeviceServices} from '../types';
import {getApiUrl} from './apiUrl';
import {nativeCompression} from './compression';
import {nativeFiles} from './files';
import {nativeLocation} from './location';
import {nativeMapOverlays} from './map/nativeMapOverlays';
import {selectMapView} from './map/selectMapView';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeVideoPlayer} from './NativeVideoPlayer';
import {nativeNetwork} from './network';
import {nativePickers} from './pickers';
import {nativeSecureStorage} from './secureStorage';
import {nativeSharing} from './sharing';
import {openWebSocket} from './socket';
import {nativeSqlite} from './sqlite';

export const nativeServices: DeviceServices = {
  httpDefaults: {baseURL: getApiUrl()},
  openSocket: openWebSocket,
  secureStorage: nativeSecureStorage,
  sqlite: nativeSqlite,
  network: nativeNetwork,
  location: nativeLocation,
  files: nativeFiles,
  sharing: nativeSharing,
  pickers: nativePickers,
  compression: nativeCompression,
  openSettings,
  setColorScheme: Appearance.setColorScheme,
  VideoPlayer: NativeVideoPlayer,
  MapView: selectMapView(),
  mapOverlays: nativeMapOverlays,
  DatePicker: NativeDatePicker,
};
