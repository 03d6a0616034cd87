import { Mutex } from 'async-mutex';

import type { DatabaseService, SqlConnection } from '@/services/database';

/** Stored in the file. Setting them again is a write, which would fail on a full disk. */
const FILE_PRAGMAS = 'PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL';

/** The connection is never closed, so without a limit the WAL file would keep its largest size. */
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA journal_size_limit = 4194304';

type ConnectionTask<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database extends SqlConnection {
  /**
   * Commits what `task` does through its argument, or rolls it back if `task` throws.
   * Other callers wait meanwhile, so `task` must not use the `Database` itself.
   */
  runTransaction<Result>(task: ConnectionTask<Result>): Promise<Result>;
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

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: ConnectionTask<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}

/** SQLite's `user_version` counts the applied scripts, so a released script never changes. */
async function applyMigrations(
  connection: SqlConnection,
  name: string,
  migrations: string[],
): Promise<void> {
  await connection.executeScript(CONNECTION_PRAGMAS);
  const [{ user_version: version }] = await connection.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new Error(
      `${name} has schema version ${version}; the newest known is ${migrations.length}`,
    );
  }
  if (version === 0) await connection.executeScript(FILE_PRAGMAS);
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(connection, (transaction) =>
      transaction.executeScript(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * The file `name`, opened and migrated on first use. One caller uses it at a time, so nobody
 * reads or joins another caller's open transaction.
 */
export function openDatabase(
  service: DatabaseService,
  name: string,
  migrations: string[],
): Database {
  const mutex = new Mutex();
  let openConnection: SqlConnection | undefined;
  let isMigrated = false;

  function runExclusive<Result>(task: ConnectionTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      openConnection ??= await service.openConnection(name);
      if (!isMigrated) await applyMigrations(openConnection, name, migrations);
      isMigrated = true;
      return task(openConnection);
    });
  }

  return {
    executeScript: (sql) => runExclusive((connection) => connection.executeScript(sql)),
    execute: (sql, parameters) => runExclusive((connection) => connection.execute(sql, parameters)),
    query: (sql, parameters) => runExclusive((connection) => connection.query(sql, parameters)),
    runTransaction: (task) => runExclusive((connection) => runInTransaction(connection, task)),
  };
}
