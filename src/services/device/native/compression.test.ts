import {createVideoThumbnail, Image, Video} from 'react-native-compressor';
import {nativeCompression} from './compression';

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Image: {compress: jest.fn()},
  Video: {compress: jest.fn(), cancelCompression: jest.fn()},
}));

test.each([
  ['file:/cache/small.jpg', 'file:///cache/small.jpg'],
  ['file:///cache/small.jpg', 'file:///cache/small.jpg'],
  ['file:/documents/photo.jpg', null],
])('the output %s gives %s', async (output, expected) => {
  Image.compress.mockResolvedValue(output);

  expect(
    await nativeCompression.compressImage('file:///documents/photo.jpg'),
  ).toBe(expected);
});

test('aborting cancels the video compression', async () => {
  const controller = new AbortController();
  Video.compress.mockImplementation(async (uri, options) => {
    options.getCancellationId('job');
    controller.abort();
    return uri;
  });

  await nativeCompression.compressVideo('file:///clip.mov', controller);

  expect(Video.cancelCompression).toHaveBeenCalledWith('job');
});

test("a poster's path becomes a URI", async () => {
  createVideoThumbnail.mockResolvedValue({path: '/cache/poster.jpeg'});

  expect(await nativeCompression.createPoster('file:///clip.mov')).toBe(
    'file:///cache/poster.jpeg',
  );
});
