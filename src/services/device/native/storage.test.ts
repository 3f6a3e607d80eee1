import * as SecureStore from 'expo-secure-store';
import {openDatabaseAsync} from 'expo-sqlite';
import {nativeSecureStorage} from './secureStorage';
import {nativeSqlite} from './sqlite';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('secure items stay readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('session', '{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('SQL values are bound as parameters', async () => {
  const connection = {execAsync: jest.fn(), runAsync: jest.fn()};
  openDatabaseAsync.mockResolvedValue(connection);
  const executor = await nativeSqlite.openConnection('user.db');

  await executor.executeStatement('DELETE FROM drafts WHERE id = ?', ["it's"]);

  expect(connection.runAsync).toHaveBeenCalledWith(
    'DELETE FROM drafts WHERE id = ?',
    ["it's"],
  );
});

test('each database file is opened once in a process', async () => {
  openDatabaseAsync.mockResolvedValue({execAsync: jest.fn()});

  await nativeSqlite.openConnection('first.db');
  await nativeSqlite.openConnection('second.db');
  await nativeSqlite.openConnection('first.db');

  expect(openDatabaseAsync.mock.calls).toEqual([['first.db'], ['second.db']]);
});
