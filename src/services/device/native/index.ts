import type {DeviceServices} from '../types';
import {getApiUrl} from './apiUrl';
import {NativeDatePicker} from './NativeDatePicker';
import {nativeNetwork} from './network';
import {nativeSecureStorage} from './secureStorage';
import {nativeSqlite} from './sqlite';

export const nativeServices: DeviceServices = {
  httpDefaults: {baseURL: getApiUrl()},
  secureStorage: nativeSecureStorage,
  sqlite: nativeSqlite,
  network: nativeNetwork,
  DatePicker: NativeDatePicker,
};
