import {AppState} from 'react-native';
import {createStore} from 'zustand';
import type {NetworkStore} from '../../store/networkStore';
import {hasErrorCode} from '../api/apiError';
import type {ApiClient} from '../api/client';
import {fetchOwners, fetchSyncPage, type Owner} from '../api/owners';
import type {PointCache} from './pointCache';

export interface PointSyncState {
  isSyncing: boolean;
  /** Why the last sync failed; null after a success and during a sync. */
  error: unknown;
}

/** Keeps the point cache equal to the server, one owner's changes at a time. */
export class PointSync {
  readonly store = createStore<PointSyncState>(() => ({
    isSyncing: false,
    error: null,
  }));
  private readonly abortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private queuedRun: Promise<void> | null = null;
  private removeTriggers?: () => void;

  constructor(
    private readonly api: ApiClient,
    private readonly cache: PointCache,
  ) {}

  /** Syncs now, on reconnect and on return to the foreground. A background launch waits. */
  start(networkStore: NetworkStore): void {
    const syncInForeground = () => {
      if (AppState.currentState !== 'background') {
        this.syncPoints();
      }
    };
    const unsubscribeNetwork = networkStore.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) {
        syncInForeground();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        this.syncPoints();
      }
    });
    this.removeTriggers = () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
    syncInForeground();
  }

  /** Aborts the request in flight. No sync runs afterwards. */
  stop(): void {
    this.abortController.abort();
    this.removeTriggers?.();
  }

  /**
   * Resolves after a sync that began no earlier than this call; calls during
   * a sync share one rerun. Never rejects: a failure is in `store`.
   */
  syncPoints(): Promise<void> {
    if (this.currentRun) {
      this.queuedRun ??= this.currentRun.then(() => {
        this.queuedRun = null;
        return this.currentRun ?? this.syncPoints();
      });
      return this.queuedRun;
    }
    this.currentRun = this.runSync().finally(() => {
      this.currentRun = null;
    });
    return this.currentRun;
  }

  private async runSync(): Promise<void> {
    if (this.abortController.signal.aborted) {
      return;
    }
    this.store.setState({isSyncing: true, error: null});
    try {
      await this.cache.loadPoints();
      await this.syncOwners();
      this.store.setState({isSyncing: false});
    } catch (error) {
      this.store.setState({isSyncing: false, error});
    }
  }

  /** One owner's failure does not hold back the others; it is rethrown at the end. */
  private async syncOwners(): Promise<void> {
    let owners = await fetchOwners(this.api, this.abortController.signal);
    await this.cache.replaceOwners(owners);
    const errors: unknown[] = [];
    for (const owner of [...owners]) {
      try {
        await this.syncOwner(owner);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          // The share was revoked after the list was read.
          owners = owners.filter(other => other !== owner);
          await this.cache.replaceOwners(owners);
        } else {
          errors.push(error);
        }
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async syncOwner({id, syncCursor}: Owner): Promise<void> {
    const {signal} = this.abortController;
    const cached = this.cache.getOwner(id);
    let cursor = cached?.syncCursor ?? null;
    let hasMore = cursor !== syncCursor || cached?.isResetPending;
    while (hasMore && !signal.aborted) {
      const page = await fetchSyncPage(this.api, id, cursor, signal);
      await this.cache.applyPage(id, page);
      cursor = page.syncCursor;
      hasMore = page.hasMore;
    }
  }
}
