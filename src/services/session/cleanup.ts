import AsyncStorage from '@react-native-async-storage/async-storage';
import {eraseUserData, purgeCachedData, type Workspace} from '../workspace';

const KEY_PREFIX = 'pendingCleanup:';

export type SessionEndReason = 'expired' | 'signedOut' | 'accountDeleted';

/** Stores the pending cleanup, so that the next launch runs it if this process is killed. */
export function savePendingCleanup(
  userId: string,
  reason: SessionEndReason,
): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + userId, reason);
}

export function deletePendingCleanup(userId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + userId);
}

export async function listPendingCleanups() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter(key => key.startsWith(KEY_PREFIX)),
  );
  return entries.map(([key, reason]) => ({
    userId: key.slice(KEY_PREFIX.length),
    reason: reason as SessionEndReason,
  }));
}

/** Deletes the local data that must not outlive a session that ended for `reason`. */
export async function runCleanup(
  workspace: Workspace,
  reason: SessionEndReason,
): Promise<void> {
  if (reason === 'accountDeleted') {
    workspace.tileSettingsStore.setState({layers: []});
  }
  await (reason === 'expired'
    ? purgeCachedData(workspace)
    : eraseUserData(workspace));
  await deletePendingCleanup(workspace.userId);
}
