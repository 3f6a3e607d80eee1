import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {SearchField} from '../../components/SearchField';
import {useFriendships} from '../../hooks/useFriendships';
import {normalizeText} from '../../utils/text';
import {FriendList} from './FriendList';
import {IncomingRequests, OutgoingRequests} from './FriendRequests';
import {PeopleScreen} from './PeopleScreen';
import {UserSearchResults} from './UserSearchResults';

export function FriendsScreen() {
  const friendships = useFriendships();
  const searchInput = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const name = normalizeText(searchText);

  return (
    <PeopleScreen title="Friends">
      <SearchField
        ref={searchInput}
        placeholder="Search by name"
        maxLength={40}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={friendships}>
        {groups => {
          if (name !== '') {
            return <UserSearchResults name={name} friendships={groups} />;
          }
          const {friends, incoming, outgoing} = groups;
          return friends.length + incoming.length + outgoing.length > 0 ? (
            <>
              <IncomingRequests requests={incoming} />
              <OutgoingRequests requests={outgoing} />
              <FriendList friends={friends} />
            </>
          ) : (
            <EmptyState
              icon="group-add"
              title="Add friends to share"
              message="Find the people you work with, then choose who can view or edit your map."
              action={{
                label: 'Find people',
                icon: 'search',
                onPress: () => searchInput.current?.focus(),
              }}
            />
          );
        }}
      </QueryContent>
    </PeopleScreen>
  );
}
