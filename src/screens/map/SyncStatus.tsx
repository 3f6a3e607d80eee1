import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PressableSurface} from '../../components/PressableSurface';
import {usePointCounts, usePointSyncStatus} from '../../hooks/usePoints';
import {useIsOnline} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../services/api/errorMessages';
import {radius, shadows, spacing} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/themeContext';

interface SyncBannerProps {
  /** Replaces what the Offline banner says about the map. */
  offlineDetail?: string;
}

/** Says why the map may be out of date: offline, a failed sync or the first download. */
export function SyncBanner({offlineDetail}: SyncBannerProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const {isLoaded, hasSynced, error, syncPoints} = usePointSyncStatus();
  if (!isOnline) {
    const detail =
      isLoaded && !hasSynced
        ? 'connect to download your map'
        : 'showing your saved map';
    return (
      <OfflineBanner detail={offlineDetail ?? detail} style={shadows.card} />
    );
  }
  if (error) {
    return (
      <Banner
        message={`Couldn't update the map. ${getErrorMessage(error)}`}
        icon="sync-problem"
        tone="error"
        action={{label: 'Retry', onPress: syncPoints}}
        style={shadows.card}
      />
    );
  }
  return hasSynced ? null : (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your map"
      style={[styles.notice, styles.pill]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="labelStrong" style={styles.text}>
        Loading your map…
      </AppText>
    </View>
  );
}

/** Shown when a finished sync found no points at all. */
export function EmptyMapNotice() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {hasSynced} = usePointSyncStatus();
  const isEmpty = Object.keys(usePointCounts()).length === 0;
  return (
    hasSynced &&
    isEmpty && (
      <PressableSurface
        onPress={() => navigation.navigate('NewPost')}
        style={styles.notice}>
        <View style={styles.badge}>
          <Icon name="add-location-alt" color="accentText" />
        </View>
        <AppText variant="bodyStrong" style={styles.text}>
          No points yet — create one with a post
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </PressableSurface>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet - 2,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  pill: {alignSelf: 'center', gap: spacing.sm, borderRadius: radius.pill},
  badge: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
  text: {flexShrink: 1},
}));
