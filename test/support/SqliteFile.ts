import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { SqlCommand, SqlDatabase } from '../../src/db/SqlDatabase';
import { SqliteStorageRepo } from '../../src/db/SqliteStorageRepo';

/** A real SQLite file in a temporary directory, behind op-sqlite's interface and semantics. */
export class SqliteFile {
  private readonly directory = mkdtempSync(join(tmpdir(), 'throwlight-'));
  readonly path = join(this.directory, 'test.sqlite');
  private connection?: Database;
  private pendingFailureCount = 0;

  /** Makes the next transactions fail after half of their statements, rounded up, have run. */
  failNextWrites(failureCount = 1): void {
    this.pendingFailureCount = failureCount;
  }

  /** Closes the previous connection, as a restart does, and opens another. */
  async openDatabase(): Promise<SqlDatabase> {
    const connection = this.reconnect();
    return {
      execute: async sql => ({ rows: connection.all(sql) }),
      executeBatch: async commands => this.runTransaction(connection, commands),
    };
  }

  createRepo(): SqliteStorageRepo {
    return new SqliteStorageRepo(() => this.openDatabase());
  }

  executeScript(sql: string): void {
    this.reconnect().exec(sql);
  }

  queryRows(sql: string): unknown[] {
    return this.reconnect().all(sql);
  }

  readBytes(): Buffer {
    return readFileSync(this.path);
  }

  remove(): void {
    this.connection?.close();
    rmSync(this.directory, { recursive: true });
  }

  private reconnect(): Database {
    this.connection?.close();
    this.connection = new Database(this.path);
    return this.connection;
  }

  private runTransaction(connection: Database, commands: SqlCommand[]): void {
    if (commands.length === 0) {
      throw new Error('No SQL commands provided');
    }
    const executedCommands = [...commands];
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount--;
      executedCommands.splice(Math.ceil(commands.length / 2), 0, ['DELETE FROM injected_failure']);
    }
    connection.exec('BEGIN');
    try {
      executedCommands.forEach(([sql, parameters]) => connection.run(sql, parameters));
      connection.exec('COMMIT');
    } catch (error) {
      connection.exec('ROLLBACK');
      throw error;
    }
  }
}

/** Registers hooks that give each test of the enclosing scope a new file. */
export function createFilePerTest(): { current: SqliteFile } {
  const file = {} as { current: SqliteFile };
  beforeEach(() => {
    file.current = new SqliteFile();
  });
  afterEach(() => file.current.remove());
  return file;
}
