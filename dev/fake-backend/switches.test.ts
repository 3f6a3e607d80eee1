import {createFakeBackend} from '.';
import {createPublicClient} from '../../src/services/api/client';
import {createUser} from '../testing/seeding';
import {createAxiosAdapter} from './axiosAdapter';

let backend, appTransport, api;

beforeEach(() => {
  backend = createFakeBackend();
  const adapter = createAxiosAdapter(backend.handleRequest);
  appTransport = {httpDefaults: {...backend.httpDefaults, adapter}};
  api = createPublicClient(appTransport.httpDefaults, () => true);
});

test.each([
  [401, 'token_invalid'],
  [403, 'forbidden'],
  [409, 'version_conflict'],
  [413, 'payload_too_large'],
  ['timeout', 'timeout'],
])('failure %s gives one %s error', async (failure, code) => {
  backend.switches.failRequests('GET /health', failure);

  await expect(api({url: '/health'})).rejects.toMatchObject({code});
  await expect(api({url: '/health'})).resolves.toEqual({status: 'ok'});
});

test('a request takes effect when its response is lost, but not offline', async () => {
  backend.switches.failRequests('POST /auth/*', 'lostResponse');
  await expect(createUser(appTransport, null)).rejects.toMatchObject({
    code: 'unreachable',
  });

  backend.switches.isOffline = true;
  await expect(createUser(appTransport, null)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(backend.state.users.size).toBe(1);
});
