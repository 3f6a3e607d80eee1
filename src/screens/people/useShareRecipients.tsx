import {Avatar} from '../../components/Avatar';
import {useFriendships} from '../../hooks/useFriendships';
import {useGroups} from '../../hooks/useGroups';
import {useWorkspace} from '../../hooks/useWorkspace';
import {toGroupGrantee, toUserGrantee} from '../../utils/people/shares';
import {IconAvatar} from './IconAvatar';

/** Returns, as one query, whom the user can share with: their own groups, then their friends. */
export function useShareRecipients() {
  const {userId} = useWorkspace();
  const groups = useGroups();
  const friendships = useFriendships();
  return {
    data: groups.data &&
      friendships.data && [
        ...groups.data
          .filter(({ownerId}) => ownerId === userId)
          .map(({id, name}) => ({
            id,
            name,
            grantee: toGroupGrantee(id),
            avatar: <IconAvatar icon="groups" />,
          })),
        ...friendships.data.friends.map(({user}) => ({
          id: user.id,
          name: user.displayName,
          grantee: toUserGrantee(user.id),
          avatar: <Avatar user={user} />,
        })),
      ],
    error: groups.error ?? friendships.error,
    refetch: () => Promise.all([groups.refetch(), friendships.refetch()]),
  };
}
