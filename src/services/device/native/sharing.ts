import {shareAsync} from 'expo-sharing';
import type {SharingService} from '../types/files';
import {nativeFiles} from './files';

export const nativeSharing: SharingService = {
  shareFile: (path, mime) =>
    shareAsync(nativeFiles.getUri(path), {mimeType: mime}),
};
