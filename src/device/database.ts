import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlValue } from '@/services/database';

export const deviceDatabase: DatabaseService = {
  async openConnection(name) {
    const database = await openDatabaseAsync(name);
    return {
      executeScript: (sql) => database.execAsync(sql),
      async execute(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      query: <Row>(sql: string, parameters: SqlValue[] = []) =>
        database.getAllAsync<Row>(sql, parameters),
    };
  },
};
