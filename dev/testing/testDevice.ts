import {nativeMapOverlays} from '../../src/services/device/native/map/nativeMapOverlays';
import {NativeMapView} from '../../src/services/device/native/map/NativeMapView';
import {createAxiosAdapter} from '../fake-backend/axiosAdapter';
import type {FakeBackend} from '../fake-backend';
import {TransportFailure} from '../fake-backend/switches';
import {SimulatedLocation} from '../location/SimulatedLocation';
import {createTestMediaServices} from './media';
import {createTestNetwork} from './network';
import {createTestSecureStorage} from './secureStorage';
import {createTestSqlite} from './sqlite';
import {TestDatePicker} from './TestDatePicker';

/**
 * Creates the stand-ins of one phone. A stand-in that holds listeners or
 * connections of the app drops them in its `terminateProcess` method.
 */
export function createTestDevice(backend: FakeBackend) {
  const network = createTestNetwork();
  const adapter = createAxiosAdapter(async request => {
    if (!network.getIsOnline()) {
      throw new TransportFailure('unreachable');
    }
    return backend.handleRequest(request);
  });
  const httpDefaults = {...backend.httpDefaults, adapter};
  return {
    httpDefaults,
    openSocket: backend.openSocket,
    network,
    location: new SimulatedLocation(),
    ...createTestMediaServices(httpDefaults),
    secureStorage: createTestSecureStorage(),
    sqlite: createTestSqlite(),
    setColorScheme: jest.fn(),
    MapView: NativeMapView,
    mapOverlays: nativeMapOverlays,
    DatePicker: TestDatePicker,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Kills the app's process. Returns the services of a new one, with the same storage. */
export function restartProcess(device: TestDevice): TestDevice {
  for (const standIn of Object.values(device)) {
    (standIn as {terminateProcess?(): void}).terminateProcess?.();
  }
  return {...device};
}
