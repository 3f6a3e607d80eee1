import {createStore} from 'zustand';
import {setAppState} from '../../../dev/testing/appState';
import {REQUEST_TIMEOUT_MS} from '../api/client';
import {IDLE_TIMEOUT_MS} from './eventSocket';
import {startLiveEvents} from './liveEvents';

let sockets, events, errorCodes, networkStore, stopLiveEvents;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  [sockets, events, errorCodes] = [[], [], []];
  networkStore = createStore(() => ({isOnline: true}));
  stopLiveEvents = startLiveEvents({
    baseUrl: 'https://api.farm.example',
    networkStore,
    onEvent: event => events.push(event),
    authorize: task =>
      task('token').catch(error => {
        errorCodes.push(error.code);
        throw error;
      }),
    openSocket(url, listeners) {
      sockets.push({url, ...listeners, send: jest.fn(), close: jest.fn()});
      return sockets.at(-1);
    },
  });
});

afterEach(() => {
  stopLiveEvents();
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

/** Closes the newest socket, and returns the simulated delay until the next one. */
async function closeSocket(code = 1006) {
  const closedAt = Date.now();
  sockets.at(-1).onClose(code);
  await jest.advanceTimersByTimeAsync(0);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

test('sends the token as the first message, and passes events on', () => {
  sockets[0].onOpen();
  sockets[0].onMessage('{"type":"ready"}');

  expect(sockets[0].url).toBe('wss://api.farm.example/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"token"}');
  expect(events).toEqual([{type: 'ready'}]);
});

test('the reconnect delay doubles up to a cap, and resets after a success', async () => {
  const delaysMs = [];
  for (let index = 0; index < 6; index++) {
    delaysMs.push(await closeSocket());
  }
  sockets.at(-1).onMessage('{"type":"ready"}');

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(await closeSocket()).toBe(1000);
});

test('only a token that is refused at the handshake counts as invalid', async () => {
  await closeSocket(1013);
  await closeSocket(4401);
  sockets.at(-1).onMessage('{"type":"ready"}');
  await closeSocket(4401);

  expect(errorCodes).toEqual(['unreachable', 'token_invalid']);
});

test('a handshake that gets no answer is abandoned and retried', async () => {
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a connection without messages is closed and replaced', async () => {
  sockets[0].onMessage('{"type":"ready"}');

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('heartbeats keep an idle connection open', async () => {
  for (const type of ['ready', 'heartbeat', 'heartbeat']) {
    sockets[0].onMessage(JSON.stringify({type}));
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test.each([
  ['offline', isAvailable => networkStore.setState({isOnline: isAvailable})],
  [
    'in the background',
    isAvailable => setAppState(isAvailable ? 'active' : 'background'),
  ],
])(
  'has no socket while %s, and reconnects at once',
  async (_name, setAvailable) => {
    setAvailable(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);

    setAvailable(true);
    setAvailable(true);

    expect(sockets).toHaveLength(2);
  },
);

test('delivers nothing and stays closed after it is stopped', async () => {
  stopLiveEvents();
  sockets[0].onMessage('{"type":"ready"}');
  setAppState('active');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(events).toEqual([]);
  expect(sockets).toHaveLength(1);
});
