import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {useMapState} from '../../hooks/useMap';
import {usePointSyncStatus} from '../../hooks/usePoints';
import {useIsOnline} from '../../hooks/useRuntime';
import {getErrorMessage} from '../../services/api/errorMessages';
import {BAR_MAX_FONT_SCALE, radius, shadows, spacing} from '../../styles/theme';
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
  const isSheetOpen = useMapState(state => state.sheet !== null);
  if (!isOnline && isSheetOpen && hasSynced) {
    // Above a sheet, a second line would cover the selection.
    return <OfflineBanner detail="saved map" style={shadows.card} />;
  }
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
        message={`Map not updated. ${getErrorMessage(error)}`}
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
      style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText
        variant="labelStrong"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.text}>
        Loading your map…
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  text: {flexShrink: 1},
}));
