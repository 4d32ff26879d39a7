import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_SETTINGS } from '../../src/constants/storedDefaults';
import { migrateDatabase, MIGRATIONS } from '../../src/db/migrations';
import { SAMPLE_DATA } from '../support/sampleData';
import { createFilePerTest, SqliteFile } from '../support/SqliteFile';

const VERSION_1_SQL = readFileSync(join(__dirname, 'fixtures/version1.sql'), 'utf8');
const COLUMNS_QUERY = `
  SELECT tables.name AS table_name, tables.strict, columns.*
  FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
  ORDER BY tables.name, columns.cid`;

const file = createFilePerTest();

test('opens the database of release 1.0.0 with all of its data', async () => {
  file.current.executeScript(VERSION_1_SQL);
  expect(await file.current.createRepo().loadData()).toEqual(SAMPLE_DATA);
});

test('a new database has the same schema as a migrated version 1 database', async () => {
  const migratedFile = new SqliteFile();
  migratedFile.executeScript(VERSION_1_SQL);
  await migratedFile.createRepo().loadData();
  const migratedColumns = migratedFile.queryRows(COLUMNS_QUERY);
  migratedFile.remove();

  await file.current.createRepo().loadData();
  expect(file.current.queryRows(COLUMNS_QUERY)).toEqual(migratedColumns);
});

test('a setting that the stored JSON lacks takes its default', async () => {
  file.current.executeScript(`${VERSION_1_SQL}
    UPDATE preferences SET value_json = '{"defaultSpeed":2}' WHERE key = 'settings'`);
  const { settings } = await file.current.createRepo().loadData();
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, defaultSpeed: 2 });
});

test('runs only the pending migrations, in order', async () => {
  file.current.executeScript('CREATE TABLE log (version INTEGER); PRAGMA user_version = 1');
  const migrations = [1, 2, 3].map(version => [`INSERT INTO log VALUES (${version})`]);
  await migrateDatabase(await file.current.openDatabase(), migrations);
  expect(file.current.queryRows('SELECT * FROM log')).toEqual([{ version: 2 }, { version: 3 }]);
  expect(file.current.queryRows('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
});

test('a migration that fails half-way leaves the file unchanged', async () => {
  await file.current.createRepo().loadData();
  const originalBytes = file.current.readBytes();
  const migrations = [...MIGRATIONS, ['DROP TABLE tricks', 'DROP TABLE missing_table']];
  const migration = migrateDatabase(await file.current.openDatabase(), migrations);
  await expect(migration).rejects.toThrow('missing_table');
  expect(file.current.readBytes().equals(originalBytes)).toBe(true);
});
