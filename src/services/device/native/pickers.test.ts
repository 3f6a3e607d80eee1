import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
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

function writeCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write('content');
  return file;
}

test("a pick removes only the picker's unused copies from the cache", async () => {
  const pickedFile = writeCacheFile('rn_image_picker_lib_temp_1.mp4');
  const unusedCopy = writeCacheFile('rn_image_picker_lib_temp_2.mp4');
  const otherFile = writeCacheFile('compressed.mp4');
  launchImageLibrary.mockResolvedValue({assets: [{uri: pickedFile.uri}]});

  await nativePickers.pickMedia(['video'], 1);

  expect(unusedCopy.exists).toBe(false);
  expect([pickedFile.exists, otherFile.exists]).toEqual([true, true]);
});

test("a pick keeps an earlier pick's file that is not moved yet", async () => {
  const earlierFile = writeCacheFile('rn_image_picker_lib_temp_3.mp4');
  launchImageLibrary.mockResolvedValue({assets: [{uri: earlierFile.uri}]});
  await nativePickers.pickMedia(['video'], 1);
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await nativePickers.pickMedia(['video'], 1);

  expect(earlierFile.exists).toBe(true);
});

test('a document keeps its original name', async () => {
  const assets = [{uri: 'file:///cache/1.zip', name: 'Plots.zip'}];
  getDocumentAsync.mockResolvedValue({assets});

  expect(await nativePickers.pickDocuments({isMultiple: false})).toMatchObject([
    {uri: 'file:///cache/1.zip', fileName: 'Plots.zip'},
  ]);
});
