import { EMPTY_STORED_DATA } from '../constants/storedDefaults';
import type { StoredData } from '../types/storedData';
import { indexBy } from '../utils/maps';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { queryRows, type SqlCommand, type SqlDatabase, type SqlValue } from './SqlDatabase';
import { diffStoredData, type RecordChanges, type StorageChanges } from './storageChanges';
import type { StorageRepo } from './StorageRepo';
import {
  FAVOURITE_TABLE,
  LIST_TABLE,
  PREFERENCE_TABLE,
  PROGRESS_TABLE,
  TRICK_TABLE,
  type Table,
} from './tables';

export const DATABASE_NAME = 'throwlight.sqlite';

const TABLES = [LIST_TABLE, TRICK_TABLE, FAVOURITE_TABLE, PROGRESS_TABLE, PREFERENCE_TABLE];

/** Detects damage that the queries would not reach, before anything is written over it. */
async function checkIntegrity(database: SqlDatabase): Promise<void> {
  const [{ quick_check: result }] = await queryRows<{ quick_check: string }>(
    database,
    'PRAGMA quick_check(1)',
  );
  if (result !== 'ok') {
    throw new Error(`PRAGMA quick_check failed: ${result}`);
  }
}

async function readRecords<Value, Row extends Record<keyof Row, SqlValue>>(
  database: SqlDatabase,
  table: Table<Value, Row>,
): Promise<Value[]> {
  const rows = await queryRows<Row>(database, `SELECT * FROM ${table.name}`);
  return rows.map(table.fromRow);
}

async function readData(database: SqlDatabase): Promise<StoredData> {
  const lists = await readRecords(database, LIST_TABLE);
  const tricks = await readRecords(database, TRICK_TABLE);
  const favourites = await readRecords(database, FAVOURITE_TABLE);
  const progress = await readRecords(database, PROGRESS_TABLE);
  const preferences = Object.fromEntries(await readRecords(database, PREFERENCE_TABLE));
  return {
    listsById: indexBy(lists, list => list.id),
    tricksById: indexBy(tricks, trick => trick.id),
    favouritesByTrickId: indexBy(favourites, favourite => favourite.trickId),
    progressByTrickId: indexBy(progress, goal => goal.targetTrickId),
    // A field that the stored JSON lacks takes its default, so a new field needs no migration.
    settings: { ...EMPTY_STORED_DATA.settings, ...preferences.settings },
    generatorPrefs: { ...EMPTY_STORED_DATA.generatorPrefs, ...preferences.generatorPrefs },
    draft: { ...EMPTY_STORED_DATA.draft, ...preferences.draft },
  };
}

function buildTableCommands<Value, Row extends Record<keyof Row, SqlValue>>(
  table: Table<Value, Row>,
  { putRecords, deletedKeys }: RecordChanges<Value>,
): SqlCommand[] {
  const deleteSql = `DELETE FROM ${table.name} WHERE ${table.keyColumn} = ?`;
  const deleteCommands = deletedKeys.map((key): SqlCommand => [deleteSql, [key]]);
  const rows = putRecords.map(table.toRow);
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = columns.map(() => '?');
  const putSql = `REPLACE INTO ${table.name} (${columns.join()}) VALUES (${placeholders.join()})`;
  return deleteCommands.concat(rows.map((row): SqlCommand => [putSql, Object.values(row)]));
}

function buildCommands(changes: StorageChanges): SqlCommand[] {
  const preferenceChanges = { putRecords: Object.entries(changes.preferences), deletedKeys: [] };
  return [
    buildTableCommands(LIST_TABLE, changes.lists),
    buildTableCommands(TRICK_TABLE, changes.tricks),
    buildTableCommands(FAVOURITE_TABLE, changes.favourites),
    buildTableCommands(PROGRESS_TABLE, changes.progress),
    buildTableCommands(PREFERENCE_TABLE, preferenceChanges),
  ].flat();
}

export class SqliteStorageRepo implements StorageRepo {
  /** Set only after a successful load, so that an unreadable database is never written. */
  private loadedDatabase?: SqlDatabase;
  private openedDatabase?: Promise<SqlDatabase>;

  constructor(private readonly openDatabase: () => Promise<SqlDatabase>) {}

  async loadData(): Promise<StoredData> {
    this.openedDatabase ??= this.openDatabase();
    const database = await this.openedDatabase;
    await checkIntegrity(database);
    await migrateDatabase(database, MIGRATIONS);
    const data = await readData(database);
    this.loadedDatabase = database;
    return data;
  }

  writeChanges(changes: StorageChanges): Promise<void> {
    return this.executeCommands(buildCommands(changes));
  }

  replaceData(data: StoredData): Promise<void> {
    const clearCommands = TABLES.map(({ name }): SqlCommand => [`DELETE FROM ${name}`]);
    const insertCommands = buildCommands(diffStoredData(EMPTY_STORED_DATA, data));
    return this.executeCommands(clearCommands.concat(insertCommands));
  }

  private async executeCommands(commands: SqlCommand[]): Promise<void> {
    if (!this.loadedDatabase) {
      throw new Error('loadData() must resolve before the first write.');
    }
    if (commands.length > 0) {
      await this.loadedDatabase.executeBatch(commands);
    }
  }
}
