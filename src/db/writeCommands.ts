import { EMPTY_STORED_DATA } from '../constants/storedDefaults';
import type { StoredData } from '../types/storedData';
import type { SqlCommand, SqlValue } from './SqlDatabase';
import { diffStoredData, type RecordChanges, type StorageChanges } from './storageChanges';
import {
  FAVOURITE_TABLE,
  LIST_TABLE,
  PREFERENCE_TABLE,
  PROGRESS_TABLE,
  TRICK_TABLE,
  type Table,
} from './tables';

const TABLES = [LIST_TABLE, TRICK_TABLE, FAVOURITE_TABLE, PROGRESS_TABLE, PREFERENCE_TABLE];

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

export function buildChangeCommands(changes: StorageChanges): SqlCommand[] {
  const preferenceChanges = { putRecords: Object.entries(changes.preferences), deletedKeys: [] };
  return [
    buildTableCommands(LIST_TABLE, changes.lists),
    buildTableCommands(TRICK_TABLE, changes.tricks),
    buildTableCommands(FAVOURITE_TABLE, changes.favourites),
    buildTableCommands(PROGRESS_TABLE, changes.progress),
    buildTableCommands(PREFERENCE_TABLE, preferenceChanges),
  ].flat();
}

/** Returns the commands that empty every table and then insert `data`. */
export function buildReplaceCommands(data: StoredData): SqlCommand[] {
  const clearCommands = TABLES.map(({ name }): SqlCommand => [`DELETE FROM ${name}`]);
  return clearCommands.concat(buildChangeCommands(diffStoredData(EMPTY_STORED_DATA, data)));
}
