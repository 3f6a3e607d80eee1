import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {useGroups} from '../../hooks/useGroups';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {AppScreenProps} from '../../types/navigation';
import {JoinedGroup} from './JoinedGroup';
import {OwnGroup} from './OwnGroup';
import {PeopleScreen} from './PeopleScreen';

export function GroupScreen({navigation, route}: AppScreenProps<'Group'>) {
  const {userId} = useWorkspace();
  const groupsQuery = useGroups();
  const group = groupsQuery.data?.find(({id}) => id === route.params.groupId);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (group?.ownerId === userId) {
    return <OwnGroup group={group} onDeleted={closeScreen} />;
  }
  if (group) {
    return <JoinedGroup group={group} onLeft={closeScreen} />;
  }
  return (
    <PeopleScreen title="Group">
      <QueryContent query={groupsQuery}>
        {() => (
          <EmptyState
            icon="group-off"
            title="Group not available"
            message="It was deleted, or you're no longer a member."
            action={{label: 'Go back', onPress: closeScreen}}
          />
        )}
      </QueryContent>
    </PeopleScreen>
  );
}
