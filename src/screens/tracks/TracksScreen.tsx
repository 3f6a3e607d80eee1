import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryContent} from '../../components/QueryContent';
import {Screen, ScrollScreen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {StatRow} from '../../components/StatRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useHasActiveTrack, useShowRecording} from '../../hooks/useRecording';
import {useIsOnline} from '../../hooks/useRuntime';
import {useStartTracking} from '../../hooks/useStartTracking';
import {useTrackRefresh, useTracks} from '../../hooks/useTracks';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {TrackSummary} from '../../services/tracking/trackSummaries';
import {spacing} from '../../styles/theme';
import {formatDuration} from '../../utils/formatting';
import {TrackCard} from './TrackCard';

const OFFLINE_DETAIL = 'new tracks upload when you reconnect';

function TrackTotals({tracks}: {tracks: TrackSummary[]}) {
  const {formatNumber, formatDistance} = useFormatters();
  const sumField = (name: 'distanceM' | 'durationSec') =>
    tracks.reduce((sum, track) => sum + track[name], 0);
  return (
    <Card>
      <StatRow
        stats={[
          {label: 'Tracks', value: formatNumber(tracks.length)},
          {label: 'Distance', value: formatDistance(sumField('distanceM'))},
          {label: 'Time', value: formatDuration(sumField('durationSec'))},
        ]}
      />
    </Card>
  );
}

function NoTracks({onStart}: {onStart(): void}) {
  const showRecording = useShowRecording();
  const hasActiveTrack = useHasActiveTrack();
  return (
    <EmptyState
      icon="route"
      title="No tracks"
      message="Record a walk and it appears here with its route and distance."
      action={{
        label: hasActiveTrack ? 'Show current track' : 'Start tracking',
        icon: 'directions-walk',
        onPress: hasActiveTrack ? showRecording : onStart,
      }}
    />
  );
}

export function TracksScreen() {
  const {sync} = useWorkspace().tracking;
  const tracks = useTracks();
  const refresh = useTrackRefresh();
  const start = useStartTracking();
  const hasActiveTrack = useHasActiveTrack();
  const isOnline = useIsOnline();
  const [isPulling, setIsPulling] = useState(false);
  const {refetch} = refresh;

  useFocusEffect(
    useCallback(() => void refetch({cancelRefetch: false}), [refetch]),
  );

  async function syncTracks() {
    setIsPulling(true);
    await Promise.all([sync.uploadTracks(), refetch()]);
    setIsPulling(false);
  }

  if (tracks.length === 0) {
    const emptyState = <NoTracks onStart={() => start.mutate()} />;
    return (
      <ScrollScreen header={<TabHeader title="Tracks" />}>
        <OfflineBanner detail={OFFLINE_DETAIL} />
        {isOnline ? (
          <QueryContent query={refresh}>{() => emptyState}</QueryContent>
        ) : (
          emptyState
        )}
      </ScrollScreen>
    );
  }

  const startButton = !hasActiveTrack && (
    <Button
      label="Start"
      accessibilityLabel="Start tracking"
      icon="directions-walk"
      shape="pill"
      isBusy={start.isPending}
      onPress={() => start.mutate()}
    />
  );
  return (
    <Screen header={<TabHeader title="Tracks" action={startButton} />}>
      <FlashList
        data={tracks}
        keyExtractor={track => track.id}
        renderItem={({item}) => <TrackCard track={item} />}
        refreshing={isPulling}
        onRefresh={syncTracks}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OfflineBanner detail={OFFLINE_DETAIL} />
            {isOnline && (
              <ErrorBanner error={refresh.error} onRetry={syncTracks} />
            )}
            <TrackTotals tracks={tracks} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: spacing.lg, paddingTop: spacing.sm},
  listHeader: {gap: spacing.md},
});
