import type {Schemas} from '../../src/types/api';
import type {State} from './state';
import type {TokenFamily} from './tokens';

type Event = Schemas['Event'];
type EventFields = Pick<Event, 'type'> & Partial<Event>;

/** An authenticated socket of `WS /events`. */
export interface EventSubscriber {
  family: TokenFamily;
  sendEvent(event: Event): void;
  closeSocket(): void;
}

export function buildEvent(fields: EventFields): Event {
  return {ownerId: null, pointId: null, postId: null, ...fields};
}

export function publishEvent(
  state: State,
  userIds: string[],
  fields: EventFields,
): void {
  for (const subscriber of state.eventSubscribers) {
    if (userIds.includes(subscriber.family.userId)) {
      subscriber.sendEvent(buildEvent(fields));
    }
  }
}
