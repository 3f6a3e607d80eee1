import {getDocumentAsync} from 'expo-document-picker';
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

function getMediaType(kinds: VisualKind[]): MediaType {
  if (kinds.length > 1) {
    return 'mixed';
  }
  return kinds[0] === 'video' ? 'video' : 'photo';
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
    return convertResponse(
      await launchCamera({
        mediaType: getMediaType([kind]),
        videoQuality: 'high',
        // A recording that the system stops overshoots by a few frames.
        durationLimit: maxDurationSec - 1,
      }),
    );
  },

  // The system's photo picker runs outside the app, so no permission is requested.
  pickMedia: async (kinds, maxCount) =>
    convertResponse(
      await launchImageLibrary({
        mediaType: getMediaType(kinds),
        selectionLimit: maxCount,
      }),
    ),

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
