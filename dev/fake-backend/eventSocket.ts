import type {OpenSocket} from '../../src/services/device/types/socket';
import {buildEvent, type EventSubscriber} from './events';
import type {State} from './state';
import type {Switches} from './switches';
import {findTokenFamily} from './tokens';

const CLOSE_CODES = {normal: 1000, abnormal: 1006, tokenInvalid: 4401};

/** Implements `WS /events` in this process. */
export function createSocketOpener(
  state: State,
  switches: Switches,
): OpenSocket {
  return (_url, listeners) => {
    let subscriber: EventSubscriber | undefined;
    let isClosed = false;

    function closeSocket(code: number): void {
      if (!isClosed) {
        isClosed = true;
        state.eventSubscribers.delete(subscriber!);
        queueMicrotask(() => listeners.onClose(code));
      }
    }

    queueMicrotask(() =>
      switches.isOffline || switches.refusesSockets
        ? closeSocket(CLOSE_CODES.abnormal)
        : isClosed || listeners.onOpen(),
    );
    return {
      close: () => closeSocket(CLOSE_CODES.normal),
      send(text) {
        const family = findTokenFamily(state, JSON.parse(text).accessToken);
        if (!family) {
          return closeSocket(CLOSE_CODES.tokenInvalid);
        }
        subscriber = {
          family,
          sendEvent: event =>
            queueMicrotask(() => listeners.onMessage(JSON.stringify(event))),
          closeSocket: () => closeSocket(CLOSE_CODES.tokenInvalid),
        };
        state.eventSubscribers.add(subscriber);
        subscriber.sendEvent(buildEvent({type: 'ready'}));
      },
    };
  };
}
