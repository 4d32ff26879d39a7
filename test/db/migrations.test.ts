import { version as appVersion } from '../../package.json';
import { DEFAULT_SETTINGS } from '../../src/constants/storedDefaults';
import { migrateDatabase, MIGRATIONS } from '../../src/db/migrations';
import { SAMPLE_DATA } from '../support/sampleData';
import { createFilePerTest, type SqliteFile } from '../support/SqliteFile';
import { FIXTURE_NAMES, readFixture } from './readFixture';

const COLUMNS_QUERY = `
  SELECT tables.name AS table_name, tables.strict, columns.*
  FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
  ORDER BY tables.name, columns.cid`;

const file = createFilePerTest();
const newFile = createFilePerTest();

/** Parses the JSON columns, in which the order of keys has no meaning. */
function parseRow(row: unknown): unknown {
  const entries = Object.entries(row as Record<string, string>).map(([column, value]) => [
    column,
    column.endsWith('_json') ? JSON.parse(value) : value,
  ]);
  return Object.fromEntries(entries);
}

function queryAllRows(sqliteFile: SqliteFile): unknown[][] {
  const tables = sqliteFile.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  ) as { name: string }[];
  return tables.map(({ name }) =>
    sqliteFile.queryRows(`SELECT * FROM ${name} ORDER BY 1`).map(parseRow),
  );
}

test('the current release has a fixture', () => {
  expect(FIXTURE_NAMES).toContain(`release-${appVersion}.sql`);
});

describe.each(FIXTURE_NAMES)('the migrated database of %s', fixtureName => {
  beforeEach(() => file.current.executeScript(readFixture(fixtureName)));

  test('has the schema of a new database', async () => {
    await file.current.createRepo().loadData();
    await newFile.current.createRepo().loadData();
    expect(file.current.queryRows(COLUMNS_QUERY)).toEqual(newFile.current.queryRows(COLUMNS_QUERY));
  });

  test('has the rows that the app writes for the loaded data', async () => {
    const newRepo = newFile.current.createRepo();
    await newRepo.loadData();
    await newRepo.replaceData(await file.current.createRepo().loadData());
    expect(queryAllRows(newFile.current)).toMatchObject(queryAllRows(file.current));
  });
});

test('loads every field of schema version 1', async () => {
  file.current.executeScript(readFixture('version1.sql'));
  expect(await file.current.createRepo().loadData()).toEqual(SAMPLE_DATA);
});

test('a setting that the stored JSON lacks takes its default', async () => {
  file.current.executeScript(`${readFixture('version1.sql')}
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
