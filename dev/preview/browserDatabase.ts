import { Mutex } from 'async-mutex';
import initSqlJs, { type Database } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseService, SqlConnection } from '@/services/database';

import { readStoredBytes, writeStoredBytes } from './browserStorage';
import type { TrackTask } from './taskTracker';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';

/** Copies the database to the browser's storage after each committed write. */
function createPersistentConnection(
  database: Database,
  path: string,
  trackTask: TrackTask,
): SqlConnection {
  const connection = createSqlJsConnection(database);
  const saveMutex = new Mutex();
  let isInTransaction = false;
  let hasUnsavedChanges = false;

  async function saveDatabase(): Promise<void> {
    if (isInTransaction || !hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    // An export reopens the database, which would end a transaction and resets this pragma.
    const bytes = database.export();
    database.exec('PRAGMA foreign_keys = ON');
    await writeStoredBytes(path, bytes);
  }

  function recordStatement(sql: string): void {
    const [keyword] = sql.trim().split(/\s/, 1);
    if (['SELECT', 'WITH', 'PRAGMA'].includes(keyword)) return;
    if (keyword === 'BEGIN') isInTransaction = true;
    if (keyword === 'COMMIT' || keyword === 'ROLLBACK') isInTransaction = false;
    hasUnsavedChanges = true;
    if (!isInTransaction) trackTask(saveMutex.runExclusive(saveDatabase)).catch(reportError);
  }

  return {
    executeScript: (sql) => connection.executeScript(sql).finally(() => recordStatement(sql)),
    execute: (sql, parameters) =>
      connection.execute(sql, parameters).finally(() => recordStatement(sql)),
    query: <Row>(...[sql, parameters]: Parameters<SqlConnection['query']>) =>
      connection.query<Row>(sql, parameters).finally(() => recordStatement(sql)),
  };
}

export function createBrowserDatabaseService(trackTask: TrackTask): DatabaseService {
  async function openConnection(name: string): Promise<SqlConnection> {
    const path = `/databases/${name}`;
    const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
    const database = new sqlJs.Database(await readStoredBytes(path));
    return createPersistentConnection(database, path, trackTask);
  }
  return { openConnection: (name) => trackTask(openConnection(name)) };
}
