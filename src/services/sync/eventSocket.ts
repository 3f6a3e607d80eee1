import type {Schemas} from '../../types/api';
import {ApiError} from '../api/apiError';
import {REQUEST_TIMEOUT_MS} from '../api/client';
import type {OpenSocket} from '../device/types/socket';

export type LiveEvent = Schemas['Event'];

const TOKEN_INVALID_CLOSE_CODE = 4401;
/** Two missed heartbeats, which the server sends every 20 seconds while idle. */
export const IDLE_TIMEOUT_MS = 50_000;

interface EventSocketOptions {
  openSocket: OpenSocket;
  baseUrl: string;
  accessToken: string;
  signal: AbortSignal;
  onEvent(event: LiveEvent): void;
}

/**
 * Holds one connection to `WS /events`. Resolves when an accepted connection
 * ends or has no message for IDLE_TIMEOUT_MS, or when `signal` aborts. Rejects
 * when the server never accepted it.
 */
export function receiveEvents({
  openSocket,
  baseUrl,
  accessToken,
  signal,
  onEvent,
}: EventSocketOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      return resolve();
    }
    let isAccepted = false;
    const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
    const socket = openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({accessToken})),
      onMessage(text) {
        if (signal.aborted) {
          return;
        }
        isAccepted = true;
        clearTimeout(timer);
        timer = setTimeout(handleTimeout, IDLE_TIMEOUT_MS);
        onEvent(JSON.parse(text));
      },
      onClose: code =>
        endConnection(
          code === TOKEN_INVALID_CLOSE_CODE ? 'token_invalid' : 'unreachable',
        ),
    });
    const handleTimeout = () => endConnection('timeout');
    let timer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS);
    const handleAbort = () => endConnection('cancelled');
    signal.addEventListener('abort', handleAbort);

    function endConnection(errorCode: string): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      socket.close();
      if (isAccepted || signal.aborted) {
        resolve();
      } else {
        reject(new ApiError(errorCode, `No ready event from url=${url}.`));
      }
    }
  });
}
