import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseService } from '@/services/database';

import { createSqlJsConnection } from './sqlJsConnection';

/** Opening a name again returns the same data, as after a restart of the app. */
export function createMemoryDatabaseService(): DatabaseService {
  const databases = new Map<string, Database>();
  return {
    async openConnection(name) {
      const sqlJs = await initSqlJs();
      const database = databases.get(name) ?? new sqlJs.Database();
      databases.set(name, database);
      return createSqlJsConnection(database);
    },
  };
}
