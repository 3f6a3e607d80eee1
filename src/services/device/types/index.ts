import type {CreateAxiosDefaults} from 'axios';
import type {ComponentType} from 'react';
import type {ColorSchemeName} from 'react-native';
import type {DatePickerProps} from './datePicker';
import type {FileService, SharingService} from './files';
import type {LocationService} from './location';
import type {MapOverlays, MapViewProps} from './map';
import type {
  CompressionService,
  PickerService,
  VideoPlayerProps,
} from './media';
import type {NetworkService} from './network';
import type {OpenSocket} from './socket';
import type {SecureStorage, SqliteService} from './storage';

/** Everything that cannot run off a phone. The entry point passes it to `App`. */
export interface DeviceServices {
  /** Address and transport of the API. */
  httpDefaults: CreateAxiosDefaults & {baseURL: string};
  openSocket: OpenSocket;
  secureStorage: SecureStorage;
  sqlite: SqliteService;
  network: NetworkService;
  location: LocationService;
  files: FileService;
  sharing: SharingService;
  pickers: PickerService;
  compression: CompressionService;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Themes what the system draws for the app, such as pickers and the keyboard. */
  setColorScheme(scheme: ColorSchemeName): void;
  /** Fills its parent and starts playing when mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Fills its parent. Screens use it through MapCanvas. */
  MapView: ComponentType<MapViewProps>;
  mapOverlays: MapOverlays;
  /** Opens when mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
