import {waitFor} from '@testing-library/react-native';
import {createFakeBackend} from '../../../dev/fake-backend';
import {createSpot, createUser} from '../../../dev/testing/seeding';
import {restartProcess} from '../../../dev/testing/testDevice';
import {openTestWorkspace} from '../../../dev/testing/testWorkspace';
import {deleteAccount, fetchAccount} from '../api/users';
import {getRuntime} from '../runtime';
import {listPendingCleanups, savePendingCleanup} from './cleanup';

async function openWorkspaceWithDraft() {
  const backend = createFakeBackend();
  const user = await createUser(backend, 'Oak Farm');
  await createSpot(user);
  const phone = await openTestWorkspace({backend, user});
  await phone.workspace.pointSync.syncPoints();
  await phone.workspace.drafts.saveDraft({
    kind: 'post',
    id: 'draft',
    attachments: [],
  });
  return {backend, user, ...phone};
}

async function countRowsAfterCleanup(runtime, userId) {
  await waitFor(async () => expect(await listPendingCleanups()).toEqual([]));
  const {database} = await runtime.getWorkspace(userId);
  const [counts] = await database.queryRows(
    `SELECT (SELECT COUNT(*) FROM points) AS points,
            (SELECT COUNT(*) FROM drafts) AS drafts`,
  );
  return counts;
}

async function relaunchRuntime(device) {
  const runtime = getRuntime(restartProcess(device));
  await runtime.restoreSession();
  return runtime;
}

function stallCleanup({tracking}) {
  jest.spyOn(tracking, 'close').mockReturnValue(new Promise(() => {}));
}

test('the next launch completes an interrupted sign-out', async () => {
  const {user, device, runtime, workspace} = await openWorkspaceWithDraft();
  stallCleanup(workspace);
  await runtime.signOut();

  const nextRuntime = await relaunchRuntime(device);

  expect(await countRowsAfterCleanup(nextRuntime, user.id)).toEqual({
    points: 0,
    drafts: 0,
  });
});

test('the next launch completes an interrupted expiry, which keeps drafts', async () => {
  const {backend, user, device, workspace} = await openWorkspaceWithDraft();
  stallCleanup(workspace);
  backend.switches.failRequests('GET /users/me', 401, 2);
  await expect(fetchAccount(workspace.api)).rejects.toThrow();

  const nextRuntime = await relaunchRuntime(device);

  expect(await countRowsAfterCleanup(nextRuntime, user.id)).toEqual({
    points: 0,
    drafts: 1,
  });
});

test('a pending cleanup never runs for the signed-in user', async () => {
  const {user, device} = await openWorkspaceWithDraft();
  await savePendingCleanup(user.id, 'signedOut');

  const nextRuntime = await relaunchRuntime(device);

  expect(await countRowsAfterCleanup(nextRuntime, user.id)).toEqual({
    points: 1,
    drafts: 1,
  });
});

test('a deletion from another phone erases the drafts at the next request', async () => {
  const {user, runtime, workspace} = await openWorkspaceWithDraft();
  await deleteAccount(user.api, {password: user.password, keepPosts: true});

  await expect(fetchAccount(workspace.api)).rejects.toThrow();

  expect(await countRowsAfterCleanup(runtime, user.id)).toEqual({
    points: 0,
    drafts: 0,
  });
});
