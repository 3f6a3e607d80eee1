import {getDocumentAsync} from 'expo-document-picker';
import {Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type MediaType,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PickerService, PickResult, VisualKind} from '../types/media';

const UNKNOWN_MIME = 'application/octet-stream';
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// The caller moves these files, possibly after the next pick has finished.
const returnedFileNames = new Set<string>();

function getMediaType(kinds: VisualKind[]): MediaType {
  if (kinds.length > 1) {
    return 'mixed';
  }
  return kinds[0] === 'video' ? 'video' : 'photo';
}

/** On Android the picker leaves up to two more copies of each file, with its location, in the cache. */
function removeUnusedCopies({assets = []}: ImagePickerResponse): void {
  assets.forEach(({uri = ''}) => returnedFileNames.add(Paths.basename(uri)));
  for (const entry of Paths.cache.list()) {
    if (
      entry.name.startsWith(ANDROID_COPY_PREFIX) &&
      !returnedFileNames.has(entry.name)
    ) {
      entry.delete();
    }
  }
}

function convertResponse(response: ImagePickerResponse): PickResult {
  if (response.errorCode) {
    return response.errorCode === 'permission' ? 'denied' : 'unavailable';
  }
  return (response.assets ?? []).flatMap(({uri, fileName, type, duration}) =>
    uri
      ? {
          uri,
          fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
          mime: type ?? UNKNOWN_MIME,
          durationSec: duration ?? null,
        }
      : [],
  );
}

export const nativePickers: PickerService = {
  async captureMedia(kind, maxDurationSec) {
    // The picker does not report a denial on iOS, and does not ask on Android.
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status !== RESULTS.GRANTED) {
      return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
    }
    const response = await launchCamera({
      mediaType: getMediaType([kind]),
      videoQuality: 'high',
      // A recording that the system stops overshoots by a few frames.
      durationLimit: maxDurationSec - 1,
    });
    removeUnusedCopies(response);
    return convertResponse(response);
  },

  // The system's photo picker runs outside the app, so no permission is requested.
  async pickMedia(kinds, maxCount) {
    const response = await launchImageLibrary({
      mediaType: getMediaType(kinds),
      selectionLimit: maxCount,
    });
    removeUnusedCopies(response);
    return convertResponse(response);
  },

  async pickDocuments({isMultiple}) {
    const {assets} = await getDocumentAsync({multiple: isMultiple});
    return (assets ?? []).map(({uri, name, mimeType}) => ({
      uri,
      fileName: name,
      mime: mimeType ?? UNKNOWN_MIME,
      durationSec: null,
    }));
  },
};
