import {createFakeBackend} from '../../../dev/fake-backend';
import {createUser} from '../../../dev/testing/seeding';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {logIn} from '../api/auth';
import {fetchAccount} from '../api/users';

async function openSignedInWorkspace() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  const {switches} = backend;
  return {
    backend,
    user,
    switches,
    ...(await openTestWorkspace({backend, user})),
  };
}

test('ten parallel 401 responses cause one refresh', async () => {
  const {switches, workspace} = await openSignedInWorkspace();
  switches.failRequests('GET /users/me', 401, 10);

  await Promise.all(
    Array.from({length: 10}, () => fetchAccount(workspace.api)),
  );

  expect(switches.countRequests('POST /auth/refresh')).toBe(1);
});

test.each(['timeout', 'unreachable', 503])(
  'a refresh that fails with %s keeps the user signed in',
  async failure => {
    const {switches, workspace, runtime} = await openSignedInWorkspace();
    switches.failRequests('GET /users/me', 401);
    switches.failRequests('POST /auth/refresh', failure);

    await expect(fetchAccount(workspace.api)).rejects.toThrow();

    expect(runtime.sessions.store.getState().status).toBe('signedIn');
  },
);

test('a refresh whose response was lost succeeds on the next request', async () => {
  const {switches, workspace, user} = await openSignedInWorkspace();
  switches.failRequests('GET /users/me', 401, 2);
  switches.failRequests('POST /auth/refresh', 'lostResponse');
  await expect(fetchAccount(workspace.api)).rejects.toThrow();

  expect(await fetchAccount(workspace.api)).toMatchObject({id: user.id});
});

test.each([
  ['a rejected refresh', 'POST /auth/refresh'],
  ['a second 401 after the refresh', 'GET /users/me'],
])('%s ends the session', async (_description, route) => {
  const {switches, workspace, runtime} = await openSignedInWorkspace();
  switches.failRequests('GET /users/me', 401);
  switches.failRequests(route, 401);

  await expect(fetchAccount(workspace.api)).rejects.toThrow();

  expect(runtime.sessions.store.getState()).toEqual({
    status: 'signedOut',
    isExpired: true,
  });
});

test('refreshed tokens are not used until they are stored', async () => {
  const {switches, workspace, device} = await openSignedInWorkspace();
  switches.failRequests('GET /users/me', 401);
  const requestCount = switches.countRequests('GET /users/me');
  jest
    .spyOn(device.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Keychain write failed.'));

  await expect(fetchAccount(workspace.api)).rejects.toThrow();

  expect(switches.countRequests('GET /users/me')).toBe(requestCount + 1);
});

test("a closed workspace cannot use the next user's token", async () => {
  const {backend, workspace, runtime} = await openSignedInWorkspace();
  const {email, password} = await createUser(backend, 'North Crew');
  await runtime.signOut();
  await runtime.sessions.startSession(
    await logIn(runtime.publicApi, {email, password}),
  );

  await expect(fetchAccount(workspace.api)).rejects.toMatchObject({
    code: 'signed_out',
  });
});
