export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with `?` parameters. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseService {
  /** Opens one connection to the SQLite file `name`, which is created if it is missing. */
  openConnection(name: string): Promise<SqlConnection>;
}
