import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {NameDialog} from '../../components/NameDialog';
import {OverflowMenu} from '../../components/OverflowMenu';
import {QueryContent} from '../../components/QueryContent';
import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {
  useDeleteGroup,
  useRemoveMember,
  useRenameGroup,
} from '../../hooks/useGroups';
import {useShares} from '../../hooks/useShares';
import type {UserSummary} from '../../types/api';
import type {Group} from '../../types/people';
import {MAX_GROUP_NAME_LENGTH, toGroupGrantee} from '../../utils/people/shares';
import {IconAvatar} from './IconAvatar';
import {MapAccessChoice} from './MapAccessChoice';
import {PeopleScreen} from './PeopleScreen';
import {PointShares} from './PointShares';

interface OwnGroupProps {
  group: Group;
  onDeleted(): void;
}

function GroupMenu({group, onDeleted}: OwnGroupProps) {
  const {confirmAction} = useDialogs();
  const {formatCount} = useFormatters();
  const {mutateAsync: renameGroup} = useRenameGroup(group.id);
  const {mutate: deleteGroup} = useDeleteGroup(group.id, onDeleted);
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${group.name}”?`,
      message: `The access that this group gives its ${formatCount(group.members.length, 'member')} ends. You stay friends.`,
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteGroup();
    }
  }

  return (
    <>
      <OverflowMenu
        accessibilityLabel="Group actions"
        actions={[
          {
            label: 'Rename',
            icon: 'drive-file-rename-outline',
            onPress: () => setIsRenaming(true),
          },
          {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isRenaming && (
        <NameDialog
          title="Rename group"
          initialName={group.name}
          maxLength={MAX_GROUP_NAME_LENGTH}
          submitName={renameGroup}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function MemberRow({group, member}: {group: Group; member: UserSummary}) {
  const {confirmAction} = useDialogs();
  const {mutate: removeMember, isPending} = useRemoveMember(group.id);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.displayName}?`,
      message: `They lose the access that “${group.name}” gives them. You stay friends.`,
      confirmLabel: 'Remove from group',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember(member.id);
    }
  }

  return (
    <ListRow
      title={member.displayName}
      leading={<Avatar user={member} />}
      trailing={
        <View style={styles.removeButton}>
          <IconButton
            icon="remove-circle-outline"
            accessibilityLabel={`Remove ${member.displayName}`}
            color="textSecondary"
            isDisabled={isPending}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}

export function OwnGroup({group, onDeleted}: OwnGroupProps) {
  const navigation = useNavigation();
  const {formatCount} = useFormatters();
  const grantee = toGroupGrantee(group.id);
  return (
    <PeopleScreen
      title={group.name}
      action={<GroupMenu group={group} onDeleted={onDeleted} />}>
      <QueryContent query={useShares()}>
        {shares => (
          <>
            <MapAccessChoice grantee={grantee} shares={shares} />
            <PointShares grantee={grantee} shares={shares} />
          </>
        )}
      </QueryContent>
      <RowGroup title={formatCount(group.members.length, 'member')}>
        <ListRow
          title="Add members"
          leading={<IconAvatar icon="person-add" />}
          onPress={() => navigation.navigate('NewMembers', {groupId: group.id})}
        />
        {group.members.map(member => (
          <MemberRow key={member.id} group={group} member={member} />
        ))}
      </RowGroup>
    </PeopleScreen>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, inside its 44-point target, with the chevrons.
  removeButton: {marginRight: -10},
});
