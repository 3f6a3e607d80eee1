import {useNavigation} from '@react-navigation/native';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {Group} from '../../types/people';
import {IconAvatar} from './IconAvatar';
import {RoleBadge} from './RoleBadge';

interface GroupListProps {
  title: string;
  footer?: string;
  groups: Group[];
}

export function GroupList({title, footer, groups}: GroupListProps) {
  const navigation = useNavigation();
  const {userId} = useWorkspace();
  const {formatCount} = useFormatters();
  return groups.length === 0 ? null : (
    <RowGroup title={title} footer={footer}>
      {groups.map(({id, name, owner, members, role}) => {
        const size = formatCount(members.length, 'member');
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={
              owner.id === userId ? size : `${owner.displayName} · ${size}`
            }
            leading={<IconAvatar icon="groups" />}
            trailing={role && <RoleBadge role={role} />}
            onPress={() => navigation.navigate('Group', {groupId: id})}
          />
        );
      })}
    </RowGroup>
  );
}
