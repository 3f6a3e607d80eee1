import type {FriendshipRecord} from './routes/friendships';
import type {State} from './state';

export function getParticipantIds(friendship: FriendshipRecord): string[] {
  return [friendship.requesterId, friendship.addresseeId];
}

/** Returns the pending or accepted friendship of two users. */
export function findFriendship(state: State, userId: string, otherId: string) {
  const pairKey = [userId, otherId].sort().join();
  return [...state.friendships.values()].find(
    friendship =>
      friendship.status !== 'declined' &&
      getParticipantIds(friendship).sort().join() === pairKey,
  );
}

export function listFriendships(state: State, userId: string) {
  return [...state.users.keys()].flatMap(
    otherId => findFriendship(state, userId, otherId) ?? [],
  );
}

export function areFriends(state: State, userId: string, otherId: string) {
  return findFriendship(state, userId, otherId)?.status === 'accepted';
}
