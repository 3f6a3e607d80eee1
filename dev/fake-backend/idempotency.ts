import {HttpError} from './errors';
import type {State} from './state';

/**
 * Returns the record that this same create already made, or undefined when
 * `body.id` is unused. Any other reuse answers 409. Call it after validation.
 */
export function claimId<Item>(
  state: State,
  records: Map<string, Item>,
  userId: string,
  body: {id: string},
): Item | undefined {
  const request = JSON.stringify([userId, body]);
  const claimingRequest = state.claimedIds.get(body.id);
  const record = records.get(body.id);
  if (claimingRequest === undefined && !record) {
    state.claimedIds.set(body.id, request);
    return undefined;
  }
  if (claimingRequest !== request || !record) {
    throw new HttpError(409, 'id_conflict', `id=${body.id} is already used.`);
  }
  return record;
}
