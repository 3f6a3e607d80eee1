import {Switch} from 'react-native';
import {overlayColors} from '../styles/theme';
import {useTheme} from '../styles/themeContext';

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({accessibilityLabel, isOn, onChange}: ToggleProps) {
  const {colors} = useTheme();
  return (
    <Switch
      accessibilityLabel={accessibilityLabel}
      value={isOn}
      onValueChange={onChange}
      thumbColor={overlayColors.foreground}
      trackColor={{true: colors.accent, false: colors.inputBorder}}
    />
  );
}
