import {Image, type ImageProps} from 'expo-image';
import {memo, useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMediaSource} from '../../hooks/useMedia';
import {useIsOnline} from '../../hooks/useRuntime';
import type {ThumbnailSize} from '../../types/media';
import {Icon} from '../Icon';

const FADE_DURATION_MS = 150;
/** Doubles with each retry, so that deleted media causes few requests. */
const FIRST_RETRY_DELAY_MS = 2000;

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  mediaId: string;
  /** Omit it for the original. */
  size?: ThumbnailSize;
  /** Replaces the icon that marks an image that did not load. */
  fallback?: ReactNode;
}

/** Saved media, filling its parent. It is cached, and a failed load repeats after a delay or a change of token or network. */
export const MediaImage = memo(function MediaImage({
  mediaId,
  size,
  fallback,
  ...imageProps
}: MediaImageProps) {
  const {source, renewToken} = useMediaSource(mediaId, size);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{source: object; isOnline: boolean}>();
  const hasFailed = failure?.source === source && failure.isOnline === isOnline;
  const retryCount = useRef(0);

  useEffect(() => {
    retryCount.current = 0;
  }, [source]);

  useEffect(() => {
    if (!hasFailed || !isOnline) {
      return;
    }
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount.current++;
    const timer = setTimeout(() => setFailure(undefined), delayMs);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  if (hasFailed) {
    return fallback === undefined ? (
      <View style={[StyleSheet.absoluteFill, styles.fallback]}>
        <Icon
          name={isOnline ? 'hide-image' : 'cloud-off'}
          color="inputBorder"
        />
      </View>
    ) : (
      fallback
    );
  }
  return (
    <Image
      {...imageProps}
      source={source}
      cachePolicy="memory-disk"
      recyclingKey={source.cacheKey}
      transition={FADE_DURATION_MS}
      onError={() => {
        setFailure({source, isOnline});
        renewToken();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
});

const styles = StyleSheet.create({
  fallback: {alignItems: 'center', justifyContent: 'center'},
});
