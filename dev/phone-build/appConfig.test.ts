import {PRODUCTION_SETTINGS} from './runExpo';

function loadConfig(settings) {
  jest.replaceProperty(process, 'env', settings);
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('passes the Google Maps keys to expo-constants', () => {
  expect(loadConfig(PRODUCTION_SETTINGS).extra.googleMapsKeys).toEqual({
    ios: PRODUCTION_SETTINGS.GOOGLE_MAPS_IOS_KEY,
    android: PRODUCTION_SETTINGS.GOOGLE_MAPS_ANDROID_KEY,
  });
});

test('a production build refuses a cleartext API_URL', () => {
  expect(() =>
    loadConfig({...PRODUCTION_SETTINGS, API_URL: 'http://api.farm.example'}),
  ).toThrow('expected https://');
});

test('a production build names a missing Google Maps key', () => {
  expect(() =>
    loadConfig({...PRODUCTION_SETTINGS, GOOGLE_MAPS_IOS_KEY: ''}),
  ).toThrow('GOOGLE_MAPS_IOS_KEY is required');
});

test('a development build reaches the local network on iOS', () => {
  const {NSAppTransportSecurity} = loadConfig({}).ios.infoPlist;

  expect(NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
