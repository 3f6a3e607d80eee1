import {createNetworkStore, type NetworkStore} from '../store/networkStore';
import {createPreferencesStore} from '../store/preferencesStore';
import {logOut} from './api/auth';
import {createPublicClient, type ApiClient} from './api/client';
import type {DeviceServices} from './device/types';
import {createAuthorizer} from './session/authorizer';
import {SessionManager} from './session/sessionManager';
import {
  eraseUserData,
  openWorkspace,
  purgeCachedData,
  type Workspace,
} from './workspace';

/** The process-wide state that the screens and the background task share. */
export class Runtime {
  readonly preferencesStore = createPreferencesStore();
  readonly networkStore: NetworkStore;
  readonly publicApi: ApiClient;
  readonly sessions: SessionManager;
  private readonly workspaces = new Map<string, Promise<Workspace>>();
  private pendingCleanup: Promise<unknown> = Promise.resolve();

  constructor(readonly device: DeviceServices) {
    this.networkStore = createNetworkStore(device.network);
    this.publicApi = createPublicClient(
      device.httpDefaults,
      () => this.networkStore.getState().isOnline,
    );
    this.sessions = new SessionManager(device.secureStorage);
  }

  /** Returns the user's workspace, which opens on first use. */
  getWorkspace(userId: string): Promise<Workspace> {
    let workspace = this.workspaces.get(userId);
    if (!workspace) {
      workspace = this.createWorkspace(userId);
      this.workspaces.set(userId, workspace);
      workspace.catch(() => this.workspaces.delete(userId));
    }
    return workspace;
  }

  /** Ends the session and erases the user's data. Works offline. */
  async signOut(): Promise<void> {
    const session = this.sessions.getSession();
    if (!session) {
      return;
    }
    // Offline, the discarded refresh token expires on the server by itself.
    logOut(this.publicApi, session.refreshToken).catch(() => undefined);
    await this.closeWorkspace(session.account.id, {isExpired: false});
  }

  /** Erases the user's data, even if the deletion's token revocation has already ended the session. */
  eraseDeletedAccount(userId: string): Promise<void> {
    return this.closeWorkspace(userId, {isExpired: false});
  }

  private async createWorkspace(userId: string): Promise<Workspace> {
    await this.pendingCleanup;
    const {device, networkStore, publicApi, sessions} = this;
    const authorize = createAuthorizer({
      userId,
      sessions,
      publicApi,
      onRejected: () => this.closeWorkspace(userId, {isExpired: true}),
    });
    return openWorkspace({userId, device, networkStore, publicApi, authorize});
  }

  /**
   * Resolves when the session has ended. The cleanup continues afterwards,
   * because it may wait for the very request that found the session expired.
   */
  private async closeWorkspace(
    userId: string,
    {isExpired}: {isExpired: boolean},
  ): Promise<void> {
    const workspace = await this.getWorkspace(userId);
    await this.sessions.endSession({isExpired});
    this.workspaces.delete(userId);
    const cleanup = isExpired
      ? purgeCachedData(workspace)
      : eraseUserData(workspace);
    this.pendingCleanup = cleanup.catch(error => console.error(error));
  }
}

const runtimes = new WeakMap<DeviceServices, Runtime>();

/** Returns the one runtime of `device`. */
export function getRuntime(device: DeviceServices): Runtime {
  const runtime = runtimes.get(device) ?? new Runtime(device);
  runtimes.set(device, runtime);
  return runtime;
}
