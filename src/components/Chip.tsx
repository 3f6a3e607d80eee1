import {radius, sizes} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({label, icon, isSelected, onPress}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="labelStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
