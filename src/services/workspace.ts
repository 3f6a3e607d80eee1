import {createMapStore, openMapSettingsStore} from '../store/mapStore';
import type {NetworkStore} from '../store/networkStore';
import {removeUserStorageKeys} from '../store/persistedStore';
import {openSearchScopesStore} from '../store/searchScopesStore';
import {openSketchStore} from '../store/sketchStore';
import {openTileSettingsStore} from '../store/tileSettingsStore';
import {
  createAuthorizedClient,
  type ApiClient,
  type Authorizer,
} from './api/client';
import {openQueryCache} from './api/queryCache';
import {eraseDatabase, openUserDatabase} from './database/openDatabase';
import type {DeviceServices} from './device/types';
import {openDraftRepository, redactEditDrafts} from './drafts';
import {createFileTransfers} from './files/fileTransfers';
import {removeUserFiles} from './files/userPaths';
import {pruneAttachmentFiles} from './media/attachmentFiles';
import {clearMediaCache} from './media/mediaCache';
import {PostCache} from './posts/postCache';
import {PointCache} from './sync/pointCache';
import {PointSync} from './sync/pointSync';
import {createTileCache} from './tiles/tileCache';
import {openTracking} from './tracking/openTracking';

interface WorkspaceOptions {
  userId: string;
  device: DeviceServices;
  networkStore: NetworkStore;
  publicApi: ApiClient;
  authorize: Authorizer;
}

/** Opens the data and services of one signed-in user. Needs no React tree. */
export async function openWorkspace({
  userId,
  device,
  networkStore,
  publicApi,
  authorize,
}: WorkspaceOptions) {
  const api = createAuthorizedClient(publicApi, authorize);
  const database = await openUserDatabase(device.sqlite, userId);
  const queries = await openQueryCache(userId);
  const drafts = await openDraftRepository(database);
  const pointCache = new PointCache(database, userId);
  const postCache = new PostCache(api, queries.client);
  const pointSync = new PointSync(api, pointCache);
  const mapSettingsStore = await openMapSettingsStore(userId);
  const searchScopesStore = await openSearchScopesStore(userId);
  const sketchStore = await openSketchStore(userId);
  const mapStore = createMapStore(mapSettingsStore.getState().lastCamera);
  const {files, location} = device;
  const tracking = await openTracking({userId, api, database, location});
  const tileSettingsStore = await openTileSettingsStore(userId);
  const tileCache = createTileCache({userId, database, files});
  const fileTransfers = createFileTransfers({
    files,
    baseUrl: device.httpDefaults.baseURL,
    authorize,
    getIsOnline: () => networkStore.getState().isOnline,
  });

  pointCache.subscribeToRemovals(pointIds =>
    redactEditDrafts(drafts, pointIds),
  );
  pointCache.subscribeToRemovals((_, {isAccessLost}) => {
    if (isAccessLost) {
      clearMediaCache({userId, files, queries}).catch(console.error);
    }
  });
  await pruneAttachmentFiles(files, userId, drafts.store.getState()).catch(
    console.error,
  );
  pointCache.subscribeToRemovals(pointIds =>
    postCache.removePointPosts(pointIds),
  );
  postCache.pruneComments();
  pointSync.start(networkStore);

  return {
    userId,
    api,
    authorize,
    database,
    queries,
    drafts,
    pointCache,
    pointSync,
    postCache,
    mapSettingsStore,
    mapStore,
    tileSettingsStore,
    tileCache,
    searchScopesStore,
    sketchStore,
    tracking,
    files,
    fileTransfers,
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Stops the workspace's services and deletes what the server can send again. Tracks and drafts stay. */
export async function purgeCachedData(workspace: Workspace): Promise<void> {
  workspace.pointSync.stop();
  await workspace.tracking.close();
  await workspace.tileCache.close();
  await workspace.pointCache.purge();
  await workspace.queries.purge();
  await clearMediaCache(workspace);
  await removeUserFiles(workspace.files, 'cache', workspace.userId);
}

/** Deletes everything that the phone holds for the workspace's user. */
export async function eraseUserData(workspace: Workspace): Promise<void> {
  await purgeCachedData(workspace);
  await workspace.tracking.recorder.discardTrack();
  await eraseDatabase(workspace.database);
  await removeUserStorageKeys(workspace.userId);
  await removeUserFiles(workspace.files, 'documents', workspace.userId);
}
