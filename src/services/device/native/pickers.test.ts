import {getDocumentAsync} from 'expo-document-picker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {nativePickers} from './pickers';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])('a %s permission keeps the camera closed', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await nativePickers.captureMedia('image', 180)).toBe(expected);
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a recording stops within the duration limit', async () => {
  const asset = {uri: 'file:///a/clip.mp4', type: 'video/mp4', duration: 12};
  launchCamera.mockResolvedValue({assets: [asset]});

  expect(await nativePickers.captureMedia('video', 180)).toEqual([
    {uri: asset.uri, fileName: 'clip.mp4', mime: 'video/mp4', durationSec: 12},
  ]);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'video', durationLimit: 179}),
  );
});

test.each([
  [{didCancel: true}, []],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'others'}, 'unavailable'],
])('the library response %j gives %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativePickers.pickMedia(['image', 'video'], 3)).toEqual(
    expected,
  );
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'mixed',
    selectionLimit: 3,
  });
});

test('a document keeps its original name', async () => {
  const assets = [{uri: 'file:///cache/1.zip', name: 'Plots.zip'}];
  getDocumentAsync.mockResolvedValue({assets});

  expect(await nativePickers.pickDocuments({isMultiple: false})).toMatchObject([
    {uri: 'file:///cache/1.zip', fileName: 'Plots.zip'},
  ]);
});
