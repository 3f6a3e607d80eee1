import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {VideoPlayerProps} from '../types/media';

export function NativeVideoPlayer({
  uri,
  headers,
  accessibilityLabel,
  onError,
}: VideoPlayerProps) {
  // A changed source would restart playback.
  const [source] = useState({uri, headers});
  const player = useVideoPlayer(source, newPlayer => newPlayer.play());
  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      onError();
    }
  });
  return (
    <VideoView
      accessibilityLabel={accessibilityLabel}
      player={player}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
