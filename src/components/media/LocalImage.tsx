import {Image, type ImageProps} from 'expo-image';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../hooks/useRuntime';
import type {FilePath} from '../../services/device/types/files';

interface LocalImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  path: FilePath;
}

/** An image file on the phone, filling its parent. */
export function LocalImage({path, ...imageProps}: LocalImageProps) {
  const {files} = useDevice();
  return (
    <Image
      {...imageProps}
      source={{uri: files.getUri(path)}}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
