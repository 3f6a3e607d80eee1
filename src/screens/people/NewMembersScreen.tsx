import {Avatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {QueryContent} from '../../components/QueryContent';
import {FormScreen} from '../../components/FormScreen';
import {useFriendships} from '../../hooks/useFriendships';
import {useAddMembers, useGroups} from '../../hooks/useGroups';
import type {AppScreenProps} from '../../types/navigation';
import {hasMember} from '../../utils/people/shares';
import {FindPeopleState} from './FindPeopleState';
import {useSelection} from './useSelection';

export function NewMembersScreen({
  navigation,
  route,
}: AppScreenProps<'NewMembers'>) {
  const {groupId} = route.params;
  const friendships = useFriendships();
  const group = useGroups().data?.find(({id}) => id === groupId);
  const {mutate, isPending, error} = useAddMembers(groupId);
  const {isSelected, toggleId} = useSelection();
  // Selected friends stay listed while they are being added.
  const candidates = (friendships.data?.friends ?? [])
    .map(({user}) => user)
    .filter(({id}) => isSelected(id) || (group && !hasMember(group, id)));
  const selectedIds = candidates.map(({id}) => id).filter(isSelected);
  const addMembers = () =>
    mutate(selectedIds, {onSuccess: () => navigation.goBack()});

  return (
    <FormScreen
      title="Add members"
      submitLabel="Add"
      canSubmit={selectedIds.length > 0}
      isSubmitting={isPending}
      submitError={error}
      onSubmit={addMembers}>
      <QueryContent query={friendships}>
        {() =>
          candidates.length > 0 ? (
            <RowGroup title="Friends">
              {candidates.map(user => (
                <ChoiceRow
                  key={user.id}
                  role="checkbox"
                  title={user.displayName}
                  leading={<Avatar user={user} />}
                  isChecked={isSelected(user.id)}
                  onPress={() => toggleId(user.id)}
                />
              ))}
            </RowGroup>
          ) : (
            <FindPeopleState
              title="No friends to add"
              message="Only friends can join your group. Find more people first."
            />
          )
        }
      </QueryContent>
    </FormScreen>
  );
}
