import {
  DEFAULT_POSITION,
  SimulatedLocation,
} from '../../dev/location/SimulatedLocation';
import {waitForFreshFix} from './freshFix';

let location;

beforeEach(() => {
  jest.useFakeTimers();
  location = new SimulatedLocation();
  location.permission = 'precise';
  location.position = null;
});

afterEach(() => jest.useRealTimers());

async function emitFix(overrides) {
  const fix = {...location.createFix(DEFAULT_POSITION), ...overrides};
  await jest.advanceTimersByTimeAsync(0);
  await location.emitFixes([fix]);
  return fix;
}

test('skips a cached fix older than 30 seconds, and a fix at 0,0', async () => {
  const result = waitForFreshFix(location);

  await emitFix({timestamp: Date.now() - 30_001});
  await emitFix({lat: 0, lng: 0});
  const freshFix = await emitFix();

  expect(await result).toEqual(freshFix);
});

test('a fix with no accuracy is not a position', async () => {
  const result = waitForFreshFix(location);

  await emitFix({accuracyM: Infinity});
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toBeNull();
});

test('prefers an accurate fix that soon follows a rough one', async () => {
  const result = waitForFreshFix(location);

  await emitFix({accuracyM: 900});
  await emitFix({accuracyM: 6});

  expect((await result).accuracyM).toBe(6);
});

test('accepts a rough fix when no better one follows', async () => {
  const result = waitForFreshFix(location);

  await emitFix({accuracyM: 900});
  await jest.advanceTimersByTimeAsync(5000);

  expect((await result).accuracyM).toBe(900);
});

test('never returns a rough fix that became stale during the wait', async () => {
  const result = waitForFreshFix(location);

  await emitFix({accuracyM: 900, timestamp: Date.now() - 29_000});
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toBeNull();
});

test('resolves to null after 30 seconds and ends its watch', async () => {
  const result = waitForFreshFix(location);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(location.watchCount).toBe(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toBeNull();
  expect(location.watchCount).toBe(0);
});
