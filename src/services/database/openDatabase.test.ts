import {createTestSqlite} from '../../../dev/testing/sqlite';
import {eraseDatabase, openUserDatabase} from './openDatabase';

const createNotes = {
  name: 'create_notes',
  statements: ['CREATE TABLE notes (body TEXT)'],
};
const addAuthor = {
  name: 'add_author',
  statements: ['ALTER TABLE notes ADD author TEXT'],
};

function insertNote(executor, body) {
  return executor.executeStatement('INSERT INTO notes (body) VALUES (?)', [
    body,
  ]);
}

test('a later migration keeps the stored rows', async () => {
  const sqlite = createTestSqlite();
  await insertNote(await openUserDatabase(sqlite, 'a', [createNotes]), 'kept');

  const database = await openUserDatabase(sqlite, 'a', [
    createNotes,
    addAuthor,
  ]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([
    {body: 'kept', author: null},
  ]);
});

test('each user has a separate database', async () => {
  const sqlite = createTestSqlite();
  await insertNote(
    await openUserDatabase(sqlite, 'a', [createNotes]),
    'private',
  );

  const database = await openUserDatabase(sqlite, 'b', [createNotes]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});

test('a rollback does not undo a concurrent statement', async () => {
  const database = await openUserDatabase(createTestSqlite(), 'a', [
    createNotes,
  ]);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertNote(transaction, 'rolled back');
      throw new Error('Simulated failure.');
    }),
    insertNote(database, 'kept'),
  ]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([
    {body: 'kept'},
  ]);
});

test('eraseDatabase leaves empty tables', async () => {
  const database = await openUserDatabase(createTestSqlite(), 'a', [
    createNotes,
  ]);
  await insertNote(database, 'erased');

  await eraseDatabase(database);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});
