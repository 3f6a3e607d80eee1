import {createStore} from 'zustand';
import type {PointDetail} from '../../types/api';
import type {CachedOwner, CachedPoint} from '../../types/point';
import {PointIndex} from '../../utils/map/pointIndex';
import {createSerialQueue} from '../../utils/serialQueue';
import type {Owner, SyncPage} from '../api/owners';
import type {SqlDatabase, SqlExecutor} from '../device/types/storage';
import {mergeOwners} from './cachedOwners';
import {listPagePoints, toCachedPoint} from './cachedPoint';
import * as tables from './pointTables';

export interface PointCacheState {
  isLoaded: boolean;
  owners: CachedOwner[];
  /** The index changes in place; this wrapper is a new object after each change. */
  points: {index: PointIndex};
}

interface CacheChange {
  storedPoints?: CachedPoint[];
  removedIds?: string[];
  isAccessLost?: boolean;
  owners?: CachedOwner[];
}

/** `isAccessLost` is true when sharing changed, and false when the points were only deleted. */
type RemovalListener = (
  pointIds: string[],
  cause: {isAccessLost: boolean},
) => void;

/** Every point that the user can see: durable in SQLite, and indexed in memory. */
export class PointCache {
  readonly store = createStore<PointCacheState>(() => ({
    isLoaded: false,
    owners: [],
    points: {index: new PointIndex()},
  }));
  private readonly enqueue = createSerialQueue();
  private readonly removalListeners = new Set<RemovalListener>();
  /** A response that arrives after its point's removal must not restore it. */
  private readonly removedPointIds = new Set<string>();
  private isPurged = false;

  constructor(
    private readonly database: SqlDatabase,
    private readonly userId: string,
  ) {}

  get index(): PointIndex {
    return this.store.getState().points.index;
  }

  getOwner(ownerId: string): CachedOwner | undefined {
    return this.store.getState().owners.find(owner => owner.id === ownerId);
  }

  /** Reads SQLite into memory, once. */
  loadPoints(): Promise<void> {
    return this.enqueue(() => this.readTables());
  }

  /** Reports points that leave the cache, deleted or no longer shared. Returns the unsubscribe function. */
  subscribeToRemovals(listener: RemovalListener): () => void {
    this.removalListeners.add(listener);
    return () => this.removalListeners.delete(listener);
  }

  /** Stores the server's answer to a save or a read, unless a sync has overtaken it. */
  storePoint({parentAreaId, role, ...point}: PointDetail): Promise<void> {
    return this.commitChange(async transaction => {
      if (this.removedPointIds.has(point.id)) {
        return {};
      }
      const storedPoints = this.omitOutdated([toCachedPoint(point, role)]);
      await tables.upsertPoints(transaction, storedPoints);
      return {storedPoints};
    });
  }

  removePoint(pointId: string): Promise<void> {
    return this.commitChange(async transaction => {
      await tables.deletePoints(transaction, [pointId]);
      return {removedIds: [pointId]};
    });
  }

  /** Stores the `listed` owners, and purges all others with their points. */
  replaceOwners(listed: Owner[]): Promise<void> {
    return this.commitChange(async transaction => {
      const cached = this.store.getState().owners;
      const owners = mergeOwners(cached, listed, this.userId);
      const unlistedIds = new Set([
        ...cached.map(owner => owner.id),
        ...Object.keys(this.index.getCountsByOwner()),
      ]);
      let isChanged = false;
      for (const owner of owners) {
        unlistedIds.delete(owner.id);
        if (owner.displayName !== this.getOwner(owner.id)?.displayName) {
          await tables.upsertOwner(transaction, owner);
          isChanged = true;
        }
      }
      let removedIds: string[] = [];
      for (const ownerId of unlistedIds) {
        const pointIds = await tables.deleteOwner(transaction, ownerId);
        removedIds = removedIds.concat(pointIds);
        isChanged = true;
      }
      return isChanged ? {owners, removedIds, isAccessLost: true} : {};
    });
  }

  /** Stores one page of a listed owner together with its cursor and reset state. */
  applyPage(ownerId: string, page: SyncPage): Promise<void> {
    return this.commitChange(async transaction => {
      const owner = this.getOwner(ownerId);
      if (!owner) {
        throw new Error(`ownerId=${ownerId} is not in the point cache.`);
      }
      const isResetStart = page.isReset || owner.syncCursor === null;
      const isResetting = isResetStart || owner.isResetPending;
      if (isResetStart) {
        await tables.markPointsStale(transaction, ownerId);
      }
      // A reset may follow a database restore, which lowers versions.
      const pagePoints = listPagePoints(page);
      const storedPoints = isResetting
        ? pagePoints
        : this.omitOutdated(pagePoints);
      await tables.upsertPoints(transaction, storedPoints);
      await tables.deletePoints(transaction, page.removedIds);
      const staleIds =
        isResetting && !page.hasMore
          ? await tables.deleteStalePoints(transaction, ownerId)
          : [];
      const syncedOwner = {
        ...owner,
        syncCursor: page.syncCursor,
        isResetPending: isResetting && page.hasMore,
      };
      await tables.upsertOwner(transaction, syncedOwner);
      return {
        storedPoints,
        removedIds: page.removedIds.concat(staleIds),
        isAccessLost: staleIds.length > 0,
        owners: this.store
          .getState()
          .owners.map(other => (other === owner ? syncedOwner : other)),
      };
    });
  }

  /** Deletes every point and owner, and ignores all later writes. */
  purge(): Promise<void> {
    this.isPurged = true;
    return this.enqueue(async () => {
      this.store.setState({owners: [], points: {index: new PointIndex()}});
      await this.database.runTransaction(tables.clearTables);
    });
  }

  private omitOutdated(points: CachedPoint[]): CachedPoint[] {
    return points.filter(
      point => point.version >= (this.index.getPoint(point.id)?.version ?? 0),
    );
  }

  private async readTables(): Promise<void> {
    if (this.store.getState().isLoaded || this.isPurged) {
      return;
    }
    const owners = await tables.selectOwners(this.database);
    const storedPoints = await tables.selectPoints(this.database);
    this.publishChange({owners, storedPoints});
  }

  /** Runs `write` in a transaction, and changes memory only after the commit. */
  private commitChange(
    write: (transaction: SqlExecutor) => Promise<CacheChange>,
  ): Promise<void> {
    return this.enqueue(async () => {
      await this.readTables();
      if (!this.isPurged) {
        this.publishChange(await this.database.runTransaction(write));
      }
    });
  }

  private publishChange({
    storedPoints = [],
    removedIds = [],
    isAccessLost = false,
    owners,
  }: CacheChange): void {
    const {index} = this;
    for (const point of storedPoints) {
      index.setPoint(point);
      this.removedPointIds.delete(point.id);
    }
    removedIds.forEach(pointId => this.removedPointIds.add(pointId));
    const droppedIds = removedIds.filter(pointId => index.getPoint(pointId));
    droppedIds.forEach(pointId => index.deletePoint(pointId));
    const arePointsChanged = storedPoints.length + droppedIds.length > 0;
    this.store.setState(state => ({
      isLoaded: true,
      owners: owners ?? state.owners,
      points: arePointsChanged ? {index} : state.points,
    }));
    if (droppedIds.length > 0) {
      this.removalListeners.forEach(listener =>
        listener(droppedIds, {isAccessLost}),
      );
    }
  }
}
