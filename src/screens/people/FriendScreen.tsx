import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {useFormatters} from '../../hooks/useFormatters';
import {useFriendships, useRemoveFriend} from '../../hooks/useFriendships';
import {useGroups} from '../../hooks/useGroups';
import {usePointCounts} from '../../hooks/usePoints';
import {useShares} from '../../hooks/useShares';
import {useWorkspace} from '../../hooks/useWorkspace';
import {showToast} from '../../services/toast';
import type {AppScreenProps} from '../../types/navigation';
import type {Friendship, Group} from '../../types/people';
import {findByUserId} from '../../utils/people/friendships';
import {hasMember, ROLE_VERBS, toUserGrantee} from '../../utils/people/shares';
import {GroupList} from './GroupList';
import {MapAccessChoice} from './MapAccessChoice';
import {PeopleScreen} from './PeopleScreen';
import {PersonCard} from './PersonCard';
import {PointShares} from './PointShares';

/** Names the access that stays whatever the friend's own role is. */
function GroupAccessBanner({groups}: {groups: Group[]}) {
  const group =
    groups.find(({role}) => role === 'editor') ??
    groups.find(({role}) => role === 'viewer');
  return group?.role ? (
    <Banner
      icon="groups"
      tone="accent"
      message={`Can ${ROLE_VERBS[group.role]} your map through “${group.name}”, whatever you choose below.`}
    />
  ) : null;
}

function FriendDetails({friendship}: {friendship: Friendship}) {
  const {user} = friendship;
  const navigation = useNavigation();
  const {userId} = useWorkspace();
  const {formatCount} = useFormatters();
  const sharesQuery = useShares();
  const {data: groups = []} = useGroups();
  const ownGroups = groups.filter(
    group => group.ownerId === userId && hasMember(group, user.id),
  );
  const sharedPointCount = usePointCounts()[user.id];
  const grantee = toUserGrantee(user.id);
  const removeFriend = useRemoveFriend(friendship, () => {
    showToast(`Removed ${user.displayName}`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <PersonCard
        user={user}
        subtitle={
          sharedPointCount
            ? `Shares ${formatCount(sharedPointCount, 'point')} with you`
            : 'Shares no points with you'
        }
      />
      <QueryContent query={sharesQuery}>
        {shares => (
          <>
            <GroupAccessBanner groups={ownGroups} />
            <MapAccessChoice grantee={grantee} shares={shares} />
            <PointShares grantee={grantee} shares={shares} />
          </>
        )}
      </QueryContent>
      <GroupList
        title="In your groups"
        footer="The highest role counts, whether it's their own or a group's."
        groups={ownGroups}
      />
      <RowGroup>
        <ListRow
          title="Remove friend"
          icon="person-remove"
          isDestructive
          hasChevron={false}
          disabled={removeFriend.isPending}
          onPress={removeFriend.mutate}
        />
      </RowGroup>
    </>
  );
}

export function FriendScreen({navigation, route}: AppScreenProps<'Friend'>) {
  return (
    <PeopleScreen title="Friend">
      <QueryContent query={useFriendships()}>
        {({friends}) => {
          const friendship = findByUserId(friends, route.params.userId);
          return friendship ? (
            <FriendDetails friendship={friendship} />
          ) : (
            <EmptyState
              icon="person-off"
              title="No longer friends"
              message="You no longer share points or groups with this person."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          );
        }}
      </QueryContent>
    </PeopleScreen>
  );
}
