import {logIn} from '../../src/services/api/auth';
import {createPublicClient} from '../../src/services/api/client';
import {getRuntime} from '../../src/services/runtime';
import {SessionManager} from '../../src/services/session/sessionManager';
import {defineLocationTask} from '../../src/services/tracking/locationTask';
import type {FakeBackend} from '../fake-backend';
import type {TestUser} from './seeding';
import {createTestDevice, restartProcess, type TestDevice} from './testDevice';

/** Stores a new session of `user` on the device, as an earlier sign-in would have. */
export async function storeSession(
  backend: FakeBackend,
  device: TestDevice,
  {email, password}: TestUser,
) {
  const publicApi = createPublicClient(backend.httpDefaults, () => true);
  await new SessionManager(device.secureStorage).startSession(
    await logIn(publicApi, {email, password}),
  );
}

async function launchRuntime(device: TestDevice, userId: string) {
  const runtime = getRuntime(device);
  defineLocationTask(runtime);
  await runtime.restoreSession();
  return {
    device,
    runtime,
    workspace: await runtime.getWorkspace(userId),
    /** Kills the process, and opens the workspace again on the same storage. */
    restartWorkspace: () => launchRuntime(restartProcess(device), userId),
  };
}

interface WorkspaceOptions {
  backend: FakeBackend;
  user: TestUser;
  device?: TestDevice;
}

/** Opens the workspace of a signed-in user, with no React tree. */
export async function openTestWorkspace({
  backend,
  user,
  device = createTestDevice(backend),
}: WorkspaceOptions) {
  await storeSession(backend, device, user);
  return launchRuntime(device, user.id);
}
