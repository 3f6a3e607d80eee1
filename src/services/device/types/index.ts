import type {CreateAxiosDefaults} from 'axios';
import type {ComponentType} from 'react';
import type {DatePickerProps} from './datePicker';
import type {NetworkService} from './network';
import type {SecureStorage, SqliteService} from './storage';

/** Everything that cannot run off a phone. The entry point passes it to `App`. */
export interface DeviceServices {
  /** Address and transport of the API. */
  httpDefaults: CreateAxiosDefaults & {baseURL: string};
  secureStorage: SecureStorage;
  sqlite: SqliteService;
  network: NetworkService;
  /** Opens when mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
