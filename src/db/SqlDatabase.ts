export type SqlValue = string | number | null;

/** One statement and its bound parameters. */
export type SqlCommand = [sql: string] | [sql: string, parameters: SqlValue[]];

/** The subset of op-sqlite's `DB` that the repository uses. */
export interface SqlDatabase {
  execute(sql: string): Promise<{ rows: unknown[] }>;
  /** Runs `commands` in one transaction, and rolls back on failure. Rejects an empty array. */
  executeBatch(commands: SqlCommand[]): Promise<unknown>;
}

/** Returns the rows of a query. The caller's `Row` must match the selected columns. */
export async function queryRows<Row>(database: SqlDatabase, sql: string): Promise<Row[]> {
  const { rows } = await database.execute(sql);
  return rows as Row[];
}
