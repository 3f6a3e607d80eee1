import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {SimulatedLocation} from '../../dev/location/SimulatedLocation';
import {setAppState} from '../../dev/testing/appState';
import {createQueryClient} from '../services/api/queryCache';
import {useCurrentLocation} from './useCurrentLocation';
import {DialogsContext} from './useDialogs';
import {RuntimeContext} from './useRuntime';
import {useWatchedPosition} from './useWatchedPosition';

let location, chooseOption;

beforeEach(() => {
  jest.useFakeTimers();
  location = new SimulatedLocation();
  location.permission = 'precise';
  chooseOption = jest.fn(async () => null);
});

afterEach(() => jest.useRealTimers());

function renderLocationHook(useHook) {
  const queryClient = createQueryClient();
  return renderHook(useHook, {
    wrapper: ({children}) => (
      <RuntimeContext value={{device: {location}}}>
        <QueryClientProvider client={queryClient}>
          <DialogsContext value={{chooseOption}}>{children}</DialogsContext>
        </QueryClientProvider>
      </RuntimeContext>
    ),
  });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Resolves to the request's result once `durationMs` has passed. */
async function requestFix(durationMs) {
  const {result} = renderLocationHook(useCurrentLocation);
  let request;
  await act(async () => void (request = result.current.requestFix()));
  await advanceTime(durationMs);
  return request;
}

test('with no fix for 30 seconds, a request says that location is unavailable', async () => {
  location.position = null;

  expect(await requestFix(30_000)).toBeNull();
  expect(chooseOption).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Location unavailable on this device'}),
  );
});

test('an approximate fix is returned once the user accepts it', async () => {
  location.permission = 'approximate';
  chooseOption.mockResolvedValue('continue');

  expect(await requestFix(5000)).toMatchObject({accuracyM: 2000});
});

test('an unmount ends the request without a notice', async () => {
  location.position = null;
  const {result, unmount} = renderLocationHook(useCurrentLocation);
  await act(async () => void result.current.requestFix());

  unmount();
  await advanceTime(30_000);

  expect(chooseOption).not.toHaveBeenCalled();
  expect(location.watchCount).toBe(0);
});

test('a watch keeps its last fix and reports 30 seconds of silence', async () => {
  const {result} = renderLocationHook(useWatchedPosition);
  await advanceTime(1);
  await advanceTime(29_000);
  expect(result.current.isUnavailable).toBe(false);

  await advanceTime(1001);

  expect(result.current).toMatchObject({
    fix: location.position,
    isUnavailable: true,
  });
});

test('time in the background does not count as silence', async () => {
  const {result} = renderLocationHook(useWatchedPosition);
  await advanceTime(1);
  setAppState('background');
  await advanceTime(60_000);

  setAppState('active');
  await advanceTime(29_000);
  expect(result.current.isUnavailable).toBe(false);

  await advanceTime(1001);
  expect(result.current.isUnavailable).toBe(true);
});
