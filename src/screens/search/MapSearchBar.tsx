import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {PressableSurface} from '../../components/PressableSurface';
import {useMapActions, useMapState} from '../../hooks/useMap';
import {radius, shadows, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const LABEL = 'Search points and places';
/** The largest scale at which LABEL fits a screen 320 points wide. */
const LABEL_MAX_FONT_SCALE = 1.2;

/** Opens the search screen, and names the search marker while there is one. */
export function MapSearchBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const markerName = useMapState(state => state.searchMarker?.name);
  const {clearSearchMarker} = useMapActions();
  return (
    <View style={styles.bar}>
      <PressableSurface
        aria-label={LABEL}
        onPress={() => navigation.navigate('Search')}
        style={styles.button}>
        <Icon name="search" />
        <AppText
          color={markerName ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={styles.label}>
          {markerName ?? LABEL}
        </AppText>
      </PressableSurface>
      {markerName !== undefined && (
        <IconButton
          icon="close"
          accessibilityLabel="Remove search marker"
          onPress={clearSearchMarker}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  label: {flex: 1},
}));
