import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/database';

/** Adapts sql.js, a WebAssembly build of SQLite, so that the app's own SQL runs unchanged. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async execute(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
