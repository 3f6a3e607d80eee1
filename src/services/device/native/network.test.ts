import NetInfo from '@react-native-community/netinfo';
import {nativeNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));

test.each([
  [{isConnected: false}, false],
  [{isConnected: null}, true],
  [{isConnected: true, isInternetReachable: false}, true],
])('state %j is online: %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(notify => notify(state));

  nativeNetwork.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
