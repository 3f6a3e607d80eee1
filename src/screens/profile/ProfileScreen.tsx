import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {StatRow} from '../../components/StatRow';
import {useAccount} from '../../hooks/useAccount';
import {useFormatters} from '../../hooks/useFormatters';
import {useFriendships} from '../../hooks/useFriendships';
import {useOwnPointTotals} from '../../hooks/useOwnPointTotals';
import {useSignOut} from '../../hooks/useSignOut';
import {PersonCard} from '../people/PersonCard';

function ProfileStats() {
  const {formatArea, formatNumber} = useFormatters();
  const totals = useOwnPointTotals();
  const friends = useFriendships().data?.friends;
  return (
    <StatRow
      stats={[
        {label: 'Areas', value: totals ? formatNumber(totals.areaCount) : '–'},
        {label: 'Total', value: totals ? formatArea(totals.totalAreaM2) : '–'},
        {label: 'Friends', value: friends ? formatNumber(friends.length) : '–'},
      ]}
    />
  );
}

function RequestBadge() {
  const {formatCount} = useFormatters();
  const requestCount = useFriendships().data?.incoming.length;
  return requestCount ? (
    <Badge label={formatCount(requestCount, 'request')} tone="accent" />
  ) : null;
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <ScrollScreen
      header={
        <TabHeader
          title="Profile"
          action={
            <Button
              label="Edit"
              accessibilityLabel="Edit profile"
              icon="edit"
              variant="outline"
              shape="pill"
              onPress={() => navigation.navigate('ProfileEditor')}
            />
          }
        />
      }>
      <PersonCard user={account} subtitle={account.bio}>
        <ProfileStats />
      </PersonCard>
      <RowGroup>
        <ListRow
          title="Friends"
          icon="person-add"
          trailing={<RequestBadge />}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          title="Groups"
          icon="groups"
          onPress={() => navigation.navigate('Groups')}
        />
        <ListRow
          title="Share settings"
          icon="share"
          onPress={() => navigation.navigate('ShareSettings')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Import and export"
          icon="import-export"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          title="Settings"
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Sign out"
          icon="logout"
          isDestructive
          hasChevron={false}
          disabled={signOut.isPending}
          onPress={signOut.mutate}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
