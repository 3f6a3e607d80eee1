import {File, UploadType} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {nativeFiles} from './files';
import {nativeSharing} from './sharing';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const PATH = 'documents/users/1/Soil report.txt';
const DOWNLOAD = {url: 'https://api.example/media/1', path: PATH};

function writeText(path, text) {
  const file = new File(nativeFiles.getUri(path));
  file.parentDirectory.create({intermediates: true, idempotent: true});
  file.write(text);
}

/** Writes part of a body, as Android does, and then ends with `error` if there is one. */
function mockDownload(error) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
    file.write('body');
    if (error) {
      throw error;
    }
  });
}

beforeEach(() => nativeFiles.removePath('documents/users'));

test('a moved file replaces the destination and is listed', async () => {
  writeText(PATH, 'old');
  writeText('cache/picked.txt', 'newer');

  await nativeFiles.moveFile(nativeFiles.getUri('cache/picked.txt'), PATH);

  expect(await nativeFiles.findFile('cache/picked.txt')).toBeNull();
  expect(await nativeFiles.listFiles('documents/users')).toMatchObject([
    {path: PATH, sizeBytes: 5},
  ]);
});

test('a complete download is moved to its path', async () => {
  mockDownload();

  expect(await nativeFiles.downloadFile(DOWNLOAD)).toEqual({status: 200});
  expect(await nativeFiles.findFile(PATH)).toMatchObject({sizeBytes: 4});
});

test('an interrupted download leaves no file', async () => {
  mockDownload(new Error('Connection reset'));

  await expect(nativeFiles.downloadFile(DOWNLOAD)).rejects.toThrow('reset');
  expect(await nativeFiles.findFile(PATH)).toBeNull();
  expect(await nativeFiles.listFiles('cache/downloads')).toEqual([]);
});

test.each(['response has status 401', 'response has status: 401'])(
  'the download error "%s" gives its status',
  async message => {
    mockDownload(new Error(`Unable to download a file: ${message}`));

    expect(await nativeFiles.downloadFile(DOWNLOAD)).toEqual({status: 401});
  },
);

test('an upload is multipart and reports a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({});
  const onProgress = jest.fn();
  const parameters = {id: '1'};

  await nativeFiles.uploadFile({...DOWNLOAD, parameters, onProgress});
  const [, options] = upload.mock.lastCall;
  options.onProgress({bytesSent: 1, totalBytes: 4});

  expect(options).toMatchObject({uploadType: UploadType.MULTIPART, parameters});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a shared file is passed by URI', async () => {
  await nativeSharing.shareFile(PATH, 'text/plain');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/users\/1\/Soil%20report\.txt$/),
    {mimeType: 'text/plain'},
  );
});
