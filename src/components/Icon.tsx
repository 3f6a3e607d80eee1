import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';
import {sizes, type ColorToken} from '../styles/theme';
import {useTheme} from '../styles/themeContext';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Replaces `color` over photos and map imagery. */
  fixedColor?: string;
}

export function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  fixedColor,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={fixedColor ?? colors[color]}
    />
  );
}
