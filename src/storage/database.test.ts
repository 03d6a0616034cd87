import { isDatabaseFullError, openDatabase } from './database';
import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const ADD_AUTHOR = 'ALTER TABLE notes ADD author TEXT';

function openNotes() {
  return openDatabase(createMemoryDatabaseService(), 'notes.db', [CREATE_NOTES]);
}

async function insertAndFail(transaction) {
  await transaction.execute("INSERT INTO notes VALUES ('uncommitted')");
  throw new Error('failed');
}

test('a later version applies only the new migrations and keeps the rows', async () => {
  const service = createMemoryDatabaseService();
  const firstVersion = openDatabase(service, 'notes.db', [CREATE_NOTES]);
  await firstVersion.execute("INSERT INTO notes VALUES ('kept')");

  const secondVersion = openDatabase(service, 'notes.db', [CREATE_NOTES, ADD_AUTHOR]);

  expect(await secondVersion.query('SELECT * FROM notes')).toEqual([
    { text: 'kept', author: null },
  ]);
});

test('a file from a newer version is refused', async () => {
  const service = createMemoryDatabaseService();
  await openDatabase(service, 'notes.db', [CREATE_NOTES, ADD_AUTHOR]).query('SELECT 1');

  const olderVersion = openDatabase(service, 'notes.db', [CREATE_NOTES]);

  await expect(olderVersion.query('SELECT 1')).rejects.toThrow('schema version 2');
});

test('opening a migrated file writes nothing, so it can be read on a full disk', async () => {
  const service = createMemoryDatabaseService();
  await openDatabase(service, 'notes.db', [CREATE_NOTES]).executeScript('PRAGMA query_only = ON');

  const database = openDatabase(service, 'notes.db', [CREATE_NOTES]);

  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

test('a failed transaction does not roll back a concurrent write', async () => {
  const database = openNotes();

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.execute("INSERT INTO notes VALUES ('concurrent')"),
  ]);

  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'concurrent' }]);
});

test('a transaction on a full disk reports the full disk', async () => {
  const database = openNotes();
  await database.executeScript('PRAGMA max_page_count = 5');

  const error = await database
    .runTransaction((transaction) =>
      transaction.execute('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
    )
    .catch((reason) => reason);

  expect(isDatabaseFullError(error)).toBe(true);
});
