import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {radius, shadows, sizes, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const MAX_WIDTH = 372;

export function MapToolbar({children}: {children: ReactNode}) {
  return (
    <View role="toolbar" aria-label="Map tools" style={useStyles().toolbar}>
      {children}
    </View>
  );
}

interface MapToolbarButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Fills the button: the screen's main action. */
  isPrimary?: boolean;
  /** Adds a dot: a filter or mode is in effect. */
  isActive?: boolean;
  accessibilityLabel?: string;
}

export function MapToolbarButton({
  label,
  icon,
  onPress,
  isPrimary = false,
  isActive = false,
  accessibilityLabel = label,
}: MapToolbarButtonProps) {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary]}>
      <View>
        <Icon name={icon} color={color} />
        {isActive && <View style={styles.dot} />}
      </View>
      <AppText
        variant="label"
        color={color}
        isCentered
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    padding: 6,
    borderRadius: radius.sheet - 2,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  primary: {backgroundColor: colors.primary},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  dot: {
    position: 'absolute',
    top: -2,
    right: -7,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
