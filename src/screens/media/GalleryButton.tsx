import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {overlayColors, radius, sizes} from '../../styles/theme';

interface GalleryButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

/** A round button that reads over any picture. */
export function GalleryButton({
  icon,
  accessibilityLabel,
  size = sizes.touchTarget,
  isDisabled,
  onPress,
}: GalleryButtonProps) {
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {width: size, height: size}]}>
      <Icon
        name={icon}
        size={size * 0.55}
        fixedColor={overlayColors.foreground}
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overlayColors.scrim,
  },
});
