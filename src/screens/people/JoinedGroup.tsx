import {Avatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {useRemoveMember} from '../../hooks/useGroups';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {Group} from '../../types/people';
import {ROLE_VERBS} from '../../utils/people/shares';
import {PeopleScreen} from './PeopleScreen';
import {PersonCard} from './PersonCard';

interface JoinedGroupProps {
  group: Group;
  onLeft(): void;
}

/** Someone else's group, as a member sees it. */
export function JoinedGroup({group, onLeft}: JoinedGroupProps) {
  const {userId} = useWorkspace();
  const {confirmAction} = useDialogs();
  const {formatCount} = useFormatters();
  const {mutate: removeMember, isPending} = useRemoveMember(group.id, onLeft);
  const access = group.role
    ? `Members can ${ROLE_VERBS[group.role]} ${group.owner.displayName}'s map.`
    : `It doesn't give access to ${group.owner.displayName}'s whole map.`;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave “${group.name}”?`,
      message: `You lose the access that this group gives you. Only ${group.owner.displayName} can add you again.`,
      confirmLabel: 'Leave group',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember(userId);
    }
  }

  return (
    <PeopleScreen title={group.name}>
      <PersonCard
        user={group.owner}
        subtitle={`Manages this group. ${access}`}
      />
      <RowGroup title={formatCount(group.members.length, 'member')}>
        {group.members.map(member => (
          <ListRow
            key={member.id}
            title={member.displayName}
            subtitle={member.id === userId ? 'You' : undefined}
            leading={<Avatar user={member} />}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Leave group"
          icon="logout"
          isDestructive
          hasChevron={false}
          disabled={isPending}
          onPress={confirmLeaving}
        />
      </RowGroup>
    </PeopleScreen>
  );
}
