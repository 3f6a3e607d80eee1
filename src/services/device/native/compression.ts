import {Paths} from 'expo-file-system';
import {createVideoThumbnail, Image, Video} from 'react-native-compressor';
import type {CompressionService} from '../types/media';

const MAX_IMAGE_SIDE_PX = 2560;
const MAX_VIDEO_SIDE_PX = 1280;

/** The compressor answers with a bare path or a URI, depending on the platform. */
function toFileUri(location: string): string {
  return `file://${location.replace(/^file:\/*/, '/')}`;
}

/** The compressor answers with its input when it cannot shrink it. */
function getNewFileUri(inputUri: string, output: string): string | null {
  const isInput = Paths.basename(output) === Paths.basename(inputUri);
  return isInput ? null : toFileUri(output);
}

export const nativeCompression: CompressionService = {
  async compressImage(uri) {
    // The manual method would also enlarge small images.
    const output = await Image.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: MAX_IMAGE_SIDE_PX,
      maxHeight: MAX_IMAGE_SIDE_PX,
      quality: 0.8,
    });
    return getNewFileUri(uri, output);
  },

  async compressVideo(uri, {signal, onProgress}) {
    const output = await Video.compress(
      uri,
      {
        compressionMethod: 'auto',
        maxSize: MAX_VIDEO_SIDE_PX,
        getCancellationId: id =>
          signal?.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    return getNewFileUri(uri, output);
  },

  createPoster: async videoUri =>
    toFileUri((await createVideoThumbnail(videoUri)).path),
};
