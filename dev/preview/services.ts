import type {DeviceServices} from '../../src/services/device/types';
import {getApiUrl} from './apiUrl';
import {previewNetwork} from './network';
import {PreviewDatePicker} from './PreviewDatePicker';
import {previewSecureStorage} from './secureStorage';
import {previewSqlite} from './sqlite';

export const previewServices: DeviceServices = {
  httpDefaults: {baseURL: getApiUrl()},
  secureStorage: previewSecureStorage,
  sqlite: previewSqlite,
  network: previewNetwork,
  DatePicker: PreviewDatePicker,
};
