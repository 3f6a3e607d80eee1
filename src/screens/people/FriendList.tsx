import {useNavigation} from '@react-navigation/native';
import {Avatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useGroups} from '../../hooks/useGroups';
import {useOwner} from '../../hooks/usePoints';
import {useShares} from '../../hooks/useShares';
import type {UserSummary} from '../../types/api';
import type {Friendship} from '../../types/people';
import {describeGrants, listUserGrants} from '../../utils/people/shares';

export function FriendRow({user}: {user: UserSummary}) {
  const navigation = useNavigation();
  const {data: shares = []} = useShares();
  const {data: groups = []} = useGroups();
  const isSharingWithMe = useOwner(user.id) !== undefined;
  const details = [
    describeGrants(listUserGrants(shares, groups, user.id)),
    isSharingWithMe && 'Shares with you',
  ].filter(Boolean);
  return (
    <ListRow
      title={user.displayName}
      subtitle={details.join(' · ') || 'Friend'}
      leading={<Avatar user={user} />}
      onPress={() => navigation.navigate('Friend', {userId: user.id})}
    />
  );
}

export function FriendList({friends}: {friends: Friendship[]}) {
  const {formatCount} = useFormatters();
  if (friends.length === 0) {
    return null;
  }
  return (
    <RowGroup title={formatCount(friends.length, 'friend')}>
      {friends.map(({user}) => (
        <FriendRow key={user.id} user={user} />
      ))}
    </RowGroup>
  );
}
