import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NameDialog} from '../../components/NameDialog';
import {QueryContent} from '../../components/QueryContent';
import {useCreateGroup, useGroups} from '../../hooks/useGroups';
import {useWorkspace} from '../../hooks/useWorkspace';
import {MAX_GROUP_NAME_LENGTH} from '../../utils/people/shares';
import {GroupList} from './GroupList';
import {PeopleScreen} from './PeopleScreen';

function NewGroupDialog({onClose}: {onClose(): void}) {
  const navigation = useNavigation();
  const {mutateAsync: createGroup} = useCreateGroup();
  return (
    <NameDialog
      title="New group"
      maxLength={MAX_GROUP_NAME_LENGTH}
      submitLabel="Create group"
      submitName={async name => {
        const {id} = await createGroup(name);
        navigation.navigate('Group', {groupId: id});
      }}
      onClose={onClose}
    />
  );
}

export function GroupsScreen() {
  const {userId} = useWorkspace();
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);

  return (
    <PeopleScreen
      title="Groups"
      action={
        <Button
          label="New group"
          icon="add"
          shape="pill"
          onPress={startCreating}
        />
      }>
      <QueryContent query={useGroups()}>
        {groups =>
          groups.length > 0 ? (
            <>
              <GroupList
                title="Your groups"
                groups={groups.filter(({ownerId}) => ownerId === userId)}
              />
              <GroupList
                title="Groups you're in"
                groups={groups.filter(({ownerId}) => ownerId !== userId)}
              />
            </>
          ) : (
            <EmptyState
              icon="groups"
              title="No groups"
              message="Put a crew in a group, and give them all access to your map at once."
              action={{
                label: 'Create a group',
                icon: 'add',
                onPress: startCreating,
              }}
            />
          )
        }
      </QueryContent>
      {isCreating && <NewGroupDialog onClose={() => setIsCreating(false)} />}
    </PeopleScreen>
  );
}
