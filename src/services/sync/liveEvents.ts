import {AppState} from 'react-native';
import type {NetworkStore} from '../../store/networkStore';
import type {Authorizer} from '../api/client';
import type {OpenSocket} from '../device/types/socket';
import {receiveEvents, type LiveEvent} from './eventSocket';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveEventOptions {
  openSocket: OpenSocket;
  baseUrl: string;
  authorize: Authorizer;
  networkStore: NetworkStore;
  /** Each connection begins with a `ready` event. */
  onEvent(event: LiveEvent): void;
}

/** Doubles with each failure. The jitter spreads out the phones after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Connects, and reconnects with backoff until the returned function is called. */
function maintainConnection(options: LiveEventOptions): () => void {
  const abortController = new AbortController();
  const {signal} = abortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function connectSocket(): Promise<void> {
    try {
      await options.authorize(accessToken =>
        receiveEvents({...options, accessToken, signal}),
      );
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    if (!signal.aborted) {
      const delayMs = getReconnectDelayMs(failureCount);
      reconnectTimer = setTimeout(connectSocket, delayMs);
    }
  }

  connectSocket();
  return () => {
    abortController.abort();
    clearTimeout(reconnectTimer);
  };
}

/** Keeps one socket open while the app is online and in the foreground. Returns the stop function. */
export function startLiveEvents(options: LiveEventOptions): () => void {
  let disconnect: (() => void) | null = null;

  function updateConnection(): void {
    const {isOnline} = options.networkStore.getState();
    if (isOnline && AppState.currentState !== 'background') {
      disconnect ??= maintainConnection(options);
    } else {
      disconnect?.();
      disconnect = null;
    }
  }

  const unsubscribeNetwork = options.networkStore.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener(
    'change',
    updateConnection,
  );
  updateConnection();
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
    disconnect?.();
  };
}
