/* global jest, beforeEach */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {setAppState} from './appState';
import {setLocale} from './mocks/localization';
import './mocks/nativeViews';

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {scheme: 'hedgerow', version: '1.0.0'},
  },
}));
jest.mock('expo-crypto', () => require('./mocks/crypto'));
jest.mock('expo-localization', () => require('./mocks/localization'));

beforeEach(async () => {
  setLocale({});
  setAppState('active');
  await AsyncStorage.clear();
});
