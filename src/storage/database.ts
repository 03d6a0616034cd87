import { Mutex } from 'async-mutex';

import type { DatabaseService, SqlConnection } from '@/services/database';

export interface Database extends SqlConnection {
  /**
   * Commits what `task` does through its argument, or rolls it back if `task` throws.
   * Other callers wait meanwhile, so `task` must not use the `Database` itself.
   */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Whether `error` is SQLite's SQLITE_FULL. */
export function isDatabaseFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  try {
    await connection.executeScript('ROLLBACK');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/** Runs one caller at a time, so that nobody reads or joins another caller's open transaction. */
function serializeConnection(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    execute: (sql, parameters) => mutex.runExclusive(() => connection.execute(sql, parameters)),
    query: (sql, parameters) => mutex.runExclusive(() => connection.query(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          await rollBackTransaction(connection);
          throw error;
        }
      }),
  };
}

/**
 * Opens the file `name` and applies the scripts of `migrations` that it lacks.
 * SQLite's `user_version` counts the applied scripts, so a released script never changes.
 */
export async function openDatabase(
  service: DatabaseService,
  name: string,
  migrations: string[],
): Promise<Database> {
  const database = serializeConnection(await service.openConnection(name));
  await database.executeScript(
    'PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON',
  );
  const [{ user_version: version }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new Error(
      `${name} has schema version ${version}; the newest known is ${migrations.length}`,
    );
  }
  for (let index = version; index < migrations.length; index++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return database;
}
