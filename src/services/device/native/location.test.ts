import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {nativeLocation} from './location';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-location', () => ({
  Accuracy: {Highest: 5},
  ActivityType: {Fitness: 3},
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function defineTask() {
  const handler = {handleFixes: jest.fn(), handleError: jest.fn()};
  nativeLocation.defineTask(handler);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return {handler, taskName, runTask};
}

test.each([
  [{status: 'undetermined'}, 'undetermined'],
  [{status: 'denied', android: {accuracy: 'none'}}, 'denied'],
  [{status: 'granted', android: {accuracy: 'coarse'}}, 'approximate'],
  [{status: 'granted', ios: {accuracy: 'reduced'}}, 'approximate'],
  [{status: 'granted', ios: {accuracy: 'full'}}, 'precise'],
])('the permission %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

test.each([
  [4.5, 4.5],
  [null, Infinity],
  [-1, Infinity],
])('the task converts an accuracy of %s to %s', async (accuracy, accuracyM) => {
  const {handler, runTask} = defineTask();
  const coords = {latitude: 52, longitude: 5, accuracy};

  await runTask({data: {locations: [{coords, timestamp: 1000.4}]}});

  expect(handler.handleFixes).toHaveBeenCalledWith([
    {lat: 52, lng: 5, accuracyM, timestamp: 1000},
  ]);
});

test("a watch does not open Android's network location dialog", async () => {
  await nativeLocation.watchPosition(jest.fn());

  const [options] = Location.watchPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

test('the task passes on an error', async () => {
  const {handler, runTask} = defineTask();

  await runTask({data: null, error: {code: 1, message: 'Denied'}});

  expect(handler.handleError).toHaveBeenCalled();
});

test('the task starts unfiltered, never pauses by itself, and has a foreground service', async () => {
  const {taskName} = defineTask();

  await nativeLocation.startTask();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({killServiceOnDestroy: false}),
    }),
  );
});

test.each([true, false])('stopTask with isStarted=%s', async isStarted => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);

  await nativeLocation.stopTask();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
    Number(isStarted),
  );
});
