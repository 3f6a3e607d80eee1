import type {StyleProp, ViewStyle} from 'react-native';
import {useIsOnline} from '../hooks/useRuntime';
import {Banner} from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen, in lower case. */
  detail: string;
  style?: StyleProp<ViewStyle>;
}

/** Shown only while the phone is offline. */
export function OfflineBanner({detail, style}: OfflineBannerProps) {
  return useIsOnline() ? null : (
    <Banner
      message={`Offline · ${detail}`}
      icon="cloud-off"
      tone="warning"
      style={style}
    />
  );
}
