import { queryRows, type SqlCommand, type SqlDatabase } from './SqlDatabase';
import { NewerSchemaError } from './StorageRepo';

/** The statements that raise the schema version by one. */
type Migration = readonly string[];

/** Element `n` migrates from version `n` to `n + 1`. A released migration must never change. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE lists (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      sort_index INTEGER NOT NULL,
      created_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE tricks (
      id TEXT PRIMARY KEY,
      list_id TEXT,
      sort_index INTEGER NOT NULL,
      name TEXT NOT NULL,
      siteswap TEXT NOT NULL,
      description TEXT,
      hand_preset TEXT NOT NULL,
      custom_hands TEXT,
      source TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE favourites (
      trick_id TEXT PRIMARY KEY,
      added_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE practice_progress (
      target_trick_id TEXT PRIMARY KEY,
      done_step_ids_json TEXT NOT NULL,
      last_practised_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE preferences (
      key TEXT PRIMARY KEY,
      value_json TEXT NOT NULL
    ) STRICT`,
  ],
];

/** Runs each pending migration, with its version number, in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: schemaVersion }] = await queryRows<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (let version = schemaVersion; version < migrations.length; version++) {
    // A pragma cannot take a bound parameter.
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map((sql): SqlCommand => [sql]));
  }
}
