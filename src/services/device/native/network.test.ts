import NetInfo from '@react-native-community/netinfo';
import {nativeNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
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

test("the library's reachability requests are disabled", () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
