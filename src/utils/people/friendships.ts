import type {Friendship} from '../../types/people';

export interface FriendshipGroups {
  friends: Friendship[];
  incoming: Friendship[];
  outgoing: Friendship[];
}

export function groupFriendships(
  friendships: Friendship[],
  userId: string,
): FriendshipGroups {
  const requests = friendships.filter(({status}) => status === 'pending');
  return {
    friends: friendships.filter(({status}) => status === 'accepted'),
    incoming: requests.filter(({addresseeId}) => addresseeId === userId),
    outgoing: requests.filter(({requesterId}) => requesterId === userId),
  };
}

export function findByUserId(friendships: Friendship[], userId: string) {
  return friendships.find(({user}) => user.id === userId);
}
