import { EMPTY_STORED_DATA } from '../constants/storedDefaults';
import type { StoredData } from '../types/storedData';
import { indexBy } from '../utils/maps';
import { queryRows, type SqlDatabase, type SqlValue } from './SqlDatabase';
import {
  FAVOURITE_TABLE,
  LIST_TABLE,
  PREFERENCE_TABLE,
  PROGRESS_TABLE,
  TRICK_TABLE,
  type Table,
} from './tables';

async function readRecords<Value, Row extends Record<keyof Row, SqlValue>>(
  database: SqlDatabase,
  table: Table<Value, Row>,
): Promise<Value[]> {
  const rows = await queryRows<Row>(database, `SELECT * FROM ${table.name}`);
  return rows.map(table.fromRow);
}

export async function readStoredData(database: SqlDatabase): Promise<StoredData> {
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
