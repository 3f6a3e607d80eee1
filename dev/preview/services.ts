import {openWebSocket} from '../../src/services/device/native/socket';
import type {DeviceServices} from '../../src/services/device/types';
import {getApiUrl} from './apiUrl';
import {previewFiles, previewSharing} from './files';
import {previewCompression, previewPickers} from './media';
import {previewLocation} from './location';
import {previewMapOverlays} from './map/previewMapOverlays';
import {PreviewMapView} from './map/PreviewMapView';
import {previewNetwork} from './network';
import {PreviewDatePicker} from './PreviewDatePicker';
import {PreviewVideoPlayer} from './PreviewVideoPlayer';
import {previewSecureStorage} from './secureStorage';
import {previewSqlite} from './sqlite';

export const previewServices: DeviceServices = {
  httpDefaults: {baseURL: getApiUrl()},
  openSocket: openWebSocket,
  secureStorage: previewSecureStorage,
  sqlite: previewSqlite,
  network: previewNetwork,
  location: previewLocation,
  files: previewFiles,
  sharing: previewSharing,
  pickers: previewPickers,
  compression: previewCompression,
  openSettings: async () => window.alert('A phone opens its settings here.'),
  setColorScheme: () => undefined,
  VideoPlayer: PreviewVideoPlayer,
  MapView: PreviewMapView,
  mapOverlays: previewMapOverlays,
  DatePicker: PreviewDatePicker,
};
