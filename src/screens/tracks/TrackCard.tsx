import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {useFormatters} from '../../hooks/useFormatters';
import type {TrackSummary} from '../../services/tracking/trackSummaries';
import {radius, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {formatDuration} from '../../utils/formatting';
import {TrackMenu} from './TrackMenu';
import {TrackStatusBadge} from './TrackStatusBadge';

function Figure({icon, text}: {icon: IconName; text: string}) {
  return (
    <View style={useStyles().figure}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="bodyStrong">{text}</AppText>
    </View>
  );
}

export function TrackCard({track}: {track: TrackSummary}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDateTime, formatDistance} = useFormatters();
  return (
    <Card style={styles.card}>
      <PressableSurface
        onPress={() => navigation.navigate('TrackDetail', {trackId: track.id})}
        style={styles.content}>
        <View style={styles.header}>
          <View style={styles.tile}>
            <Icon name="route" color="primary" />
          </View>
          <View style={styles.titles}>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {track.name}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {formatDateTime(track.startedAt)}
            </AppText>
          </View>
        </View>
        <View style={styles.footer}>
          <View style={styles.figures}>
            <Figure icon="straighten" text={formatDistance(track.distanceM)} />
            <Figure icon="schedule" text={formatDuration(track.durationSec)} />
          </View>
          <TrackStatusBadge status={track.status} />
        </View>
      </PressableSurface>
      <View style={styles.menu}>
        <TrackMenu track={track} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: 0, marginTop: spacing.md},
  content: {padding: spacing.lg, gap: spacing.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxl,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  titles: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.md,
  },
  figure: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  menu: {position: 'absolute', top: spacing.lg, right: spacing.xs},
}));
