import {createNetworkStore, type NetworkStore} from '../store/networkStore';
import {createPreferencesStore} from '../store/preferencesStore';
import {logOut} from './api/auth';
import {createPublicClient, type ApiClient} from './api/client';
import type {DeviceServices} from './device/types';
import {createAuthorizer} from './session/authorizer';
import {
  deletePendingCleanup,
  listPendingCleanups,
  runCleanup,
  savePendingCleanup,
  type SessionEndReason,
} from './session/cleanup';
import {SessionManager} from './session/sessionManager';
import {showToast} from './toast';
import {openWorkspace, type Workspace} from './workspace';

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

  /** Reads the stored session, and resumes the cleanups that an earlier process left incomplete. */
  async restoreSession(): Promise<void> {
    await this.sessions.restoreSession();
    if (this.sessions.store.getState().status !== 'unreadable') {
      await this.resumeCleanups().catch(console.error);
    }
  }

  /** Ends the session and erases the user's data. Works offline. */
  async signOut(): Promise<void> {
    const session = this.sessions.getSession();
    if (!session) {
      return;
    }
    await this.endSession(session.account.id, 'signedOut');
    // Offline, the discarded refresh token expires on the server by itself.
    logOut(this.publicApi, session.refreshToken).catch(() => undefined);
  }

  /**
   * Resolves when the session of `userId` has ended. The cleanup continues
   * afterwards, because it may wait for the very request that was rejected.
   */
  async endSession(userId: string, reason: SessionEndReason): Promise<void> {
    if (!this.isSignedIn(userId)) {
      return;
    }
    const workspace = await this.getWorkspace(userId);
    // A full disk must not prevent a sign-out.
    await savePendingCleanup(userId, reason).catch(console.error);
    await this.sessions.endSession({isExpired: reason === 'expired'});
    this.closeWorkspace(workspace, reason);
    if (reason === 'accountDeleted') {
      showToast('Your account was deleted');
    }
  }

  private isSignedIn(userId: string): boolean {
    return this.sessions.getSession()?.account.id === userId;
  }

  private async createWorkspace(userId: string): Promise<Workspace> {
    await this.pendingCleanup;
    const {device, networkStore, publicApi, sessions} = this;
    const authorize = createAuthorizer({
      userId,
      sessions,
      publicApi,
      onRejected: reason => this.endSession(userId, reason),
    });
    return openWorkspace({userId, device, networkStore, publicApi, authorize});
  }

  private closeWorkspace(workspace: Workspace, reason: SessionEndReason): void {
    this.workspaces.delete(workspace.userId);
    this.pendingCleanup = runCleanup(workspace, reason).catch(console.error);
  }

  private async resumeCleanups(): Promise<void> {
    for (const {userId, reason} of await listPendingCleanups()) {
      if (this.isSignedIn(userId)) {
        await deletePendingCleanup(userId);
      } else {
        this.closeWorkspace(await this.getWorkspace(userId), reason);
      }
    }
  }
}

const runtimes = new WeakMap<DeviceServices, Runtime>();

/** Returns the one runtime of `device`. */
export function getRuntime(device: DeviceServices): Runtime {
  const runtime = runtimes.get(device) ?? new Runtime(device);
  runtimes.set(device, runtime);
  return runtime;
}
