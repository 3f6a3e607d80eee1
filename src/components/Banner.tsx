import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {isTransientError, hasErrorCode} from '../services/api/apiError';
import {getErrorMessage} from '../services/api/errorMessages';
import {BAR_MAX_FONT_SCALE, radius, sizes, spacing} from '../styles/theme';
import {useTheme} from '../styles/themeContext';
import {TONES, type Tone} from '../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

/** Banners are pinned over maps and forms, which larger text would cover. */
const MESSAGE_MAX_FONT_SCALE = 1.5;

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: {label: string; onPress(): void};
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon,
  tone = 'neutral',
  action,
  style,
}: BannerProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="labelStrong"
        color={foreground}
        maxFontSizeMultiplier={MESSAGE_MAX_FONT_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableSurface
          onPress={() => action.onPress()}
          style={styles.action}>
          <AppText
            variant="bodyStrong"
            color={foreground}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </View>
  );
}

interface ErrorBannerProps {
  /** Nothing is shown while it is null. */
  error: unknown;
  onRetry?(): void;
}

/** Says why an action failed, with Retry when a retry may succeed. */
export function ErrorBanner({error, onRetry}: ErrorBannerProps) {
  if (!error) {
    return null;
  }
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <Banner
      message={getErrorMessage(error)}
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone={isOffline ? 'warning' : 'error'}
      action={
        onRetry && isTransientError(error)
          ? {label: 'Retry', onPress: onRetry}
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
