import Constants from 'expo-constants';
import {getApiUrl} from './apiUrl';

jest.mock('expo-constants', () => ({}));

test('a configured address is used', () => {
  Constants.expoConfig = {
    extra: {apiUrl: 'https://api.farm.example'},
    hostUri: 'laptop.example:8081',
  };
  expect(getApiUrl()).toBe('https://api.farm.example');
});

test("a development build uses its bundler's host", () => {
  Constants.expoConfig = {
    extra: {apiPort: '8000'},
    hostUri: 'laptop.example:8081',
  };
  expect(getApiUrl()).toBe('http://laptop.example:8000');
});
