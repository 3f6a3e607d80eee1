import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {useMediaSource} from '../../hooks/useMedia';
import {useDevice, useIsOnline} from '../../hooks/useRuntime';
import {overlayColors, spacing} from '../../styles/theme';
import type {GalleryItem} from '../../types/media';
import {GalleryButton} from './GalleryButton';

const PLAY_BUTTON_SIZE = 72;

/** The play button and the player. They lie over the pager, whose gestures would take the controls' touches. */
export function GalleryVideo({item}: {item: GalleryItem}) {
  const {VideoPlayer, files} = useDevice();
  const {source, renewToken} = useMediaSource(item.id);
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');

  async function startPlayback() {
    if (!item.path) {
      await renewToken();
    }
    setStatus('playing');
  }

  if (status === 'playing') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.player]}>
        <VideoPlayer
          uri={item.path ? files.getUri(item.path) : source.uri}
          headers={item.path ? undefined : source.headers}
          accessibilityLabel="Video player"
          onError={() => setStatus('failed')}
        />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <GalleryButton
        icon="play-arrow"
        accessibilityLabel="Play video"
        size={PLAY_BUTTON_SIZE}
        onPress={startPlayback}
      />
      {status === 'failed' && (
        <Banner
          icon={isOnline ? 'error-outline' : 'cloud-off'}
          tone={isOnline ? 'error' : 'warning'}
          message={
            isOnline
              ? "Couldn't play this video."
              : "You're offline. Connect to play this video."
          }
          action={{label: 'Retry', onPress: startPlayback}}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {backgroundColor: overlayColors.background},
  controls: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
  },
});
