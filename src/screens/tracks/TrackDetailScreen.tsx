import {
  ActivityIndicator,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {Screen, ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {StatRow} from '../../components/StatRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useShareTrack, useTrackRoute, useTracks} from '../../hooks/useTracks';
import {useWorkspace} from '../../hooks/useWorkspace';
import {getErrorMessage} from '../../services/api/errorMessages';
import type {TrackSummary} from '../../services/tracking/trackSummaries';
import {shadows, spacing} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/themeContext';
import type {AppScreenProps} from '../../types/navigation';
import {formatDuration} from '../../utils/formatting';
import {RouteMap} from './RouteMap';
import {TrackMenu} from './TrackMenu';
import {TrackStatusBadge} from './TrackStatusBadge';

const MAX_FACTS_HEIGHT_FRACTION = 0.5;

function RouteArea({track}: {track: TrackSummary}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const query = useTrackRoute(track);
  const skeleton = (
    <ActivityIndicator
      accessibilityLabel="Loading"
      color={colors.primary}
      style={styles.fill}
    />
  );
  const content = (
    <QueryContent query={query} skeleton={skeleton}>
      {route => <RouteMap route={route} />}
    </QueryContent>
  );
  return (
    <View style={styles.routeArea}>
      {query.data?.length ? (
        content
      ) : (
        <ScrollView contentContainerStyle={styles.fill}>{content}</ScrollView>
      )}
    </View>
  );
}

function TrackFacts({track}: {track: TrackSummary}) {
  const styles = useStyles();
  const {sync} = useWorkspace().tracking;
  const {bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {formatDateTime, formatDistance, formatSpeed} = useFormatters();
  const share = useShareTrack();
  const {name, startedAt, distanceM, durationSec, status} = track;
  return (
    <View style={[styles.facts, {paddingBottom: bottom}]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{maxHeight: height * MAX_FACTS_HEIGHT_FRACTION}}
        contentContainerStyle={styles.factsContent}>
        <View style={styles.titles}>
          <AppText role="heading" variant="sheetTitle">
            {name}
          </AppText>
          <View style={styles.subtitle}>
            <AppText color="textSecondary">{formatDateTime(startedAt)}</AppText>
            <TrackStatusBadge status={status} />
          </View>
        </View>
        {status.type === 'failed' && (
          <Banner
            message={`This track is safe on your phone. ${getErrorMessage(status.error)}`}
            icon="sync-problem"
            tone="error"
            action={{label: 'Retry', onPress: () => sync.uploadTracks()}}
          />
        )}
        <Divider />
        <StatRow
          stats={[
            {label: 'Distance', value: formatDistance(distanceM)},
            {label: 'Time', value: formatDuration(durationSec)},
            {
              label: 'Average',
              value:
                durationSec > 0 ? formatSpeed(distanceM / durationSec) : '–',
            },
          ]}
        />
        <Button
          label="Share as GPX"
          icon="share"
          variant="outline"
          isBusy={share.isPending}
          onPress={() => share.mutate(track)}
        />
      </ScrollView>
    </View>
  );
}

export function TrackDetailScreen({
  route,
  navigation,
}: AppScreenProps<'TrackDetail'>) {
  const track = useTracks().find(({id}) => id === route.params.trackId);
  if (!track) {
    return (
      <ScrollScreen header={<DetailHeader title="Track" />}>
        <EmptyState
          icon="route"
          title="Track deleted"
          message="This track is no longer in your list."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </ScrollScreen>
    );
  }
  const menu = <TrackMenu track={track} onDeleted={navigation.goBack} />;
  return (
    <Screen header={<DetailHeader title="Track" action={menu} />}>
      <RouteArea track={track} />
      <TrackFacts track={track} />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  routeArea: {flex: 1},
  fill: {flexGrow: 1},
  facts: {backgroundColor: colors.surface, ...shadows.card},
  factsContent: {gap: spacing.lg, padding: spacing.lg},
  titles: {gap: spacing.xs},
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
