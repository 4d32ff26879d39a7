import type { StoredData } from '../types/storedData';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { readStoredData } from './readStoredData';
import { queryRows, type SqlCommand, type SqlDatabase } from './SqlDatabase';
import type { StorageChanges } from './storageChanges';
import type { StorageRepo } from './StorageRepo';
import { buildChangeCommands, buildReplaceCommands } from './writeCommands';

export const DATABASE_NAME = 'throwlight.sqlite';

/** Rejects for corruption that the queries would not detect, so that no write follows it. */
async function checkIntegrity(database: SqlDatabase): Promise<void> {
  const [{ quick_check: result }] = await queryRows<{ quick_check: string }>(
    database,
    'PRAGMA quick_check(1)',
  );
  if (result !== 'ok') {
    throw new Error(`PRAGMA quick_check failed: ${result}`);
  }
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
    const data = await readStoredData(database);
    this.loadedDatabase = database;
    return data;
  }

  writeChanges(changes: StorageChanges): Promise<void> {
    return this.executeCommands(buildChangeCommands(changes));
  }

  replaceData(data: StoredData): Promise<void> {
    return this.executeCommands(buildReplaceCommands(data));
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
