import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {useSignOut} from '../../hooks/useSignOut';

export function ProfileScreen() {
  const signOut = useSignOut();
  return (
    <ScrollScreen header={<TabHeader title="Profile" />}>
      <RowGroup>
        <ListRow
          title="Sign out"
          icon="logout"
          isDestructive
          hasChevron={false}
          onPress={signOut.mutate}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
