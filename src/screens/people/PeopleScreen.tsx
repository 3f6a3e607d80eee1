import {useState, type ReactNode} from 'react';
import {RefreshControl} from 'react-native';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useRefetchPeople} from '../../hooks/usePeopleMutation';
import {useTheme} from '../../styles/themeContext';

interface PeopleScreenProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of the friend, group and share screens: header, offline banner and pull to refresh. */
export function PeopleScreen({title, action, children}: PeopleScreenProps) {
  const {colors} = useTheme();
  const refetchPeople = useRefetchPeople();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await refetchPeople();
    setIsRefreshing(false);
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={title} action={action} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshContent}
          tintColor={colors.primary}
        />
      }>
      <OfflineBanner detail="changes need a connection" />
      {children}
    </ScrollScreen>
  );
}
