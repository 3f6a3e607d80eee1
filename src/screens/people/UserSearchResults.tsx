import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {useDelayedValue} from '../../hooks/useDelayedValue';
import {useSendFriendRequest, useUserSearch} from '../../hooks/useFriendships';
import type {Schemas} from '../../types/api';
import {
  findByUserId,
  type FriendshipGroups,
} from '../../utils/people/friendships';
import {FriendRow} from './FriendList';
import {IncomingRequestRow, OutgoingRequestRow} from './FriendRequests';

const SEARCH_DELAY_MS = 250;

interface UserResultRowProps {
  user: Schemas['UserSearchResult'];
  friendships: FriendshipGroups;
}

function UserResultRow({user, friendships}: UserResultRowProps) {
  const {mutate, isPending} = useSendFriendRequest(user.id);
  const incoming = findByUserId(friendships.incoming, user.id);
  const outgoing = findByUserId(friendships.outgoing, user.id);
  if (incoming) {
    return <IncomingRequestRow request={incoming} />;
  }
  if (outgoing) {
    return <OutgoingRequestRow request={outgoing} />;
  }
  if (findByUserId(friendships.friends, user.id)) {
    return <FriendRow user={user} />;
  }
  return (
    <ListRow
      title={user.displayName}
      subtitle={user.bio || undefined}
      leading={<Avatar user={user} />}
      trailing={
        <Button
          label="Add"
          accessibilityLabel={`Add ${user.displayName}`}
          icon="person-add"
          shape="pill"
          isBusy={isPending}
          onPress={mutate}
        />
      }
    />
  );
}

interface UserSearchResultsProps {
  name: string;
  friendships: FriendshipGroups;
}

export function UserSearchResults({name, friendships}: UserSearchResultsProps) {
  const search = useUserSearch(useDelayedValue(name, SEARCH_DELAY_MS));
  return (
    <QueryContent query={search}>
      {({items, nextCursor}) =>
        items.length > 0 ? (
          <RowGroup
            title="People"
            footer={
              nextCursor
                ? 'More people match. Type more of the name.'
                : undefined
            }>
            {items.map(user => (
              <UserResultRow
                key={user.id}
                user={user}
                friendships={friendships}
              />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon="person-search"
            title="No people found"
            message="Check the spelling, or ask them for the name on their Hedgerow profile."
          />
        )
      }
    </QueryContent>
  );
}
