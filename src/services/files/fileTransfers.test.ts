import {createFakeBackend} from '../../../dev/fake-backend';
import {uploadDocument} from '../../../dev/testing/mediaSeeding';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {INACTIVITY_TIMEOUT_MS, runWithInactivityTimeout} from './fileTransfers';

const PATH = 'cache/report.pdf';

describe('runWithInactivityTimeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startTransfer(options = {}) {
    let transferOptions;
    const result = runWithInactivityTimeout(received => {
      transferOptions = received;
      return new Promise((_resolve, reject) =>
        received.signal.addEventListener('abort', reject),
      );
    }, options);
    return {result, ...transferOptions};
  }

  test('a slow transfer continues until its progress stops', async () => {
    const {result, signal, onProgress} = startTransfer();
    for (const fraction of [0.1, 0.2, 0.3]) {
      jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
      onProgress(fraction);
    }
    expect(signal.aborted).toBe(false);

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({code: 'timeout'});
  });

  test("the caller's signal cancels", async () => {
    const controller = new AbortController();
    const {result} = startTransfer({signal: controller.signal});

    controller.abort();

    await expect(result).rejects.toMatchObject({code: 'cancelled'});
  });
});

describe('fileTransfers', () => {
  async function setUpTransfers() {
    const backend = createFakeBackend();
    const user = await createUser(backend, 'Oak Farm');
    const {workspace, device} = await openTestWorkspace({backend, user});
    return {backend, user, device, transfers: workspace.fileTransfers};
  }

  test('an upload with an expired token is repeated after one refresh', async () => {
    const {backend, device, transfers} = await setUpTransfers();
    await device.files.writeText(PATH, 'pH 6.8');
    backend.switches.failRequests('POST /media', 401);

    const request = {url: '/media', path: PATH, parameters: {}};
    expect(await transfers.uploadFile(request)).toMatchObject({sizeBytes: 6});
    expect(backend.switches.countRequests('POST /auth/refresh')).toBe(1);
  });

  test('a download with an expired token is repeated', async () => {
    const {backend, user, device, transfers} = await setUpTransfers();
    const {id} = await uploadDocument(user);
    backend.switches.failRequests('GET /media/*', 401);

    await transfers.downloadFile({url: `/media/${id}`, path: PATH});

    expect(await device.files.readText(PATH)).toMatch(/^%PDF/);
  });

  test('a transfer fails at once while offline', async () => {
    const {device, transfers} = await setUpTransfers();
    device.network.setOnline(false);

    await expect(
      transfers.downloadFile({url: '/media/1', path: PATH}),
    ).rejects.toMatchObject({code: 'offline'});
  });
});
