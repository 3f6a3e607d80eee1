import type {FileService} from '../device/types/files';
import {clearMediaCache} from '../media/mediaCache';
import type {Workspace} from '../workspace';
import {getUserPath} from './userPaths';

/** The image cache reports no size of its own, so this measures the directory that contains it. */
export async function measureCachedFiles(files: FileService): Promise<number> {
  const cachedFiles = await files.listFiles('cache');
  return cachedFiles.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
}

/** Deletes downloaded media and exports. The attachments of drafts stay. */
export async function clearCachedFiles(workspace: Workspace): Promise<void> {
  const {files, userId} = workspace;
  await clearMediaCache(workspace);
  await files.removePath(getUserPath('cache', userId, 'exports'));
}
