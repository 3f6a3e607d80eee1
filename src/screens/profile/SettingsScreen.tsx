import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import type {AppScreenProps} from '../../types/navigation';
import {AccountSection} from './settings/AccountSection';
import {DisplaySection} from './settings/DisplaySection';
import {SearchSection} from './settings/SearchSection';
import {StorageSection} from './settings/StorageSection';

export function SettingsScreen({navigation}: AppScreenProps<'Settings'>) {
  return (
    <ScrollScreen header={<DetailHeader title="Settings" />}>
      <DisplaySection />
      <SearchSection />
      <StorageSection />
      <AccountSection />
      <RowGroup>
        <ListRow
          title="About Hedgerow"
          icon="info-outline"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
