import {useEffect, useEffectEvent, useState} from 'react';
import type {VideoPlayerProps} from '../../src/services/device/types/media';

/** A video element cannot send headers, so the whole file is fetched first. */
export function PreviewVideoPlayer({
  uri,
  headers,
  accessibilityLabel,
  onError,
}: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadVideo = useEffectEvent(() =>
    fetch(uri, {headers})
      .then(response => (response.ok ? response.blob() : Promise.reject()))
      .then(blob => setObjectUrl(URL.createObjectURL(blob)), onError),
  );
  useEffect(() => void loadVideo(), []);

  return (
    <video
      aria-label={accessibilityLabel}
      src={objectUrl}
      controls
      autoPlay
      onError={onError}
      style={{position: 'absolute', width: '100%', height: '100%'}}
    />
  );
}
