import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {useMapState} from '../../../hooks/useMap';
import {useIsOnline} from '../../../hooks/useRuntime';
import {useTileLayers} from '../../../hooks/useTileLayers';
import {applyOpacity} from '../../../styles/mapColors';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  shadows,
  spacing,
} from '../../../styles/theme';
import {createThemedStyles} from '../../../styles/themeContext';

/** Leaves the bottom-left corner to Google's logo. */
const LOGO_WIDTH = 96;
/** Clears the copyright line that Google draws at the bottom right. */
const COPYRIGHT_HEIGHT = 20;

/** Names the visible layers whose server fails. */
export function TileFailureBanner() {
  const hasFailedByLayerId = useMapState(state => state.hasFailedByLayerId);
  const isOnline = useIsOnline();
  const [first, ...others] = useTileLayers().filter(
    layer => layer.isVisible && hasFailedByLayerId[layer.id],
  );
  if (!first || !isOnline) {
    return null;
  }
  const subject =
    others.length > 0 ? `${others.length + 1} layers` : first.name;
  return (
    <Banner
      message={`Couldn't load ${subject} · showing saved tiles`}
      icon="layers-clear"
      tone="warning"
      style={shadows.card}
    />
  );
}

/** Credits the visible layers, just above the `bottom` points that controls cover. */
export function TileAttribution({bottom}: {bottom: number}) {
  const styles = useStyles();
  const credits = useTileLayers()
    .filter(layer => layer.isVisible && layer.attribution !== '')
    .map(layer => layer.attribution);
  return (
    credits.length > 0 && (
      <View style={[styles.corner, {bottom: bottom + COPYRIGHT_HEIGHT}]}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.credit}>
          {[...new Set(credits)].join(' · ')}
        </AppText>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  corner: {
    position: 'absolute',
    left: LOGO_WIDTH,
    right: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  credit: {
    paddingHorizontal: 6,
    borderRadius: radius.badge,
    overflow: 'hidden',
    fontSize: 11,
    backgroundColor: applyOpacity(colors.surface, 0.85),
  },
}));
